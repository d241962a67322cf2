// Writes the phone app's sound files. Run `node scripts/make-chimes.ts` after changing a chime.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CHIME_NAMES, chimeSamples, SAMPLES_PER_SECOND } from '@homepoker/core/tournament';
import { APP } from './steps.ts';

const words = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);

for (const name of CHIME_NAMES) {
  const sound = Buffer.from(Int16Array.from(chimeSamples(name), (level) => level * 0x7fff).buffer);
  // WAV: uncompressed, one channel, two bytes and 16 bits a sample.
  const format = words(16, 0x1_0001, SAMPLES_PER_SECOND, SAMPLES_PER_SECOND * 2, 0x10_0002);
  const parts = [
    'RIFF',
    words(36 + sound.length),
    'WAVEfmt ',
    format,
    'data',
    words(sound.length),
    sound,
  ];
  writeFileSync(
    join(APP, `assets/sounds/${name}.wav`),
    Buffer.concat(parts.map((part) => Buffer.from(part))),
  );
}
