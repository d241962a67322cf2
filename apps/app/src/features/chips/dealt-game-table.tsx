import { clockAt, feltOf } from '@homepoker/core';
import { nextLineup, runningHand } from '@homepoker/holdem';
import type { DealtView } from '@homepoker/protocol';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, useState } from 'react';
import { useClock } from '@/data/clock';
import type { Interlude } from '@/features/dealt/dealt-footer';
import { DealtScreen } from '@/features/dealt/dealt-screen';
import { youOr } from '@/features/dealt/seats';
import { type Dealer, useDealer } from '@/features/dealt/use-dealer';
import {
  type CurrentGame,
  CurrentGameProvider,
  useCurrentGame,
} from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { SettleUpButton } from './ledger-view';
import { awaitedRebuyers, isBroke, rebuyButtons } from './rebuy-buttons';
import type { TableFrame } from './table-frame';
import { describeChampion, describeLastChance } from './words';

/**
 * The game without the result of a hand that the table is still showing, as it does while an
 * all-in's board is turned. Any later entry ends the wait, so that no tap goes unanswered.
 */
function useUnspoiled(current: CurrentGame, { view, isCutOff }: Dealer): CurrentGame {
  const [{ before, latest }, setSeen] = useState({ before: current, latest: current });
  if (latest.game !== current.game) setSeen({ before: latest, latest: current });
  const shownHand = typeof view === 'object' && !isCutOff && runningHand(view.shared.table);
  const isPlaying = ({ game }: CurrentGame): boolean =>
    shownHand ? runningHand(feltOf(game).table)?.no === shownHand.no : false;
  return isPlaying(before) && !isPlaying(current) ? before : current;
}

export function DealtGameTable(frame: TableFrame): ReactElement {
  const current = useCurrentGame();
  const { game, isHost, mySeat, act } = current;
  const { nameOf } = frame;
  const youOrName = youOr({ mySeatId: mySeat?.id ?? null, nameOf });
  const dealer = useDealer(game.id);
  const unspoiled = useUnspoiled(current, dealer);
  const clock = useClock();
  const { paused } = feltOf(game);
  const pause = (): unknown => act({ type: 'pauseDealing', paused: !paused });

  function whyNoHand({ table, stakes }: DealtView['shared']): string | null {
    const reading = game.tournament && clockAt(game, clock.now());
    if (paused) return 'Dealing is paused';
    if (reading?.levelEndsAt === null) return 'The clock is paused';
    if (reading?.onBreak) return 'Dealing starts again after the break';
    const canDeal = nextLineup(table, { stakes, dealsInEveryone: Boolean(reading) }) !== null;
    return (
      describeLastChance(game, youOrName) ?? (canDeal ? null : 'Waiting for two players with chips')
    );
  }

  function interlude({ shared, own }: DealtView): Interlude {
    const hand = runningHand(shared.table);
    if (hand) {
      if (!own)
        return {
          note: isHost || game.tournament ? 'You are watching' : 'Ask the host for a buy-in',
        };
      // The game knows that an all-in has lost while the last cards are still being turned.
      if (hand.seatIds.includes(own.seatId) || !isBroke(game, own.seatId)) return {};
      if (game.tournament) return { note: 'You are out' };
      const buttons = rebuyButtons(current, [own.seatId], nameOf);
      return { note: isHost ? 'You have no chips' : 'Ask the host for a rebuy', buttons };
    }
    const champion = describeChampion(game, youOrName);
    if (champion) return { note: champion, buttons: isHost && <SettleUpButton isMain /> };
    const rebuy = rebuyButtons(current, awaitedRebuyers(game), nameOf);
    const buttons = isHost && (paused || rebuy) && (
      <>
        {paused ? (
          <Button grow kind={game.tournament ? 'gold' : 'plain'} label="Deal on" onPress={pause} />
        ) : (
          rebuy
        )}
        {!game.tournament && <SettleUpButton isMain />}
      </>
    );
    return { note: whyNoHand(shared), buttons };
  }

  return (
    <DealtScreen
      {...{ ...frame, dealer, interlude }}
      aside={
        frame.aside && <CurrentGameProvider value={unspoiled}>{frame.aside}</CurrentGameProvider>
      }
      menu={[
        isHost && {
          title: paused ? 'Deal on' : 'Pause dealing',
          detail: paused ? 'Start the next hand' : 'After this hand, for a break or to settle up',
          icon: paused ? Play : Pause,
          onPress: pause,
        },
      ]}
    />
  );
}
