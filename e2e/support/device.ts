export const SMALL_PHONE = { width: 360, height: 640 };
export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

/** Puts values where the app keeps them, before it first runs. */
async function seedStorage(page, values) {
  await page.goto('/healthz');
  await page.evaluate(
    (entries) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('homepoker');
        opening.onupgradeneeded = () => {
          const store = opening.result.createObjectStore('values');
          for (const [key, value] of entries) store.put(JSON.stringify(value), key);
        };
        opening.onsuccess = () => resolve(opening.result.close());
      }),
    Object.entries(values),
  );
}

/** One person's browser, with its own storage and its own signal. */
export class Device {
  errors = [];
  #sockets = new Set();
  #hasSignal = true;

  static async open(
    browser,
    baseURL,
    { account, path = '/', appearance = 'dark', textScale, canLoseSignal = true, ...options } = {},
  ) {
    const device = new Device();
    device.context = await browser.newContext({
      baseURL,
      viewport: PHONE,
      locale: 'en-US',
      timezoneId: 'UTC',
      ...options,
    });
    device.context.on('weberror', (error) => device.errors.push(error.error().stack));
    // Going offline leaves an open socket open, so sockets pass through here.
    // That runs the driver's code in the page for each message, which a timing should leave out.
    if (canLoseSignal) {
      await device.context.routeWebSocket('**/api/live', (socket) => {
        if (!device.#hasSignal) return socket.close();
        device.#sockets.add(socket).add(socket.connectToServer());
      });
    }
    device.page = await device.context.newPage();
    if (textScale) {
      const browserSettings = await device.context.newCDPSession(device.page);
      await browserSettings.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
    }
    await seedStorage(device.page, {
      appearance,
      account: account ? { session: account.session, user: account.user } : null,
    });
    await device.page.goto(path);
    return device;
  }

  waitForServiceWorker() {
    return this.page.waitForFunction(() => navigator.serviceWorker.controller);
  }

  async loseSignal() {
    await this.page.locator('html[data-offline-ready]').waitFor();
    this.#hasSignal = false;
    // Being offline lapses for a moment during a reload, so the API is cut off here as well.
    await this.context.route('**/api/**', (route) => route.abort());
    await this.context.setOffline(true);
    await Promise.all([...this.#sockets].map((socket) => socket.close()));
    this.#sockets.clear();
  }

  async regainSignal() {
    this.#hasSignal = true;
    await this.context.unroute('**/api/**');
    await this.context.setOffline(false);
  }

  get sheet() {
    return this.page.getByRole('dialog').last();
  }

  text(words) {
    return this.page.getByText(words).filter({ visible: true });
  }

  id(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  button(name, within = this.page) {
    return within.getByRole('button', { name, exact: typeof name === 'string' });
  }

  field(name) {
    return this.page.getByRole('textbox', { name, exact: typeof name === 'string' });
  }

  /** Taps a button, in the open sheet if there is one. */
  tap(name) {
    const front = this.page.locator('body:not(:has([aria-modal])), [aria-modal]').last();
    return this.button(name, front).click();
  }

  /** Enters an amount on the in-app keypad. */
  async key(digits) {
    for (const digit of String(digits)) await this.button(digit, this.sheet).click();
  }

  choose(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  tick(name) {
    return this.page.getByRole('checkbox', { name }).click();
  }

  openPlayer(name) {
    return this.id(`player ${name}`).getByRole('button').first().click();
  }

  rebuy(name, multiplier) {
    return this.button(new RegExp(`^${multiplier}×`), this.id(`player ${name}`)).click();
  }
}
