import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';
import { useApiQuery } from '@/data/queries';
import { QueryState } from '@/features/shell/query-state';
import { deviceTimeZone } from '@/platform/locale';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Row, SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { cityOf } from './wording';

const MOST_SHOWN = 20;

interface TimeZoneChoiceProps {
  readonly value: string;
  readonly onChange: (timeZone: string) => void;
}

function TimeZoneSheet({
  value,
  onChange,
  onClose,
}: TimeZoneChoiceProps & { readonly onClose: () => void }): ReactElement {
  const query = useApiQuery('GET /api/time-zones', {});
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const shown = wanted
    ? query.data?.timeZones.filter(({ id, name }) =>
        `${cityOf(id)} ${id} ${name}`.toLowerCase().includes(wanted),
      )
    : [...new Set([value, deviceTimeZone()])].map((id) => ({ id, name: id }));
  return (
    <Sheet title="Time zone" onClose={onClose}>
      <Field
        autoFocus
        label="Search for a city or zone"
        placeholder="London, Eastern, India"
        value={search}
        onChangeText={setSearch}
      />
      {!shown && <QueryState query={query} />}
      {shown?.length === 0 && (
        <Text tone="muted">No zone has that name. Try a large city nearby.</Text>
      )}
      <SheetList>
        {shown?.slice(0, MOST_SHOWN).map(({ id, name }) => (
          <ListRow key={id} title={cityOf(id)} detail={name} onPress={() => onChange(id)} />
        ))}
      </SheetList>
    </Sheet>
  );
}

export function TimeZoneChoice({ value, onChange }: TimeZoneChoiceProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const choose = (timeZone: string): void => {
    setIsOpen(false);
    onChange(timeZone);
  };
  return (
    <Row>
      <Button
        kind="quiet"
        icon={Globe}
        label={`Time zone: ${cityOf(value)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TimeZoneSheet value={value} onChange={choose} onClose={() => setIsOpen(false)} />}
    </Row>
  );
}
