import { setupFault } from '../game/lifecycle.ts';
import type { Rules } from '../game/rule.ts';
import type { GameSetup } from '../game/setup.ts';
import type { Schedule } from './schedule.ts';
import { admitWaiting } from './waiting-list.ts';

export interface EditAction {
  readonly type: 'editGame';
  readonly changes: Partial<Schedule & Pick<GameSetup, 'name' | 'buyIn'>>;
}

export const editingRules: Rules<EditAction> = {
  editGame: {
    by: 'host',
    during: ['scheduled'],
    apply(game, { changes }, tap) {
      const edited = { ...game, ...changes };
      return setupFault(edited, tap.locale) ?? admitWaiting(edited);
    },
  },
};
