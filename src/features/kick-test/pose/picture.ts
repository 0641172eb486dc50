import type { Crop, Picture } from './tracking.types';

export interface PixelLayout {
  width: number;
  height: number;
  bytesPerRow: number;
  /** Clockwise quarter turns that make the stored pixels upright. */
  quarterTurns: number;
  /** Whether the turned pixels are a mirror image. */
  mirrored: boolean;
  blueFirst: boolean;
}

export function pictureOf(buffer: ArrayBufferLike, layout: PixelLayout): Picture {
  'worklet';
  const { width, height, quarterTurns, blueFirst } = layout;
  const row = layout.bytesPerRow >> 2;
  const pixels = new Int32Array(buffer, 0, buffer.byteLength >> 2);
  const picture = { pixels, width, height, origin: 0, stepX: 1, stepY: row, blueFirst };
  for (let turn = 0; turn < quarterTurns; turn++) {
    const { width: across, height: down, stepX, stepY } = picture;
    picture.origin += (down - 1) * stepY;
    picture.stepX = -stepY;
    picture.stepY = stepX;
    picture.width = down;
    picture.height = across;
  }
  if (layout.mirrored) {
    picture.origin += (picture.width - 1) * picture.stepX;
    picture.stepX = -picture.stepX;
  }
  return picture;
}

export function rgbaPicture(buffer: ArrayBufferLike, width: number, height: number): Picture {
  const layout = {
    width,
    height,
    bytesPerRow: width * 4,
    quarterTurns: 0,
    mirrored: false,
    blueFirst: false,
  };
  return pictureOf(buffer, layout);
}

/** A model's square RGB input. It is filled through integer views, which spares an interpreter all float work. */
export interface InputTensor {
  size: number;
  values: Float32Array;
  bits: Int32Array;
  /** The float bits that stand for each byte value. */
  levels: Int32Array;
}

export function createInputTensor(size: number, black: number): InputTensor {
  'worklet';
  const values = new Float32Array(size * size * 3);
  const levels = new Float32Array(256);
  for (let byte = 0; byte < 256; byte++) levels[byte] = black + ((1 - black) * byte) / 255;
  return { size, values, bits: new Int32Array(values.buffer), levels: new Int32Array(levels.buffer) };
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

/** Samples the nearest pixel, and paints black what lies outside the picture. This is the frame path's hot loop. */
export function fillInput(tensor: InputTensor, picture: Picture, crop: Crop): void {
  'worklet';
  const { size, bits, levels } = tensor;
  const { pixels, width, height, origin, stepX, stepY } = picture;
  const red = picture.blueFirst ? 16 : 0;
  const blue = 16 - red;
  const rightX = (-2 * crop.upY) / size;
  const rightY = (2 * crop.upX) / size;
  const dx = Math.round(rightX * FIXED_ONE) | 0;
  const dy = Math.round(rightY * FIXED_ONE) | 0;
  const middle = (size - 1) / 2;

  for (let row = 0; row < size; row++) {
    const startX = crop.x - middle * rightX - (row - middle) * rightY;
    const startY = crop.y - middle * rightY + (row - middle) * rightX;
    const enters = Math.max(
      0,
      crossing(startX, rightX, width, false),
      crossing(startY, rightY, height, false),
    );
    const leaves = Math.min(crossing(startX, rightX, width, true), crossing(startY, rightY, height, true));
    const first = Math.min(size, Math.ceil(enters));
    const last = Math.max(first, Math.min(size, Math.floor(leaves) + 1));

    const rowStart = row * size * 3;
    const end = (rowStart + last * 3) | 0;
    let at = (rowStart + first * 3) | 0;
    bits.fill(levels[0], rowStart, at);
    bits.fill(levels[0], end, rowStart + size * 3);

    let x = ((startX + first * rightX) * FIXED_ONE) | 0;
    let y = ((startY + first * rightY) * FIXED_ONE) | 0;
    for (; at < end; at += 3) {
      const pixel = pixels[origin + (x >> 16) * stepX + (y >> 16) * stepY];
      bits[at] = levels[(pixel >> red) & 255];
      bits[at + 1] = levels[(pixel >> 8) & 255];
      bits[at + 2] = levels[(pixel >> blue) & 255];
      x += dx;
      y += dy;
    }
  }
}

/** Maps a model's output, in -1..1 across the crop, back to the picture. */
export function pictureX(crop: Crop, across: number, down: number): number {
  'worklet';
  return crop.x - across * crop.upY - down * crop.upX;
}

export function pictureY(crop: Crop, across: number, down: number): number {
  'worklet';
  return crop.y + across * crop.upX - down * crop.upY;
}

export function setUprightCrop(crop: Crop, x: number, y: number, halfSide: number): Crop {
  'worklet';
  crop.x = x;
  crop.y = y;
  crop.upX = 0;
  crop.upY = -halfSide;
  return crop;
}

/** BlazePose's crop is this much wider than the circle that it draws round a body. */
const CROP_MARGIN = 1.25;

/** Sets `body` from a model's two alignment points in `seenIn`: the hips, and the top of the body's circle. */
export function setBodyCrop(
  body: Crop,
  seenIn: Crop,
  hipAcross: number,
  hipDown: number,
  topAcross: number,
  topDown: number,
): void {
  'worklet';
  const x = pictureX(seenIn, hipAcross, hipDown);
  const y = pictureY(seenIn, hipAcross, hipDown);
  const upX = (pictureX(seenIn, topAcross, topDown) - x) * CROP_MARGIN;
  const upY = (pictureY(seenIn, topAcross, topDown) - y) * CROP_MARGIN;
  body.x = x;
  body.y = y;
  body.upX = upX;
  body.upY = upY;
}
