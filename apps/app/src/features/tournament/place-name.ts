import type { Standing } from '@homepoker/core';

export function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${(!isTeen && ['th', 'st', 'nd', 'rd'][place % 10]) || 'th'}`;
}

/** "3rd", "Tied 3rd", or null while they play on. */
export function placeName(standing: Standing | undefined): string | null {
  return standing?.place ? `${standing.isTied ? 'Tied ' : ''}${ordinal(standing.place)}` : null;
}
