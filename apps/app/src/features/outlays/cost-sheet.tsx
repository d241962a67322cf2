import { booksOf, nameFault, refuse, seatsPresent, tidyName } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { PersonChoice } from '@/features/game/person-choice';
import { AmountField } from '@/ui/amount-field';
import { useTypedAmount } from '@/ui/amount-pad';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { count } from '@/ui/words';
import { PeopleTicks } from './people-ticks';

export function CostSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { game, mySeat, nameOf, attempt } = useCurrentGame();
  const seatIds = seatsPresent(game).map(({ id }) => id);
  const [what, setWhat] = useState('');
  const [seatId, setSeatId] = useState(mySeat?.id ?? null);
  const [leftOut, setLeftOut] = useState<readonly string[]>(() => {
    // Someone who said they were coming, and never bought in, did not eat.
    const played = new Set(booksOf(game).players.map(({ seat }) => seat.id));
    return game.type === 'diwali' ? [] : seatIds.filter((id) => !played.has(id));
  });
  const typed = useTypedAmount(game.currency);
  const sharerIds = seatIds.filter((id) => !leftOut.includes(id));
  const note = tidyName(what) || null;
  const noteFault = note === null ? null : nameFault(note);

  async function save(): Promise<void> {
    if (noteFault) return;
    const isSaved = await typed.submit((amount) =>
      seatId === null
        ? refuse('invalid', 'Choose who paid.')
        : attempt({ type: 'addCost', seatId, amount, sharerIds, note }),
    );
    if (isSaved) onClose();
  }

  return (
    <Sheet
      title="Shared cost"
      subtitle="It counts in the payments, not the results"
      onClose={onClose}
      footer={
        <Button
          kind="gold"
          label="Save cost"
          note={`Shared by ${count(sharerIds.length, 'person', 'people')}`}
          disabled={sharerIds.length === 0}
          onPress={save}
        />
      }
    >
      <AmountField
        label="Amount"
        typed={typed}
        reading={(figure) => (seatId ? `${nameOf(seatId)} paid ${figure}.` : figure)}
        onEnter={save}
      />
      <Field
        label="What for"
        placeholder="Pizza"
        autoComplete="off"
        value={what}
        error={noteFault?.message}
        onChangeText={setWhat}
        onSubmitEditing={() => void save()}
      />
      <PersonChoice label="Who paid" seatIds={seatIds} value={seatId} onChange={setSeatId} />
      <PeopleTicks
        title="Who shares it"
        seatIds={seatIds}
        leftOut={leftOut}
        onChange={setLeftOut}
      />
    </Sheet>
  );
}
