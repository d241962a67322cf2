import type { Refusal } from '@homepoker/core';
import type { Login } from '@homepoker/protocol';

export interface AuthProvider {
  /** The id of the user whom the login proves the caller to be. */
  signIn(login: Login): Promise<string | Refusal>;
}
