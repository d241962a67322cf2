import type { Game } from '@homepoker/core';
import { type ReactElement, useEffect, useState } from 'react';
import { useClock } from '@/data/clock';
import { Text, type TextProps } from '@/ui/text';
import { formatStopwatch } from '@/ui/time';

interface GameTimerProps extends TextProps {
  readonly game: Pick<Game, 'startedAt' | 'endedAt'>;
}

/** Time played. It works from timestamps, and redraws only itself. */
export function GameTimer({ game: { startedAt, endedAt }, ...text }: GameTimerProps): ReactElement {
  const clock = useClock();
  const [now, setNow] = useState(() => clock.now());
  const elapsedMs = (endedAt ?? now) - (startedAt ?? now);
  useEffect(() => {
    if (endedAt !== null) return undefined;
    const timer = setTimeout(() => setNow(clock.now()), 1000 - (Math.abs(elapsedMs) % 1000));
    return () => clearTimeout(timer);
  }, [clock, endedAt, elapsedMs]);
  return (
    <Text figures role="timer" {...text}>
      {formatStopwatch(elapsedMs)}
    </Text>
  );
}
