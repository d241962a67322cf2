import { EventEmitter } from 'node:events';
import { Network } from './network.ts';

/** The hardware and system under the app, which `native-modules.ts` reads. It outlasts a restart. */
export class Phone extends EventEmitter {
  network = new Network();
  disk = new Map();
  keychain = new Map();
  fontScale = 1;
  launchUrl = null;
  restarts = 0;
  isKeptAwake = false;
  haptics = 0;

  /** How the user will answer each prompt, and which have been shown. */
  allows = { notifications: true, contacts: true, camera: true, exactAlarms: true };
  asked = [];

  /** What the user will choose in the file picker. */
  files = [];
  contacts = [];
  texts = [];
  shared = [];
  /** Stand-ins for the providers' own sheets, and for the browser. */
  appleSheet = null;
  googleSheet = null;
  browser = null;

  pushToken = null;
  channels = [];
  scheduled = [];
  shown = [];
  lastTap = null;
  notificationHandler = null;

  ask(permission) {
    this.asked.push(permission);
    return this.permission(permission);
  }

  permission(name) {
    const wasAsked = this.asked.includes(name);
    return { granted: wasAsked && this.allows[name], canAskAgain: !wasAsked };
  }

  subscribe(event, listener) {
    this.on(event, listener);
    return { remove: () => this.off(event, listener) };
  }

  async present(request) {
    const behaviour = await this.notificationHandler?.handleNotification({ request });
    if (behaviour?.shouldShowBanner) this.shown.push(request);
  }

  /** A push comes while the app is in front. Android asks the handler nothing about one. */
  async receive(request) {
    this.emit('received', { request });
    if (!request.trigger.remoteMessage) await this.present(request);
  }

  tapNotification(request) {
    this.lastTap = { notification: { request } };
    this.emit('tapped', this.lastTap);
  }
}

/** What expo-notifications makes of a push that the APNs or FCM mock was given. */
export function asReceived({ payload, headers, data }) {
  if (payload) {
    const content = { ...payload.aps.alert, data: payload.body };
    return { identifier: headers['apns-collapse-id'], content, trigger: { type: 'push', payload } };
  }
  const content = { title: data.title, body: data.message, data: JSON.parse(data.body) };
  return { identifier: data.tag, content, trigger: { type: 'push', remoteMessage: { data } } };
}
