import type { Phone } from '@homepoker/protocol';
import type { PhoneAppSettings } from '../phone-apps/settings.ts';
import { ApnsSender } from './apns.ts';
import { fcmSender } from './fcm.ts';
import type { PushSender } from './push-sender.ts';

/** Hands each push to the service that issued its phone's token. */
export function configuredSender({ apns, fcm, endpoints }: PhoneAppSettings): PushSender {
  const senders: Record<Phone['channel'], PushSender | undefined> = {
    apns: apns && new ApnsSender(apns, endpoints.apns),
    apnsSandbox: apns && new ApnsSender(apns, endpoints.apnsSandbox),
    fcm: fcm && fcmSender(fcm, endpoints),
  };
  return {
    async send(push) {
      const sender = senders[push.phone.channel];
      if (!sender) throw new Error(`${push.phone.channel} is not set up on this server`);
      return sender.send(push);
    },
    close: () => Object.values(senders).forEach((sender) => sender?.close?.()),
  };
}
