import { nameKey } from '../names.ts';
import type { Game } from './game.ts';
import type { Player } from './seating.ts';

/** FNV-1a, as seven characters. */
function hash(text: string): string {
  let value = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    value = Math.imul(value ^ text.charCodeAt(index), 0x01000193);
  }
  return (value >>> 0).toString(36).padStart(7, '0');
}

/**
 * Makes guests out of typed names. A seat's id comes from the game and the name, so two devices
 * that add the same guest name the same seat. A name that this device has seated gets another.
 */
export function guestMaker({ id: gameId, seats }: Game): (name: string) => Player {
  const taken = new Set(seats.map(({ id }) => id));
  return (name) => {
    for (let nth = 0; ; nth += 1) {
      const key = `${nth} ${nameKey(name)}`;
      const id = hash(gameId + key) + hash(key + gameId);
      if (taken.has(id)) continue;
      taken.add(id);
      return { id, kind: 'guest', name };
    }
  };
}
