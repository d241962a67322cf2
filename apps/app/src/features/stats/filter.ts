import type { GameType } from '@homepoker/core';
import type { StatsFilter, Table } from '@homepoker/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import { TYPE_NAMES } from '@/features/game/wording';
import type { Option } from '@/ui/choices';
import { dotted } from '@/ui/words';

/** What the user has chosen to count. It lives in the address, so Back and reload keep it. */
export type Choices = {
  /** A year such as `2027`, or a number of calendar months such as `3m`. */
  readonly period?: string;
  readonly table?: string;
  readonly type?: GameType;
  readonly currency?: string;
};

const RECENT = new Map([
  ['1m', 'This month'],
  ['3m', 'Last 3 months'],
  ['12m', 'Last 12 months'],
]);

export function useChoices(): Choices {
  const { period, table, type, currency } = useLocalSearchParams<Choices>();
  return { period, table, type, currency };
}

export function choose(choices: Choices): void {
  router.setParams(choices);
}

export function clearChoices(): void {
  choose({ period: undefined, table: undefined, type: undefined, currency: undefined });
}

function monthsOf(period: string | undefined): Pick<StatsFilter, 'from' | 'to'> {
  if (period === undefined) return {};
  if (!RECENT.has(period)) return { from: `${period}-01`, to: `${period}-12` };
  const today = new Date();
  const first = Date.UTC(today.getFullYear(), today.getMonth() + 1 - Number.parseInt(period, 10));
  return { from: new Date(first).toISOString().slice(0, 7) };
}

export function filterOf({ period, table, type, currency }: Choices): StatsFilter {
  return { ...monthsOf(period), tableId: table, type, currency };
}

export function periodName(period: string | undefined): string {
  return period === undefined ? 'All time' : (RECENT.get(period) ?? period);
}

export function periodOptions(years: readonly string[]): Option<string | undefined>[] {
  return [undefined, ...RECENT.keys(), ...years].map((value) => ({
    value,
    label: periodName(value),
  }));
}

export function tableOptions(tables: readonly Table[]): Option<string | undefined>[] {
  return [
    { value: undefined, label: 'All games' },
    ...tables.map(({ id, name }) => ({ value: id, label: name })),
    { value: 'none', label: 'One-off games' },
  ];
}

export function tableName(table: string | undefined, tables: readonly Table[]): string {
  return tableOptions(tables).find(({ value }) => value === table)?.label ?? 'One table';
}

/** The chosen table and type, in words. Empty when neither is chosen. */
export function describeScope({ table, type }: Choices, tables: readonly Table[]): string {
  return dotted(table && tableName(table, tables), type && TYPE_NAMES[type]);
}
