import {
  type Amount,
  LIMITS,
  rangeFault,
  type Refusal,
  type TournamentSetup,
} from '@homepoker/core';

/** What a set-up is made for. */
export interface Occasion {
  /** Null until the host has typed one. */
  readonly buyIn: Amount | null;
  readonly currency: string;
  /** Those who are going or have entered. */
  readonly players: number;
  /** Null until play starts, when the field is still a guess. */
  readonly pool: Amount | null;
}

export interface EditorProps extends Occasion {
  readonly setup: TournamentSetup;
  readonly onSave: (setup: TournamentSetup) => Promise<Refusal | null>;
  readonly onClose: () => void;
  /** The field that the host has said to expect, so that no form asks for it twice. */
  readonly guess?: number;
  readonly onGuess?: (players: number) => void;
}

const USUAL_FIELD = 8;
const SMALLEST_FIELD = 4;

export function expectedPlayers(occasion: Occasion & Pick<EditorProps, 'guess'>): number {
  const { players, pool, guess } = occasion;
  if (pool !== null) return players;
  if (guess !== undefined) return Math.max(guess, players);
  return players >= SMALLEST_FIELD ? players : USUAL_FIELD;
}

export function playersFault(players: number): Refusal | null {
  return rangeFault('The number of players', players, 2, LIMITS.seatsPerGame);
}
