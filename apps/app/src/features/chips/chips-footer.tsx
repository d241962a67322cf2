import { type Action, feltOf, stakesAt } from '@homepoker/core';
import { seatToAct, type TableHand, tableSeat, turnOf } from '@homepoker/holdem';
import type { ReactElement } from 'react';
import { useClock } from '@/data/clock';
import { BetControls, Controls, ThreeButtons } from '@/features/dealt/bet-controls';
import { Results, TableMessage } from '@/features/dealt/table-message';
import { potName, potResults } from '@/features/dealt/words';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { figure } from '@/ui/words';
import { SettleUpButton } from './ledger-view';
import type { Winners } from './use-winners';
import { describeChampion } from './words';

function BetweenHands({ hand }: { readonly hand: TableHand | null }): ReactElement {
  const current = useCurrentGame();
  const { game, isHost, mySeat, nameOf, check, act } = current;
  const clock = useClock();
  const { table } = feltOf(game);
  const champion = describeChampion(current);
  const deal = (): Action => ({
    type: 'dealHand',
    ...turnOf(table),
    stakes: stakesAt(game, clock.now()),
  });
  const cannotDeal = isHost ? check(deal())?.message : undefined;
  const seat = game.holdem?.ownPhones && !game.tournament && tableSeat(table, mySeat?.id ?? '');

  const above = hand ? (
    <Results results={potResults(hand, null, nameOf)} note={champion ?? cannotDeal} />
  ) : (
    <TableMessage title="Ready for the first hand" detail={cannotDeal} />
  );
  return (
    <Controls above={above}>
      {isHost && (!game.tournament || champion) && <SettleUpButton isMain={champion !== null} />}
      {isHost && !champion && (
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
      {!isHost && !seat && <ThreeButtons />}
    </Controls>
  );
}

function Showdown({
  winners: { pot, chosen, confirm, startAgain },
}: {
  readonly winners: Winners;
}): ReactElement {
  const { nameOf } = useCurrentGame();
  if (!pot) {
    return (
      <Controls above={<TableMessage tone="muted" title="The host names the winner" />}>
        <ThreeButtons />
      </Controls>
    );
  }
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

export function ChipsFooter({ winners }: { readonly winners: Winners }): ReactElement {
  const { game, isHost, mySeat, nameOf, act } = useCurrentGame();
  const { table } = feltOf(game);
  const { hand } = table;
  if (!hand || hand.awards) return <BetweenHands hand={hand} />;
  const seatId = seatToAct(table);
  if (seatId === null) return <Showdown winners={winners} />;

  const isMine = seatId === mySeat?.id;
  if (!isHost && !(isMine && game.holdem?.ownPhones)) {
    return (
      <Controls
        above={
          <TableMessage
            tone="muted"
            title={isMine ? 'Tell the host your move' : `Waiting for ${nameOf(seatId)}`}
          />
        }
      >
        <ThreeButtons />
      </Controls>
    );
  }
  const turn = turnOf(table);
  return (
    <BetControls
      key={`${turn.handNo} ${turn.turn}`}
      hand={hand.betting}
      playerName={isMine ? undefined : nameOf(seatId)}
      onMove={(move) => act({ type: 'playMove', ...turn, seatId, move, price: hand.betting.price })}
    />
  );
}
