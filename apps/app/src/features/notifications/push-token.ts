import type { Phone } from '@homepoker/protocol';
import { takingTurns } from '@homepoker/sync';
import { useEffect, useState } from 'react';
import { useSession, useSync } from '@/data/session';
import { onNewPushToken, readPushToken } from '@/platform/notifications';
import type { ClockAlert } from './clock-alerts';

// So that an older list never overtakes a newer one.
const inTurn = takingTurns();

/** Undefined until it is known, and null if this phone can have none. */
export function usePushToken(isWanted: boolean): Phone | null | undefined {
  const isOnline = useSync(({ connection }) => connection === 'online');
  const [phone, setPhone] = useState<Phone | null>();
  useEffect(() => {
    if (!isWanted || !isOnline) return undefined;
    const take = (next: Phone | null): void =>
      setPhone((known) => (known && (!next || known.token === next.token) ? known : next));
    readPushToken().then(take, () => take(null));
    return onNewPushToken(take);
  }, [isWanted, isOnline]);
  return isWanted ? phone : null;
}

/**
 * Tells the server where to push, and which levels the phone rings for by itself. It says so again
 * after every spell offline. `onAnswer` learns whether the server can push at all.
 */
export function useRegistration(
  phone: Phone | null | undefined,
  alerts: readonly ClockAlert[],
  onAnswer: (canPush: boolean) => void,
): void {
  const { api } = useSession();
  const isOnline = useSync(({ connection }) => connection === 'online');
  useEffect(() => {
    if (!isOnline || phone === undefined) return;
    const ringsFor = alerts.map(({ gameId, level, at }) => ({ gameId, level, at }));
    const tell = async (): Promise<unknown> =>
      phone
        ? onAnswer((await api('PUT /api/phone', { body: { ...phone, ringsFor } })).canPush)
        : api('DELETE /api/phone', {});
    inTurn(tell).catch(() => undefined);
  }, [api, isOnline, phone, alerts, onAnswer]);
}
