import type { Game } from '@homepoker/core';
import { useEffect } from 'react';
import { playChime, useSoundNeedsTap } from '@/platform/sound';
import { dotted } from '@/ui/words';
import { blindsAlert } from './blinds-banner';
import { useClockReading } from './use-clock-reading';
import { anteText, blindsText, outlookOf } from './words';

interface Heard {
  /** Rises through the levels and their breaks. */
  readonly step: number;
  readonly hasWarned: boolean;
}

// Kept outside React, so that two alarms for one game ring once.
const heard = new Map<string, Heard>();

export function dropBanner(gameId: string): void {
  if (blindsAlert.getState()?.gameId === gameId) blindsAlert.setState(null, true);
}

/** Rings for the last minute and each new stage. However many passed unseen, it rings once. */
export function BlindsAlarm({ game }: { readonly game: Game }): null {
  const reading = useClockReading(game);
  const { stage, blinds, isLastMinute } = outlookOf(game, reading);
  const step = reading.level * 2 + Number(reading.onBreak);
  const { id: gameId, name } = game;
  const title = reading.onBreak ? 'Time for a break' : `Blinds up: ${blindsText(blinds)}`;
  const detail = dotted(
    reading.onBreak ? `Back at ${blindsText(blinds)}` : stage,
    anteText(blinds),
    name,
  );
  // The speaker must be open by the time of the next tap.
  useSoundNeedsTap();

  useEffect(() => {
    const before = heard.get(gameId);
    heard.set(gameId, { step, hasWarned: isLastMinute });
    if (!before) return;
    if (step < before.step) {
      dropBanner(gameId);
    } else if (step > before.step) {
      blindsAlert.setState({ gameId, title, detail }, true);
      playChime('blindsUp');
    } else if (isLastMinute && !before.hasWarned) {
      playChime('lastMinute');
    }
  }, [gameId, step, isLastMinute, title, detail]);
  useEffect(() => () => dropBanner(gameId), [gameId]);
  return null;
}
