import type { Leg } from '@/shared/domain/kickTest.types';

import { STANDING } from './anatomy';
import { placeBone } from './boneDepth';
import type { RiseFrame } from './rise';
import { distance, SEEN, type Side } from './skeleton';
import { smooth } from './curves';
import type { Point, View } from './view';

type Part = 'hip' | 'knee' | 'ankle';

const THIGH = STANDING.hip - STANDING.knee;
const SHIN = STANDING.knee - STANDING.ankle;
/** The model's error on a joint in plain view, and on a bone's length, in leg lengths. */
const JOINT_ERROR = 0.02;
const BONE_ERROR = 0.025;
/** How many times worse the ankle gets when the shin points at the lens and the foot covers it. */
const END_ON_ERROR = 4;
/** Usual accelerations in a kick, in leg lengths a second squared. */
const ACCELERATION: Record<Part, number> = { hip: 30, knee: 200, ankle: 200 };

/** How much of the shin's length is hidden by its pointing along the line of sight, from 0 to 1. */
export const endOnShare = ({ knee, ankle }: Side, view: View): number =>
  Math.max(0, 1 - distance(knee, ankle) / view.legPx / SHIN);

export type LegPath = Record<'knee' | 'ankle', Point[]>;

/** The kicking knee's and ankle's places in space at each frame. */
export function legPath(frames: RiseFrame[], view: View, leg: Leg): LegPath {
  const seconds = frames.map(({ t }) => t / 1000);
  const sides = frames.map((frame) => frame.kicking);
  const errorOf = (side: Side, part: Part) => JOINT_ERROR / Math.max(SEEN, side[part].seen) ** 2;

  function inPicture(part: Part): Point[] {
    const errors = sides.map((side) => {
      const endOn = part === 'ankle' ? endOnShare(side, view) : 0;
      return errorOf(side, part) * (1 + (END_ON_ERROR - 1) * endOn);
    });
    const points = sides.map((side) => view.place(side[part]));
    const [xs, ys] = (['x', 'y'] as const).map((axis) =>
      smooth(
        seconds,
        points.map((point) => point[axis]),
        errors,
        ACCELERATION[part],
      ),
    );
    return xs.map((x, i) => ({ x, y: ys[i], z: view.range }));
  }

  function below(upper: Point[], from: Part, to: Part, length: number) {
    const sightings = inPicture(to).map((toward, i) => ({
      from: upper[i],
      toward,
      error: errorOf(sides[i], to) * (BONE_ERROR / JOINT_ERROR),
      guessedDepth: view.guessDepth(sides[i][from], sides[i][to]),
    }));
    return placeBone(seconds, sightings, length, leg === 'right' ? 1 : -1);
  }

  const knee = below(inPicture('hip'), 'hip', 'knee', THIGH);
  return { knee, ankle: below(knee, 'knee', 'ankle', SHIN) };
}
