import type { Axis, Picture } from './tracking.types';

export interface PixelLayout {
  width: number;
  height: number;
  bytesPerRow: number;
  /** Clockwise quarter turns that make the stored pixels upright. */
  quarterTurns: number;
  /** Whether the turned pixels are a mirror image. */
  mirrored: boolean;
}

function axisOf(perX: number, perY: number, length: number, layout: PixelLayout): Axis {
  'worklet';
  const axis = { at: 0, perX, perY, length };
  for (let turn = 0; turn < layout.quarterTurns; turn++) {
    const wasPerX = axis.perX;
    axis.at += axis.perY * (turn % 2 ? layout.width : layout.height);
    axis.perX = -axis.perY;
    axis.perY = wasPerX;
  }
  if (layout.mirrored) {
    axis.at += axis.perX * (layout.quarterTurns % 2 ? layout.height : layout.width);
    axis.perX = -axis.perX;
  }
  return axis;
}

export function pictureOf(buffer: ArrayBufferLike, layout: PixelLayout): Picture {
  'worklet';
  const { width, height } = layout;
  const onItsSide = layout.quarterTurns % 2 === 1;
  return {
    pixels: new Int32Array(buffer, 0, buffer.byteLength >> 2),
    stride: layout.bytesPerRow >> 2,
    column: axisOf(1, 0, width, layout),
    row: axisOf(0, 1, height, layout),
    width: onItsSide ? height : width,
    height: onItsSide ? width : height,
  };
}

export function rgbaPicture(buffer: ArrayBufferLike, width: number, height: number): Picture {
  return pictureOf(buffer, { width, height, bytesPerRow: width * 4, quarterTurns: 0, mirrored: false });
}

export function along(axis: Axis, x: number, y: number): number {
  'worklet';
  return axis.at + x * axis.perX + y * axis.perY;
}

/** The pixel at an upright place, or the nearest one to a place outside the picture. */
export function pixelAt(picture: Picture, x: number, y: number): number {
  'worklet';
  const column = Math.max(0, Math.min(picture.column.length - 1, along(picture.column, x, y))) | 0;
  const row = Math.max(0, Math.min(picture.row.length - 1, along(picture.row, x, y))) | 0;
  return picture.pixels[column + row * picture.stride];
}
