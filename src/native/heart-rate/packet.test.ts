import * as fc from 'fast-check';

import { readPacket } from './packet';

const read = (hex) =>
  readPacket(new DataView(Uint8Array.from(hex.split(' '), (byte) => parseInt(byte, 16)).buffer), 7);

it.each([
  ['00 96', []],
  ['01 96 00', []],
  ['06 96', []],
  ['16 96 00 04', [1000]],
  ['19 96 00 10 00 90 01', [390.625]],
  ['10 96 00 02 00 01 ff', [500, 250]],
])('reads %s as 150 bpm', (hex, rrMs) => {
  expect(read(hex)).toEqual({ type: 'sample', t: 7, bpm: 150, rrMs });
});

it.each([
  ['cut short', '01 96'],
  ['only flags', '00'],
  ['0 bpm', '00 00'],
  ['255 bpm', '00 ff'],
  ['off the skin', '04 96'],
])('drops a packet that is %s', (_, hex) => {
  expect(read(hex)).toBeNull();
});

it('gives a possible pulse or nothing, whatever the bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 20 }), (bytes) => {
      const sample = readPacket(new DataView(bytes.buffer), 0);
      return sample === null || (sample.bpm >= 20 && sample.bpm <= 250);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
