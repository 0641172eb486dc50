import { createHash } from 'node:crypto';
import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { landmarksOf } from './figure';
import { createKicker, type KickerOptions } from './index';
import { stance } from './moves';
import { createRenderer } from './render';
import { NAVY, personOf, WHITE } from './shapes';
import type { Vector } from './vector';

export interface VideoOptions extends KickerOptions {
  /** Adds a second person who stands facing the athlete, as a pad holder does. */
  bystander?: boolean;
}

/**
 * Long enough a stand for the framing check, then six kicks. Chromium repeats the file, and its 9 s go into 45 s
 * five times, so a set holds 30 kicks, 15 with each leg, wherever in the loop it starts.
 */
export const KICK_LOOP: VideoOptions = {
  script: [{ stand: 3900 }, { kicks: 6, overMs: 4800 }, { stand: 300 }],
  camera: { width: 480, height: 360 },
};

const CACHE = join(__dirname, '../../../.cache/kicker');
const BYSTANDER_AT_M = 1.55;

/** The picture at each frame of the script, as RGB bytes in a buffer that is reused. */
export function* kickerPictures(options: VideoOptions) {
  const { camera, legM, fps, durationMs, landmarksAt } = createKicker(options);
  const draw = createRenderer(camera);
  const facingBack = landmarksOf(stance(), legM).map(([x, y, z]): Vector => [BYSTANDER_AT_M - x, y, -z]);
  const others = options.bystander ? personOf(facingBack, legM, NAVY, NAVY) : [];
  const { width, height } = camera;
  for (let i = 0; i < Math.round((durationMs * fps) / 1000); i++) {
    const t = (1000 * i) / fps;
    yield { t, fps, width, height, rgb: draw([...personOf(landmarksAt(t), legM, WHITE, WHITE), ...others]) };
  }
}

/** BT.601, with one colour sample for every four pixels. */
function yuv420(rgb: Uint8Array, width: number, height: number): Uint8Array {
  const area = width * height;
  const planes = new Uint8Array(area * 1.5);
  for (let y = 0, i = 0, chroma = area; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      const r = rgb[i * 3];
      const g = rgb[i * 3 + 1];
      const b = rgb[i * 3 + 2];
      planes[i] = 16 + ((66 * r + 129 * g + 25 * b) >> 8);
      if ((x | y) & 1) continue;
      planes[chroma + area / 4] = 128 + ((112 * r - 94 * g - 18 * b) >> 8);
      planes[chroma++] = 128 + ((112 * b - 38 * r - 74 * g) >> 8);
    }
  }
  return planes;
}

/** The path of a `.y4m` for Chromium's fake camera, drawn anew when the options or this folder change. */
export function kickerVideo(options: VideoOptions = KICK_LOOP): string {
  const hash = createHash('sha256').update(JSON.stringify(options));
  for (const source of readdirSync(__dirname)) hash.update(readFileSync(join(__dirname, source)));
  const path = join(CACHE, `${hash.digest('hex').slice(0, 16)}.y4m`);
  if (existsSync(path)) return path;

  // Under another name until it is whole, because test workers may ask for it at the same time.
  const partial = `${path}.${process.pid}`;
  mkdirSync(CACHE, { recursive: true });
  for (const { t, fps, width, height, rgb } of kickerPictures(options)) {
    if (t === 0) writeFileSync(partial, `YUV4MPEG2 W${width} H${height} F${fps}:1 Ip A1:1 C420jpeg\n`);
    appendFileSync(partial, Buffer.concat([Buffer.from('FRAME\n'), yuv420(rgb, width, height)]));
  }
  renameSync(partial, path);
  return path;
}
