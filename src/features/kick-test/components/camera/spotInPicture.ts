import type { Spot } from '@/engine';

export interface Size {
  width: number;
  height: number;
}

/** Where a touch on the preview, which shows the whole picture centred in `box`, falls in the unmirrored picture. */
export function spotInPicture(x: number, y: number, box: Size, picture: Size, mirrored: boolean): Spot {
  const scale = Math.min(box.width / picture.width, box.height / picture.height);
  const across = (x - box.width / 2) / (picture.width * scale);
  return { x: 0.5 + (mirrored ? -across : across), y: 0.5 + (y - box.height / 2) / (picture.height * scale) };
}
