import { type Amount, booksOf, isRefusal, minus } from '@homepoker/core';
import {
  buildGame,
  matchNames,
  type NightFix,
  type PlannedNight,
  prepareUpload,
} from '@homepoker/ledger-io/games';
import { type ReactElement, useState } from 'react';
import { WAYS } from '@/features/settle/fix-ways';
import { DateTimeInput } from '@/platform/date-time-input';
import { deviceTimeZone } from '@/platform/locale';
import { Button } from '@/ui/button';
import { Checkbox, ChipChoice, Segmented } from '@/ui/choices';
import { Labelled } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { count, dotted } from '@/ui/words';
import { dateOf, discrepancyWords, remarkOn, unbrokenNet } from './night-words';
import type { Draft } from './use-draft';

/** Each player's net once the fix is made, worked out as the server will. */
function adjustedNets(night: PlannedNight): Amount[] | null {
  const matches = matchNames([night.game], { people: [], remembered: {} }, new Map());
  const [imported] = prepareUpload([night], matches, '').nights;
  const people = matches.map(({ key: id, name }) => ({ id, name, kind: 'member' as const }));
  const [host] = people;
  if (!imported || !host) return null;
  const game = buildGame(imported, {
    gameId: 'preview',
    tableId: '',
    timeZone: 'UTC',
    host,
    people,
    arrival: 'settleUp',
  });
  return isRefusal(game) ? null : booksOf(game).players.map(({ result }) => result);
}

function Nets({ night }: { readonly night: PlannedNight }): ReactElement {
  const adjusted = night.fix && adjustedNets(night);
  return (
    <Column gap="s">
      {night.game.players.map(({ name, net }, index) => {
        const result = adjusted?.[index] ?? net;
        return (
          <Row key={name} wrap spread testID={`net ${name}`}>
            <Column grow>
              <Text>{name}</Text>
              {result !== net && (
                <Text figures variant="small" tone="muted">
                  {unbrokenNet(net, night.currency)} in the file, adjusted by{' '}
                  {unbrokenNet(minus(result, net), night.currency)}
                </Text>
              )}
            </Column>
            <Money signed amount={result} currency={night.currency} />
          </Row>
        );
      })}
    </Column>
  );
}

function FixChoice({
  night,
  onChange,
}: {
  readonly night: PlannedNight;
  readonly onChange: (fix: NightFix | undefined) => void;
}): ReactElement {
  const { fix, game } = night;
  const [isOnePerson, setIsOnePerson] = useState(fix !== null && typeof fix !== 'string');
  const hasWinners = game.players.some(({ net }) => net > 0);
  return (
    <Labelled label="Who takes the difference?" hint="It shows in the game’s log as an adjustment.">
      <Segmented<NightFix | 'one' | null>
        label="Who takes the difference?"
        options={WAYS.filter(({ value }) => value !== 'winners' || hasWinners)}
        value={isOnePerson ? 'one' : fix}
        onChange={(way) => {
          setIsOnePerson(way === 'one');
          onChange(way === 'one' || way === null ? undefined : way);
        }}
      />
      {isOnePerson && (
        <ChipChoice
          label="Which person?"
          options={game.players.map(({ name }) => ({ value: name, label: name }))}
          value={fix && typeof fix !== 'string' ? fix.name : ''}
          onChange={(name) => onChange({ name })}
        />
      )}
    </Labelled>
  );
}

interface NightSheetProps {
  readonly draft: Draft;
  readonly night: PlannedNight;
  readonly onClose: () => void;
}

export function NightSheet({ draft, night, onClose }: NightSheetProps): ReactElement {
  const { game, fix, discrepancy, isLeftOut, needs } = night;
  const [asksDate] = useState(game.date === null || needs === 'pastDate');
  const [suggestedStart] = useState(() => night.startedAt ?? Date.now());
  const [isForAll, setIsForAll] = useState(false);
  const startedAt = night.startedAt ?? suggestedStart;
  const others = draft.kept.filter((other) => other.key !== night.key);
  const undated = game.date === null ? others.filter((other) => other.startedAt === null) : [];
  const canShareFix = (other: PlannedNight): boolean =>
    other.discrepancy !== 0 &&
    other.fix === null &&
    fix !== null &&
    (typeof fix === 'string' || other.game.players.some(({ name }) => name === fix.name));
  const unfixed = others.filter(canShareFix);
  const [isFixForAll, setIsFixForAll] = useState(false);

  const done = (): void => {
    if (asksDate && !isLeftOut) draft.choose([night, ...(isForAll ? undated : [])], { startedAt });
    if (fix && isFixForAll) draft.choose(unfixed, { fix });
    onClose();
  };
  const toggle = (): void => {
    draft.choose([night], { isLeftOut: !isLeftOut });
    onClose();
  };
  return (
    <Sheet
      title={dateOf(night)}
      subtitle={dotted(
        game.name,
        count(game.players.length, 'player'),
        `from ${draft.placeOf(night)}`,
      )}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button label={isLeftOut ? 'Put back' : 'Leave out'} onPress={toggle} />
          <Button grow kind="gold" label="Done" onPress={done} />
        </Row>
      }
    >
      {needs === 'wholeUnits' && (
        <Notice
          tone="down"
          title={remarkOn(night) ?? ''}
          detail="Choose another currency, or leave it out."
        />
      )}
      {asksDate && (
        <Labelled label="When was it played?" error={needs === 'pastDate' ? remarkOn(night) : null}>
          <DateTimeInput
            label="When was it played?"
            timeZone={deviceTimeZone()}
            value={startedAt}
            onChange={(value) => value >= 0 && draft.choose([night], { startedAt: value })}
          />
          {undated.length > 0 && (
            <Checkbox
              label={`Also for ${count(undated.length, 'other game')} without a date`}
              checked={isForAll}
              onChange={setIsForAll}
            />
          )}
        </Labelled>
      )}
      {discrepancy !== 0 && (
        <>
          <Notice tone={fix ? 'pending' : 'down'} title={discrepancyWords(night)} />
          <FixChoice night={night} onChange={(chosen) => draft.choose([night], { fix: chosen })} />
          {unfixed.length > 0 && (
            <Checkbox
              label={`Also for ${count(unfixed.length, 'other game')} that ${unfixed.length === 1 ? 'does' : 'do'} not balance`}
              checked={isFixForAll}
              onChange={setIsFixForAll}
            />
          )}
        </>
      )}
      <Nets night={night} />
    </Sheet>
  );
}
