import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { accountStore } from '@/data/account';
import { useHomeQuery } from '@/data/home';
import { useSavedQuery } from '@/data/queries';
import { routeForLink } from '@/features/servers/links';
import { goHome } from '@/features/shell/navigation';
import {
  type Alerted,
  dismissAll,
  listen,
  type Permissions,
  scheduleOnly,
  voidPushToken,
} from '@/platform/notifications';
import { HOME_ORIGIN, serverOrigin } from '@/platform/server-origin';
import { AlarmsOffer } from './alarms-offer';
import { type Ringing, useClockAlerts } from './clock-alerts';
import { useFollowPermissions, usePermissions } from './permissions';
import { usePushToken, useRegistration } from './push-token';

/** Only the owner of the build holds the keys that reach it. */
const IS_HOME = serverOrigin() === HOME_ORIGIN;

/** A reminder's amount is netted over every game, as Home shows it. */
function screenOf({ origin = HOME_ORIGIN, type, gameId }: Alerted): string {
  const isDebt = type === 'paymentReminder' || type === 'nudge';
  return routeForLink(`${origin}/${isDebt ? '' : `game/${gameId}`}`);
}

function useTaps(): void {
  const pathname = usePathname();
  // In front, the app rings for the blinds itself.
  const shouldShow = useEffectEvent(
    (message: Alerted) => message.type !== 'blindsUp' && screenOf(message) !== pathname,
  );
  const open = useEffectEvent((message: Alerted) => {
    const screen = screenOf(message);
    if (screen === '/') goHome();
    else if (screen !== pathname) router.push(screen);
  });
  useEffect(
    () =>
      listen({ shouldShow: (message) => shouldShow(message), onTap: (message) => open(message) }),
    [],
  );
}

function forgetAtSignOut(): () => void {
  return accountStore.subscribe((account) => {
    if (account !== null) return;
    void Promise.allSettled([scheduleOnly([]), dismissAll(), IS_HOME && voidPushToken()]);
  });
}

/**
 * A locked phone does not hear of a pause, and would ring at the old times. So a player's phone
 * leaves the blinds to the server where it can, and the host's, which runs the clock, rings itself.
 */
function ringingFor({ granted, isPunctual }: Permissions, hasPush: boolean): Ringing {
  if (!granted) return 'none';
  if (!hasPush) return 'all';
  return isPunctual ? 'hosted' : 'none';
}

function Alerts({ permissions }: { readonly permissions: Permissions }): ReactElement | null {
  const wantsBlinds = useSavedQuery('GET /api/notifications', {}).data?.reply.blinds ?? true;
  const phone = usePushToken(IS_HOME && permissions.granted);
  const [canPush, setCanPush] = useState(true);
  const hasPush = phone !== null && canPush;
  const alerts = useClockAlerts(wantsBlinds ? ringingFor(permissions, hasPush) : 'none');
  useRegistration(phone, alerts, setCanPush);
  const lacksAlarms = wantsBlinds && permissions.granted && !permissions.isPunctual;
  return lacksAlarms ? <AlarmsOffer /> : null;
}

/** Pushes and on-device alerts, for as long as someone is signed in. */
export function PhoneAlerts(): ReactElement | null {
  const home = useHomeQuery().data?.reply;
  const permissions = usePermissions();
  useFollowPermissions(home !== undefined && home.games.length + home.tables.length > 0);
  useTaps();
  useEffect(forgetAtSignOut, []);
  return permissions && <Alerts permissions={permissions} />;
}
