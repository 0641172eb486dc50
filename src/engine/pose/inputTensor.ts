import { pictureX, pictureY } from './crop';
import { along } from './picture';
import type { Crop, Picture } from './tracking.types';

/**
 * A model's square RGB input. Filling it is most of the JavaScript that a phone runs for a frame, and an interpreter
 * pays for each array access. So two floats are looked up and stored at once, as the eight bytes of one double.
 */
export interface InputTensor {
  size: number;
  black: number;
  values: Float32Array;
  pairs: Float64Array;
  /** The two floats for every two bytes of a pixel. */
  table: Float64Array;
  /** Whether the table is made for BGRA, in which the higher byte comes first. Null until it is made. */
  blueFirst: boolean | null;
}

/** `black` is the value of a zero byte, and white is 1. */
export function createInputTensor(size: number, black: number): InputTensor {
  'worklet';
  const values = new Float32Array(size * size * 3);
  const table = new Float64Array(256 * 256);
  return { size, black, values, pairs: new Float64Array(values.buffer), table, blueFirst: null };
}

function makeTable(tensor: InputTensor, blueFirst: boolean): void {
  'worklet';
  const floats = new Float32Array(tensor.table.buffer);
  const low = blueFirst ? 1 : 0;
  for (let byte = 0; byte < 256; byte++)
    floats[2 * byte + low] = tensor.black + ((1 - tensor.black) * byte) / 255;
  for (let high = 0; high < 256; high++) {
    const level = floats[2 * high + low];
    floats.copyWithin(512 * high, 0, 512);
    for (let at = 512 * high + 1 - low; at < 512 * (high + 1); at += 2) floats[at] = level;
  }
  tensor.blueFirst = blueFirst;
}

/** Keeps fixed-point rounding from stepping over the picture's edge. */
const EDGE = 0.01;
const FIXED_ONE = 65536;

/** The step count at which `start + count * step` crosses into (or, with `leaving`, out of) 0..limit. */
function crossing(start: number, step: number, limit: number, leaving: boolean): number {
  'worklet';
  if (step === 0) return (start >= EDGE && start <= limit - EDGE) === leaving ? Infinity : -Infinity;
  return ((step > 0 === leaving ? limit - EDGE : EDGE) - start) / step;
}

/** Samples the nearest pixel, and paints black what lies outside the picture. */
export function fillInput(tensor: InputTensor, picture: Picture, crop: Crop): void {
  'worklet';
  const { size, pairs, table } = tensor;
  const { pixels, stride, column, row, blueFirst } = picture;
  if (tensor.blueFirst !== blueFirst) makeTable(tensor, blueFirst);

  // From here on, x and y run along the stored pixels, however those are turned.
  const corner = 1 / size - 1;
  const cornerX = pictureX(crop, corner, corner);
  const cornerY = pictureY(crop, corner, corner);
  const firstX = along(column, cornerX, cornerY);
  const firstY = along(row, cornerX, cornerY);
  const upX = (2 * crop.upX) / size;
  const upY = (2 * crop.upY) / size;
  const rightX = upX * column.perY - upY * column.perX;
  const rightY = upX * row.perY - upY * row.perX;
  const downX = -upX * column.perX - upY * column.perY;
  const downY = -upX * row.perX - upY * row.perY;
  const dx = Math.round(rightX * FIXED_ONE) | 0;
  const dy = Math.round(rightY * FIXED_ONE) | 0;
  const half = size / 2;

  for (let line = 0; line < size; line++) {
    const startX = firstX + line * downX;
    const startY = firstY + line * downY;
    const enters = Math.max(
      0,
      crossing(startX, rightX, column.length, false),
      crossing(startY, rightY, row.length, false),
    );
    const leaves = Math.min(
      crossing(startX, rightX, column.length, true),
      crossing(startY, rightY, row.length, true),
    );
    // Counted in twos of pixels, each of which makes three pairs of floats.
    const first = Math.min(half, Math.ceil(enters / 2));
    const last = Math.max(first, Math.min(half, Math.floor((leaves + 1) / 2)));
    const lineStart = line * half * 3;
    const end = (lineStart + last * 3) | 0;
    let at = (lineStart + first * 3) | 0;
    if (first > 0) pairs.fill(table[0], lineStart, at);
    if (last < half) pairs.fill(table[0], end, lineStart + half * 3);

    let x = ((startX + 2 * first * rightX) * FIXED_ONE) | 0;
    let y = ((startY + 2 * first * rightY) * FIXED_ONE) | 0;
    while (at < end) {
      const one = pixels[(x >> 16) + (y >> 16) * stride];
      const two = pixels[((x += dx) >> 16) + ((y += dy) >> 16) * stride];
      if (blueFirst) {
        pairs[at] = table[(one >> 8) & 65535];
        pairs[++at] = table[((one & 255) << 8) | ((two >> 16) & 255)];
        pairs[++at] = table[two & 65535];
      } else {
        pairs[at] = table[one & 65535];
        pairs[++at] = table[((one >> 16) & 255) | ((two & 255) << 8)];
        pairs[++at] = table[(two >> 8) & 65535];
      }
      ++at;
      x += dx;
      y += dy;
    }
  }
}
