import type { Refusal } from '../refusal.ts';
import type { Game } from './game.ts';
import type { GameMode, GameType } from './setup.ts';
import type { GameStatus } from './status.ts';

/** Everything about a tap besides what it asks for. */
export interface Tap {
  /** The command's id. Whatever the command creates takes its id from this. */
  readonly id: string;
  readonly gameId: string;
  readonly at: number;
  readonly userId: string;
  readonly deviceId: string;
  /** For the amounts in a refusal. */
  readonly locale: string;
}

export interface Rule<Action> {
  readonly by: 'host' | 'anyone';
  /** Left out where the status machine decides. */
  readonly during?: readonly GameStatus[];
  /** Left out where it suits every type of game. */
  readonly types?: readonly GameType[];
  /** Left out where it suits every mode of play. */
  readonly modes?: readonly GameMode[];
  /** Returns the same game when it is already as asked. Changed parts are new objects. */
  apply(game: Game, action: Action, tap: Tap): Game | Refusal;
}

export type Rules<Action extends { type: string }> = {
  readonly [Type in Action['type']]: Rule<Extract<Action, { type: Type }>>;
};

/** The id of the nth thing that one tap creates, the same on the device and the server. */
export function partId(tap: Tap, index: number): string {
  return `${tap.id}.${index}`;
}

/** Names one person's outbox on one device. */
export function outboxName({ userId, deviceId }: Pick<Tap, 'userId' | 'deviceId'>): string {
  return `${userId}/${deviceId}`;
}
