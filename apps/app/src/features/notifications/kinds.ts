import type { PushKind } from '@homepoker/protocol';

export const KIND_NAMES: Record<PushKind, string> = {
  blinds: 'Blinds up',
  turns: 'Your turn',
  invitations: 'Invitations',
  changes: 'Game reminders and changes',
  payments: 'Payment reminders',
};

export const ALARMS_TITLE = 'Blinds alerts need alarms';
export const ALARMS_WHY = 'With them, a locked phone rings on time even with no signal.';
