import { playOf, standingsOf } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { matchesSearch } from '@/features/game/person-choice';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { noteUncovered } from '@/ui/steady';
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

/** Those who may have been in the hand: the same table first, and a crowd by search. */
export function Rivals({ outIds, chosen = [], children }: RivalsProps): ReactElement {
  const current = useCurrentGame();
  const { game, nameOf } = current;
  const [search, setSearch] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  const tables = new Map(playOf(game).draw?.chairs.map(({ seatId, table }) => [seatId, table]));
  const others = inNameOrder(standingsOf(game).stillIn, current).filter(
    (seatId) => !outIds.includes(seatId),
  );
  const sameTable = others.filter((seatId) => tables.get(seatId) === tables.get(outIds[0] ?? ''));
  const isOneTable = !showsAll && sameTable.length > 0 && sameTable.length < others.length;
  const candidates = isOneTable ? sameTable : others;
  const needsSearch = candidates.length > MOST_SHOWN;
  const matches = needsSearch
    ? others.filter((seatId) => search !== '' && matchesSearch(nameOf(seatId), search))
    : candidates;
  const shown = [...new Set([...matches.slice(0, MOST_SHOWN), ...chosen])];
  return (
    <>
      {needsSearch && (
        <Field
          label="Find the player"
          placeholder="Name"
          autoComplete="off"
          autoFocus={showsAll}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {shown.length > 0 && (
        <Row wrap>
          {shown.map(children)}
          {isOneTable && (
            <Button
              kind="quiet"
              label="Other tables"
              onPress={() => {
                noteUncovered();
                setShowsAll(true);
              }}
            />
          )}
        </Row>
      )}
      {search !== '' && matches.length === 0 && (
        <Text variant="caption" tone="muted">
          Nobody who is still in matches.
        </Text>
      )}
    </>
  );
}
