import type { PushKind } from '@homepoker/protocol';

export const KIND_NAMES: Record<PushKind, string> = {
  blinds: 'Blinds up',
  turns: 'Your turn',
  invitations: 'Invitations',
  changes: 'Game reminders and changes',
  payments: 'Payment reminders',
};
