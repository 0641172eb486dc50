import type { Leg } from '@/shared/domain/kickTest.types';
import { clamp } from '@/shared/domain/numbers';
import { LEFT } from '@/test/kicker/figure';
import type { Random } from '@/test/kicker/random';
import { type Performance, trueKick } from '@/test/kicker/truth';
import { length, minus, mix, step, unit, type Vector } from '@/test/kicker/vector';

import { CAPTURE_HZ, type Clip, CLIP_REACH } from './capture';

/** How one leg's kicks depart from the captured ones. Each is 1 for no change. */
interface LegStyle {
  tempo: number;
  /** Under 1 the leg swings less far out, as in a bandal chagui. */
  width: number;
  /** Under 1 it rises less. */
  lift: number;
}

export interface SetPlan {
  standMs: number;
  kicks: number;
  periodMs: number;
  /** The share by which the athlete has slowed at the end. */
  fatigue: number;
  /** Of the captured body. */
  size: number;
  legs: Record<Leg, LegStyle>;
}

const OTHER_SIDE = [0, 4, 5, 6, 1, 2, 3, ...Array.from({ length: 26 }, (_, i) => 7 + (i ^ 1))];
const mirrored = (points: Vector[]) =>
  OTHER_SIDE.map((i): Vector => [points[i][0], points[i][1], -points[i][2]]);

/** Each bone of a leg, by the landmark that it hangs from. */
const BONES = [
  [LEFT.hip, LEFT.knee],
  [LEFT.knee, LEFT.ankle],
  [LEFT.ankle, LEFT.heel],
  [LEFT.ankle, LEFT.toe],
].flatMap(([from, to]) => [0, 1].map((side) => [from + side, to + side]));

/** Points each bone of the legs as `aim` says, and gives it the length that it has in `model`. */
function withBones(points: Vector[], model: Vector[], aim = (bone: Vector, _to: number) => bone) {
  const posed = [...points];
  for (const [from, to] of BONES) {
    const direction = unit(aim(minus(points[to], points[from]), to));
    posed[to] = step(posed[from], [direction, length(minus(model[to], model[from]))]);
  }
  return posed;
}

const ease = (share: number) => (1 - Math.cos(Math.PI * clamp(share, 0, 1))) / 2;

function poseIn(clip: Clip, msFromTop: number, { width, lift }: LegStyle) {
  const at = clamp(CLIP_REACH + (msFromTop * CAPTURE_HZ) / 1000, 0, clip.length - 1.001);
  const before = Math.floor(at);
  const points = clip[before].map((point, i) => mix(point, clip[before + 1][i], at - before));
  const raised = ease(points[LEFT.ankle + 1][1]);
  return withBones(points, clip[0], ([x, y, z], to) =>
    to % 2 ? [x, y, z] : [x, y - (1 - lift) * raised * Math.hypot(x, z), z * (1 - (1 - width) * raised)],
  );
}

/** Captured kicks, mirrored for the left leg, sped up and faded into each other at a test's cadence. */
export function splice(clips: Clip[], plan: SetPlan, random: Random): Performance {
  let top = plan.standMs + 600;
  const kicks = Array.from({ length: plan.kicks }, (_, i) => {
    const leg: Leg = i % 2 ? 'right' : 'left';
    const pace = 1 - (plan.fatigue * i) / plan.kicks;
    if (i) top += (plan.periodMs / pace) * (1 + random.within(0.05));
    const tempo = plan.legs[leg].tempo * pace * (1 + random.within(0.05));
    const drift: Vector = [0.08 * Math.sin(i / 3), 0, 0.08 * Math.sin(i / 5)];
    return { top, leg, tempo, drift, clip: random.pick(clips) };
  });

  function poseOf({ top, leg, tempo, drift, clip }: (typeof kicks)[number], t: number) {
    const points = poseIn(clip, (t - top) * tempo, plan.legs[leg]);
    return (leg === 'left' ? mirrored(points) : points).map((point) => step(drift, [point, plan.size]));
  }

  function landmarksAt(t: number) {
    const last = kicks.findLast((kick) => kick.top <= t) ?? kicks[0];
    const next = kicks[kicks.indexOf(last) + 1];
    const from = poseOf(last, t);
    const share = next ? ease(((t - last.top) / (next.top - last.top) - 0.25) / 0.45) : 0;
    if (!share) return from;
    const to = poseOf(next, t);
    return withBones(
      from.map((point, i) => mix(point, to[i], share)),
      from,
    );
  }

  return {
    durationMs: top + 500,
    landmarksAt,
    kicks: kicks.map((kick) => trueKick(landmarksAt, kick.leg, kick.top, 250 / kick.tempo)),
  };
}
