import { units } from '@homepoker/core/testing';
import { guest } from './account.ts';

/** Games in every status at one table, hosted by the first account, with these guests. */
export async function fillTable([host, member], guestNames, setup = {}) {
  const table = await host.createTable('Thursday crew', [member]);
  const stakes = { tableId: table.id, buyIn: units(20), ...setup };
  const scale = stakes.buyIn / units(20);
  const players = () => [host.player, member.player, ...guestNames.map(guest)];

  const settling = async () => {
    const seated = players();
    const { id } = await host.startGame(seated, stakes);
    const [first, second, third, fourth] = seated;
    const stacks = new Map([
      [first, 80],
      [second, 0],
      [third, 55],
      [fourth, 5],
    ]);
    return host.do(
      id,
      { type: 'rebuy', seatId: second.id, multiplier: 2 },
      { type: 'rebuy', seatId: fourth.id, multiplier: 1 },
      ...seated.map((player) => ({
        type: 'cashOut',
        seatId: player.id,
        amount: units((stacks.get(player) ?? 20) * scale),
        playsOn: false,
      })),
      { type: 'settle' },
    );
  };

  const seated = players();
  const live = await host.do(
    (await host.startGame(seated, stakes)).id,
    { type: 'rebuy', seatId: member.id, multiplier: 2 },
    { type: 'cashOut', seatId: seated.at(-1).id, amount: units(55 * scale), playsOn: false },
    { type: 'rebuy', seatId: seated[3].id, multiplier: 1 },
  );
  const closed = await host.endGame(await settling());
  const scheduled = await host.createGame({
    ...stakes,
    name: 'January game',
    scheduledAt: Date.now() + 9 * 86_400_000,
  });
  await host.do(scheduled.id, {
    type: 'invite',
    players: guestNames.slice(0, 2).map(guest),
    rsvp: 'yes',
  });
  return { table, live, closed, scheduled, settling };
}
