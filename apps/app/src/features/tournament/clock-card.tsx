import {
  clockAt,
  type ClockPosition,
  type ClockReading,
  playOf,
  positionOf,
  stageAfter,
  stageBefore,
  startOf,
  tournamentOf,
  withMinutesAdded,
} from '@homepoker/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useClock } from '@/data/clock';
import { useCurrentGame } from '@/features/game/current-game';
import { useSoundNeedsTap } from '@/platform/sound';
import { Button } from '@/ui/button';
import { type Glyph, Icon } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { noteUncovered, Steady } from '@/ui/steady';
import { Text } from '@/ui/text';
import { radius, size, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { dotted } from '@/ui/words';
import { ProgressBar } from './progress-bar';
import { useClockReading } from './use-clock-reading';
import { anteText, blindsText, countdown, outlookOf } from './words';

/** Moves the clock from where it stands at the moment of the tap. */
function useMoveClock(): (to: (reading: ClockReading) => ClockPosition | null) => void {
  const { game, act } = useCurrentGame();
  const clock = useClock();
  return (to) => {
    const position = to(clockAt(game, clock.now()));
    if (position) void act({ type: 'moveClock', position });
  };
}

function ClockFace(): ReactElement {
  const styles = useStyles();
  const { game, isHost } = useCurrentGame();
  const move = useMoveClock();
  const reading = useClockReading(game);
  const outlook = outlookOf(game, reading);
  const { stage, blinds, next, untilBreak, isPaused, isLastMinute } = outlook;
  const time = countdown(reading.remainingMs);
  const state = isPaused ? 'Paused' : isLastMinute && 'Last minute';
  const nudge = (label: string, spoken: string, minutes: number): ReactElement | false =>
    isHost && (
      <Button
        kind="quiet"
        {...{ label, spoken }}
        onPress={() => move((now) => withMinutesAdded(now, minutes))}
      />
    );
  return (
    <Column align="centred" gap="xs">
      <Row gap="none" style={styles.head}>
        {nudge('−1', '−1 minute', -1)}
        <Text
          testID="level"
          variant="label"
          tone={state ? 'text' : 'muted'}
          centred
          style={styles.stage}
        >
          {dotted(stage, state)}
        </Text>
        {nudge('+1', '+1 minute', 1)}
      </Row>
      <Text
        testID="time left"
        role="timer"
        figures
        allowFontScaling={false}
        variant="display"
        tone={(isPaused && 'muted') || (isLastMinute && 'down') || 'text'}
        style={time.length > 5 ? styles.longTime : styles.time}
      >
        {time}
      </Text>
      <ProgressBar outlook={outlook} height={6} />
      <Text testID="blinds" figures centred variant="title" tone="accent" style={styles.blinds}>
        {blindsText(blinds)}
        {blinds.ante > 0 && (
          <Text
            variant="strong"
            tone="accent"
          >{`  ${anteText(blinds)?.replace(' ', '\u00A0')}`}</Text>
        )}
      </Text>
      <Text variant="caption" tone="muted" centred>
        {dotted(next, untilBreak && `break in ${untilBreak}`)}
      </Text>
    </Column>
  );
}

function Skip({
  label,
  icon,
  onPress,
}: {
  readonly label: string;
  readonly icon: Glyph;
  readonly onPress: () => void;
}): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().skip}>
      <Icon glyph={icon} />
    </Touchable>
  );
}

function ClockControls(): ReactElement {
  const { game, act } = useCurrentGame();
  const clock = useClock();
  const move = useMoveClock();
  const { levels } = tournamentOf(game);
  const isPaused = playOf(game).clock.runningSince === null;
  const toggle = (): Promise<boolean> => {
    noteUncovered();
    const position = positionOf(clockAt(game, clock.now()));
    return act(isPaused ? { type: 'resumeClock' } : { type: 'pauseClock', position });
  };
  const forward = (now: ClockReading): ClockPosition | null => {
    const next = stageAfter(levels, now);
    return next && startOf(next);
  };
  return (
    <Row>
      <Skip
        label="Previous level"
        icon={SkipBack}
        onPress={() => move((now) => startOf(stageBefore(levels, now)))}
      />
      <Column grow>
        <Steady>
          <Button
            kind={isPaused ? 'gold' : 'plain'}
            icon={isPaused ? Play : Pause}
            label={isPaused ? 'Resume' : 'Pause'}
            onPress={toggle}
          />
        </Steady>
      </Column>
      <Skip label="Next level" icon={SkipForward} onPress={() => move(forward)} />
    </Row>
  );
}

export function ClockCard(): ReactElement {
  const styles = useStyles();
  const { isHost } = useCurrentGame();
  const needsTap = useSoundNeedsTap();
  return (
    <Card style={styles.card}>
      <ClockFace />
      {isHost && <ClockControls />}
      {needsTap && !isHost && (
        <Touchable aria-label="Turn the sound on" style={styles.muted}>
          <Icon glyph={VolumeX} tone="muted" />
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { paddingTop: 0 },
  head: {
    alignSelf: 'stretch',
    minHeight: size.tap,
    marginHorizontal: -space.m,
    marginBottom: -space.m,
    zIndex: 1,
  },
  stage: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.5 },
  // Already the largest text on the screen, and it must stay on one line.
  time: { fontSize: 88, lineHeight: 96, letterSpacing: -2 },
  longTime: { fontSize: 64, lineHeight: 96 },
  blinds: { marginTop: space.xs },
  skip: {
    width: size.live,
    minHeight: size.live,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: theme.control,
  },
  muted: { position: 'absolute', top: 0, right: 0, padding: 14, borderRadius: radius.card },
}));
