import { distinctNames, nameKey } from '@homepoker/core';
import { type NameMatch, type Who, whoKey } from '@homepoker/ledger-io/games';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Section, SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { count, dotted } from '@/ui/words';
import { PagedList } from './paged-list';
import type { Draft } from './use-draft';

const MOST_LISTED = 30;
const FEWEST_SEARCHED = 9;

interface Candidate {
  readonly who: Who;
  readonly name: string;
  readonly kind: 'Member' | 'Guest' | 'New guest';
  readonly avatarUrl?: string | null;
}

/** Everyone whom a name could be, by `whoKey`. */
function candidatesOf({ table, matches }: Draft): Map<string, Candidate> {
  const labels = distinctNames([...table.members, ...table.guests]);
  const known = ({ id, name }: { id: string; name: string }): Omit<Candidate, 'kind'> => ({
    who: { id },
    name: labels.get(id) ?? name,
  });
  const all: Candidate[] = [
    ...table.members.map((member) => ({
      ...known(member),
      avatarUrl: member.avatarUrl,
      kind: 'Member' as const,
    })),
    ...table.guests.map((guest) => ({ ...known(guest), kind: 'Guest' as const })),
    ...matches.flatMap(({ who }) =>
      'newGuest' in who ? { who, name: who.newGuest, kind: 'New guest' as const } : [],
    ),
  ];
  return new Map(all.map((candidate) => [whoKey(candidate.who), candidate]));
}

interface MatchSheetProps {
  readonly match: NameMatch;
  readonly candidates: readonly Candidate[];
  readonly onChoose: (who: Who) => void;
  readonly onClose: () => void;
}

function MatchSheet({ match, candidates, onChoose, onClose }: MatchSheetProps): ReactElement {
  const [search, setSearch] = useState('');
  const asNew: Candidate = { who: { newGuest: match.name }, name: match.name, kind: 'New guest' };
  const found = candidates.filter(
    ({ who, name }) => whoKey(who) !== whoKey(asNew.who) && nameKey(name).includes(nameKey(search)),
  );
  return (
    <Sheet
      title={`Who is ${match.name}?`}
      subtitle="The table remembers this for next time"
      onClose={onClose}
    >
      {candidates.length >= FEWEST_SEARCHED && (
        <Field label="Search" value={search} onChangeText={setSearch} />
      )}
      <SheetList>
        {[asNew, ...found.slice(0, MOST_LISTED)].map(({ who, name, kind, avatarUrl }) => (
          <ListRow
            key={whoKey(who)}
            title={name}
            detail={kind}
            leading={<Avatar name={name} url={avatarUrl} />}
            trailing={whoKey(who) === whoKey(match.who) && <Icon glyph={Check} tone="accent" />}
            onPress={() => {
              onChoose(who);
              onClose();
            }}
          />
        ))}
      </SheetList>
    </Sheet>
  );
}

export function NameMatches({ draft }: { readonly draft: Draft }): ReactElement {
  const [open, setOpen] = useState<NameMatch | null>(null);
  const candidates = candidatesOf(draft);
  const row = (match: NameMatch): ReactElement => {
    const { key, name, aliases, gameCount, perhaps } = match;
    const person = candidates.get(whoKey(match.who));
    const isRenamed = person !== undefined && nameKey(person.name) !== nameKey(name);
    return (
      <ListRow
        key={key}
        testID={`name ${name}`}
        title={
          <Text variant="strong">
            {name}
            {isRenamed && <Text tone="muted"> is </Text>}
            {isRenamed && person.name}
          </Text>
        }
        detail={dotted(
          person?.kind,
          count(gameCount, 'game'),
          aliases.length > 0 && `also ${aliases.join(', ')}`,
        )}
        leading={<Avatar name={person?.name ?? name} url={person?.avatarUrl} />}
        trailing={!perhaps && <Icon glyph={ChevronRight} tone="muted" />}
        actions={
          perhaps && (
            <Button
              compact
              label={`${perhaps.name}?`}
              spoken={`${perhaps.name}? Match ${name} to them`}
              onPress={() => draft.match(key, { id: perhaps.id })}
            />
          )
        }
        onPress={() => setOpen(match)}
      />
    );
  };
  return (
    <Section title="Who is who">
      <PagedList items={draft.matches} what="name" row={row} />
      {open && (
        <MatchSheet
          match={open}
          candidates={[...candidates.values()]}
          onChoose={(who) => draft.match(open.key, who)}
          onClose={() => setOpen(null)}
        />
      )}
    </Section>
  );
}
