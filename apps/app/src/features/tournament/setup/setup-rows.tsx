import { bountyFault, levelAt, paidPlacesFault, type TournamentSetup, ZERO } from '@homepoker/core';
import { presetLevels, suggestPaidPlaces, suggestPayoutPct } from '@homepoker/core/tournament';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useEffect, useState } from 'react';
import { locale } from '@/platform/locale';
import { Icon } from '@/ui/icon';
import { List, SheetList } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { money } from '@/ui/money';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { count, dotted, figure } from '@/ui/words';
import { blindsText, describeEntry } from '../words';
import { BlindsSheet } from './blinds-sheet';
import { type EditorProps, expectedPlayers, type Occasion } from './editing';
import { EntrySheet } from './entry-sheet';
import { LevelList } from './level-list';
import { PrizesSheet } from './prizes-sheet';

const EDITORS = { Prizes: PrizesSheet, Blinds: BlindsSheet, 'Bounty and re-entry': EntrySheet };
type Part = keyof typeof EDITORS;

const USUAL_STACK = 10_000;
const MOST_SHARES_SHOWN = 5;

function firstSetup(players: number): TournamentSetup {
  return {
    payoutPct: suggestPayoutPct(suggestPaidPlaces(players)),
    payoutStep: 0,
    bounty: ZERO,
    reentryAllowed: false,
    lastEntryLevel: null,
    rebuy: null,
    addOn: null,
    startingStack: USUAL_STACK,
    levels: presetLevels('standard', USUAL_STACK),
  };
}

function summaries(setup: TournamentSetup, { currency, players }: Occasion): Record<Part, string> {
  const { payoutPct, bounty, rebuy, addOn, levels } = setup;
  const opening = levelAt(levels, 1);
  const shares = payoutPct.length <= MOST_SHARES_SHOWN && `${payoutPct.map(figure).join(' / ')}%`;
  const usual = suggestPaidPlaces(players);
  const advice = usual > payoutPct.length && `${players} players usually pay ${usual}`;
  return {
    Prizes: dotted(`${count(payoutPct.length, 'place')} paid`, shares, advice),
    Blinds: dotted(
      count(setup.startingStack, 'chip'),
      `from ${blindsText(opening)}`,
      `${opening.minutes} min levels`,
    ),
    'Bounty and re-entry': dotted(
      bounty > 0 ? `${money(bounty, currency)} bounty` : 'No bounty',
      describeEntry({ tournament: setup }),
      rebuy && `${money(rebuy.price, currency)} rebuys`,
      addOn && `${money(addOn.price, currency)} add-on`,
    ),
  };
}

/** What has stopped fitting since it was chosen, as the buy-in or the field changed. */
function misfits(
  setup: TournamentSetup,
  { buyIn, currency, players }: Occasion,
): Partial<Record<Part, string>> {
  return {
    Prizes: players > 1 ? paidPlacesFault(setup.payoutPct.length, players)?.message : undefined,
    'Bounty and re-entry': buyIn
      ? bountyFault(setup.bounty, { buyIn, currency }, locale)?.message
      : undefined,
  };
}

interface SetupRowsProps extends Occasion {
  readonly setup: TournamentSetup | undefined;
  /** Is given a set-up to start from, while there is none. */
  readonly onFirst?: (setup: TournamentSetup) => void;
  /** Left out for those who only look. */
  readonly onSave?: EditorProps['onSave'];
  readonly inSheet?: boolean;
}

/** A tournament's set-up in three lines, each of which opens its own form. */
export function SetupRows({
  setup,
  onFirst,
  onSave,
  inSheet,
  ...occasion
}: SetupRowsProps): ReactElement | null {
  const [open, setOpen] = useState<Part | null>(null);
  const [guess, setGuess] = useState<number>();
  const players = expectedPlayers(occasion);
  useEffect(() => {
    if (!setup) onFirst?.(firstSetup(players));
  }, [setup, onFirst, players]);
  if (!setup) return null;

  const details = summaries(setup, occasion);
  const faults = misfits(setup, occasion);
  const Rows = inSheet ? SheetList : List;
  const Editor = open && EDITORS[open];
  const close = (): void => setOpen(null);
  return (
    <>
      <Rows>
        {(Object.keys(EDITORS) as Part[]).map((part) => {
          const opens = onSave !== undefined || part === 'Blinds';
          return (
            <ListRow
              key={part}
              title={part}
              detail={
                <Text variant="caption" tone={faults[part] ? 'down' : 'muted'}>
                  {faults[part] ?? details[part]}
                </Text>
              }
              trailing={opens && <Icon glyph={ChevronRight} tone="muted" />}
              onPress={opens ? () => setOpen(part) : undefined}
            />
          );
        })}
      </Rows>
      {Editor && onSave && (
        <Editor {...occasion} {...{ setup, guess, onSave }} onGuess={setGuess} onClose={close} />
      )}
      {Editor && !onSave && (
        <Sheet title="Blinds" onClose={close}>
          <LevelList levels={setup.levels} />
        </Sheet>
      )}
    </>
  );
}
