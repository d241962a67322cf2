import { TURN_MS } from '@homepoker/core';
import { seatToAct, type Table } from '@homepoker/holdem';
import { BOARD_SIZES, isShowdown } from '@homepoker/holdem/cards';
import { canDeal } from './dealing.ts';
import type { Awaited, DealerRow } from './schema.ts';
import type { Scene } from './venue.ts';

export type Wait = Pick<DealerRow, 'awaits' | 'dueAt'>;

export const NO_WAIT: Wait = { awaits: null, dueAt: null };

const WAIT_MS = {
  player: TURN_MS,
  bot: 900,
  nextHand: 2_500,
};
const SHOWDOWN_MS = 3_500;
const RUN_OUT_CARD_MS = 500;

/** Long enough to see who won and why. */
function showdownMs({ hand }: Table): number {
  if (!hand?.awards || !isShowdown(hand.betting)) return 0;
  return SHOWDOWN_MS + RUN_OUT_CARD_MS * (BOARD_SIZES.river - BOARD_SIZES[hand.betting.street]);
}

function awaitedAt(scene: Scene, isHandJustOver: boolean): Awaited | null {
  const toAct = scene.sitters.find(({ seatId }) => seatId === seatToAct(scene.table));
  if (toAct) return toAct.isBot ? 'bot' : 'player';
  if (isHandJustOver || canDeal(scene)) return 'nextHand';
  return scene.recheckAt === null ? null : 'recheck';
}

/** What the dealer waits for after a change. One that leaves the turn alone leaves its clock alone. */
export function nextWait(wait: Wait, hasMovedOn: boolean, scene: Scene, now: number): Wait {
  const awaits = awaitedAt(scene, hasMovedOn || wait.awaits === 'nextHand');
  if (awaits === null) return NO_WAIT;
  if (awaits === 'recheck') return { awaits, dueAt: scene.recheckAt };
  if (awaits === wait.awaits && !hasMovedOn) return wait;
  return { awaits, dueAt: now + WAIT_MS[awaits] + (hasMovedOn ? showdownMs(scene.table) : 0) };
}
