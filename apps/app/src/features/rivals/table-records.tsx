import type { Standings } from '@homepoker/protocol';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSavedQuery } from '@/data/queries';
import { useUser } from '@/data/session';
import { QueryState } from '@/features/shell/query-state';
import { periodName } from '@/features/stats/filter';
import { ShortList } from '@/features/stats/short-list';
import { inCurrency } from '@/features/stats/use-stats';
import { textScale } from '@/platform/type-scale';
import { ChipChoice, type Option, Segmented } from '@/ui/choices';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';
import { count, dotted } from '@/ui/words';
import { RivalList } from './rival-list';

function StandingRows({ standings }: { readonly standings: Standings }): ReactElement {
  const userId = useUser().id;
  const rows = standings.rows.map(({ person, place, games, wins, net }) => (
    <ListRow
      key={person.id}
      testID={`standing ${person.name}`}
      leading={
        <Text
          figures
          centred
          variant="strong"
          tone={place === 1 ? 'accent' : 'muted'}
          style={styles.place}
        >
          {place}
        </Text>
      }
      title={person.id === userId ? `${person.name} (you)` : person.name}
      detail={dotted(count(games, 'game'), count(wins, 'win'))}
      trailing={<Money signed amount={net} currency={standings.currency} />}
    />
  ));
  return <ShortList what="players" most={9} rows={rows} />;
}

function StandingsSection({ all }: { readonly all: readonly Standings[] }): ReactElement | null {
  const [year, setYear] = useState<string | null>(null);
  const [currency, setCurrency] = useState<string>();
  const years = [...new Set(all.map((each) => each.year))];
  const shownYear = years.includes(year) ? year : null;
  const inYear = all.filter((each) => each.year === shownYear);
  const shown = inCurrency(inYear, currency);
  if (!shown) return null;
  const periods = years.map((value): Option<string | null> => ({
    value,
    label: periodName(value ?? undefined),
  }));
  return (
    <Section title="Standings">
      <Segmented label="Period" options={periods} value={shownYear} onChange={setYear} />
      {inYear.length > 1 && (
        <ChipChoice
          label="Currency"
          options={inYear.map((each) => ({ value: each.currency, label: each.currency }))}
          value={shown.currency}
          onChange={setCurrency}
        />
      )}
      <StandingRows standings={shown} />
    </Section>
  );
}

/** A table's standings, guests included, and the viewer's rivals there. */
export const TableRecords = memo(function TableRecords({
  tableId,
}: {
  readonly tableId: string;
}): ReactElement {
  const query = useSavedQuery('GET /api/tables/:tableId/standings', { params: { tableId } });
  if (!query.data) return <QueryState query={query} what="the standings" />;
  const { standings, rivals } = query.data.reply;
  return (
    <>
      <StandingsSection all={standings} />
      <RivalList rivals={rivals} choices={{ table: tableId }} />
    </>
  );
});

const styles = StyleSheet.create({ place: { minWidth: 20 * textScale(), flexShrink: 0 } });
