import type { PersonDebt } from '@homepoker/core';
import type { RouteReply } from '@homepoker/protocol';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useApiMutation, useSavedQuery } from '@/data/queries';
import { IconButton } from '@/ui/button';
import { showToast } from '@/ui/toast';

/** Who can be nudged, and who has nudged the user today. Saved, so that no button arrives late. */
export function useNudges(): RouteReply<'GET /api/nudges'> {
  return useSavedQuery('GET /api/nudges', {}).data?.reply ?? { payers: [], nudgedBy: [] };
}

export function NudgeButton({
  debt: { person, amount },
}: {
  readonly debt: PersonDebt;
}): ReactElement | null {
  const payer = useNudges().payers.find(({ userId }) => userId === person.id);
  const nudge = useApiMutation('POST /api/nudges', () =>
    showToast({ tone: 'up', title: `Nudged ${person.name}` }),
  );
  if (!payer || amount <= 0) return null;
  const isSent = payer.nudgedAt !== null;
  const onError = ({ message }: Error): void => showToast({ tone: 'down', title: message });
  return (
    <IconButton
      label={isSent ? `Nudged ${person.name} today` : `Nudge ${person.name}`}
      icon={isSent ? BellRing : Bell}
      tone={isSent ? 'muted' : 'accent'}
      onPress={() => nudge.isPending || nudge.mutate({ body: { userId: person.id } }, { onError })}
    />
  );
}
