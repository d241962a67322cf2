import { playOf, standingsOf } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { matchesSearch } from '@/features/game/person-choice';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { inNameOrder } from './name-order';

const MOST_SHOWN = 24;

interface RivalsProps {
  /** The players who went out. */
  readonly outIds: readonly string[];
  /** Shown whatever the search. */
  readonly chosen?: readonly string[];
  readonly children: (seatId: string) => ReactElement;
}

/** Those who may have been in the hand: the same table, and anyone else by search. */
export function Rivals({ outIds, chosen = [], children }: RivalsProps): ReactElement {
  const current = useCurrentGame();
  const { game, nameOf } = current;
  const [search, setSearch] = useState('');
  const tables = new Map(playOf(game).draw?.chairs.map(({ seatId, table }) => [seatId, table]));
  const others = inNameOrder(standingsOf(game).stillIn, current).filter(
    (seatId) => !outIds.includes(seatId),
  );
  const sameTable = others.filter((seatId) => tables.get(seatId) === tables.get(outIds[0] ?? ''));
  const atHand = sameTable.length <= MOST_SHOWN ? sameTable : [];
  const matches = search ? others.filter((seatId) => matchesSearch(nameOf(seatId), search)) : [];
  const found = [...new Set([...matches.slice(0, MOST_SHOWN), ...chosen])].filter(
    (seatId) => !atHand.includes(seatId),
  );
  return (
    <>
      {atHand.length > 0 && <Row wrap>{atHand.map(children)}</Row>}
      {atHand.length < others.length && (
        <Field
          label={atHand.length > 0 ? 'Someone at another table' : 'Find the player'}
          placeholder="Name"
          autoComplete="off"
          value={search}
          onChangeText={setSearch}
        />
      )}
      {found.length > 0 && <Row wrap>{found.map(children)}</Row>}
      {search !== '' && matches.length === 0 && (
        <Text variant="caption" tone="muted">
          Nobody who is still in matches.
        </Text>
      )}
    </>
  );
}
