import * as fc from 'fast-check';
import { strToU8 } from 'fflate';

const PIECES = [
  '"',
  ',',
  ';',
  '\n',
  '\0',
  '-',
  '1e999',
  '99999999',
  '0',
  '9',
  'null',
  '[',
  '{',
  '<',
  '>',
  'constructor',
  '💥',
];

/** One of these files after a few cuts, overwrites and insertions. */
export function damaged(...files: Uint8Array[]): fc.Arbitrary<Uint8Array> {
  const piece = fc.oneof(fc.constantFrom(...PIECES).map(strToU8), fc.uint8Array({ maxLength: 3 }));
  const edit = fc.tuple(fc.noBias(fc.nat(1e6)), fc.constantFrom(0, 0, 1, 1, 3, 40, Infinity), piece);
  return fc
    .tuple(fc.constantFrom(...files), fc.array(edit, { minLength: 1, maxLength: 3 }))
    .map(([file, edits]) =>
      edits.reduce((bytes, [place, removed, added]) => {
        const at = place % (bytes.length + 1);
        return Uint8Array.from([...bytes.subarray(0, at), ...added, ...bytes.subarray(at + removed)]);
      }, file),
    );
}
