import type { Phone, PushKind, PushMessage } from '@homepoker/protocol';

export interface Push {
  readonly userId: string;
  readonly phone: Phone;
  readonly message: PushMessage;
  readonly kind: PushKind;
  readonly title: string;
  readonly body: string;
  /** A later push with the same tag replaces this one on the phone. */
  readonly tag: string;
  /** Past this moment it is not worth showing. */
  readonly expiresAt: number;
  /** Whether it may break through Focus. */
  readonly isUrgent: boolean;
}

export interface PushSender {
  /** Resolves to `gone` when the token will never work again. Any other failure rejects. */
  send(push: Push): Promise<'sent' | 'gone'>;
  close?(): void;
}
