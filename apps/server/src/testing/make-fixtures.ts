// Stores this release's data under fixtures/<version>, made through real commands: npm run fixtures
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { isRefusal, lastGameOf } from '@homepoker/core';
import { databasePath, withSqliteFile } from '../db/sqlite-file.ts';
import { playChips } from '../demo/chips.ts';
import { buildDemo } from '../demo/demo.ts';
import { Dice } from '../demo/dice.ts';
import { HOST_NAME, TOURNAMENT, WITH_CHIPS } from '../demo/group.ts';
import { Night } from '../demo/night.ts';
import { playCash, playDiwali, playTournament } from '../demo/plays.ts';
import { newId } from '../secrets.ts';
import { readSettings } from '../settings.ts';
import { VERSION } from '../version.ts';
import {
  DATABASE_FILE,
  DEVICE_FILE,
  FIGURES_FILE,
  figuresOf,
  figuresOnDevice,
  FIXTURES,
  openDevice,
} from './stored-data.ts';

const OFFLINE_NIGHTS = [
  { play: playCash, changes: {} },
  { play: playTournament, changes: TOURNAMENT },
  { play: playDiwali, changes: { type: 'diwali' } },
  { play: playChips, changes: WITH_CHIPS },
];

const folder = join(FIXTURES, VERSION);
if (existsSync(folder)) throw new Error(`${VERSION} has its fixtures. Raise the version first.`);

const dataDir = mkdtempSync(join(tmpdir(), 'homepoker-fixtures-'));
const app = await buildDemo(readSettings({ DATA_DIR: dataDir, AUTH_TEST: '1' }));
const login = { provider: 'google', token: `test:${HOST_NAME}`, adult: true };
const { session, user } = (
  await app.inject({ method: 'POST', url: '/auth/login', payload: login })
).json();
const read = async (url) =>
  (await app.inject({ url, headers: { authorization: `Bearer ${session}` } })).json();

const gameIds = await withSqliteFile(databasePath(dataDir), {}, (file) =>
  file.prepare('select id from games').pluck().all(),
);
const updates = await Promise.all(gameIds.map((id) => read(`/api/games/${String(id)}`)));
const { games: onHome } = await read('/api/home');
await app.close();
const at = Date.now();

// The host's device holds the games on Home, and then loses its signal.
let nextId = newId();
const { client, disk, time } = await openDevice({
  userId: user.id,
  session,
  at,
  newId: () => nextId,
  post: () => Promise.reject(new Error('No signal')),
  updates: updates.filter(({ game }) => onHome.some(({ id }) => id === game.id)),
});
let seq = 0;
const host = {
  player: { id: user.id, kind: 'member', name: user.displayName },
  deviceId: nextId,
  command: (gameId, action, tappedAt) => ({
    id: newId(),
    seq: (seq += 1),
    gameId,
    at: tappedAt,
    action,
  }),
  async send(commands) {
    for (const { id, gameId, at: tappedAt, action } of commands) {
      [nextId, time.nowMs] = [id, tappedAt];
      const outcome = await client.submit(gameId, action);
      if (isRefusal(outcome)) throw new Error(`${action.type} was refused: ${outcome.message}`);
    }
  },
};
const live = updates.find(
  ({ game }) => game.status === 'live' && game.type === 'cash' && game.mode === 'ledger',
).game;
await host.send([host.command(live.id, { type: 'rebuy', seatId: user.id, multiplier: 2 }, at)]);
const setup = { ...lastGameOf(live).setup, name: 'Offline night', scheduledAt: null };
for (const { play, changes } of OFFLINE_NIGHTS) {
  const guests = ['Ines', 'Jon', 'Kiran', 'Lena'].map((name) => ({
    id: newId(),
    kind: 'guest',
    name,
  }));
  const night = new Night(host, { ...setup, ...changes }, at - 86_400_000);
  play(
    night,
    [host.player, ...guests].map((player) => ({ ...player, skill: 1 })),
    new Dice(7),
  );
  night.payUp();
  await night.send();
}
client.close();

mkdirSync(folder, { recursive: true });
await withSqliteFile(databasePath(dataDir), {}, (file) => file.exec('vacuum'));
writeFileSync(join(folder, DATABASE_FILE), brotliCompressSync(readFileSync(databasePath(dataDir))));
writeFileSync(
  join(folder, DEVICE_FILE),
  brotliCompressSync(JSON.stringify({ userId: user.id, session, at, stored: [...disk.values] })),
);
const figures = {
  onServer: Object.fromEntries(updates.map(({ game }) => [game.id, figuresOf(game)])),
  onDevice: figuresOnDevice(client),
  unsent: client.unsent.length,
};
writeFileSync(join(folder, FIGURES_FILE), `${JSON.stringify(figures, null, 2)}\n`);
rmSync(dataDir, { recursive: true });
console.log(`Stored ${updates.length} games and ${figures.unsent} unsent commands in ${folder}`);
