import { randomInt } from 'node:crypto';

// Short enough that any pair fits on a seat.
const FIRST = 'Bold Calm Cool Deft Fair Glad Jade Keen Kind Mild Neat Red Sly Teal Warm Wise';
const SECOND =
  'Bear Crow Deer Dove Elk Fox Hare Hawk Ibis Lark Lion Lynx Owl Puma Seal Wolf Wren Yak';

const NICKNAMES = FIRST.split(' ').flatMap((first) =>
  SECOND.split(' ').map((second) => `${first} ${second}`),
);

/** A new one for each sitting, so that strangers cannot follow a player from table to table. */
export function newNickname(taken: readonly string[]): string {
  const free = NICKNAMES.filter((nickname) => !taken.includes(nickname));
  return free[randomInt(free.length)] as string;
}
