import {
  type Action,
  booksOf,
  type Cause,
  discrepancyFault,
  type Fix,
  likelyCauses,
  proposeAdjustments,
} from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { type CurrentGame, useCurrentGame } from '@/features/game/current-game';
import { PersonChoice } from '@/features/game/person-choice';
import { locale } from '@/platform/locale';
import { Button } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { ErrorText } from '@/ui/field';
import { Row, Section, SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Money } from '@/ui/money';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useSave } from '@/ui/use-save';
import { count } from '@/ui/words';
import { WAYS } from './fix-ways';
import { MissedRebuySheet } from './missed-rebuy-sheet';

interface Suggestion {
  readonly title: string;
  readonly detail: string;
  readonly remedy?: readonly [label: string, action: Action | 'missedRebuy'];
}

function suggest(cause: Cause, { nameOf, money }: CurrentGame): Suggestion {
  switch (cause.kind) {
    case 'missingCashOut':
      return {
        title: `Not counted yet: ${cause.seatIds.map(nameOf).join(', ')}`,
        detail: 'An adjustment now would count them as having no chips left.',
      };
    case 'spareAdjustment':
      return {
        title: 'The last adjustment is no longer needed',
        detail: 'Without it, the books balance.',
        remedy: ['Undo', { type: 'undo', entryId: cause.entry.id }],
      };
    case 'repeatedRebuy':
      return {
        title: 'A rebuy entered twice?',
        detail: `${nameOf(cause.entry.seatId)} has two of ${money(cause.entry.amount)}, moments apart.`,
        remedy: ['Undo one', { type: 'undo', entryId: cause.entry.id }],
      };
    case 'typo':
      return {
        title: 'A slip of the thumb?',
        detail: `${nameOf(cause.entry.seatId)} cashed out ${money(cause.entry.amount)}. With ${money(cause.amount)}, the books balance.`,
        remedy: [
          'Correct',
          { type: 'correctCashOut', entryId: cause.entry.id, amount: cause.amount },
        ],
      };
    case 'buyInsMissing':
      return {
        title: `That is exactly ${count(cause.count, 'buy-in')}`,
        detail: 'Was a rebuy never entered?',
        remedy: ['Add it', 'missedRebuy'],
      };
    case 'buyInsSpare':
      return {
        title: `That is exactly ${count(cause.count, 'buy-in')}`,
        detail: 'Was a rebuy recorded that never happened? Undo it in the log.',
      };
  }
}

/** For books that are off: what may have gone wrong, and three ways to share the difference. */
export function FixSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const current = useCurrentGame();
  const { game, nameOf, attempt } = current;
  const [way, setWay] = useState<(typeof WAYS)[number]['value']>('everyone');
  const [seatId, setSeatId] = useState<string | null>(null);
  const [isAddingRebuy, setIsAddingRebuy] = useState(false);
  const { error, run } = useSave();
  const fix: Fix = way === 'one' ? { seatId: seatId ?? '' } : way;
  const adjustments = proposeAdjustments(game, fix);
  const suggestions = likelyCauses(game).map((cause) => suggest(cause, current));
  const apply = async (action: Action | 'missedRebuy'): Promise<unknown> =>
    action === 'missedRebuy'
      ? setIsAddingRebuy(true)
      : (await run(() => attempt(action))) && onClose();
  if (isAddingRebuy) return <MissedRebuySheet onClose={onClose} />;
  return (
    <Sheet
      title="Fix the books"
      subtitle={discrepancyFault(game, locale)?.message}
      onClose={onClose}
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <Button
            kind="gold"
            label="Record the adjustment"
            note="Everyone sees it, and it can be undone"
            disabled={adjustments.length === 0}
            onPress={() => apply({ type: 'adjust', adjustments })}
          />
        </>
      }
    >
      {suggestions.length === 0 && (
        <Text tone="muted">
          No single entry explains it, so a stack was probably miscounted. Count again, or share it.
        </Text>
      )}
      {suggestions.length > 0 && (
        <SheetList>
          {suggestions.map(({ title, detail, remedy }) => (
            <ListRow
              key={title + detail}
              title={title}
              detail={detail}
              actions={
                remedy && <Button compact label={remedy[0]} onPress={() => apply(remedy[1])} />
              }
            />
          ))}
        </SheetList>
      )}
      <Section title="Who takes the difference">
        <Segmented label="Who takes the difference" options={WAYS} value={way} onChange={setWay} />
      </Section>
      {way === 'one' && (
        <PersonChoice
          label="Who"
          seatIds={booksOf(game).players.map(({ seat }) => seat.id)}
          value={seatId}
          onChange={setSeatId}
        />
      )}
      {way === 'winners' && adjustments.length === 0 && (
        <Text tone="muted">Nobody is winning.</Text>
      )}
      {adjustments.map(({ seatId: id, amount }) => (
        <Row key={id} spread testID="adjustment">
          <Text>{nameOf(id)}</Text>
          <Money signed amount={amount} currency={game.currency} />
        </Row>
      ))}
    </Sheet>
  );
}
