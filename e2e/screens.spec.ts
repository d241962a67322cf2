import { fillTable } from './support/evening.ts';
import { test } from './support/index.ts';
import { inspect, LOOKS } from './support/looks.ts';

for (const [look, [options, names, stakes]] of Object.entries(LOOKS)) {
  test(`every screen fits and passes axe: ${look}`, async ({ signIn, open }) => {
    const accounts = [await signIn('Asha'), await signIn('Ben')];
    const { table, live, closed, scheduled, settling } = await fillTable(accounts, names, stakes);

    await inspect(await open(null, '/', options), 'sign-in', 'Create an account');
    const host = await open(accounts[0], '/', options);
    const visit = async (name, path, landmark) => {
      await host.page.goto(path);
      await inspect(host, name, landmark);
    };
    await inspect(host, 'home', 'Upcoming');
    await visit('settings', '/settings', 'Appearance');
    await visit('new-game', '/new-game', 'One-off game');
    await visit('table', `/table/${table.id}`, 'Recent games');
    await host.tap('Invite');
    await inspect(host, 'invite', 'Replace link');
    await visit('lobby', `/game/${scheduled.id}`, 'Add guests');
    await visit('live', `/game/${live.id}`, 'on the table');
    await host.openPlayer('Ben');
    await host.key(45);
    await inspect(host, 'keypad', 'Save cash-out');
    await visit('settle-up', `/game/${(await settling()).id}`, 'The books balance');
    await host.id('payment').first().click();
    await inspect(host, 'payment', 'Who pays');
    await visit('summary', `/game/${closed.id}`, 'Your result');

    const member = await open(accounts[1], '/', options);
    await inspect(member, 'member-home', 'Upcoming');
    await member.page.goto(`/game/${live.id}`);
    await inspect(member, 'member-live', 'on the table');
  });
}
