import { seatToAct, tableSeat } from '@homepoker/holdem';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { BetControls, Controls, ThreeButtons } from './bet-controls';
import { type ShownTable, youOr } from './seats';
import { Results, TableMessage } from './table-message';
import type { Dealer } from './use-dealer';
import { useMyTurn } from './use-turn';
import { type PotResult, potResults } from './words';

/** What a public table or a game has to say or offer, when the viewer has no hand to play. */
export interface Interlude {
  readonly note?: string | null;
  readonly buttons?: ReactNode;
}

interface DealtFooterProps {
  readonly dealer: Dealer;
  readonly shown: ShownTable;
  readonly interlude: Interlude;
}

function resultsOf(shown: ShownTable): PotResult[] {
  const { table, cards } = shown;
  return table.hand ? potResults(table.hand, cards, youOr(shown)) : [];
}

function messageFor(shown: ShownTable, { note, buttons }: Interlude): ReactElement {
  const { table, nameOf } = shown;
  const toAct = seatToAct(table);
  if (table.hand?.awards)
    return <Results results={resultsOf(shown)} note={note} isAlone={!buttons} />;
  const idle = table.hand ? 'All in' : 'Shuffling';
  const happening = toAct ? `Waiting for ${nameOf(toAct)}` : idle;
  return note ? <TableMessage title={note} /> : <TableMessage tone="muted" title={happening} />;
}

export function DealtFooter({ dealer, shown, interlude }: DealtFooterProps): ReactElement {
  const { turnKey, checksOrFolds, setChecksOrFolds } = useMyTurn(dealer);
  const { table, mySeatId } = shown;
  if (dealer.isCutOff) {
    const notice = <Notice tone="pending" title="Dealt play needs a connection" />;
    return (
      <Controls above={notice}>
        <ThreeButtons />
      </Controls>
    );
  }
  if (turnKey && table.hand && !dealer.isBusy) {
    return <BetControls handNo={table.hand.no} hand={table.hand.betting} onMove={dealer.move} />;
  }
  if (tableSeat(table, mySeatId ?? '')?.sittingOut && !interlude.buttons) {
    return (
      <Controls key="away" above={<TableMessage title="You are sitting out" />}>
        <Button
          grow
          kind="gold"
          label="I’m back"
          busy={dealer.isBusy}
          onPress={() => dealer.sitOut(false)}
        />
      </Controls>
    );
  }
  const toAct = seatToAct(table);
  if (checksOrFolds === null || interlude.buttons) {
    // Several winners and their reasons need the room of the greyed buttons.
    const awaitsTurn = mySeatId !== null && resultsOf(shown).length < 2;
    return (
      <Controls key={interlude.buttons ? 'interlude' : null} above={messageFor(shown, interlude)}>
        {interlude.buttons || (awaitsTurn && <ThreeButtons />)}
      </Controls>
    );
  }
  const inAdvance = (
    <Row wrap spread gap="m">
      <Checkbox label="Check/fold" checked={checksOrFolds} onChange={setChecksOrFolds} />
      <Column grow align="trailing">
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {toAct && toAct !== mySeatId ? `${shown.nameOf(toAct)} to act` : ''}
        </Text>
      </Column>
    </Row>
  );
  return (
    <Controls above={inAdvance}>
      <ThreeButtons />
    </Controls>
  );
}
