import { toAmount } from '@homepoker/core';
import type { TotalPoint } from '@homepoker/core/stats';
import type { ReactElement } from 'react';
import { money } from '@/ui/money';
import { count, dotted } from '@/ui/words';
import { formatDay } from './days';
import { LineChart, type Series } from './line-chart';

interface MoneyChartProps {
  readonly label: string;
  readonly currency: string;
  /** They share their days. */
  readonly lines: readonly (Omit<Series, 'values'> & { readonly points: readonly TotalPoint[] })[];
  /** What follows the date in a point's description. */
  readonly describe: (points: readonly TotalPoint[]) => string;
}

const WHOLE_UNIT = 100;

export function MoneyChart({ label, currency, lines, describe }: MoneyChartProps): ReactElement {
  const days = lines[0]?.points.map(({ day }) => day) ?? [];
  const spansYears = days[0]?.slice(0, 4) !== days.at(-1)?.slice(0, 4);
  function describePoint(index: number): string {
    const here = lines.flatMap(({ points }) => points[index] ?? []);
    const games = here[0]?.games ?? 1;
    const date = formatDay(days[index] ?? '', 'dayYear');
    return dotted(games === 1 ? date : `${count(games, 'game')} to ${date}`, describe(here));
  }
  return (
    <LineChart
      label={label}
      series={lines.map(({ points, ...look }) => ({
        ...look,
        values: points.map(({ total }) => total),
      }))}
      smallestStep={WHOLE_UNIT}
      formatValue={(value) => money(toAmount(value), currency)}
      namePoint={(index) => formatDay(days[index] ?? '', spansYears ? 'shortMonthYear' : 'day')}
      describePoint={describePoint}
    />
  );
}
