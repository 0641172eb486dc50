// Makes the files in assets/sounds. Run `npx tsx scripts/sounds.ts` after a change.
import { writeFileSync } from 'node:fs';

const RATE = 22_050;

/** Each partial is a pitch in Hz, a loudness and the seconds in which it fades to a third. */
type Partial = [hz: number, gain: number, fadeSec: number];

/** A ring gong's overtones are no multiples of its pitch. They lie where a phone's speaker and the ear are keenest. */
const GONG: Partial[] = [
  [1040, 1, 0.55],
  [1047, 0.5, 0.5],
  [2410, 0.8, 0.35],
  [3170, 0.5, 0.25],
  [4380, 0.35, 0.12],
];
const CLAPPER: Partial[] = [
  [1250, 1, 0.025],
  [2050, 0.9, 0.02],
  [3300, 0.6, 0.012],
];

function struck(partials: Partial[], strikesSec: number[], seconds: number): Int16Array {
  return Int16Array.from({ length: seconds * RATE }, (_, index) => {
    const t = index / RATE;
    let level = 0;
    for (const age of strikesSec.map((at) => t - at).filter((since) => since >= 0))
      for (const [hz, gain, fadeSec] of partials)
        level += gain * Math.exp(-age / fadeSec) * Math.sin(2 * Math.PI * hz * age);
    // Soft clipping makes it louder, and the last tenth of a second fades out.
    return 32_000 * Math.tanh(level) * Math.min(1, 10 * (seconds - t));
  });
}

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

writeWave('start', struck(GONG, [0], 1.4));
writeWave('end', struck(GONG, [0, 0.3, 0.6], 2));
writeWave('warning', struck(CLAPPER, [0, 0.18, 0.36], 0.6));
writeWave('silence', new Int16Array(RATE));
