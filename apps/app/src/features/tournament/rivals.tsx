import { playOf, standingsOf } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { matchesSearch } from '@/features/game/person-choice';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';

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
  const { game, nameOf } = useCurrentGame();
  const [search, setSearch] = useState('');
  const tables = new Map(playOf(game).draw?.chairs.map(({ seatId, table }) => [seatId, table]));
  const others = standingsOf(game).stillIn.filter((seatId) => !outIds.includes(seatId));
  const atHand = others
    .filter((seatId) => tables.get(seatId) === tables.get(outIds[0] ?? ''))
    .slice(0, MOST_SHOWN);
  const found = search ? others.filter((seatId) => matchesSearch(nameOf(seatId), search)) : atHand;
  return (
    <>
      {atHand.length < others.length && (
        <Field
          label="Someone else"
          placeholder="Search by name"
          autoComplete="off"
          value={search}
          onChangeText={setSearch}
        />
      )}
      <Row wrap>{[...new Set([...found.slice(0, MOST_SHOWN), ...chosen])].map(children)}</Row>
    </>
  );
}
