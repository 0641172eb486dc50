import { STANDING } from '../anatomy';
import { FITTED } from './fitted';
import type { Footage, LegFootage } from './footage';
import { AHEAD, OUT, PATH_LENGTH, slot, UP } from './kickShape';
import { type LeastSquares, trust } from './leastSquares';
import { nearestNode, NODE_STEP, nodeOf, NODES, phaseOf, slopeAt, valueAt } from './phase';
import { pitched, type Sight } from './sight';
import { ANKLE, HIP, JOINTS } from './take';
import { LIFT_SHARE, type Track } from './usualKick';
import type { Viewpoint } from './viewpoint';

// Looked up once: without a JIT, each use of a global costs as much as the sum itself.
const { abs, cos, log, max, sin, sqrt } = Math;

/**
 * The unknowns after the path's own. The heading is 0 for kicks to the picture's right and a quarter turn for kicks
 * at the camera. The last four are how the right leg departs from the path; the left one does the opposite.
 */
export const [HEADING, DELAY, SLOWER, LIFT, OFFSET] = [0, 1, 2, 3, 4].map((i) => PATH_LENGTH + i);
export const UNKNOWNS = OFFSET + 1;

/** One way to read the footage: a path in space, and the place that it was seen from. */
export interface Reading {
  values: Float64Array;
  lens: Viewpoint;
}

/** BlazePose's depths come out about twice as large as the body allows. */
const MODEL_DEPTH_GAIN = 2;
/** In leg lengths. It keeps a wild guess from passing through the lens. */
const NEAREST = 0.3;
/** The support and the sound share of a node that no frame came near. */
const UNSEEN = 0.01;

/** The node of a leg's own tracks that shows the path's `node`. */
export const trackNode = (values: Float64Array, side: number, node: number): number =>
  nodeOf(phaseOf(node) * (1 + side * values[SLOWER]) + side * values[DELAY]);

export const pathNode = (values: Float64Array, side: number, node: number): number =>
  nodeOf((phaseOf(node) - side * values[DELAY]) / (1 + side * values[SLOWER]));

/** Where a point of the trails lies if it is as far away as the standing foot. */
export function flatPlace({ standing, unit }: Footage, lens: Viewpoint, x: number, y: number): Sight {
  const sight = pitched({ x: standing.ankle.x + x * unit, y: standing.toe.y + y * unit }, lens.pitch);
  return { x: sight.x * lens.range + lens.right, y: sight.y * lens.range + lens.up };
}

/** How much farther from the camera than the standing foot the joint in slot `at` is. */
export const depthOf = (values: Float64Array, side: number, at: number): number =>
  -values[at + AHEAD] * sin(values[HEADING]) - side * values[at + OUT] * cos(values[HEADING]);

/** The model errs most on a joint that is behind the body, or at the end of a bone that points at the lens. */
function varianceOf(tracks: Track[], joint: number, node: number, depth: number): number {
  const { x, y, soundShare, scatter, support } = tracks[joint];
  const upper = tracks[max(HIP, joint - 1)];
  const bone = sqrt((x[node] - upper.x[node]) ** 2 + (y[node] - upper.y[node]) ** 2);
  const endOn = joint === HIP ? 0 : max(0, 1 - bone / (STANDING.hip - STANDING.knee));
  const plain = joint === HIP ? FITTED.hipError : joint === ANKLE ? FITTED.ankleError : FITTED.kneeError;
  const bias = plain * (1 + FITTED.endOnPenalty * endOn + FITTED.behindPenalty * max(0, depth));
  return (
    bias ** 2 / (soundShare[node] + UNSEEN) +
    (FITTED.scatterBias * scatter[node]) ** 2 +
    (FITTED.frameError ** 2 + scatter[node] ** 2) / (support[node] + UNSEEN)
  );
}

/** The model's depths are too rough to measure by, and only break ties. */
function expectDepth(
  { term, equals }: LeastSquares,
  values: Float64Array,
  side: number,
  node: number,
  joint: number,
  guess: number,
) {
  const [at, hip] = [slot(node, joint), slot(node, HIP)];
  const cosine = cos(values[HEADING]);
  const sine = sin(values[HEADING]);
  const ahead = values[at + AHEAD] - values[hip + AHEAD];
  const across = side * (values[at + OUT] - values[hip + OUT]);
  term(at + AHEAD, -sine);
  term(hip + AHEAD, sine);
  term(at + OUT, -side * cosine);
  term(hip + OUT, side * cosine);
  term(HEADING, across * sine - ahead * cosine);
  equals(guess / MODEL_DEPTH_GAIN + ahead * sine + across * cosine, 1 / FITTED.depthError ** 2);
}

/**
 * Adds the equations by which the path, seen from the lens, must lie on one leg's tracks. Returns the part of the cost
 * that distrusted points no longer show in the equations, and at each node the square of the ankle's miss.
 */
export function expectTracks(
  problem: LeastSquares,
  footage: Footage,
  { side, tracks }: LegFootage,
  { values, lens }: Reading,
  leniency: number,
) {
  const { term, equals } = problem;
  const cosine = cos(values[HEADING]);
  const sine = sin(values[HEADING]);
  const tolerance = (leniency * FITTED.strayTrack) ** 2;
  const ankleMisses = new Float64Array(NODES);
  let forgiven = 0;

  for (let node = 0; node < NODES; node++) {
    const from = trackNode(values, side, node);
    const nearest = nearestNode(from);
    const overrun = max(0, abs(from - nearest) - 0.5) * NODE_STEP;
    for (let joint = 0; joint < JOINTS.length; joint++) {
      const at = slot(node, joint);
      const track = tracks[joint];
      const lift = 1 + side * values[LIFT] * LIFT_SHARE[joint];
      const x = values[at + AHEAD] * cosine - side * values[at + OUT] * sine;
      const y = values[at + UP] * lift;
      const z = depthOf(values, side, at);
      const zoom = lens.range / max(lens.range + z, NEAREST);
      const seen = flatPlace(footage, lens, valueAt(track.x, from), valueAt(track.y, from));
      const missX = seen.x - lens.right - (x - lens.right) * zoom - side * values[OFFSET];
      const missY = seen.y - lens.up - (y - lens.up) * zoom;

      const variance = varianceOf(tracks, joint, nearest, z) + overrun ** 2;
      const miss = (missX ** 2 + missY ** 2) / variance;
      const kept = trust(miss / tolerance);
      forgiven += tolerance * log(1 + miss / tolerance) - kept * miss;
      if (joint === ANKLE) ankleMisses[node] = miss * variance;

      for (let axis = 0; axis < 2; axis++) {
        const byDepth = ((axis ? lens.up - y : lens.right - x) * zoom * zoom) / lens.range;
        const byRight = axis ? 0 : zoom;
        const slope = side * slopeAt(axis ? track.y : track.x, from);
        term(at + AHEAD, byRight * cosine - byDepth * sine);
        term(at + OUT, -side * (byRight * sine + byDepth * cosine));
        term(HEADING, byRight * z - byDepth * x);
        term(DELAY, -slope);
        term(SLOWER, -slope * phaseOf(node));
        if (axis) {
          term(at + UP, zoom * lift);
          term(LIFT, side * zoom * values[at + UP] * LIFT_SHARE[joint]);
        } else term(OFFSET, side);
        equals(axis ? missY : missX, kept / variance);
      }
      if (joint !== HIP) expectDepth(problem, values, side, node, joint, track.depth[nearest]);
    }
  }
  return { forgiven, ankleMisses };
}
