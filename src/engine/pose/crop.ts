import type { Crop } from './tracking.types';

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
