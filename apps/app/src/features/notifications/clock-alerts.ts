import { comingLevels, isBeingPlayed } from '@homepoker/core';
import { blindsUpWords } from '@homepoker/core/tournament';
import type { SyncClient } from '@homepoker/sync';
import { useEffect, useMemo } from 'react';
import { useSession, useSync } from '@/data/session';
import { isAtTheTables } from '@/features/tournament/my-alarms';
import { type ScheduledAlert, scheduleOnly } from '@/platform/notifications';
import { serverOrigin } from '@/platform/server-origin';
import { showToast } from '@/ui/toast';

/** iOS holds 64, and does not say which it drops. */
const MOST_ALERTS = 48;
/** An alert that has just rung stays listed, so that the server's push for it is still held back. */
const JUST_RUNG_MS = 60_000;

/** Whose clocks this phone rings for by itself. */
export type Ringing = 'none' | 'hosted' | 'all';

export interface ClockAlert {
  readonly gameId: string;
  readonly gameName: string;
  readonly level: number;
  readonly small: number;
  readonly big: number;
  /** By the server's clock. */
  readonly at: number;
}

function alertsOf(client: SyncClient, ringing: Ringing): ClockAlert[] {
  if (ringing === 'none') return [];
  const since = client.clock.now() - JUST_RUNG_MS;
  const alerts = client.gameIds().flatMap((gameId) => {
    const { game } = client.game(gameId);
    if (!game || !isBeingPlayed(game) || !isAtTheTables(game, client.userId)) return [];
    if (ringing === 'hosted' && game.hostId !== client.userId) return [];
    return comingLevels(game, since).map(({ level, small, big, at }) => {
      return { gameId, gameName: game.name, level, small, big, at };
    });
  });
  return alerts.sort((a, b) => a.at - b.at).slice(0, MOST_ALERTS);
}

function toScheduled({ gameName, at, ...blinds }: ClockAlert, aheadMs: number): ScheduledAlert {
  return {
    kind: 'blinds',
    at: at - aheadMs,
    ...blindsUpWords(blinds, gameName),
    message: { type: 'blindsUp', ...blinds, origin: serverOrigin() },
  };
}

/** Keeps the phone's own alerts in step with each clock as this device sees it, signal or none. */
export function useClockAlerts(ringing: Ringing): readonly ClockAlert[] {
  const { clock } = useSession().client;
  // As text, so that nothing is scheduled again until a clock really changes.
  const listed = useSync((client) => JSON.stringify(alertsOf(client, ringing)));
  const alerts = useMemo(() => JSON.parse(listed) as ClockAlert[], [listed]);
  useEffect(() => {
    const aheadMs = clock.now() - Date.now();
    scheduleOnly(alerts.map((alert) => toScheduled(alert, aheadMs))).catch(() =>
      showToast({ tone: 'down', title: 'Blinds alerts could not be set. Keep the app open.' }),
    );
  }, [alerts, clock]);
  return alerts;
}
