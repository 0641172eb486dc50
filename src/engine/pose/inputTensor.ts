import { pictureX, pictureY } from './crop';
import { along } from './picture';
import type { Crop, Picture } from './tracking.types';

/** A model's square input. The models take the camera's own four-byte pixels, so filling it only copies them. */
export interface InputTensor {
  size: number;
  values: Int32Array;
  /** For each line, the part that lies inside the picture. */
  firsts: Int32Array;
  ends: Int32Array;
}

/** Where the input's first pixel lies among the stored pixels, however those are turned, and the steps to the rest. */
interface Grid {
  x: number;
  y: number;
  rightX: number;
  rightY: number;
  downX: number;
  downY: number;
}

export function createInputTensor(size: number): InputTensor {
  'worklet';
  const values = new Int32Array(size * size);
  return { size, values, firsts: new Int32Array(size), ends: new Int32Array(size) };
}

/** Keeps fixed-point rounding from stepping over the picture's edge. */
const EDGE = 0.01;
const FIXED_ONE = 65536;
const BANDS = 4;
/** As a share of the input. Thinner bands would change the crop by more than they save. */
const THINNEST_BAND = 1 / 8;

function gridOf({ column, row }: Picture, crop: Crop, size: number): Grid {
  'worklet';
  const corner = 1 / size - 1;
  const cornerX = pictureX(crop, corner, corner);
  const cornerY = pictureY(crop, corner, corner);
  const upX = (2 * crop.upX) / size;
  const upY = (2 * crop.upY) / size;
  return {
    x: along(column, cornerX, cornerY),
    y: along(row, cornerX, cornerY),
    rightX: upX * column.perY - upY * column.perX,
    rightY: upX * row.perY - upY * row.perX,
    downX: -upX * column.perX - upY * column.perY,
    downY: -upX * row.perX - upY * row.perY,
  };
}

/** The step count at which `start + count * step` crosses into (or, with `leaving`, out of) 0..limit. */
function crossing(start: number, step: number, limit: number, leaving: boolean): number {
  'worklet';
  if (step === 0) return (start >= EDGE && start <= limit - EDGE) === leaving ? Infinity : -Infinity;
  return ((step > 0 === leaving ? limit - EDGE : EDGE) - start) / step;
}

/** The first of `size` steps from (x, y) that is inside the picture. */
function firstInside({ column, row }: Picture, x: number, y: number, dx: number, dy: number, size: number) {
  'worklet';
  const enters = Math.max(0, crossing(x, dx, column.length, false), crossing(y, dy, row.length, false));
  return Math.min(size, Math.ceil(enters));
}

/** One past the last of them. It may come before the first. */
function endInside({ column, row }: Picture, x: number, y: number, dx: number, dy: number, size: number) {
  'worklet';
  const leaves = Math.min(size - 1, crossing(x, dx, column.length, true), crossing(y, dy, row.length, true));
  return Math.max(0, Math.floor(leaves) + 1);
}

function copyLine(
  tensor: InputTensor,
  picture: Picture,
  grid: Grid,
  line: number,
  first: number,
  end: number,
) {
  'worklet';
  if (first >= end) return;
  const { size, values } = tensor;
  const { pixels, stride } = picture;
  const dx = Math.round(grid.rightX * FIXED_ONE) | 0;
  const dy = Math.round(grid.rightY * FIXED_ONE) | 0;
  let x = ((grid.x + line * grid.downX + first * grid.rightX) * FIXED_ONE) | 0;
  let y = ((grid.y + line * grid.downY + first * grid.rightY) * FIXED_ONE) | 0;
  for (let at = line * size + first, stop = line * size + end; at < stop; at++, x += dx, y += dy)
    values[at] = pixels[(x >> 16) + (y >> 16) * stride];
}

/**
 * Copies four bands of `height` lines, which start a whole number of pixels apart. One sum then finds a pixel in each,
 * and those sums are most of what a phone's interpreter does for a frame.
 */
function copyBands(tensor: InputTensor, picture: Picture, grid: Grid, top: number, height: number): void {
  'worklet';
  const { size, values, firsts, ends } = tensor;
  const { pixels, stride } = picture;
  const apart = Math.round(height * grid.downX) + Math.round(height * grid.downY) * stride;
  // A view can only start further on, so the band that is stored first leads.
  const lead = apart < 0 ? top + 3 * height : top;
  const next = apart < 0 ? -height : height;
  const [to0, to1, to2, to3] = [0, 1, 2, 3].map((band) => values.subarray((lead + band * next) * size));
  const [from1, from2, from3] = [1, 2, 3].map((band) => pixels.subarray(band * Math.abs(apart)));
  const dx = Math.round(grid.rightX * FIXED_ONE) | 0;
  const dy = Math.round(grid.rightY * FIXED_ONE) | 0;

  for (let down = 0; down < height; down++) {
    const line = lead + down;
    const first = Math.max(firsts[line], firsts[line + 3 * next]);
    const end = Math.max(first, Math.min(ends[line], ends[line + 3 * next]));
    let x = ((grid.x + line * grid.downX + first * grid.rightX) * FIXED_ONE) | 0;
    let y = ((grid.y + line * grid.downY + first * grid.rightY) * FIXED_ONE) | 0;
    for (let at = down * size + first, stop = down * size + end; at < stop; at++, x += dx, y += dy) {
      const pixel = (x >> 16) + (y >> 16) * stride;
      to0[at] = pixels[pixel];
      to1[at] = from1[pixel];
      to2[at] = from2[pixel];
      to3[at] = from3[pixel];
    }
    for (let band = 0, own = line; band < BANDS; band++, own += next) {
      copyLine(tensor, picture, grid, own, firsts[own], Math.min(first, ends[own]));
      copyLine(tensor, picture, grid, own, Math.max(end, firsts[own]), ends[own]);
    }
  }
}

/**
 * Samples the nearest pixel, and paints black what lies outside the picture. It may move the crop's top edge by up to
 * two pixels, so decode with the crop as it is left.
 */
export function fillInput(tensor: InputTensor, picture: Picture, crop: Crop): void {
  'worklet';
  const { size, values, firsts, ends } = tensor;
  // The bands cover the lines whose middles are in the picture.
  const asked = gridOf(picture, crop, size);
  const middleX = asked.x + (size / 2) * asked.rightX;
  const middleY = asked.y + (size / 2) * asked.rightY;
  const top = firstInside(picture, middleX, middleY, asked.downX, asked.downY, size) | 0;
  const room = (endInside(picture, middleX, middleY, asked.downX, asked.downY, size) - top) / BANDS;
  const height = room >= size * THINNEST_BAND ? room | 0 : 0;
  if (height) {
    const notch = size / (2 * height);
    crop.upX = Math.round(crop.upX / notch) * notch;
    crop.upY = Math.round(crop.upY / notch) * notch;
  }

  const grid = gridOf(picture, crop, size);
  values.fill(0);
  for (let line = 0; line < size; line++) {
    const x = grid.x + line * grid.downX;
    const y = grid.y + line * grid.downY;
    firsts[line] = firstInside(picture, x, y, grid.rightX, grid.rightY, size);
    ends[line] = endInside(picture, x, y, grid.rightX, grid.rightY, size);
    if (line < top || line >= top + BANDS * height)
      copyLine(tensor, picture, grid, line, firsts[line], ends[line]);
  }
  if (height) copyBands(tensor, picture, grid, top, height);
}
