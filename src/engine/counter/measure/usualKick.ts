import { FITTED } from './fitted';
import { createLeastSquares, trust } from './leastSquares';
import { nodeOf, NODES, slopeAt, valueAt } from './phase';
import { ANKLE, JOINTS } from './take';

const { abs, exp, floor, log, max, min, sqrt } = Math;

/** One kick's frames, in about leg lengths from the floor under its standing ankle. `tempo` and `lift` are first guesses. */
export interface Trail {
  tempo: number;
  lift: number;
  frames: { phase: number; joints: { x: number; y: number; depth: number; weight: number }[] }[];
}

/** How one kick departs from the usual one: later, quicker, higher and farther to the right. */
export interface Departure {
  delay: number;
  tempo: number;
  lift: number;
  offset: number;
}

/** One joint's usual way across the picture, node by node. */
export interface Track {
  x: Float64Array;
  y: Float64Array;
  depth: Float64Array;
  /** The weight of the frames near the node, and its share of what as many faultless frames would weigh. */
  support: Float64Array;
  soundShare: Float64Array;
  /** How far those frames lie from the track. */
  scatter: Float64Array;
}

export interface UsualKick {
  tracks: Track[];
  departures: Departure[];
}

/** How much of a higher kick's gain each joint shares. */
export const LIFT_SHARE = [0.15, 0.7, 1];
/** In each round frames are distrusted from this many times the final distance. */
const ROUNDS = [3, 2, 1, 1];
/** A frame farther off than this is simply wrong, and how far says no more. */
const LARGEST_MISS = 0.25;
/** Standard errors that only keep the equations solvable. */
const LOOSE = { place: 100, delay: 0.3 };

export const nodeIn = ({ delay, tempo }: Departure, phase: number): number => nodeOf((phase - delay) * tempo);
const liftOf = ({ lift }: Departure, joint: number) => 1 + (lift - 1) * LIFT_SHARE[joint];
const isOnTrack = (node: number) => node >= 0 && node < NODES - 1;

/** A smooth track through all the kicks' frames, trusting less those that lay far from the track `before`. */
function trackThrough(
  trails: Trail[],
  departures: Departure[],
  joint: number,
  reach: number,
  before?: Track,
): Track {
  const axes = [createLeastSquares(NODES), createLeastSquares(NODES)];
  const [frameCounts, support, squares, depths] = [0, 1, 2, 3].map(() => new Float64Array(NODES));
  trails.forEach(({ frames }, kick) => {
    const departure = departures[kick];
    for (const { phase, joints } of frames) {
      const node = nodeIn(departure, phase);
      if (!isOnTrack(node)) continue;
      const x = joints[joint].x - departure.offset;
      const y = joints[joint].y / liftOf(departure, joint);
      const miss = before ? (x - valueAt(before.x, node)) ** 2 + (y - valueAt(before.y, node)) ** 2 : 0;
      const weight = joints[joint].weight * trust(miss / reach ** 2) ** 2;
      const at = floor(node);
      for (let axis = 0; axis < 2; axis++) {
        axes[axis].term(at, at + 1 - node);
        axes[axis].term(at + 1, node - at);
        axes[axis].equals(axis ? y : x, weight / FITTED.frameError ** 2);
      }
      for (let i = max(0, at - 1); i <= at + 2 && i < NODES; i++) {
        const nearness = (2 - abs(i - node)) / 4;
        frameCounts[i] += nearness;
        support[i] += nearness * weight;
        squares[i] += nearness * min(miss, LARGEST_MISS ** 2);
        depths[i] += nearness * joints[joint].depth;
      }
    }
  });

  const bend = joint === ANKLE ? FITTED.ankleTrackBend : FITTED.trackBend;
  const [x, y] = axes.map(({ term, equals, solve }) => {
    for (let node = 0; node < NODES; node++) {
      term(node, 1);
      equals(0, 1 / LOOSE.place ** 2);
      if (node + 2 >= NODES) continue;
      term(node, 1);
      term(node + 1, -2);
      term(node + 2, 1);
      equals(0, 1 / bend ** 2);
    }
    return solve();
  });
  const perFrame = (totals: Float64Array) => totals.map((total, node) => total / (frameCounts[node] || 1));
  return {
    x,
    y,
    support,
    depth: perFrame(depths),
    soundShare: perFrame(support),
    scatter: perFrame(squares).map(sqrt),
  };
}

const [DELAY, TEMPO, LIFT, OFFSET] = [0, 1, 2, 3];

/** One step of Gauss and Newton toward the departure that lays a kick's frames on the tracks. */
function laidOn(
  tracks: Track[],
  { frames, lift: firstLift }: Trail,
  departure: Departure,
  reach: number,
): Departure {
  const { term, equals, expect, solve } = createLeastSquares(4);
  const { delay, tempo, lift, offset } = departure;
  for (const { phase, joints } of frames) {
    const node = nodeIn(departure, phase);
    if (!isOnTrack(node)) continue;
    for (let joint = 0; joint < JOINTS.length; joint++) {
      const track = tracks[joint];
      const y = valueAt(track.y, node);
      const missX = joints[joint].x - offset - valueAt(track.x, node);
      const missY = joints[joint].y - liftOf(departure, joint) * y;
      const weight =
        joints[joint].weight * (trust((missX ** 2 + missY ** 2) / reach ** 2) / FITTED.frameError) ** 2;
      for (let axis = 0; axis < 2; axis++) {
        const slope =
          tempo * (axis ? liftOf(departure, joint) * slopeAt(track.y, node) : slopeAt(track.x, node));
        term(DELAY, -slope);
        term(TEMPO, slope * (phase - delay));
        term(axis ? LIFT : OFFSET, axis ? y * LIFT_SHARE[joint] : 1);
        equals(axis ? missY : missX, weight);
      }
    }
  }
  expect(DELAY, -delay, LOOSE.delay);
  expect(TEMPO, -log(tempo), FITTED.kickTempo);
  expect(LIFT, firstLift - lift, FITTED.kickLift);
  expect(OFFSET, -offset, FITTED.kickOffset);
  const change = solve();
  return {
    delay: delay + change[DELAY],
    tempo: tempo * exp(change[TEMPO]),
    lift: lift + change[LIFT],
    offset: offset + change[OFFSET],
  };
}

/**
 * One leg's kicks fall at different moments of the camera's clock, so together they show its way far more finely than
 * any one does, and outvote the frames in which the model misplaced it.
 */
export function usualKick(trails: Trail[]): UsualKick {
  let departures = trails.map(({ tempo, lift }) => ({ delay: 0, tempo, lift, offset: 0 }));
  let tracks = JOINTS.map((_, joint) => trackThrough(trails, departures, joint, 1));
  for (const leniency of ROUNDS) {
    const reach = leniency * FITTED.strayFrame;
    departures = departures.map((departure, kick) => laidOn(tracks, trails[kick], departure, reach));
    tracks = tracks.map((track, joint) => trackThrough(trails, departures, joint, reach, track));
  }
  return { tracks, departures };
}
