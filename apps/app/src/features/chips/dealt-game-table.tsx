import { clockAt, feltedPlayers, feltOf } from '@homepoker/core';
import { chipsBehind, isInHand, nextLineup, runningHand } from '@homepoker/holdem';
import type { DealtView } from '@homepoker/protocol';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useClock } from '@/data/clock';
import type { Interlude } from '@/features/dealt/dealt-footer';
import { DealtScreen } from '@/features/dealt/dealt-screen';
import { useDealer } from '@/features/dealt/use-dealer';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { SettleUpButton } from './ledger-view';
import type { TableFrame } from './table-frame';
import { describeChampion } from './words';

export function DealtGameTable(frame: TableFrame): ReactElement {
  const current = useCurrentGame();
  const { game, isHost, nameOf, act } = current;
  const dealer = useDealer(game.id);
  const clock = useClock();
  const { paused } = feltOf(game);
  const pause = (): unknown => act({ type: 'pauseDealing', paused: !paused });

  function whyNoHand({ table, stakes }: DealtView['shared']): string | null {
    const reading = game.tournament && clockAt(game, clock.now());
    if (paused) return 'Dealing is paused';
    if (reading?.levelEndsAt === null) return 'The clock is paused';
    if (reading?.onBreak) return 'Dealing starts again after the break';
    const felted = feltedPlayers(game).map(({ seatId }) => nameOf(seatId));
    if (felted.length > 0) return `${felted.join(' and ')} can rebuy before the next hand`;
    return nextLineup(table, { stakes, dealsInEveryone: Boolean(reading) })
      ? null
      : 'Waiting for two players with chips';
  }

  function interlude({ shared, own }: DealtView): Interlude {
    const { table } = shared;
    if (runningHand(table)) {
      const isBroke =
        own && !isInHand(table.hand, own.seatId) && chipsBehind(table, own.seatId) === 0;
      return isBroke ? { note: game.tournament ? 'You are out' : 'Ask the host for a rebuy' } : {};
    }
    const champion = describeChampion(current);
    if (champion) return { note: champion, buttons: isHost && <SettleUpButton isMain /> };
    const buttons = isHost && paused && (
      <>
        <Button grow kind={game.tournament ? 'gold' : 'plain'} label="Deal on" onPress={pause} />
        {!game.tournament && <SettleUpButton isMain />}
      </>
    );
    return { note: whyNoHand(shared), buttons };
  }

  return (
    <DealtScreen
      {...{ ...frame, dealer, nameOf, interlude }}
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
