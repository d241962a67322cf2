import { clockAt, type ClockReading, entryClosedFault, type Game } from '@homepoker/core';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { everySecond, useClock } from '@/data/clock';

/** Redraws its caller as each second of the blind clock turns, so keep the caller small. */
export function useClockReading(game: Pick<Game, 'tournament' | 'play'>): ClockReading {
  const clock = useClock();
  const [, setTicks] = useState(0);
  const reading = clockAt(game, clock.now());
  // A timer set anew after each render is one that a hidden tab does not slow to once a minute.
  useEffect(() => {
    if (reading.levelEndsAt === null) return undefined;
    const untilTurnMs = (reading.levelEndsAt - clock.now()) % 1000;
    const timer = setTimeout(() => setTicks((ticks) => ticks + 1), untilTurnMs + 1);
    return () => clearTimeout(timer);
  });
  return reading;
}

/** Something that follows from the clock. It redraws its caller only when that changes. */
export function useFromClock<Part extends string | number | null>(
  game: Game,
  pick: (reading: ClockReading) => Part,
): Part {
  const clock = useClock();
  return useSyncExternalStore(everySecond, () => pick(clockAt(game, clock.now())));
}

/** Why entry is closed, or null. It redraws its caller only when that changes. */
export function useEntryClosed(game: Game): string | null {
  const clock = useClock();
  return useSyncExternalStore(
    everySecond,
    () => entryClosedFault(game, clock.now())?.message ?? null,
  );
}
