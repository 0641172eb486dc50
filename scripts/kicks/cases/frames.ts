import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { PoseFrame } from '@/engine';
import { keypointsOf } from '@/test/kicker';

import { poseFramesIn } from '../video';
import type { Case } from './cases';
import { film } from './film';

/** Delete it after a change to the tracker or to the cases. */
const CACHE = join(__dirname, '../../../.cache/kick-cases');

/** What a faultless model would see, so that every error left is the counter's own. */
export function exactFrames({ camera, durationMs, fps, landmarksAt }: Case): PoseFrame[] {
  const { width, height } = camera;
  return Array.from({ length: (durationMs * fps) / 1000 }, (_, i) => {
    const t = (1000 * i) / fps;
    return { t, width, height, points: keypointsOf(landmarksAt(t), camera) };
  });
}

/** The case filmed and followed by the real model, which takes half a minute the first time. */
export async function trackedFrames(scene: Case): Promise<PoseFrame[]> {
  const path = join(CACHE, `${scene.seed}`);
  if (existsSync(path)) return deserialize(readFileSync(path));
  const frames: PoseFrame[] = [];
  for await (const frame of poseFramesIn(film(scene)))
    frames.push({ ...frame, points: frame.points && frame.points.slice() });
  mkdirSync(CACHE, { recursive: true });
  writeFileSync(path, serialize(frames));
  return frames;
}
