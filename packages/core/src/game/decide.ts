import { type AdjustAction, adjustingRules } from '../ledger/adjusting.ts';
import { type BoxAction, boxRules } from '../ledger/box.ts';
import { type LedgerAction, ledgerRules } from '../ledger/recording.ts';
import { type UndoAction, undoRules } from '../ledger/undo.ts';
import { feltAftermath } from '../play/aftermath.ts';
import { type TableAction, tableRules } from '../play/table-actions.ts';
import { isRefusal, type Refusal, refuse } from '../refusal.ts';
import { type EditAction, editingRules } from '../scheduling/editing.ts';
import { type OutlayAction, outlayRules } from '../settlement/outlays.ts';
import { type PayingAction, payingRules } from '../settlement/paying.ts';
import { type SettlingAction, settlingRules } from '../settlement/settling.ts';
import { tournamentAftermath } from '../tournament/aftermath.ts';
import { type DirectingAction, directingRules } from '../tournament/directing.ts';
import { type PlayingAction, playingRules } from '../tournament/playing.ts';
import type { Game } from './game.ts';
import { type CreateGame, createGame, type LifecycleAction, lifecycleRules } from './lifecycle.ts';
import type { Rule, Rules, Tap } from './rule.ts';
import { NOT_HOST, type SeatingAction, seatingRules } from './seating.ts';
import { wrongStatus } from './status.ts';

type GameAction =
  | LifecycleAction
  | EditAction
  | SeatingAction
  | LedgerAction
  | BoxAction
  | AdjustAction
  | UndoAction
  | OutlayAction
  | PlayingAction
  | DirectingAction
  | TableAction
  | SettlingAction
  | PayingAction;
export type Action = CreateGame | GameAction;

const RULES: Rules<GameAction> = {
  ...lifecycleRules,
  ...editingRules,
  ...seatingRules,
  ...ledgerRules,
  ...boxRules,
  ...adjustingRules,
  ...undoRules,
  ...outlayRules,
  ...playingRules,
  ...directingRules,
  ...tableRules,
  ...settlingRules,
  ...payingRules,
};

export const NO_SUCH_GAME: Refusal = refuse(
  'notFound',
  'This game does not exist, or you are not in it.',
);

/** The one place where a tap changes a game, on the device and on the server alike. */
export function decide(game: Game | null, action: Action, tap: Tap): Game | Refusal {
  if (action.type === 'createGame') {
    return game ? refuse('idTaken', 'That game already exists.') : createGame(action, tap);
  }
  if (!game) return NO_SUCH_GAME;
  const rule: Rule<GameAction> = RULES[action.type];
  if (rule.by === 'host' && tap.userId !== game.hostId) return NOT_HOST;
  if (rule.during && !rule.during.includes(game.status)) return wrongStatus(game.status);
  if (rule.types?.includes(game.type) === false || rule.modes?.includes(game.mode) === false) {
    return refuse('notAllowed', 'That is not part of this kind of game.');
  }
  const applied = rule.apply(game, action, tap);
  if (isRefusal(applied) || applied === game) return applied;
  const after = game.holdem ? feltAftermath(game, applied, action.type, tap) : applied;
  return !isRefusal(after) && game.tournament ? tournamentAftermath(game, after, tap) : after;
}
