import { globSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

const ROUTES_DIR = join(__dirname, '../app');

export const ROUTE_FILES = globSync('**/*.{ts,tsx}', { cwd: ROUTES_DIR }).sort();

// Counted, so that a screen's first compilation, which holds up everything, uses none of them.
const MOST_LOOKS = 800;

const wordsOf = (node) => (typeof node === 'string' ? node : node.children.map(wordsOf).join(''));

let running = null;

// An app that has stopped leaves no timers behind.
const timers = new Set();
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...given) => {
    const timer = start(...given);
    timers.add(timer);
    return timer;
  };
}

export async function stopApp() {
  await running?.screen.unmount();
  await pause(0);
  for (const timer of timers) clearTimeout(timer);
  timers.clear();
  running = null;
}

/** Connects the network and React Native's own mocks to the phone. */
function wireUp({ AppState, BackHandler, Linking, PixelRatio, Share }) {
  const { network } = phone;
  globalThis.fetch = network.fetch;
  globalThis.WebSocket = function WebSocket(url) {
    return network.connect(url);
  };
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => phone.subscribe(`app ${type}`, listener);
  BackHandler.addEventListener = (_, listener) => phone.subscribe('back', listener);
  Linking.getInitialURL = async () => phone.launchUrl;
  PixelRatio.getFontScale = () => phone.fontScale;
  Share.share = async ({ message }) => void phone.shared.push(message);
}

/** Starts the whole app afresh, as a build for the server at `origin`. The phone keeps its storage. */
export async function startApp(origin) {
  await stopApp();
  jest.resetModules();
  Object.assign(process.env, {
    EXPO_PUBLIC_SERVER_URL: origin,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
    EXPO_ROUTER_IMPORT_MODE: 'sync',
  });
  const { ExpoRoot, router } = require('expo-router');
  wireUp(require('react-native'));
  const library = require('@testing-library/react-native/pure');
  const context = (key) => require(join(ROUTES_DIR, key));
  context.keys = () => ROUTE_FILES.map((file) => `./${file}`);
  const screen = await library.render(require('react').createElement(ExpoRoot, { context }));
  return (running = new App(screen, library, router));
}

/** As if this account had signed in on the phone before. */
export async function startSignedIn(origin, { session, user }) {
  await stopApp();
  jest.resetModules();
  process.env.EXPO_PUBLIC_SERVER_URL = origin;
  await require('../platform/vault').vault.set('account', { session, user });
  return startApp(origin);
}

class App {
  #library;

  constructor(screen, library, router) {
    this.screen = screen;
    this.router = router;
    this.#library = library;
  }

  /** Resolves to what `check` returns, once it stops throwing. */
  async until(check) {
    for (let looks = 1; ; looks += 1) {
      try {
        return await check();
      } catch (error) {
        if (looks < MOST_LOOKS) {
          await pause(25);
          continue;
        }
        error.message = `${error.message.slice(0, 1_500)}\n\nOn screen: ${this.text}`;
        throw error;
      }
    }
  }

  /** All the text in view. */
  get text() {
    return this.screen.queryAllByText(/./).map(wordsOf).join(' | ');
  }

  sees(text) {
    return this.until(() => expect(this.text).toMatch(text));
  }

  stopsSeeing(text) {
    return this.until(() => expect(this.text).not.toMatch(text));
  }

  /** The last native view of this type. */
  view(type) {
    return this.screen.container.queryAll((node) => node.type === type).at(-1);
  }

  /** The open sheet if there is one, or else the screen. */
  get front() {
    const sheet = this.view('Modal');
    return sheet ? this.#library.within(sheet) : this.screen;
  }

  textOf(testId) {
    return wordsOf(this.screen.getByTestId(testId));
  }

  act(change) {
    return this.#library.act(change);
  }

  fire(element, event, ...given) {
    return this.#library.fireEvent(element, event, ...given);
  }

  /** Waits, as a thumb would, until the control takes taps. */
  async tap(name, role = 'button') {
    const control = await this.until(() => {
      const found = this.front.queryAllByRole(role, { name, disabled: false }).at(-1);
      if (!found) throw new Error(`There is no ${role} named ${name}`);
      for (let node = found; node; node = node.parent)
        expect(node.children.map((child) => child.props?.testID)).not.toContain('cover');
      return found;
    });
    await this.#library.fireEvent.press(control);
  }

  tick(name) {
    return this.tap(name, 'checkbox');
  }

  async type(label, text) {
    const field = await this.until(() => this.front.getByLabelText(label));
    await this.#library.fireEvent.changeText(field, text);
  }

  async key(digits) {
    for (const digit of String(digits)) await this.tap(digit);
  }

  /** Android's Back: an open sheet takes it, or else the latest listener that wants it. */
  async pressBack() {
    const sheet = this.view('Modal');
    await this.act(() =>
      sheet ? sheet.props.onRequestClose() : phone.listeners('back').findLast((back) => back()),
    );
  }
}
