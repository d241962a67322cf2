/** How often a route may be called. Every server process counts against the same allowance. */
export interface RateLimit {
  /** Routes whose limits have the same name share one allowance. */
  readonly name: string;
  /** `refusals` guards a secret against guessing: a call that succeeds is not counted. */
  readonly counts: 'calls' | 'refusals';
  /** A party of 60 shares one address, and must never meet this. */
  readonly perAddress: number;
  readonly perUser?: number;
  readonly minutes: number;
}

export const SIGN_IN_TRIES: RateLimit = {
  name: 'signIn',
  counts: 'refusals',
  perAddress: 300,
  minutes: 10,
};

export const NEW_ACCOUNTS: RateLimit = {
  name: 'newAccounts',
  counts: 'calls',
  perAddress: 300,
  minutes: 60,
};

export const NEW_SECRETS: RateLimit = {
  name: 'newSecrets',
  counts: 'calls',
  perAddress: 600,
  perUser: 60,
  minutes: 10,
};

/** For any route that looks up a code which someone typed or followed. */
export const CODE_GUESSES: RateLimit = {
  name: 'codeGuesses',
  counts: 'refusals',
  perAddress: 300,
  perUser: 20,
  minutes: 10,
};
