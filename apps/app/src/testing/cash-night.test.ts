import { booksOf } from '@homepoker/core';
import { Platform } from 'react-native';
import { startApp, startSignedIn } from './app.ts';
import { serverAt, startBackend } from './backend.ts';

const call = startBackend();

test('a cash night, played through a loss of signal and a restart, reaches the server once', async () => {
  const server = serverAt(await call('plain'));
  const [asha, ben] = [await server.signIn('Asha'), await server.signIn('Ben')];
  await asha.createTable('Thursday crew', [ben]);
  let app = await startSignedIn(server.origin, asha);
  const pot = (figure) => app.until(() => expect(app.textOf('pot')).toBe(figure));

  await app.sees('Thursday crew');
  await app.tap('New game');
  await app.type(/Buy-in/, '20');
  await app.tap('Create game');
  await app.tick(/Ben/);
  await app.type('Add guests', 'Carla');
  await app.tap(/^Start/);
  await pot('$60');
  expect(phone.isKeptAwake).toBe(true);
  const onServer = async () => ben.game((await ben.api('GET /api/home')).games[0].id);
  await app.until(async () => expect(booksOf(await onServer()).pot).toBe(6_000));

  phone.network.loseSignal();
  const felt = phone.haptics;
  await app.tap('2× $40 rebuy for Ben');
  await pot('$100');
  await app.sees('Pending');
  expect(phone.haptics).toBe(felt + 1);

  app = await startApp(server.origin);
  await app.tap(/Live|Cash/);
  await pot('$100');
  await app.tap('Settle up');
  await app.sees('Cash out Asha');
  if (Platform.OS === 'android') {
    await app.pressBack();
    await app.stopsSeeing('Cash out Asha');
    await app.tap('Enter cash-outs');
  }
  await app.key(100);
  await app.tap('Save and next');
  await app.tap('End game');
  await app.tap('End game');
  await app.tap(/^Mark paid: Carla/);
  await app.until(() => expect(phone.isKeptAwake).toBe(false));
  expect(booksOf(await onServer()).pot).toBe(6_000);
  const { id } = await onServer();

  phone.network.hasSignal = true;
  phone.emit('app change', 'active');
  await app.until(async () =>
    expect((await ben.api('GET /api/home')).debts).toMatchObject([{ amount: -6_000 }]),
  );
  await app.stopsSeeing(/Pending|to send|not saved/);
  const { entries, transfers } = await ben.game(id);
  expect(entries.map(({ kind }) => kind).join()).toBe('buyin,buyin,buyin,rebuy,cashout');
  expect(transfers.map(({ amount, paidSoFar }) => `${paidSoFar} of ${amount}`).sort()).toEqual([
    '0 of 6000',
    '2000 of 2000',
  ]);

  await (Platform.OS === 'android' ? app.pressBack() : app.tap('Done'));
  await app.until(() => expect(app.textOf('Owed to you')).toBe('Owed to you$60'));
});
