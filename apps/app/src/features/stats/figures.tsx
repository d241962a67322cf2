import type { CurrencyStats } from '@homepoker/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { signedMoney } from '@/ui/money';
import { Tile, type TileProps, Tiles } from '@/ui/tiles';
import { formatDuration } from '@/ui/time';
import { count, figure, percent } from '@/ui/words';
import { formatDay } from './days';

const HOUR_MS = 3_600_000;

function describeHours(durationMs: number): string {
  const hours = durationMs / HOUR_MS;
  return hours < 10 ? formatDuration(durationMs) : count(Math.round(hours), 'hour');
}

export function Figures({ stats }: { readonly stats: CurrencyStats }): ReactElement {
  const { currency, games, wins, best, worst, hourlyRate, timedMs } = stats;
  const { tournaments, cashes, knockouts } = stats;
  const night = ({ gameId, day, result }: typeof best): Omit<TileProps, 'label'> => ({
    figure: signedMoney(result, currency),
    note: formatDay(day, 'dayYear'),
    onPress: () => router.push(`/game/${gameId}`),
  });
  return (
    <Tiles>
      <Tile label="Games" figure={figure(games)} />
      <Tile label="Win rate" figure={percent(wins / games)} note={count(wins, 'win')} />
      <Tile
        label="Hourly rate"
        figure={hourlyRate === null ? '–' : signedMoney(hourlyRate, currency)}
        note={hourlyRate === null ? 'Not timed' : describeHours(timedMs)}
      />
      <Tile label="Best night" {...night(best)} />
      <Tile label="Worst night" {...night(worst)} />
      {tournaments > 0 && (
        <Tile
          label="Cashes"
          figure={`${figure(cashes)} of ${figure(tournaments)}`}
          note={count(knockouts, 'knockout')}
        />
      )}
    </Tiles>
  );
}
