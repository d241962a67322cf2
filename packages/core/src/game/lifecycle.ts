import { chipSetupFault } from '../ledger/chips.ts';
import { buyPlayersIn } from '../ledger/recording.ts';
import { amountFault, positiveAmountFault } from '../money/check.ts';
import { modeFault } from '../play/felt.ts';
import { isRefusal, type Refusal, refuse } from '../refusal.ts';
import { scheduleFault } from '../scheduling/schedule.ts';
import { tournamentFault } from '../tournament/setup-faults.ts';
import type { Game } from './game.ts';
import type { Rules, Tap } from './rule.ts';
import { type Player, seatPlayers } from './seating.ts';
import type { GameSetup } from './setup.ts';
import { nextStatus, type StatusEvent } from './status.ts';

export interface CreateGame {
  readonly type: 'createGame';
  readonly setup: GameSetup;
  readonly hostName: string;
}

export type LifecycleAction =
  | { readonly type: 'start'; readonly players: readonly Player[] }
  | { readonly type: 'cancel' }
  | { readonly type: 'settle' }
  | { readonly type: 'keepPlaying' };

export function buyInFault({
  type,
  buyIn,
  currency,
}: Pick<GameSetup, 'type' | 'buyIn' | 'currency'>): Refusal | null {
  return (type === 'diwali' ? amountFault : positiveAmountFault)(buyIn, currency);
}

export function setupFault(setup: GameSetup, locale: string): Refusal | null {
  if (setup.type !== 'cash' && setup.chipsPerBuyIn !== null) {
    return refuse('invalid', 'Only a cash game has a chip value.');
  }
  const { type, tournament } = setup;
  if ((type === 'tournament') !== (tournament !== undefined)) {
    return refuse('invalid', 'A tournament, and no other game, has blinds and prizes.');
  }
  return (
    buyInFault(setup) ??
    chipSetupFault(setup) ??
    scheduleFault(setup) ??
    modeFault(setup) ??
    (tournament ? tournamentFault(tournament, setup, locale) : null)
  );
}

export function createGame({ setup, hostName }: CreateGame, tap: Tap): Game | Refusal {
  const fault = setupFault(setup, tap.locale);
  if (fault) return fault;
  const game: Game = {
    ...setup,
    id: tap.gameId,
    hostId: tap.userId,
    status: 'scheduled',
    createdAt: tap.at,
    startedAt: null,
    endedAt: null,
    box: 'cash',
    seats: [],
    entries: [],
    transfers: [],
  };
  return seatPlayers(game, [{ id: tap.userId, kind: 'member', name: hostName }], 'yes');
}

export function advance(game: Game, event: StatusEvent, changes?: Partial<Game>): Game | Refusal {
  const status = nextStatus(game.status, event);
  return isRefusal(status) ? status : { ...game, ...changes, status };
}

/** Going back to a game later than this is a correction, and adds nothing to the time played. */
const LONGEST_PAUSE_MS = 3 * 3_600_000;

export function stopPlay(game: Game, { at }: Tap): Game | Refusal {
  return advance(game, 'settle', { endedAt: game.endedAt ?? Math.max(at, game.startedAt ?? 0) });
}

export function resumePlay(game: Game, { at }: Tap): Game | Refusal {
  const isCorrection = at - (game.endedAt ?? at) > LONGEST_PAUSE_MS;
  return advance(game, 'keepPlaying', { endedAt: isCorrection ? game.endedAt : null });
}

export const lifecycleRules: Rules<LifecycleAction> = {
  start: {
    by: 'host',
    apply(game, { players }, tap) {
      // If another device started it first, this one's players join, and their entries hold.
      const live = game.status === 'live' ? game : advance(game, 'start', { startedAt: tap.at });
      if (isRefusal(live)) return live;
      if (players.length === 0) return refuse('noPlayers', 'Tick at least one player.');
      return buyPlayersIn(live, players, tap);
    },
  },
  cancel: {
    by: 'host',
    apply: (game) => (game.status === 'cancelled' ? game : advance(game, 'cancel')),
  },
  settle: {
    by: 'host',
    apply: (game, _, tap) => (game.status === 'settling' ? game : stopPlay(game, tap)),
  },
  keepPlaying: {
    by: 'host',
    apply: (game, _, tap) => (game.status === 'live' ? game : resumePlay(game, tap)),
  },
};
