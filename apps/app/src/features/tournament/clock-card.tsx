import { type Blinds, clockAt, withMinutesAdded } from '@homepoker/core';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useClock } from '@/data/clock';
import { useGameOnPress, useGamePart } from '@/features/game/current-game';
import { useSoundNeedsTap } from '@/platform/sound';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { hasLargeText, radius, size, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { dotted } from '@/ui/words';
import { ClockControls } from './clock-controls';
import { ProgressBar } from './progress-bar';
import { useClockReading } from './use-clock-reading';
import { anteText, blindsText, countdown, outlookOf } from './words';

function Nudge({ minutes }: { readonly minutes: 1 | -1 }): ReactElement | null {
  const isHost = useGamePart((current) => current.isHost);
  const latest = useGameOnPress();
  const clock = useClock();
  if (!isHost) return null;
  const signed = minutes > 0 ? '+1' : '−1';
  return (
    <Button
      kind="quiet"
      label={hasLargeText() ? signed : `${signed} min`}
      spoken={`${signed} min`}
      onPress={() => {
        const { game, act } = latest();
        return act({
          type: 'moveClock',
          position: withMinutesAdded(clockAt(game, clock.now()), minutes),
        });
      }}
    />
  );
}

interface StageProps {
  readonly stage: string;
  readonly state: string | false;
}

const Stage = memo(function Stage({ stage, state }: StageProps): ReactElement {
  return (
    <Row gap="none" style={styles.head}>
      <Nudge minutes={-1} />
      <Text
        testID="level"
        variant="label"
        tone={state ? 'text' : 'muted'}
        centred
        style={styles.stage}
      >
        {dotted(stage, state)}
      </Text>
      <Nudge minutes={1} />
    </Row>
  );
});

const BlindsLine = memo(function BlindsLine(blinds: Blinds): ReactElement {
  return (
    <Text testID="blinds" figures centred variant="title" tone="accent" style={styles.blinds}>
      {blindsText(blinds)}
      {blinds.ante > 0 && <Text variant="strong" tone="accent">{`  ${anteText(blinds)}`}</Text>}
    </Text>
  );
});

function ClockFace(): ReactElement {
  const game = useGamePart(({ game: { tournament, play } }) => ({ tournament, play }));
  const reading = useClockReading(game);
  const outlook = outlookOf(game, reading);
  const { stage, blinds, next, untilBreak, isPaused, isLastMinute } = outlook;
  const time = countdown(reading.remainingMs);
  return (
    <Column align="centred" gap="xs">
      <Stage stage={stage} state={isPaused ? 'Paused' : isLastMinute && 'Last minute'} />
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
      <BlindsLine {...blinds} />
      <Text variant="caption" tone="muted" centred>
        {dotted(next, untilBreak && `break in ${untilBreak}`)}
      </Text>
    </Column>
  );
}

export const ClockCard = memo(function ClockCard(): ReactElement {
  const isHost = useGamePart((current) => current.isHost);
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
});

const styles = StyleSheet.create({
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
  muted: { position: 'absolute', top: 0, right: 0, padding: 14, borderRadius: radius.card },
});
