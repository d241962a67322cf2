// Phones only. A browser gets no pushes and can schedule nothing.
import type { Phone, PushKind, PushMessage } from '@homepoker/protocol';
import { takingTurns } from '@homepoker/sync';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** An alert that this phone scheduled names its server. A push is from the build's own. */
export type Alerted = PushMessage & { readonly origin?: string };

export interface Permissions {
  readonly granted: boolean;
  readonly canAsk: boolean;
  /** Without it Android may ring a scheduled alert many minutes late. */
  readonly isPunctual: boolean;
}

export async function readPermissions(): Promise<Permissions> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  const exactAlarms = await Notifications.getExactAlarmPermissionsAsync();
  return { granted, canAsk: canAskAgain, isPunctual: exactAlarms.granted };
}

export const askToNotify: () => Promise<unknown> = Notifications.requestPermissionsAsync;
export const askToBePunctual: () => Promise<unknown> =
  Notifications.requestExactAlarmPermissionsAsync;

/** Android shows no permission prompt, and gives no token, until there is a channel. */
export async function createChannels(names: Record<PushKind, string>): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const [kind, name] of Object.entries(names)) {
    const importance = kind === 'blinds' || kind === 'turns' ? HIGH : DEFAULT;
    await Notifications.setNotificationChannelAsync(kind, { name, importance });
  }
}

async function phoneOf({ data }: Notifications.DevicePushToken): Promise<Phone> {
  const token = data as string;
  if (Platform.OS === 'android') return { channel: 'fcm', token };
  // A build from the App Store has no profile to read this from, and is production.
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return { channel: environment === 'development' ? 'apnsSandbox' : 'apns', token };
}

/** Rejects with no network, and in a build that has no push credentials. */
export async function readPushToken(): Promise<Phone> {
  return phoneOf(await Notifications.getDevicePushTokenAsync());
}

export function onNewPushToken(listener: (phone: Phone) => void): () => void {
  const subscription = Notifications.addPushTokenListener(
    (token) => void phoneOf(token).then(listener),
  );
  return () => subscription.remove();
}

/** Stops pushes before the server hears of a sign-out. On Android it needs a network. */
export const voidPushToken: () => Promise<void> = Notifications.unregisterForNotificationsAsync;
export const dismissAll: () => Promise<void> = Notifications.dismissAllNotificationsAsync;

export interface ScheduledAlert {
  readonly kind: PushKind;
  /** By the phone's own clock. */
  readonly at: number;
  readonly title: string;
  readonly body: string;
  readonly message: Alerted;
}

const inTurn = takingTurns();

/** Replaces all that is scheduled. Calls take turns, so the latest one is what remains. */
export function scheduleOnly(alerts: readonly ScheduledAlert[]): Promise<void> {
  return inTurn(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { kind, at, title, body, message } of alerts) {
      // iOS counts in whole seconds, and refuses a wait of none.
      if (at < Date.now() + 1_000) continue;
      await Notifications.scheduleNotificationAsync({
        content: {
          title,
          body,
          data: { ...message },
          sound: true,
          interruptionLevel: 'timeSensitive',
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: kind,
          // Some Android phones put off any other kind of alarm by minutes, to save the battery.
          delivery: 'alarmClock',
        },
      });
    }
  });
}

function messageOf({ request }: Notifications.Notification): Alerted | null {
  const { data } = request.content;
  return typeof data?.gameId === 'string' ? (data as unknown as Alerted) : null;
}

/** Android shows nothing for a push that comes while the app is in front, so it is shown anew. */
function showAgain({
  request: { identifier, content, trigger },
}: Notifications.Notification): void {
  if (Platform.OS !== 'android' || !trigger || !('remoteMessage' in trigger)) return;
  const { title, body, data } = content;
  const channelId = trigger.remoteMessage?.data.channelId ?? '';
  Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, data },
    trigger: { channelId },
  }).catch(() => undefined);
}

interface Listeners {
  /** Asked about those that come while the app is in front. */
  readonly shouldShow: (message: Alerted) => boolean;
  readonly onTap: (message: Alerted) => void;
}

export function listen({ shouldShow, onTap }: Listeners): () => void {
  Notifications.setNotificationHandler({
    handleNotification(notification) {
      const message = messageOf(notification);
      const shows = message !== null && shouldShow(message);
      return Promise.resolve({
        shouldShowBanner: shows,
        shouldShowList: shows,
        shouldPlaySound: shows,
        shouldSetBadge: false,
      });
    },
  });
  // Not `useLastNotificationResponse`, which ignores a tap on a push that replaced the last one.
  const tapped = (response: Notifications.NotificationResponse | null): void => {
    const message = response && messageOf(response.notification);
    if (!message) return;
    Notifications.clearLastNotificationResponse();
    onTap(message);
  };
  const subscriptions = [
    Notifications.addNotificationReceivedListener(showAgain),
    Notifications.addNotificationResponseReceivedListener(tapped),
  ];
  // The tap that opened the app.
  tapped(Notifications.getLastNotificationResponse());
  return () => {
    Notifications.setNotificationHandler(null);
    for (const subscription of subscriptions) subscription.remove();
  };
}
