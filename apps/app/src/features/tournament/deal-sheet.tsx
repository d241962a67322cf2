import { dealFault, isRefusal, standingsOf, sum, tournamentOf } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { locale } from '@/platform/locale';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { ErrorText, Field } from '@/ui/field';
import { Row, Section } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useSave } from '@/ui/use-save';
import { count, figure } from '@/ui/words';
import { DealComparison } from './deal-comparison';
import { useDealDraft } from './deal-draft';
import { FieldGrid } from './field-grid';
import { numberIn, stackFault } from './typed-number';

/** Three short fields to a row, else two, and one where a name would wrap. */
function fieldWidth(names: readonly string[], largestFigure: number): number {
  const longest = Math.max(...names.map((name) => name.length));
  if (longest <= 10 && largestFigure < 1e6 && names.length % 3 === 0) return 96;
  return longest <= 16 ? 140 : 240;
}

export function DealSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { game, nameOf, money, attempt } = useCurrentGame();
  const { stillIn, prizesLeft, chipsInPlay } = standingsOf(game);
  const draft = useDealDraft(game);
  const { stacks, typedShares, shares, edited, way } = draft;
  const [isConfirming, setIsConfirming] = useState(false);
  const { error, run } = useSave();

  const counted = stillIn.reduce(
    (total, seatId) => total + (numberIn(stacks[seatId] ?? '') || 0),
    0,
  );

  if (isConfirming && shares) {
    // One dropped zero would move real money, and the shares would still add up.
    const isMiscounted = way !== 'Equal' && counted !== chipsInPlay;
    const bounties =
      tournamentOf(game).bounty > 0 ? ' Each player also keeps their own bounty.' : '';
    return (
      <ConfirmSheet
        title="Make this deal?"
        message={`It ends play.${bounties}`}
        confirm={{
          kind: 'gold',
          label: 'Make the deal',
          onPress: () => run(() => attempt({ type: 'deal', shares })),
        }}
        error={error}
        onClose={() => setIsConfirming(false)}
      >
        {isMiscounted && (
          <Notice
            tone="pending"
            title="Check the chip counts"
            detail={`They come to ${figure(counted)}, and ${figure(chipsInPlay)} are in play.`}
          />
        )}
        {shares.map(({ seatId, amount }) => (
          <Row key={seatId} spread wrap>
            <Text>{nameOf(seatId)}</Text>
            <Money amount={amount} currency={game.currency} />
          </Row>
        ))}
      </ConfirmSheet>
    );
  }

  const missing = edited
    ? 'Each player needs an amount.'
    : `Enter every stack to split by ${way === 'ICM' ? way : 'chip count'}.`;
  const fault = shares ? dealFault(game, shares, locale)?.message : missing;
  const narrowest = fieldWidth(stillIn.map(nameOf), Math.max(chipsInPlay, sum(prizesLeft)));
  return (
    <Sheet
      title="Make a deal"
      subtitle={`${money(sum(prizesLeft))} left to win between ${count(stillIn.length, 'player')}`}
      onClose={onClose}
      footer={
        <>
          <ErrorText>{fault}</ErrorText>
          <Button
            kind="gold"
            label="Review the deal"
            disabled={fault !== undefined}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <Section title={`Chips: ${figure(counted)} of ${figure(chipsInPlay)} counted`}>
        <FieldGrid even narrowest={narrowest}>
          {stillIn.map((seatId) => (
            <Field
              key={seatId}
              label={nameOf(seatId)}
              aria-label={`${nameOf(seatId)}: chips`}
              inputMode="numeric"
              autoComplete="off"
              value={stacks[seatId] ?? ''}
              error={stacks[seatId] ? stackFault(stacks[seatId])?.message : null}
              onChangeText={(typed) => draft.change({ stacks: { ...stacks, [seatId]: typed } })}
            />
          ))}
        </FieldGrid>
      </Section>
      <DealComparison draft={draft} />
      <Section title={`Each player gets (${game.currency})`}>
        <FieldGrid even narrowest={narrowest}>
          {stillIn.map((seatId) => (
            <Field
              key={seatId}
              label={nameOf(seatId)}
              aria-label={`${nameOf(seatId)}: share`}
              inputMode="decimal"
              autoComplete="off"
              selectTextOnFocus
              value={typedShares[seatId]}
              error={edited && [draft.readShare(seatId)].find(isRefusal)?.message}
              onChangeText={(typed) =>
                draft.change({ edited: { ...typedShares, [seatId]: typed } })
              }
            />
          ))}
        </FieldGrid>
      </Section>
    </Sheet>
  );
}
