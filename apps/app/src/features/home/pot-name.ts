import type { GameSetup } from '@homepoker/core';

/** What follows the figure of all the money in. A Diwali box has no pot, and may hold less. */
export function potName({ type }: Pick<GameSetup, 'type'>): string {
  return type === 'diwali' ? 'put in' : 'pot';
}
