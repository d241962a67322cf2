import type { Phone } from '@homepoker/protocol';
import type { PushSender } from './push-sender.ts';

/** Hands each push to the service that issued its phone's token. */
export function byChannel(senders: Partial<Record<Phone['channel'], PushSender>>): PushSender {
  return {
    async send(push) {
      const sender = senders[push.phone.channel];
      if (!sender) throw new Error(`${push.phone.channel} is not set up on this server`);
      return sender.send(push);
    },
  };
}
