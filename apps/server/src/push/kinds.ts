import type { PushKind, PushMessage } from '@homepoker/protocol';

export const KIND_OF: Record<PushMessage['type'], PushKind> = {
  blindsUp: 'blinds',
  yourTurn: 'turns',
  invitation: 'invitations',
  gameChanged: 'changes',
  gameCancelled: 'changes',
  gameReminder: 'changes',
  seatFreed: 'changes',
  paymentReminder: 'payments',
  nudge: 'payments',
};

const DAY_MS = 86_400_000;

/** How long each stays worth showing. */
export const DELIVERY: Record<PushKind, { lifeMs: number; isUrgent: boolean }> = {
  blinds: { lifeMs: 60_000, isUrgent: true },
  turns: { lifeMs: 30_000, isUrgent: true },
  invitations: { lifeMs: DAY_MS, isUrgent: false },
  changes: { lifeMs: DAY_MS, isUrgent: false },
  payments: { lifeMs: DAY_MS, isUrgent: false },
};
