import { booksOf, isRefusal, type Player, type Refusal, refuse } from '@homepoker/core';
import { type ReactElement, useRef, useState } from 'react';
import { useTable } from '@/data/home';
import { useCurrentGame } from '@/features/game/current-game';
import { readPlayers, sittingOut } from '@/features/game/newcomers';
import { PeoplePicker } from '@/features/game/people-picker';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';

const NOBODY = refuse('invalid', 'Enter a name.');

export function AddPlayerSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { game, money, attempt } = useCurrentGame();
  const people = sittingOut(
    game,
    useTable(game.tableId),
    new Set(booksOf(game).players.map(({ seat }) => seat.id)),
  );
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const isSaving = useRef(false);

  async function add(players: Player[] | Refusal): Promise<void> {
    if (isSaving.current) return;
    if (isRefusal(players) || players.length === 0)
      return setError((isRefusal(players) ? players : NOBODY).message);
    isSaving.current = true;
    const refusal = await attempt({ type: 'addPlayers', players });
    isSaving.current = refusal === null;
    if (refusal) setError(refusal.message);
    else onClose();
  }

  const addTyped = (): void => void add(readPlayers(typed, people));
  return (
    <Sheet
      title="Add player"
      subtitle={`They buy in for ${money(game.buyIn)}`}
      onClose={onClose}
      footer={<Button kind="gold" label="Add and buy in" onPress={addTyped} />}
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
