import { test as base, expect } from '@playwright/test';
import { Account } from './account.ts';
import { Device } from './device.ts';
import { TestServer } from './server.ts';

export { guest } from './account.ts';
export { DESKTOP, PHONE, SMALL_PHONE } from './device.ts';
export { expect };

export const test = base.extend({
  serverEnv: [{}, { option: true }],

  async server({ serverEnv }, use) {
    const server = await new TestServer(serverEnv).start();
    await use(server);
    await server.dispose();
  },

  async signIn({ server }, use) {
    await use((name, currency) => Account.signIn(server, name, currency));
  },

  /** Opens a separate browser context. An uncaught error in any of them fails the test. */
  async open({ browser, server }, use) {
    const devices = [];
    await use(async (account, path, options) => {
      devices.push(await Device.open(browser, server.url, { account, path, ...options }));
      return devices.at(-1);
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(devices.flatMap(({ errors }) => errors)).toEqual([]);
  },

  /** A table hosted by Asha, with Ben as a member. */
  async group({ signIn }, use) {
    const [asha, ben] = [await signIn('Asha'), await signIn('Ben')];
    const table = await asha.createTable('Thursday crew', [ben]);
    await use({ asha, ben, table, atTable: { tableId: table.id } });
  },
});
