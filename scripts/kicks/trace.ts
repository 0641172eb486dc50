import { z } from 'zod';

import { LANDMARK_COUNT, type PoseFrame } from '@/engine';

import { readJsonFile } from '../lib/commandInput';

const landmark = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const traceSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  frames: z.array(z.object({ t: z.number(), points: z.array(landmark).length(LANDMARK_COUNT).nullable() })),
});

/** The frames of a `.pose.json` file. */
export function readTrace(path: string): PoseFrame[] {
  const { width, height, frames } = readJsonFile(path, traceSchema, 'a pose trace');
  const early = frames.findIndex(({ t }, i) => i > 0 && t < frames[i - 1].t);
  if (early > 0)
    throw new Error(`${path} is not a pose trace: frame ${early} is earlier than the one before it`);
  return frames.map(({ t, points }) => ({
    t,
    width,
    height,
    points: points && Float32Array.from(points.flat()),
  }));
}
