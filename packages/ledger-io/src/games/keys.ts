import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { spellingKey } from '../cells/names.ts';
import type { LedgerGame } from '../ledger.ts';

const KEY_BYTES = 12;
const FIGURES_DIGITS = 8;

function digest(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)).subarray(0, KEY_BYTES));
}

/** Stands for a name in the matches that a table remembers, so that the server keeps no copy of it. */
export function nameDigest(name: string): string {
  return digest(spellingKey(name));
}

/** The part of a key that says which night it is. The rest, if any, says how it ended. */
export function nightOfKey(key: string): string {
  return key.slice(0, KEY_BYTES * 2);
}

/** The highest key that the same night could have. */
export function lastKeyOfNight(key: string): string {
  return nightOfKey(key) + 'f'.repeat(FIGURES_DIGITS);
}

function figuresDigest({ players }: LedgerGame): string {
  const nets = players.map(({ net }) => net).sort((a, b) => a - b);
  return digest(nets.join()).slice(0, FIGURES_DIGITS);
}

/**
 * A key for each game of one file, which is the same when the night turns up again: in the same
 * file, in that file saved another way, or in a season that has grown since.
 */
export function gameKeys(games: readonly LedgerGame[]): string[] {
  const seen = new Map<string, number>();
  return games.map((game) => {
    const { sourceId, startedAt, date, players } = game;
    const nets = players.map(({ name, net }) => `${spellingKey(name)}\t${net}`).sort();
    // A PokerNow game is known by its first moment, whatever units and names it is given.
    const byContent = startedAt === null ? [date, ...nets] : [startedAt];
    // A host's own ids may start again from 1 each season.
    const key = digest((sourceId && date ? [date, sourceId] : byContent).join('\n'));
    // Two games in one night can end alike.
    const count = seen.get(key) ?? 0;
    seen.set(key, count + 1);
    const night = count === 0 ? key : digest(`${key} ${count}`);
    return (sourceId && date) || startedAt !== null ? night + figuresDigest(game) : night;
  });
}
