const TOKENS = [
  '"',
  '{',
  '}',
  '[',
  ']',
  ',',
  ';',
  '\n',
  '<',
  '>',
  '\0',
  '\\',
  'null',
  '&amp;',
  '<![CDATA[',
  '🥋',
];
const NUMBERS = ['0', '-1', '0.5', '1e9', '1e308', '-1e308', '99999999999999', '2126', '1899', 'NaN', ''];

/** A copy of a file with one to three slips, of the kinds that a disk, a transfer or an editor makes. */
export function mutate(original: Uint8Array, below: (limit: number) => number): Buffer {
  let bytes = Buffer.from(original);
  const splice = (from: number, to: number, ...middle: Uint8Array[]) =>
    Buffer.concat([bytes.subarray(0, from), ...middle, bytes.subarray(to)]);

  for (let slips = 1 + below(3); slips > 0; slips--) {
    const at = below(bytes.length);
    const end = Math.min(bytes.length, at + 1 + below(60));
    const number = /-?\d+(\.\d+)?/.exec(bytes.toString('latin1', at));
    const changeNumber = () =>
      number
        ? splice(
            at + number.index,
            at + number.index + number[0].length,
            Buffer.from(NUMBERS[below(NUMBERS.length)]),
          )
        : bytes;
    const kinds = [
      () => splice(at, at + 1, Buffer.of(below(256))),
      () => splice(at, end, Buffer.alloc(end - at, below(2) * 255)),
      () => splice(at, end),
      () => splice(at, at, ...Array(1 + below(2) * below(3000)).fill(bytes.subarray(at, end))),
      () => splice(at, at, Buffer.from(TOKENS[below(TOKENS.length)])),
      () => bytes.subarray(0, at),
      changeNumber,
      changeNumber,
      changeNumber,
    ];
    bytes = kinds[below(kinds.length)]();
  }
  return bytes;
}
