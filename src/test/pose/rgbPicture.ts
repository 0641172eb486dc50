import { rgbaPicture } from '@/engine';

/** The generated kicker's RGB pictures as a camera's RGBA ones. Each has a buffer of its own. */
export function pictureFromRgb({ rgb, width, height }: { rgb: Uint8Array; width: number; height: number }) {
  const picture = rgbaPicture(new ArrayBuffer(width * height * 4), width, height);
  for (let i = 0; i < width * height; i++) {
    picture.pixels[i] = rgb[3 * i] | (rgb[3 * i + 1] << 8) | (rgb[3 * i + 2] << 16) | (255 << 24);
  }
  return picture;
}
