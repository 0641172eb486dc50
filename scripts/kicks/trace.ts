import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { LANDMARK_COUNT, type PoseFrame } from '@/features/kick-test/domain/pose.types';

const landmark = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const traceSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  frames: z.array(z.object({ t: z.number(), points: z.array(landmark).length(LANDMARK_COUNT).nullable() })),
});

function readJson(path: string): unknown {
  const text = new TextDecoder().decode(readFileSync(path));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${path} is not JSON: ${(error as Error).message}`);
  }
}

/** The frames of a `.pose.json` file. */
export function readTrace(path: string): PoseFrame[] {
  const trace = traceSchema.safeParse(readJson(path));
  if (!trace.success) {
    const [{ path: where, message }] = trace.error.issues;
    throw new Error(`${path} is not a pose trace: ${where.join('.') || 'top level'}: ${message}`);
  }
  const { width, height, frames } = trace.data;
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
