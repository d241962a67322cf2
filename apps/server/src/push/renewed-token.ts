type Issue = () => Promise<{ token: string; lifeMs: number }>;

/** A service's access token. Sends that need a new one at the same time share one request. */
export class RenewedToken {
  readonly #issue: Issue;
  #token: Promise<string> | null = null;
  #renewAt = Infinity;

  constructor(issue: Issue) {
    this.#issue = issue;
  }

  get(): Promise<string> {
    if (Date.now() >= this.#renewAt) this.forget();
    return (this.#token ??= this.#issue().then(
      ({ token, lifeMs }) => {
        this.#renewAt = Date.now() + lifeMs;
        return token;
      },
      (error: unknown) => {
        this.forget();
        throw error;
      },
    ));
  }

  forget(): void {
    this.#token = null;
    this.#renewAt = Infinity;
  }
}
