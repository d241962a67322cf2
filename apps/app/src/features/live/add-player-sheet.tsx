import { isRefusal, type Player, type Refusal, refuse, seatsInPlay } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useTable } from '@/data/home';
import { useCurrentGame } from '@/features/game/current-game';
import { readPlayers, sittingOut } from '@/features/game/newcomers';
import { PeoplePicker } from '@/features/game/people-picker';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { useSave } from '@/ui/use-save';

const NOBODY = refuse('invalid', 'Enter a name.');

export function AddPlayerSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { game, money, attempt } = useCurrentGame();
  const people = sittingOut(game, useTable(game.tableId), new Set(seatsInPlay(game)));
  const [typed, setTyped] = useState('');
  const { error, run } = useSave();
  const buysIn = game.type !== 'diwali';

  async function add(players: Player[] | Refusal): Promise<void> {
    const isAdded = await run(() => {
      if (isRefusal(players)) return players;
      return players.length === 0 ? NOBODY : attempt({ type: 'addPlayers', players });
    });
    if (isAdded) onClose();
  }

  const addTyped = (): void => void add(readPlayers(game, typed, people));
  return (
    <Sheet
      title="Add player"
      subtitle={buysIn ? `They buy in for ${money(game.buyIn)}` : undefined}
      onClose={onClose}
      footer={<Button kind="gold" label={buysIn ? 'Add and buy in' : 'Add'} onPress={addTyped} />}
    >
      <PeoplePicker people={people} search={typed} onPick={(player) => add([player])} />
      <Field
        label="Name"
        hint="For several, separate the names with commas."
        autoFocus={people.length === 0}
        autoCapitalize="words"
        autoComplete="off"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={addTyped}
      />
    </Sheet>
  );
}
