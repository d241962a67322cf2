import { type Action, feltOf, stakesAt } from '@homepoker/core';
import { seatToAct, tableSeat, turnOf } from '@homepoker/holdem';
import { type ReactElement, useState } from 'react';
import { useClock } from '@/data/clock';
import { BetControls, Controls, ThreeButtons } from '@/features/dealt/bet-controls';
import { Results, TableMessage } from '@/features/dealt/table-message';
import { potName, potResults } from '@/features/dealt/words';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { figure } from '@/ui/words';
import { SettleUpButton } from './ledger-view';
import { awaitedRebuyers, rebuyButtons } from './rebuy-buttons';
import { SeatOrderSheet } from './seat-order-sheet';
import type { TableFrame } from './table-frame';
import type { Winners } from './use-winners';
import { describeChampion, describeLastChance } from './words';

interface FooterProps extends Pick<TableFrame, 'nameOf'> {
  readonly winners: Winners;
}

/** Only someone who will have a turn on this phone has buttons to wait with. */
function Waiting({ title }: { readonly title: string }): ReactElement {
  const { game, mySeat } = useCurrentGame();
  return (
    <Controls above={<TableMessage tone="muted" title={title} />}>
      {game.holdem?.ownPhones && mySeat && <ThreeButtons />}
    </Controls>
  );
}

function BetweenHands({ nameOf }: Pick<FooterProps, 'nameOf'>): ReactElement {
  const current = useCurrentGame();
  const { game, isHost, mySeat, check, act } = current;
  const [isArranging, setIsArranging] = useState(false);
  const clock = useClock();
  const { table } = feltOf(game);
  const { hand } = table;
  const champion = describeChampion(game, nameOf);
  const deal = (): Action => ({
    type: 'dealHand',
    ...turnOf(table),
    stakes: stakesAt(game, clock.now()),
  });
  const cannotDeal = isHost ? check(deal())?.message : undefined;
  const seat = game.holdem?.ownPhones && !game.tournament && tableSeat(table, mySeat?.id ?? '');
  const rebuy = rebuyButtons(current, awaitedRebuyers(game), nameOf);

  const above = hand ? (
    <Results
      results={potResults(hand, null, nameOf)}
      note={champion ?? describeLastChance(game, nameOf) ?? cannotDeal}
    />
  ) : (
    <TableMessage title="Ready for the first hand" detail={cannotDeal} />
  );
  return (
    <Controls above={above}>
      {isHost && !hand && <Button grow label="Seat order" onPress={() => setIsArranging(true)} />}
      {isHost && hand && (!game.tournament || champion) && (
        <SettleUpButton isMain={champion !== null} />
      )}
      {rebuy}
      {isHost && !champion && !(rebuy && cannotDeal) && (
        <Button
          grow
          kind="gold"
          label={hand ? 'Next hand' : 'Start a hand'}
          disabled={cannotDeal !== undefined}
          onPress={() => act(deal())}
        />
      )}
      {!isHost && seat && (
        <Button
          grow
          label={seat.sittingOut ? 'Deal me in' : 'Sit out'}
          onPress={() => act({ type: 'sitOut', seatId: seat.id, sittingOut: !seat.sittingOut })}
        />
      )}
      {!isHost && !seat && game.holdem?.ownPhones && mySeat && <ThreeButtons />}
      {isArranging && <SeatOrderSheet onClose={() => setIsArranging(false)} />}
    </Controls>
  );
}

function Showdown({ winners, nameOf }: FooterProps): ReactElement {
  const { pot, chosen, confirm, startAgain } = winners;
  if (!pot) return <Waiting title="The host names the winner" />;
  const [first, second] = chosen;
  const chips = figure(pot.chips);
  const label = second
    ? `Split ${chips}`
    : first
      ? `Award ${chips} to ${nameOf(first)}`
      : `Award ${chips}`;
  const title = `Who won the ${potName(pot.index, pot.count).toLowerCase()}?`;
  return (
    <Controls
      above={<TableMessage title={title} detail="Tap the winner, or several to split it." />}
    >
      {startAgain && <Button label="Back" spoken="Back to the main pot" onPress={startAgain} />}
      <Button grow kind="gold" label={label} disabled={!first} onPress={confirm} />
    </Controls>
  );
}

export function ChipsFooter({ winners, nameOf }: FooterProps): ReactElement {
  const { game, isHost, mySeat, act } = useCurrentGame();
  const { table } = feltOf(game);
  const { hand } = table;
  if (!hand || hand.awards) return <BetweenHands nameOf={nameOf} />;
  const seatId = seatToAct(table);
  if (seatId === null) return <Showdown winners={winners} nameOf={nameOf} />;

  const isMine = seatId === mySeat?.id;
  if (!isHost && !(isMine && game.holdem?.ownPhones)) {
    return <Waiting title={isMine ? 'Tell the host your move' : `Waiting for ${nameOf(seatId)}`} />;
  }
  const turn = turnOf(table);
  return (
    <BetControls
      handNo={hand.no}
      hasKeypad
      hand={hand.betting}
      playerName={isMine ? undefined : nameOf(seatId)}
      onMove={(move) => act({ type: 'playMove', ...turn, seatId, move, price: hand.betting.price })}
    />
  );
}
