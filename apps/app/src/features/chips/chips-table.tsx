import { feltOf, stakesAt } from '@homepoker/core';
import { nextLineup, runningHand, seatToAct, type Table, turnOf } from '@homepoker/holdem';
import type { ReactElement } from 'react';
import { useClock } from '@/data/clock';
import { ClothText, PokerTable } from '@/features/dealt/poker-table';
import { STREET_NAMES } from '@/features/dealt/words';
import { useCurrentGame } from '@/features/game/current-game';
import { AppScreen } from '@/features/shell/app-screen';
import { Column } from '@/ui/layout';
import { hasLargeText } from '@/ui/theme';
import { ChipsFooter } from './chips-footer';
import type { TableFrame } from './table-frame';
import { TakeBackStrip } from './take-back-strip';
import { useWinners } from './use-winners';

const PROMPT_WIDTH = 180;

/** What to do with the real cards. */
function cardsPrompt(table: Table): string | null {
  const betting = runningHand(table)?.betting;
  if (!betting) return null;
  const { street, toAct, moves } = betting;
  if (toAct === null) return street === 'river' ? 'Show the hands' : 'Show, and deal the rest';
  if (moves.at(-1)?.street === street) return STREET_NAMES[street];
  return street === 'preflop' ? 'Deal the cards, then' : `Deal the ${street}, then`;
}

/** Real cards, with the app as the chips. */
export function ChipsTable(frame: TableFrame): ReactElement {
  const { nameOf, avatarOf, isTournament, choice, ...screen } = frame;
  const { game, isHost, mySeat, act } = useCurrentGame();
  const { table } = feltOf(game);
  const toAct = seatToAct(table);
  const winners = useWinners(isHost && toAct === null ? runningHand(table) : null, (potWinners) =>
    act({ type: 'awardPots', ...turnOf(table), potWinners }),
  );
  const { pot, chosen, toggle } = winners;
  const rules = { stakes: stakesAt(game, useClock().now()), dealsInEveryone: isTournament };
  const nextButton = runningHand(table) ? undefined : nextLineup(table, rules)?.seatIds.at(-1);
  const named = toAct ?? nextButton;
  return (
    <AppScreen
      {...screen}
      footer={
        <>
          <TakeBackStrip nameOf={nameOf} />
          <ChipsFooter winners={winners} nameOf={nameOf} />
        </>
      }
    >
      <PokerTable
        shown={{ table, nameOf, avatarOf, isTournament, mySeatId: mySeat?.id ?? null, cards: null }}
        choice={
          pot
            ? { offers: (seatId) => pot.seatIds.includes(seatId), chosen, onPress: toggle }
            : choice
        }
        prompt={
          <Column testID="prompt" style={{ maxWidth: hasLargeText() ? '100%' : PROMPT_WIDTH }}>
            <ClothText variant="caption">
              {nextButton ? 'Next on the button' : cardsPrompt(table)}
            </ClothText>
            {named && (
              <ClothText variant="heading" numberOfLines={1}>
                {toAct === mySeat?.id ? 'Your turn' : nameOf(named)}
              </ClothText>
            )}
          </Column>
        }
      />
    </AppScreen>
  );
}
