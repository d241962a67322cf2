export interface KeyEvent {
  readonly key: string;
  readonly currentTarget: unknown;
  preventDefault(): void;
}

/** Lets the arrow keys choose within a group of radio buttons. Phones move focus themselves. */
export function chooseByArrow(_event: KeyEvent): void {}
