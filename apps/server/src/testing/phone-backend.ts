// The far side of the phone tests, in a process of its own: real servers, and mocks of Apple and
// Google. It does what its parent's messages ask.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildDemo } from '../demo/demo.ts';
import { buildServer } from '../server.ts';
import { readSettings } from '../settings.ts';
import { startProviders } from './mock-providers.ts';

const folder = mkdtempSync(join(tmpdir(), 'homepoker-phone-'));
const settings = (env) => readSettings({ DATA_DIR: mkdtempSync(join(folder, 'data-')), ...env });
const listen = (app) => app.listen({ host: '127.0.0.1', port: 0 });
let providers;
let registered;

const calls = {
  demo: async () => listen(await buildDemo(settings({ AUTH_TEST: '1' }))),
  plain: async () => listen((await buildServer(settings({ AUTH_TEST: '1' }))).app),

  async registered() {
    providers = await startProviders();
    let origin = null;
    registered = await buildServer(settings(providers.env), { linkOrigin: () => origin });
    return (origin = await listen(registered.app));
  },

  authorize: (provider, claims) => providers[provider].authorize(claims),
  answerAppleBrowser: (url) => providers.apple.answer(new URL(url).searchParams),
  issuePushToken: (channel, token) => void providers[channel].devices.set(token, 'live'),

  async takePushes(channel) {
    await registered.deadlines.sweep();
    await registered.pushes.flush();
    return providers[channel].delivered.splice(0);
  },

  phones: () =>
    registered.services.database.read((sql) => sql.selectFrom('phones').selectAll().execute()),
};

process.on('message', ({ id, name, args }) => {
  Promise.try(calls[name], ...args).then(
    (result) => process.send({ id, result }),
    (error) => process.send({ id, error: error.stack }),
  );
});

process.on('disconnect', () => {
  providers?.close();
  rmSync(folder, { recursive: true });
  process.exit();
});
