import { sum } from '@/shared/domain/numbers';

import { smooth } from './curves';
import { dot, type Point, scaled } from './view';

/** One bone in one frame. Lengths are in leg lengths. */
interface BoneSighting {
  /** The upper joint, already placed in space. */
  from: Point;
  /** Any point on the line of sight to the lower joint. */
  toward: Point;
  /** How far the picture may be wrong about the lower joint. */
  error: number;
  guessedDepth: number;
}

/** In leg lengths a second squared. Lower than in the picture's plane, because depth is noisier. */
const DEPTH_ACCELERATION = 100;
/** The model's guess at depth only breaks ties. */
const GUESS_ERROR = 0.8;
/** What it is worth, against the squared errors, to sweep a radian the way the leg turns, and to end up nearer the camera. */
const REWARD = { sweep: 15, nearer: 3 };

/**
 * Places a bone's lower joint in space. A bone that looks short points toward the camera or away from it, by an
 * amount that its length gives. Which of the two is settled by a smooth path, and by the way that a kicking leg
 * turns: from outside in, so `turn` is 1 for a right leg and −1 for a left one.
 */
export function placeBone(
  seconds: number[],
  sightings: BoneSighting[],
  length: number,
  turn: number,
): Point[] {
  const depthAt = (seenLength: number) => Math.sqrt(Math.max(0, length ** 2 - seenLength ** 2));
  const rays = sightings.map(({ from, toward, error }) => {
    const direction = scaled(toward, 1 / Math.sqrt(dot(toward, toward)));
    const along = dot(direction, from);
    const seenLength = Math.sqrt(Math.max(0, dot(from, from) - along ** 2));
    const spread = depthAt(Math.max(0, Math.min(seenLength, length) - error)) - depthAt(seenLength + error);
    const across = direction.x * along - from.x;
    return { direction, along, across, depth: depthAt(seenLength), error: Math.max(error, spread) / 2 };
  });
  const errors = rays.map((ray) => ray.error);
  const guesses = sightings.map((sighting) => sighting.guessedDepth);

  const readings = rays.flatMap((_, crossing) => {
    const raw = rays.map(({ depth }, i) => (i < crossing ? -depth : depth));
    const depths = smooth(seconds, raw, errors, DEPTH_ACCELERATION);
    const roughness = sum(raw.map((depth, i) => (depth * (depth - depths[i])) / errors[i] ** 2));
    const swept = sum(
      rays.map((ray, i) => (i ? rays[i - 1].across * depths[i] - ray.across * depths[i - 1] : 0)),
    );
    const agreement = sum(raw.map((depth, i) => (2 * depth * guesses[i]) / GUESS_ERROR ** 2));
    const merit =
      agreement +
      (REWARD.sweep * turn * swept) / length ** 2 -
      (REWARD.nearer * depths[depths.length - 1]) / length;
    // The mirror image in depth is as smooth, and has the opposite merit.
    return { depths, sign: merit < 0 ? -1 : 1, cost: roughness - Math.abs(merit) };
  });
  const { depths, sign } = readings.reduce((best, reading) => (reading.cost < best.cost ? reading : best));
  return rays.map(({ direction, along }, i) => scaled(direction, along + sign * depths[i]));
}
