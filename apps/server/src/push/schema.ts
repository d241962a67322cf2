import type { Phone, PushKind } from '@homepoker/protocol';

export interface PushRow {
  id: string;
  /** Not a foreign key, so that a sign-out can never fail the transaction that notifies. */
  sessionHash: string;
  /** A `PushMessage` as JSON. */
  message: string;
  createdAt: number;
  /** Moved ahead while a process is sending it. */
  sendAt: number;
}

declare module '../db/schema.ts' {
  interface Schema {
    /** A push token belongs to a sign-in, and goes when that does. */
    phones: {
      sessionHash: string;
      channel: Phone['channel'];
      token: string;
      /** `OwnAlerts` as JSON. */
      ringsFor: string;
    };
    mutedPushKinds: { userId: string; kind: PushKind };
    pushes: PushRow;
  }
}
