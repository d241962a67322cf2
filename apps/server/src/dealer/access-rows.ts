import { DEALT_SETUP } from '@homepoker/core/testing';
import { MEMBERS } from '../testing/roles.ts';

export async function setUp({ people: { host, member }, ids }) {
  const setup = { ...DEALT_SETUP, tableId: ids.tableId };
  return { dealerId: (await host.startGame([host.player, member.player], setup)).id };
}

export const rows = {
  'GET /api/dealt/:dealerId': [MEMBERS],
  'POST /api/dealt/:dealerId/moves': [
    [401, 404, 404, 409, 409],
    () => ({ handNo: 0, turn: 0, move: { kind: 'fold' } }),
  ],
  'PUT /api/dealt/:dealerId/sitting-out': [MEMBERS, () => ({ sittingOut: true })],
  'GET /api/dealt/:dealerId/last-hand': [[401, 404, 404, 404, 404]],
  'GET /api/games/:gameId/hands': [MEMBERS],
};

export const actionFields = {
  handNo: 0,
  turn: 0,
  stakes: { small: 1, big: 2, ante: 0, bigBlindAnte: false },
  move: { kind: 'fold' },
  price: 0,
  potWinners: [],
  sittingOut: true,
  seatIds: [],
  paused: true,
  holdem: DEALT_SETUP.holdem,
};

export const memberRefusals = { playMove: 'notAllowed', sitOut: 'notAllowed' };
