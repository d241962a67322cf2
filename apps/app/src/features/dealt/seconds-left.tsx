import { TURN_MS } from '@homepoker/core';
import { type ReactElement, useSyncExternalStore } from 'react';
import { everySecond, useClock } from '@/data/clock';
import { Text, type TextProps } from '@/ui/text';

const RUNNING_OUT_S = 10;

/** Only this redraws as a turn runs down. */
export function SecondsLeft({
  endsAt,
  ...text
}: TextProps & { readonly endsAt: number }): ReactElement {
  const clock = useClock();
  const seconds = useSyncExternalStore(everySecond, () =>
    Math.ceil(Math.min(TURN_MS, Math.max(0, endsAt - clock.now())) / 1000),
  );
  return (
    <Text {...text} figures role="timer" tone={seconds <= RUNNING_OUT_S ? 'down' : 'accent'}>
      {seconds} s
    </Text>
  );
}
