import { TURN_MS } from '@homepoker/core';
import { isInHand, seatToAct, type Table } from '@homepoker/holdem';
import { BOARD_SIZES, isShowdown } from '@homepoker/holdem/cards';
import { canDeal } from './dealing.ts';
import type { Awaited, DealerRow } from './schema.ts';
import type { Scene } from './venue.ts';

export type Wait = Pick<DealerRow, 'awaits' | 'dueAt'>;

export const NO_WAIT: Wait = { awaits: null, dueAt: null };

const BOT_MS = 900;
const BOTS_ALONE_MS = 250;
const NEXT_HAND_MS = 2_500;
const SHOWDOWN_MS = 3_500;
const RUN_OUT_CARD_MS = 500;

/** Long enough to see who won and why. */
function showdownMs({ hand }: Table): number {
  if (!hand?.awards || !isShowdown(hand.betting)) return 0;
  return SHOWDOWN_MS + RUN_OUT_CARD_MS * (BOARD_SIZES.river - BOARD_SIZES[hand.betting.street]);
}

function waitMs(awaits: Exclude<Awaited, 'recheck'>, { table, sitters }: Scene): number {
  if (awaits !== 'bot') return awaits === 'player' ? TURN_MS : NEXT_HAND_MS;
  // A player who has folded is only waiting for the next hand.
  const isPersonIn = sitters.some(({ seatId, isBot }) => !isBot && isInHand(table.hand, seatId));
  return isPersonIn ? BOT_MS : BOTS_ALONE_MS;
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
  return {
    awaits,
    dueAt: now + waitMs(awaits, scene) + (hasMovedOn ? showdownMs(scene.table) : 0),
  };
}
