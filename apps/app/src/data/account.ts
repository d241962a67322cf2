import type { User } from '@homepoker/protocol';
import { createStore } from 'zustand';
import { storage } from '@/platform/storage';
import { vault } from '@/platform/vault';

const KEY = 'account';

export interface Account {
  readonly user: User;
  /** Null once the server has ended it. What is on the device stays readable. */
  readonly session: string | null;
  /** A new account's key, kept only until its owner has been shown it. */
  readonly newKey?: string;
}

/** Who is signed in on this device. Undefined until it has been read from storage. */
export const accountStore = createStore<Account | null | undefined>(() => undefined);

export async function saveAccount(account: Account | null): Promise<void> {
  await vault.set(KEY, account);
  accountStore.setState(account, true);
}

export async function updateAccount(userId: string, changes: Partial<Account>): Promise<void> {
  const account = accountStore.getState();
  if (account?.user.id !== userId) return;
  const next = { ...account, ...changes };
  if (JSON.stringify(next) !== JSON.stringify(account)) await saveAccount(next);
}

async function readAccount(): Promise<void> {
  const account = await vault.get<Account | null>(KEY).catch(() => null);
  accountStore.setState(account ?? null, true);
}

/** Reads the account, and follows sign-ins and sign-outs in other tabs. */
export function followAccount(): () => void {
  void readAccount();
  return storage.onChangeElsewhere((key) => key === KEY && void readAccount());
}
