import { feltOf } from '@homepoker/core';
import { runningHand, seatToAct, type Table, turnOf } from '@homepoker/holdem';
import type { ReactElement } from 'react';
import { ClothText, PokerTable } from '@/features/dealt/poker-table';
import { STREET_NAMES } from '@/features/dealt/words';
import { useCurrentGame } from '@/features/game/current-game';
import { AppScreen } from '@/features/shell/app-screen';
import { textScale } from '@/platform/type-scale';
import { Column } from '@/ui/layout';
import { ChipsFooter } from './chips-footer';
import type { TableFrame } from './table-frame';
import { TakeBackStrip } from './take-back-strip';
import { useWinners } from './use-winners';

const PROMPT_WIDTH = 180;

/** What to do with the real cards. */
function cardsPrompt(table: Table): string {
  const betting = runningHand(table)?.betting;
  if (!betting) return 'Shuffle';
  const { street, toAct, moves } = betting;
  if (toAct === null) return street === 'river' ? 'Show the hands' : 'Show, and deal the rest';
  if (moves.at(-1)?.street === street) return STREET_NAMES[street];
  return street === 'preflop' ? 'Deal the cards' : `Deal the ${street}`;
}

/** Real cards, with the app as the chips. */
export function ChipsTable({ avatarOf, choice, ...screen }: TableFrame): ReactElement {
  const { game, isHost, mySeat, nameOf, act } = useCurrentGame();
  const { table } = feltOf(game);
  const toAct = seatToAct(table);
  const winners = useWinners(isHost && toAct === null ? runningHand(table) : null, (potWinners) =>
    act({ type: 'awardPots', ...turnOf(table), potWinners }),
  );
  const { pot, chosen, toggle } = winners;
  return (
    <AppScreen
      {...screen}
      footer={
        <>
          <TakeBackStrip />
          <ChipsFooter winners={winners} />
        </>
      }
    >
      <PokerTable
        shown={{ table, nameOf, avatarOf, mySeatId: mySeat?.id ?? null, cards: null }}
        choice={
          pot
            ? { offers: (seatId) => pot.seatIds.includes(seatId), chosen, onPress: toggle }
            : choice
        }
        prompt={
          <Column testID="prompt" style={{ maxWidth: PROMPT_WIDTH * textScale() }}>
            <ClothText variant="caption">{cardsPrompt(table)}</ClothText>
            {toAct && (
              <ClothText variant="heading" numberOfLines={1}>
                {toAct === mySeat?.id ? 'Your turn' : nameOf(toAct)}
              </ClothText>
            )}
          </Column>
        }
      />
    </AppScreen>
  );
}
