import { LIMITS } from '@homepoker/core';
import { type PlannedNight, whoKey } from '@homepoker/ledger-io/games';
import { type ReactElement, type ReactNode, useState } from 'react';
import { CurrencyField } from '@/features/settings/currency-field';
import { AppScreen } from '@/features/shell/app-screen';
import { Button } from '@/ui/button';
import { Segmented } from '@/ui/choices';
import { ErrorText, Labelled } from '@/ui/field';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { count, dotted } from '@/ui/words';
import { NameMatches } from './name-matches';
import { NightList } from './night-list';
import { NightSheet } from './night-sheet';
import { dateOf } from './night-words';
import type { Draft } from './use-draft';
import type { Uploading } from './use-upload';

const ARRIVALS = [
  { value: 'history', label: 'Already paid' },
  { value: 'settleUp', label: 'Settle up now' },
] as const;

function Headline({
  draft: { kept, matches, knownCount, arrival },
}: {
  readonly draft: Draft;
}): ReactElement {
  const dated = kept
    .filter(({ startedAt }) => startedAt !== null)
    .sort((a, b) => (a.startedAt ?? 0) - (b.startedAt ?? 0));
  const ends = [dated[0], dated.at(-1)].flatMap((night) => (night ? dateOf(night, 'dayYear') : []));
  const people = new Set(matches.map(({ who }) => whoKey(who)));
  return (
    <Column gap="xs">
      <Text figures variant="title">
        {kept.length === 0 ? 'Nothing new' : count(kept.length, 'game')}
      </Text>
      {kept.length > 0 && (
        <Text variant="caption" tone="muted">
          {dotted(
            [...new Set(ends)].join(' – '),
            count(people.size, 'player'),
            arrival === 'history' && 'paid up',
          )}
        </Text>
      )}
      {knownCount > 0 && (
        <Text variant="caption" tone="muted">
          {count(knownCount, 'game is', 'games are')} already here, and will not be added again.
        </Text>
      )}
    </Column>
  );
}

function peopleFault({ table, matches }: Draft): string | null {
  const newGuests = new Set(matches.flatMap(({ who }) => ('id' in who ? [] : whoKey(who))));
  const total = table.members.length + table.guests.length + newGuests.size;
  return total > LIMITS.peoplePerTable
    ? `A table can have at most ${LIMITS.peoplePerTable} people, and this would make ${total}.`
    : null;
}

interface PreviewProps {
  readonly draft: Draft;
  readonly upload: Uploading;
  readonly sourceList: ReactNode;
}

/** Everything that would be saved, before it is. */
export function Preview({ draft, upload, sourceList }: PreviewProps): ReactElement {
  const { nights, kept, arrival } = draft;
  const [openKey, setOpenKey] = useState<string | null>(null);
  const open = nights.find(({ key }) => key === openKey);
  const onOpen = ({ key }: PlannedNight): void => setOpenKey(key);
  const waiting = kept.filter(({ needs }) => needs !== null);
  const [next] = waiting;
  const clashing = kept.filter(({ isDayTaken }) => isDayTaken);
  const fault = peopleFault(draft);
  const save =
    arrival === 'settleUp' ? 'Import and settle up' : `Import ${count(kept.length, 'game')}`;
  return (
    <AppScreen
      title="Import games"
      subtitle={draft.table.name}
      aside={
        <>
          <NightList title="Games" nights={nights} onOpen={onOpen} />
          {kept.length > 0 && sourceList}
        </>
      }
      footer={
        kept.length > 0 && (
          <>
            <ErrorText>{fault ?? upload.error}</ErrorText>
            {next ? (
              <Button
                kind="gold"
                label={`Review ${count(waiting.length, 'game')}`}
                onPress={() => onOpen(next)}
              />
            ) : (
              <Button kind="gold" label={save} disabled={fault !== null} onPress={upload.start} />
            )}
          </>
        )
      }
    >
      <Headline draft={draft} />
      {kept.length === 0
        ? sourceList
        : draft.unread.map(({ id, name, cause }) => (
            <Notice key={id} tone="down" title={`${name} was not read`} detail={cause} />
          ))}
      {draft.notes.length > 0 && (
        <Notice tone="pending" title="Check how this was read" detail={draft.notes.join('\n')} />
      )}
      <NightList title="To review first" nights={waiting} onOpen={onOpen} />
      {clashing.length > 0 && arrival === 'history' && (
        <Notice
          tone="pending"
          title={`${count(clashing.length, 'game is on a day', 'games are on days')} that the table already has`}
          action={
            <Button
              kind="quiet"
              label="Leave out"
              onPress={() => draft.choose(clashing, { isLeftOut: true })}
            />
          }
        />
      )}
      {kept.length === 1 && (
        <Labelled label="Payments">
          <Segmented
            label="Payments"
            options={ARRIVALS}
            value={arrival}
            onChange={draft.setArrival}
          />
        </Labelled>
      )}
      {kept.some(({ game }) => game.currency === null) && (
        <CurrencyField value={draft.currency} onChange={draft.setCurrency} />
      )}
      {kept.length > 0 && <NameMatches draft={draft} />}
      {open && (
        <NightSheet key={open.key} draft={draft} night={open} onClose={() => setOpenKey(null)} />
      )}
    </AppScreen>
  );
}
