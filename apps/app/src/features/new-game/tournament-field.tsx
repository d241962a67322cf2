import { type GameSetup, isRefusal, type TournamentSetup } from '@homepoker/core';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { SetupRows } from '@/features/tournament/setup/setup-rows';
import { type GameForm, readBuyIn } from './game-form';

interface TournamentFieldProps {
  readonly control: Control<GameForm>;
  readonly last: GameSetup | undefined;
}

export function TournamentField({ control, last }: TournamentFieldProps): ReactElement {
  const { field } = useController({ control, name: 'tournament' });
  const first = useController({ control, name: 'firstTournament' }).field;
  const [buyIn, currency] = useWatch({ control, name: ['buyIn', 'currency'] });
  const amount = readBuyIn({ type: 'tournament', buyIn, currency });
  const save = (setup: TournamentSetup): Promise<null> => {
    field.onChange(setup);
    return Promise.resolve(null);
  };
  return (
    <SetupRows
      setup={field.value ?? last?.tournament ?? first.value}
      onFirst={first.onChange}
      buyIn={isRefusal(amount) ? null : amount}
      currency={currency}
      players={0}
      pool={null}
      onSave={save}
    />
  );
}
