import {
  type Game,
  guestMaker,
  isRefusal,
  nameFault,
  nameKey,
  type Player,
  playerOf,
  type Refusal,
  splitNames,
} from '@homepoker/core';
import type { Table } from '@homepoker/protocol';

/** The table's members and guests who have no seat in this game. */
export function unseated(game: Game, table: Table | undefined): Player[] {
  const seated = new Set(game.seats.flatMap(({ id, userId, guestId }) => [id, userId, guestId]));
  return [
    ...(table?.members ?? []).map(({ id, name }): Player => ({ id, name, kind: 'member' })),
    ...(table?.guests ?? []).map(({ id, name }): Player => ({ id, name, kind: 'guest' })),
  ].filter(({ id }) => !seated.has(id));
}

/** Everyone known to this game or its table who is not among `playingIds`. */
export function sittingOut(
  game: Game,
  table: Table | undefined,
  playingIds: ReadonlySet<string>,
): Player[] {
  return [
    ...game.seats.filter(({ id }) => !playingIds.has(id)).map(playerOf),
    ...unseated(game, table),
  ];
}

/** Typed names as players. A name that is waiting in `known` is that person; any other is a new guest. */
export function readPlayers(
  game: Game,
  typed: string,
  known: readonly Player[],
): Player[] | Refusal {
  const names = splitNames(typed);
  const fault = names.map(nameFault).find(isRefusal);
  if (fault) return fault;
  const waiting = new Set(known);
  const newGuest = guestMaker(game);
  return names.map((name) => {
    const match = [...waiting].find((player) => nameKey(player.name) === nameKey(name));
    if (match) waiting.delete(match);
    return match ?? newGuest(name);
  });
}
