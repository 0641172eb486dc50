// Makes the files in assets/sounds, which the phones play. Run `npx tsx scripts/sounds.ts` after a change.
import { writeFileSync } from 'node:fs';

import { RATE, STROKES } from '@/native/bell/strokes';

function writeWave(name: string, samples: Int16Array): void {
  const head = Buffer.alloc(44);
  head.write('RIFF    WAVEfmt ');
  head.write('data', 36);
  const [PCM_MONO, TWO_BYTES_16_BITS] = [0x10001, 0x100002];
  const fields = {
    4: 36 + samples.byteLength,
    16: 16,
    20: PCM_MONO,
    24: RATE,
    28: 2 * RATE,
    32: TWO_BYTES_16_BITS,
    40: samples.byteLength,
  };
  for (const [at, value] of Object.entries(fields)) head.writeUInt32LE(value, Number(at));
  writeFileSync(`assets/sounds/${name}.wav`, Buffer.concat([head, new Uint8Array(samples.buffer)]));
}

for (const [name, strike] of Object.entries(STROKES))
  writeWave(
    name,
    Int16Array.from(strike(), (level) => 32_767 * level),
  );
writeWave('silence', new Int16Array(RATE));
