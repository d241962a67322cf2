// The server pushes to a phone until it hears of the sign-out, so one made with no signal is kept.
import { takingTurns } from '@homepoker/sync';
import { onNetworkHint } from '@/platform/network';
import { vault } from '@/platform/vault';
import { type ApiError, request } from './api';

const KEY = 'signOuts';
const RETRY_MS = 30_000;

const inTurn = takingTurns();
let retry: ReturnType<typeof setTimeout> | undefined;

async function readUntold(): Promise<string[]> {
  return (await vault.get<string[]>(KEY)) ?? [];
}

function changeUntold(change: (tokens: string[]) => string[]): Promise<unknown> {
  return inTurn(async () => vault.set(KEY, change(await readUntold())));
}

async function tellServer(): Promise<void> {
  for (const token of await readUntold()) {
    await request('DELETE /api/session', {}, token).catch((error: ApiError) => {
      if (error.status !== 401) throw error;
    });
    await changeUntold((tokens) => tokens.filter((each) => each !== token));
  }
}

function keepTelling(): void {
  tellServer().catch(() => {
    clearTimeout(retry);
    retry = setTimeout(keepTelling, RETRY_MS);
  });
}

/** Ends the sign-in on the server, now or once it can be reached. It does not wait for that. */
export async function revokeSession(token: string): Promise<void> {
  await changeUntold((tokens) => [...tokens, token]);
  keepTelling();
}

/** Takes up the sign-outs that the server has not heard of. Returns a way to stop. */
export function followSignOuts(): () => void {
  keepTelling();
  return onNetworkHint(keepTelling);
}
