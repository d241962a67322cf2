import {
  type Entry,
  findRepeats,
  flowOf,
  groupOf,
  isUndone,
  lastRepeat,
  RECORDING,
  type Repeat,
  seatOfUser,
} from '@homepoker/core';
import ListIcon from 'lucide-react-native/icons/list';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { PendingMark } from '@/features/shell/sync-status';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Card, Column, Row, Section } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { radius, size, space, themedStyles, hasLargeText } from '@/ui/theme';
import { formatInstant } from '@/ui/time';
import { Touchable } from '@/ui/touchable';
import { count, dotted } from '@/ui/words';
import { type CurrentGame, useCurrentGame } from './current-game';
import { entryDetail, type EntryWords, entryWords, groupWords, hasOwnLine } from './entry-words';

const PAGE = 30;

const REPEAT_WARNINGS: Record<Repeat, string> = {
  doubleTap: 'Entered twice? Same as a moment ago',
  otherDevice: 'Also entered on another device',
};

/** In the strip the words give way, so that a long name never hides the amount. */
function EntryText({
  entry,
  says: { words, amount },
  isInStrip,
}: {
  readonly entry: Entry;
  readonly says: EntryWords;
  readonly isInStrip?: boolean;
}): ReactElement {
  const styles = useStyles();
  const { game } = useCurrentGame();
  const look = {
    tone: isUndone(entry) ? 'muted' : 'text',
    style: isUndone(entry) && styles.struck,
  } as const;
  const figure = amount !== null && <Money {...look} amount={amount} currency={game.currency} />;
  const linesInStrip = figure ? 1 : 2;
  const lines = isInStrip ? linesInStrip : undefined;
  if (hasLargeText()) {
    return (
      <Column>
        <Text {...look} variant="caption" numberOfLines={lines}>
          {`${words} `}
        </Text>
        {figure}
      </Column>
    );
  }
  return (
    <Row gap="none" wrap={!isInStrip}>
      <Text {...look} numberOfLines={lines}>
        {words}
      </Text>
      {figure && <Text>{'\u00A0'}</Text>}
      {figure}
    </Row>
  );
}

/** An undo that something blocks is still offered, since its refusal says what to undo first. */
function offersUndo(entry: Entry, { game, isHost }: CurrentGame): boolean {
  if (game.holdem && (entry.kind === 'bustout' || entry.kind === 'bounty')) return false;
  return isHost && RECORDING.includes(game.status) && !isUndone(entry) && flowOf(entry) !== 'event';
}

function RepeatWarning({ repeat }: { readonly repeat: Repeat | undefined }): ReactElement | null {
  if (!repeat) return null;
  return (
    <Text variant="caption" tone="accent">
      {REPEAT_WARNINGS[repeat]}
    </Text>
  );
}

function LogLine({
  entry,
  repeat,
}: {
  readonly entry: Entry;
  readonly repeat: Repeat | undefined;
}): ReactElement {
  const styles = useStyles();
  const current = useCurrentGame();
  const { game, waiting, money, attempt } = current;
  const says = entryWords(entry, current);
  const detail = entryDetail(entry, current);
  const together = groupOf(game.entries, entry).filter(hasOwnLine).length;
  const label = together > 1 ? `Undo all ${together}` : 'Undo';
  const [error, setError] = useState<string>();
  const stamp = (userId: string, at: number): string =>
    dotted(
      seatOfUser(game, userId)?.name ?? 'a former host',
      formatInstant(at, 'time', game.timeZone),
    );
  const undo = async (): Promise<void> =>
    setError((await attempt({ type: 'undo', entryId: entry.id }))?.message);
  return (
    <Row role="listitem" style={styles.line}>
      <Column style={styles.words}>
        <EntryText entry={entry} says={says} />
        {detail && <Text variant="caption">{detail}</Text>}
        <Text variant="caption" tone="muted">
          Entered by {stamp(entry.createdBy, entry.createdAt)}
        </Text>
        {entry.undoneBy !== null && entry.undoneAt !== null && (
          <Text variant="caption" tone="down">
            Undone by {stamp(entry.undoneBy, entry.undoneAt)}
          </Text>
        )}
        <RepeatWarning repeat={repeat} />
        {waiting.entryIds.has(entry.id) && <PendingMark />}
        <ErrorText>{isUndone(entry) ? null : error}</ErrorText>
      </Column>
      {offersUndo(entry, current) && (
        <Button
          kind="quiet"
          label={label}
          spoken={`${label}: ${says.words} ${says.amount === null ? '' : money(says.amount)}`}
          onPress={undo}
        />
      )}
    </Row>
  );
}

/** Every entry, newest first. */
function Log(): ReactElement {
  const entries = useCurrentGame().game.entries.filter(hasOwnLine);
  const [shown, setShown] = useState(PAGE);
  const repeats = findRepeats(entries);
  if (entries.length === 0) return <Text tone="muted">Each entry will be listed here.</Text>;
  return (
    <>
      <Column role="list" gap="m">
        {entries
          .slice(-shown)
          .reverse()
          .map((entry) => (
            <LogLine key={entry.id} entry={entry} repeat={repeats.get(entry.id)} />
          ))}
      </Column>
      {entries.length > shown && (
        <Button compact label="Show earlier entries" onPress={() => setShown(shown * 4)} />
      )}
    </>
  );
}

export function LogSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  return (
    <Sheet
      title="Log"
      subtitle={count(useCurrentGame().game.entries.filter(hasOwnLine).length, 'entry', 'entries')}
      onClose={onClose}
    >
      <Log />
    </Sheet>
  );
}

export function LogColumn(): ReactElement {
  return (
    <Section title="Log">
      <Card>
        <Log />
      </Card>
    </Section>
  );
}

/** The last entry, with Undo. Once it is undone it stays here, so that a double tap undoes no more. */
export function UndoStrip(): ReactElement | null {
  const styles = useStyles();
  const current = useCurrentGame();
  const { game, act } = current;
  const [isOpen, setIsOpen] = useState(false);
  const last = game.entries.at(-1);
  if (!last) return null;
  const hasUndo = offersUndo(last, current);
  return (
    <Row gap="none" testID="last entry" style={styles.strip}>
      <Touchable
        onPress={() => setIsOpen(true)}
        style={[styles.opener, !hasUndo && styles.wholeStrip]}
      >
        <Column accessible role="img" aria-label="Open the log.">
          <Icon glyph={ListIcon} tone="muted" />
        </Column>
        <Column grow aria-live="polite">
          <EntryText isInStrip entry={last} says={groupWords(last, current)} />
          <RepeatWarning repeat={lastRepeat(game.entries)} />
        </Column>
        {isUndone(last) && (
          <Text variant={hasLargeText() ? 'small' : 'label'} tone="muted" style={styles.undone}>
            Undone
          </Text>
        )}
      </Touchable>
      {hasUndo && (
        <Button
          kind="quiet"
          icon={Undo2}
          label="Undo"
          onPress={() => act({ type: 'undo', entryId: last.id })}
        />
      )}
      {isOpen && <LogSheet onClose={() => setIsOpen(false)} />}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  struck: { textDecorationLine: 'line-through' },
  line: { minHeight: size.tap, flexWrap: 'wrap', justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: hasLargeText() ? '100%' : 0, minWidth: 0 },
  strip: {
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: theme.line,
    borderRadius: radius.control,
  },
  opener: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: hasLargeText() ? space.s : space.m,
    minHeight: size.live - 2,
    paddingLeft: hasLargeText() ? space.s : space.l,
    borderRadius: radius.control,
  },
  wholeStrip: { paddingRight: space.m },
  undone: { flexShrink: 0 },
}));
