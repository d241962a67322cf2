import type { PersonDebt } from '@homepoker/core';
import type { RouteReply } from '@homepoker/protocol';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useApiMutation, useSavedQuery } from '@/data/queries';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';

type NudgeState = 'possible' | 'sent' | 'received';

export const NUDGE_NOTES: Record<NudgeState, string> = {
  possible: 'tap to nudge',
  sent: 'nudged today',
  received: 'sent a reminder',
};

function nudgeState(
  { payers, nudgedBy }: RouteReply<'GET /api/nudges'>,
  { person, amount }: PersonDebt,
): NudgeState | null {
  if (amount < 0) return nudgedBy.includes(person.id) ? 'received' : null;
  const payer = payers.find(({ userId }) => userId === person.id);
  if (!payer || amount === 0) return null;
  return payer.nudgedAt === null ? 'possible' : 'sent';
}

/** Null where there is nobody to nudge, as with a guest. */
export function useNudgeState(debt: PersonDebt): NudgeState | null {
  return useSavedQuery('GET /api/nudges', {}, ({ reply }) => nudgeState(reply, debt)).data ?? null;
}

export function NudgeButton({ debt }: { readonly debt: PersonDebt }): ReactElement | null {
  const { id: userId, name } = debt.person;
  const state = useNudgeState(debt);
  const nudge = useApiMutation('POST /api/nudges');
  if (state !== 'possible' && state !== 'sent') return null;
  return (
    <>
      <Button
        icon={Bell}
        label={state === 'sent' ? `Nudged ${name}` : `Nudge ${name}`}
        note="A reminder, once a day"
        disabled={state === 'sent'}
        busy={nudge.isPending}
        onPress={() => nudge.mutate({ body: { userId } })}
      />
      <ErrorText>{nudge.error?.message}</ErrorText>
    </>
  );
}
