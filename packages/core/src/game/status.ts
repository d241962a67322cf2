import { setup, type SnapshotFrom, transition } from 'xstate';
import { type Refusal, refuse } from '../refusal.ts';

export const GAME_STATUSES = ['scheduled', 'live', 'settling', 'closed', 'cancelled'] as const;
export type GameStatus = (typeof GAME_STATUSES)[number];

export type StatusEvent = 'start' | 'cancel' | 'settle' | 'keepPlaying' | 'end' | 'reopen';
export type StatusTag = 'unfinished' | 'recording';

export const gameStatusMachine = setup({
  types: {} as { events: { type: StatusEvent }; tags: StatusTag },
}).createMachine({
  id: 'gameStatus',
  initial: 'scheduled',
  states: {
    scheduled: { tags: ['unfinished'], on: { start: 'live', cancel: 'cancelled' } },
    live: { tags: ['unfinished', 'recording'], on: { settle: 'settling' } },
    settling: { tags: ['unfinished', 'recording'], on: { keepPlaying: 'live', end: 'closed' } },
    closed: { on: { reopen: 'settling' } },
    cancelled: {},
  },
});

export type StatusSnapshot = SnapshotFrom<typeof gameStatusMachine>;

const SNAPSHOTS = Object.fromEntries(
  GAME_STATUSES.map((value) => [value, gameStatusMachine.resolveState({ value, context: {} })]),
) as Record<GameStatus, StatusSnapshot>;

export function statusSnapshot(status: GameStatus): StatusSnapshot {
  return SNAPSHOTS[status];
}

export function statusesTagged(tag: StatusTag): GameStatus[] {
  return GAME_STATUSES.filter((status) => SNAPSHOTS[status].hasTag(tag));
}

export const UNFINISHED: readonly GameStatus[] = statusesTagged('unfinished');
export const RECORDING: readonly GameStatus[] = statusesTagged('recording');

const WHY_NOT: Record<GameStatus, string> = {
  scheduled: 'The game has not started yet.',
  live: 'The game is being played.',
  settling: 'The game is being settled.',
  closed: 'The game has ended.',
  cancelled: 'The game was cancelled.',
};

export function wrongStatus(status: GameStatus): Refusal {
  return refuse('wrongStatus', WHY_NOT[status]);
}

// Asking the machine builds an actor each time.
const NEXT = new Map<string, GameStatus>();

export function nextStatus(status: GameStatus, type: StatusEvent): GameStatus | Refusal {
  const key = `${status} ${type}`;
  const next = NEXT.get(key) ?? transition(gameStatusMachine, SNAPSHOTS[status], { type })[0].value;
  NEXT.set(key, next);
  return next === status ? wrongStatus(status) : next;
}
