import { type Arbitrary, array, constantFrom, nat, noBias, oneof, tuple, uint8Array } from 'fast-check';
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
export function damaged(...files: Uint8Array[]): Arbitrary<Uint8Array> {
  const piece = oneof(constantFrom(...PIECES).map(strToU8), uint8Array({ maxLength: 3 }));
  const edit = tuple(noBias(nat(1e6)), constantFrom(0, 0, 1, 1, 3, 40, Infinity), piece);
  return tuple(constantFrom(...files), array(edit, { minLength: 1, maxLength: 3 })).map(([file, edits]) =>
    edits.reduce((bytes, [place, removed, added]) => {
      const at = place % (bytes.length + 1);
      return Uint8Array.from([...bytes.subarray(0, at), ...added, ...bytes.subarray(at + removed)]);
    }, file),
  );
}
