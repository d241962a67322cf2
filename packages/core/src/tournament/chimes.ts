/** Each note's pitch in hertz, and when it is struck in seconds. */
const CHIMES = {
  blindsUp: [
    [784, 0],
    [988, 0.16],
    [1175, 0.32],
    [1568, 0.48],
  ],
  lastMinute: [
    [880, 0],
    [880, 0.25],
  ],
} as const;

export type Chime = keyof typeof CHIMES;
export const CHIME_NAMES = Object.keys(CHIMES) as Chime[];
export const SAMPLES_PER_SECOND = 22_050;

const RING_SECONDS = 1.2;

/** Browsers play these as they are. `scripts/make-chimes.ts` saves them as files for phones. */
export function chimeSamples(chime: Chime): Float32Array<ArrayBuffer> {
  const notes: readonly (readonly [number, number])[] = CHIMES[chime];
  const seconds = Math.max(...notes.map(([, struckAt]) => struckAt)) + RING_SECONDS;
  return Float32Array.from({ length: seconds * SAMPLES_PER_SECOND }, (_, sample) =>
    notes.reduce((level, [hertz, struckAt]) => {
      const since = sample / SAMPLES_PER_SECOND - struckAt;
      if (since < 0) return level;
      const loudness = 0.45 * Math.min(1, since * 200) * Math.exp(-5 * since);
      return level + loudness * Math.sin(2 * Math.PI * hertz * since);
    }, 0),
  );
}
