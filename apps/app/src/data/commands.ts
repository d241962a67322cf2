import { type Action, isRefusal, type Refusal } from '@homepoker/core';
import type { SyncClient } from '@homepoker/sync';
import { confirmByTouch } from '@/platform/haptics';
import { showToast } from '@/ui/toast';

/** Records a tap. Resolves to the reason if it was refused, for the caller to show. */
export async function attempt(
  client: SyncClient,
  gameId: string,
  action: Action,
): Promise<Refusal | null> {
  const outcome = await client.submit(gameId, action);
  if (isRefusal(outcome)) return outcome;
  confirmByTouch();
  return null;
}

/** Records a tap, or shows why not. Resolves to whether it was recorded. */
export async function act(client: SyncClient, gameId: string, action: Action): Promise<boolean> {
  const refusal = await attempt(client, gameId, action);
  if (refusal) showToast({ tone: 'down', title: refusal.message });
  return refusal === null;
}
