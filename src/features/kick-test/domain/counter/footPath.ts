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
/** The model's error on a joint in plain view, in leg lengths. */
const JOINT_ERROR = 0.02;
/** How many times worse the ankle gets when the shin points at the lens and the foot covers it. */
const END_ON_ERROR = 4;
/** Usual accelerations in a kick, in leg lengths a second squared. */
const ACCELERATION: Record<Part, number> = { hip: 30, knee: 200, ankle: 200 };

/** The kicking ankle's place in space at each frame. */
export function footPath(frames: RiseFrame[], view: View, leg: Leg): Point[] {
  const seconds = frames.map(({ t }) => t / 1000);
  const sides = frames.map((frame) => frame.kicking);
  const errorOf = (side: Side, part: Part) => JOINT_ERROR / Math.max(SEEN, side[part].seen) ** 2;

  function inPicture(part: Part): Point[] {
    const errors = sides.map((side) => {
      const endOn =
        part === 'ankle' ? Math.max(0, 1 - distance(side.knee, side.ankle) / view.legPx / SHIN) : 0;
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
      // Both ends of the bone err.
      error: 1.25 * errorOf(sides[i], to),
      guessedDepth: view.guessDepth(sides[i][from], sides[i][to]),
    }));
    return placeBone(seconds, sightings, length, leg === 'right' ? 1 : -1);
  }

  return below(below(inPicture('hip'), 'hip', 'knee', THIGH), 'knee', 'ankle', SHIN);
}
