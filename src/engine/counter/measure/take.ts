import type { Leg } from '@/shared/domain/kickTest.types';
import { clamp, median } from '@/shared/domain/numbers';

import { STANDING } from '../anatomy';
import type { Pose } from '../poseHistory';
import { distance, legPixels, legsMerge, lowerLeg, otherLeg, SEEN, type Side } from '../skeleton';
import { pitched, type Sight } from './sight';

export const JOINTS = ['hip', 'knee', 'ankle'] as const;
export const [HIP, KNEE, ANKLE] = [0, 1, 2];

/** The standing leg and the middle of the trunk, from the floor up. */
const BODY_LINE = ['toe', 'ankle', 'knee', 'hip', 'shoulder', 'ear'] as const;
export type BodyLine = Record<(typeof BODY_LINE)[number], Sight>;

export const bodyLine = (sightOf: (part: keyof BodyLine) => Sight): BodyLine =>
  Object.fromEntries(BODY_LINE.map((part) => [part, sightOf(part)])) as BodyLine;

interface Sample extends Sight {
  seen: number;
  /** The model's own guess at how much farther away the joint is than the hip, in leg lengths. */
  depth: number;
}

/** What is kept of one kick's frames until its set is measured. */
export interface Take {
  leg: Leg;
  /** The kicking leg's joints are in the order of `JOINTS`. */
  frames: { t: number; joints: Sample[] }[];
  standing: BodyLine;
  /** When the foot passed the middle of its rise, and how long the steep part of the rise took. */
  midT: number;
  steepMs: number;
  /** The ankle's top above the standing one, in leg lengths as the picture has them. */
  top: number;
  /** From foot-off to the top. */
  riseMs: number;
  /** The usual time between two frames that differ. */
  frameMs: number;
  /** Whether the sights are level for certain. If not, the camera was taken to look straight ahead. */
  levelled: boolean;
}

interface NamedFrame {
  t: number;
  kicking: Side;
  standing: Side;
  /** The kicking ankle above the standing one, in leg lengths. */
  lift: number;
}

/** As shares of the top's height. */
const RISE = { steepFrom: 0.25, mid: 0.65, steepTo: 0.92 };
/** A foot is off the floor once its ankle has risen by more than lifting the heel raises it. */
const HEEL_LIFT = 0.08;
/** A repeated picture moves the leg by under this share of the steps on both sides, which are at least a stride. */
const REPEAT = { share: 0.3, stride: 0.04 };

export const middle = <Item>(items: Item[], valueOf: (item: Item) => number): number =>
  median(items.map(valueOf)) ?? 0;

/** When the foot passes a height: at the split that leaves the fewest frames on the wrong side. */
function passing(rise: NamedFrame[], lift: number): number {
  let split = 0;
  for (let i = 0, score = 0, best = 0; i < rise.length - 1; i++) {
    score += rise[i].lift < lift ? 1 : -1;
    if (score >= best) [best, split] = [score, i];
  }
  const [before, after] = [rise[split], rise[split + 1]];
  return (
    before.t + (after.t - before.t) * clamp((lift - before.lift) / (after.lift - before.lift) || 0, 0, 1)
  );
}

/** A video saved at a higher rate than it was filmed at shows a picture twice. The first showing has its time. */
function withoutRepeats(poses: Pose[], legPx: number): Pose[] {
  const stepTo = (i: number) =>
    poses[i] && poses[i - 1]
      ? Math.max(
          distance(poses[i].left.ankle, poses[i - 1].left.ankle),
          distance(poses[i].right.ankle, poses[i - 1].right.ankle),
        )
      : Infinity;
  const repeats = poses.map((_, i) => {
    const around = Math.min(stepTo(i - 1), stepTo(i + 1));
    return stepTo(i) === 0 || (around > REPEAT.stride * legPx && stepTo(i) < REPEAT.share * around);
  });
  const countAt = (parity: number) => repeats.filter((repeat, i) => repeat && i % 2 === parity).length;
  const parity = countAt(1) > countAt(0) ? 1 : 0;
  const doubled = countAt(parity) - countAt(1 - parity) > poses.length / 4;
  return poses.filter((_, i) => (doubled ? i % 2 !== parity : !repeats[i]));
}

/** The model's labels swap, so the kicking leg is the one that is farther from where the other stands at the top. */
function named(pose: Pose, support: Side, legPx: number): NamedFrame | [] {
  const strayed = (leg: Leg) =>
    distance(pose[leg].ankle, support.ankle) + distance(pose[leg].knee, support.knee) / 2;
  const leg = strayed('left') > strayed('right') ? 'left' : 'right';
  const [kicking, standing] = [pose[leg], pose[otherLeg(leg)]];
  if (legsMerge(kicking, standing, legPx) || kicking.ankle.seen < SEEN) return [];
  return { t: pose.t, kicking, standing, lift: (support.ankle.y - kicking.ankle.y) / legPx };
}

/** The last frame before the top in which the foot was down, or else its lowest. */
function floorBefore(frames: NamedFrame[], topAt: number): number {
  let lowest = topAt;
  for (let i = topAt - 1; i >= 0 && frames[lowest].lift > HEEL_LIFT / 2; i--) {
    if (frames[i].lift < frames[lowest].lift) lowest = i;
  }
  return lowest;
}

/** `poses` run from before foot-off to just past the top, which is at `topT`. Null if they show no rise. */
export function takeOf(poses: Pose[], topT: number, leg: Leg): Take | null {
  const top = poses.find((pose) => pose.t === topT);
  if (!top) return null;
  const support = top[lowerLeg(top)];
  const legPx = legPixels(support);
  const distinct = withoutRepeats(poses, legPx);
  const frames = distinct.flatMap((pose) => named(pose, support, legPx));
  const topAt = frames.filter(({ t }) => t <= topT).length - 1;
  const floorAt = topAt < 1 ? topAt : floorBefore(frames, topAt);
  if (floorAt === topAt) return null;

  const rise = frames.slice(floorAt, topAt + 1);
  const passes = (share: number) => passing(rise, share * frames[topAt].lift);
  const midT = passes(RISE.mid);
  const steepMs = passes(RISE.steepTo) - passes(RISE.steepFrom);
  const riseMs = frames[topAt].t - passing(rise, rise[0].lift + HEEL_LIFT);
  if (!(steepMs > 0 && riseMs > 0)) return null;

  const sightOf = ({ x, y }: Sight) =>
    pitched({ x: (x - top.width / 2) / top.focal, y: (top.height / 2 - y) / top.focal }, top.pitch ?? 0);
  // Around the top the standing leg is at its straightest, and shows its whole length.
  const late = frames.filter(
    ({ t, lift }, i) => i === topAt || (t > midT + steepMs / 8 && lift > STANDING.knee / 2),
  );
  const standing = bodyLine((part) => {
    const inLeg = part === 'toe' || part === 'ankle' || part === 'knee';
    const along = (axis: 'x' | 'y') =>
      middle(
        late,
        ({ kicking, standing }) => (standing[part][axis] + (inLeg ? standing : kicking)[part][axis]) / 2,
      );
    return sightOf({ x: along('x'), y: along('y') });
  });

  return {
    leg,
    midT,
    steepMs,
    riseMs,
    top: frames[topAt].lift,
    standing,
    levelled: top.pitch !== null,
    frameMs: median(distinct.slice(1).map(({ t }, i) => t - distinct[i].t)) ?? Infinity,
    frames: frames.slice(Math.max(0, floorAt - 1)).map(({ t, kicking }) => ({
      t,
      joints: JOINTS.map((name) => {
        const { x, y } = sightOf(kicking[name]);
        return { x, y, seen: kicking[name].seen, depth: (kicking[name].z - kicking.hip.z) / legPx };
      }),
    })),
  };
}
