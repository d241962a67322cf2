import { standingsOf, tournamentOf } from '@homepoker/core';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useCurrentGame } from '@/features/game/current-game';
import { BlindsAlarm, dropBanner } from '@/features/tournament/blinds-alarm';
import { blindsAlert } from '@/features/tournament/blinds-banner';
import { ordinal } from '@/features/tournament/place-name';
import { ProgressBar } from '@/features/tournament/progress-bar';
import { useClockReading, useFromClock } from '@/features/tournament/use-clock-reading';
import {
  anteText,
  averageStack,
  blindsText,
  countdown,
  holdersOf,
  outlookOf,
} from '@/features/tournament/words';
import { Column, Row } from '@/ui/layout';
import { useTheme } from '@/ui/theme';
import { count, dotted, figure } from '@/ui/words';
import { TvFigure, TvPanel, TvText, useTvScale } from './tv-parts';

const CLOCK_WIDTH = 900;
const MOST_PRIZES = 9;
const MOST_NAMED = 5;
const BANNER_MS = 30_000;

/** Nobody is at the TV to dismiss a banner, so it goes by itself. */
function useFreshAlert(gameId: string): boolean {
  const alert = useStore(blindsAlert);
  useEffect(() => {
    const timer = setTimeout(() => dropBanner(gameId), BANNER_MS);
    return () => clearTimeout(timer);
  }, [alert, gameId]);
  return alert?.gameId === gameId;
}

function TvClock(): ReactElement {
  const { game } = useCurrentGame();
  const scaled = useTvScale();
  const { gold } = useTheme();
  const reading = useClockReading(game);
  const outlook = outlookOf(game, reading);
  const { stage, blinds, next, isPaused, isLastMinute } = outlook;
  const isNew = useFreshAlert(game.id);
  const state =
    (isPaused && 'Paused') ||
    (isLastMinute && 'Last minute') ||
    (isNew && !reading.onBreak && 'Blinds up');
  const banner = {
    paddingHorizontal: scaled(48),
    paddingVertical: scaled(12),
    borderRadius: scaled(60),
  };
  return (
    <Column grow align="centred" style={{ justifyContent: 'space-between' }}>
      <View role="status" style={[banner, isNew && { backgroundColor: gold }]}>
        <TvText testID="level" size={64} within={CLOCK_WIDTH} tone={isNew ? 'onGold' : 'text'}>
          {dotted(stage, state)}
        </TvText>
      </View>
      <TvText
        testID="time left"
        role="timer"
        size={310}
        within={CLOCK_WIDTH + 60}
        variant="display"
        tone={(isPaused && 'muted') || (isLastMinute && 'down') || 'text'}
      >
        {countdown(reading.remainingMs)}
      </TvText>
      <ProgressBar outlook={outlook} height={scaled(16)} />
      <Column align="centred">
        <TvText
          testID="blinds"
          size={160}
          within={CLOCK_WIDTH + 60}
          variant="display"
          tone="accent"
        >
          {blindsText(blinds)}
        </TvText>
        {blinds.ante > 0 && (
          <TvText size={64} tone="accent">
            {anteText(blinds) ?? ''}
          </TvText>
        )}
      </Column>
      <TvText size={56} within={CLOCK_WIDTH + 100} variant="body" tone="muted">
        {next}
      </TvText>
    </Column>
  );
}

function TvField(): ReactElement {
  const { game } = useCurrentGame();
  const bigBlind = useFromClock(game, (reading) => outlookOf(game, reading).blinds.big);
  const nextBreak = useFromClock(game, (reading) =>
    reading.onBreak ? 'Now' : (outlookOf(game, reading).untilBreak ?? 'None'),
  );
  const standings = standingsOf(game);
  const average = averageStack(standings);
  return (
    <TvPanel spread>
      <TvFigure
        label="Players left"
        figure={`${standings.stillIn.length} of ${standings.players.size}`}
        note={
          standings.entryCount > standings.players.size
            ? `${figure(standings.entryCount)} entries`
            : undefined
        }
      />
      <TvFigure
        label="Average stack"
        figure={figure(average)}
        note={count(Math.round(average / bigBlind), 'big blind')}
      />
      <TvFigure label="Next break" figure={nextBreak} />
    </TvPanel>
  );
}

function TvPrizes(): ReactElement {
  const { game, money, nameOf } = useCurrentGame();
  const scaled = useTvScale();
  const standings = standingsOf(game);
  const { pool, prizes, prizesLeft } = standings;
  // With too many to show: the top places, and the next to be won.
  const shown = (prizes.length <= MOST_PRIZES ? prizes : prizesLeft)
    .map((prize, index) => ({ prize, place: index + 1 }))
    .filter(({ place }, _, all) => place < MOST_PRIZES || place === all.length);
  const isCrowded = shown.length > 6;
  return (
    <TvPanel>
      <TvFigure
        label="Prize pool"
        figure={money(pool)}
        note={`${count(tournamentOf(game).payoutPct.length, 'place')} paid`}
      />
      {!isCrowded && <View style={{ height: scaled(24) }} />}
      {shown.map(({ prize, place }) => (
        <View key={place} testID={`prize ${place}`}>
          <Row spread gap="none">
            <TvText size={40} variant="body" tone="muted">
              {ordinal(place)}
            </TvText>
            <TvText
              size={isCrowded ? 44 : 56}
              within={250}
              tone={place > prizesLeft.length ? 'muted' : 'text'}
            >
              {money(prize)}
            </TvText>
          </Row>
          {shown.length <= MOST_NAMED && place > prizesLeft.length && (
            <TvText size={34} variant="body" tone="muted">
              {holdersOf(place, standings)
                .map(({ seatId }) => nameOf(seatId))
                .join(', ')}
            </TvText>
          )}
        </View>
      ))}
    </TvPanel>
  );
}

export function TvTournament(): ReactElement {
  const { game } = useCurrentGame();
  return (
    <Row grow style={{ alignItems: 'stretch', gap: useTvScale()(40) }}>
      <TvField />
      <TvClock />
      <TvPrizes />
      <BlindsAlarm game={game} />
    </Row>
  );
}
