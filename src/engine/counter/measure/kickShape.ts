import { clamp } from '@/shared/domain/numbers';

import { STANDING } from '../anatomy';
import { FITTED } from './fitted';
import type { LeastSquares } from './leastSquares';
import { NODE_STEP, NODES, phaseOf, TOP_PHASE } from './phase';
import { ANKLE, HIP, JOINTS, KNEE } from './take';

const { PI, sin, sqrt } = Math;

/** A path holds, node by node, each joint's place in leg lengths from the floor under the standing ankle. */
export const [AHEAD, UP, OUT] = [0, 1, 2];
export const AXES = 3;
const PER_NODE = AXES * JOINTS.length;
export const PATH_LENGTH = PER_NODE * NODES;
export const slot = (node: number, joint: number): number => PER_NODE * node + AXES * joint;

const THIGH = STANDING.hip - STANDING.knee;
const SHIN = STANDING.knee - STANDING.ankle;
/** Half the distance between the hip joints. */
const HIP_OUT = 0.1;
const FOOT_OFF_PHASE = -1.2;
/** A standard error that only keeps a step of the solver short. */
const STEP = 1;
const BEND = [1, -2, 1];
const JERK = [-1, 3, -3, 1];

const riseShare = (node: number) =>
  clamp((phaseOf(node) - FOOT_OFF_PHASE) / (TOP_PHASE - FOOT_OFF_PHASE), 0, 1);
const arc = (node: number) => sin(PI * riseShare(node));

/** A kicking leg swings out and comes back in, with the foot outside the knee. */
export function usualOut(node: number, joint: number): number {
  return (
    HIP_OUT + arc(node) * ((joint === HIP ? 0 : FITTED.kneeOut) + (joint === ANKLE ? FITTED.footOut : 0))
  );
}

/** The hips come over the standing foot, the knee leads, and the foot comes from behind to a leg's reach. */
export function usualAhead(node: number, joint: number): number {
  const share = riseShare(node);
  if (joint === HIP) return (share - 1) / 4;
  return joint === KNEE ? -0.2 + 0.65 * sin((share * PI) / 2) : -0.5 + 1.35 * share ** 1.5;
}

export const gap = (path: Float64Array, from: number, to: number): number =>
  sqrt(
    (path[to] - path[from]) ** 2 +
      (path[to + 1] - path[from + 1]) ** 2 +
      (path[to + 2] - path[from + 2]) ** 2,
  );

/** Writes how a gap changes with its ends, and returns the gap. Both are multiplied by `sign`. */
function gapTerms({ term }: LeastSquares, path: Float64Array, from: number, to: number, sign = 1): number {
  const length = gap(path, from, to) || 1;
  for (let axis = 0; axis < AXES; axis++) {
    const part = (sign * (path[to + axis] - path[from + axis])) / length;
    term(to + axis, part);
    term(from + axis, -part);
  }
  return sign * length;
}

function expectSmooth(
  problem: LeastSquares,
  path: Float64Array,
  from: number,
  stencil: number[],
  usual: number,
) {
  if (from + PER_NODE * (stencil.length - 1) >= PATH_LENGTH) return;
  const error = usual * NODE_STEP ** (stencil.length - 1);
  for (let axis = 0; axis < AXES; axis++) {
    let value = 0;
    for (let k = 0; k < stencil.length; k++) {
      const at = from + PER_NODE * k + axis;
      value += stencil[k] * path[at];
      problem.term(at, stencil[k]);
    }
    problem.equals(-value, 1 / (axis === OUT ? error * FITTED.outwardEase : error) ** 2);
  }
}

/** A foot may stop at once, but until its peak it gains speed gradually and loses none. */
function expectGain(problem: LeastSquares, path: Float64Array, node: number) {
  if (node < 1 || phaseOf(node) > FITTED.gainsUntil) return;
  const ankle = slot(node, ANKLE);
  const gain =
    gapTerms(problem, path, ankle, ankle + PER_NODE) + gapTerms(problem, path, ankle - PER_NODE, ankle, -1);
  const error = gain < 0 ? FITTED.lossError : FITTED.gainError;
  problem.equals(-gain, 1 / (error * NODE_STEP ** 2) ** 2);
}

/** What settles whether a bone that looks short points toward the camera or away. */
function expectSwing({ term, equals, expect }: LeastSquares, path: Float64Array, node: number) {
  const [hip, knee, ankle] = [slot(node, HIP), slot(node, KNEE), slot(node, ANKLE)];
  const rising = riseShare(node) < 0.9;
  const inward = path[knee + OUT] < 0 && rising;
  expect(hip + OUT, HIP_OUT - path[hip + OUT], FITTED.hipOutError);
  expect(knee + OUT, usualOut(node, KNEE) - path[knee + OUT], FITTED.outError);
  if (inward) expect(knee + OUT, -path[knee + OUT], 2 * FITTED.inwardError);
  if (!rising) expect(ankle + OUT, HIP_OUT - path[ankle + OUT], FITTED.outError);

  const fold = path[ankle + OUT] - path[knee + OUT];
  const foldsIn = fold < 0 && rising;
  term(ankle + OUT, 1);
  term(knee + OUT, -1);
  if (foldsIn) equals(-fold, 1 / FITTED.inwardError ** 2);
  else equals(FITTED.footOut * arc(node) - fold, 1 / FITTED.foldError ** 2);

  for (let joint = 0; joint < JOINTS.length; joint++) {
    const at = slot(node, joint);
    expect(
      at + AHEAD,
      usualAhead(node, joint) - path[at + AHEAD],
      joint === HIP ? FITTED.hipAheadError : FITTED.aheadError,
    );
    expect(at + UP, 0, STEP);
  }
}

/** Adds what is known of any kick, as equations for the changes to `path`. */
export function expectKick(problem: LeastSquares, path: Float64Array): void {
  for (let node = 0; node < NODES; node++) {
    const [hip, knee, ankle] = [slot(node, HIP), slot(node, KNEE), slot(node, ANKLE)];
    problem.equals(THIGH - gapTerms(problem, path, hip, knee), 1 / FITTED.thighError ** 2);
    problem.equals(SHIN - FITTED.shinLoss - gapTerms(problem, path, knee, ankle), 1 / FITTED.shinError ** 2);
    expectSwing(problem, path, node);
    expectGain(problem, path, node);
    expectSmooth(problem, path, hip, BEND, FITTED.hipBend);
    expectSmooth(problem, path, knee, BEND, FITTED.kneeBend);
    expectSmooth(problem, path, ankle, BEND, FITTED.ankleBend);
    expectSmooth(problem, path, knee, JERK, FITTED.kneeJerk);
    expectSmooth(problem, path, ankle, JERK, FITTED.ankleJerk);
  }
}
