import type { Refusal } from '@homepoker/core';
import type { Credential, Login } from '@homepoker/protocol';
import type { AppleGrant } from './apple-grants.ts';
import type { Identity } from './users.ts';

export interface AuthProvider {
  /** The id of the user whom the login proves the caller to be. */
  signIn(login: Login): Promise<string | Refusal>;
}

export interface ProvenIdentity extends Identity {
  readonly appleGrant?: AppleGrant | undefined;
}

/** Apple or Google: it says who someone is there, whether or not they have an account here. */
export interface IdentityProvider {
  identify(credential: Credential): Promise<ProvenIdentity | Refusal>;
}
