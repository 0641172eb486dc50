import { LEGS } from '@/shared/domain/kickTest.types';
import { clamp, mean } from '@/shared/domain/numbers';

import { FITTED } from './fitted';
import { trust } from './leastSquares';
import { apart } from './sight';
import { ANKLE, type BodyLine, bodyLine, middle, type Take } from './take';
import { type Trail, type UsualKick, usualKick } from './usualKick';
import { legAngle } from './viewpoint';

export interface LegFootage extends UsualKick {
  /** 1 for the right leg, −1 for the left. */
  side: number;
  takes: Take[];
  trails: Trail[];
}

/** A set's kicks, all moved to the athlete's usual spot and laid over each other, leg by leg. */
export interface Footage {
  legs: LegFootage[];
  standing: BodyLine;
  upperBody: number;
  /** The angle that is one unit of the trails: about a leg length. */
  unit: number;
  /** The time that is one unit of their phase: about the steep part of a rise. */
  unitMs: number;
  levelled: boolean;
}

/** Kicks on each side that share in judging how far away one was made. */
const NEIGHBOURS = 3;
/** In leg lengths squared. From a lower lens the floor is seen too flat for a foot's row to tell its distance. */
const FLAT_FLOOR = 0.3;
/** A kick under this share of the usual height is too far off to be laid on the others without a first guess. */
const LOW_KICK = 0.75;

/** The mean of the two legs' medians, since the model draws a body differently from its two sides. */
function usual<Item extends Pick<Take, 'leg'>>(items: Item[], valueOf: (item: Item) => number): number {
  const byLeg = LEGS.map((leg) => items.filter((item) => item.leg === leg)).filter((some) => some.length);
  return mean(byLeg.map((some) => middle(some, valueOf))) ?? 0;
}

/** Each kick's unit, from those around it: a step toward the lens lowers the standing foot as it enlarges the leg. */
function unitsOf(takes: Take[], upperBody: number, levelled: boolean): number[] {
  const spots = takes.map(({ leg, standing }) => ({
    leg,
    row: standing.ankle.y,
    unit: legAngle(standing, upperBody),
  }));
  const lensUp = levelled ? -usual(spots, ({ row, unit }) => row / unit) : 1;
  const growth = lensUp / (lensUp ** 2 + FLAT_FLOOR);
  return spots.map(({ row }, i) =>
    usual(
      spots.slice(Math.max(0, i - NEIGHBOURS), i + NEIGHBOURS + 1),
      (other) => other.unit + growth * (other.row - row),
    ),
  );
}

/** A rising foot never slows and then leaps. Where it seems to, the model has held it back on something else. */
function stallAt({ frames }: Take, at: number, unit: number): number {
  if (at < 2 || at + 1 >= frames.length) return 0;
  const speedTo = (i: number) =>
    (1000 * apart(frames[i].joints[ANKLE], frames[i - 1].joints[ANKLE])) /
    unit /
    (frames[i].t - frames[i - 1].t);
  return Math.max(0, Math.min(speedTo(at - 1), speedTo(at + 1)) - speedTo(at));
}

function trailOf(take: Take, unit: number, unitMs: number, like: Pick<Take, 'steepMs' | 'top'>): Trail {
  const { ankle, toe } = take.standing;
  return {
    tempo: Math.sqrt(clamp(like.steepMs / take.steepMs, 1 / 2, 2)),
    lift: take.top < LOW_KICK * like.top ? take.top / like.top : 1,
    frames: take.frames.map(({ t, joints }, at) => {
      const unstalled = trust((stallAt(take, at, unit) / FITTED.stall) ** 2) ** 2;
      return {
        phase: (t - take.midT) / unitMs,
        joints: joints.map(({ x, y, depth, seen }, joint) => ({
          x: (x - ankle.x) / unit,
          y: (y - toe.y) / unit,
          depth,
          weight: trust(((1 - seen) / FITTED.unseen) ** 2) * (joint === ANKLE ? unstalled : 1),
        })),
      };
    }),
  };
}

export function footageOf(takes: Take[], upperBody: number): Footage {
  const levelled = takes.every((take) => take.levelled);
  const units = unitsOf(takes, upperBody, levelled);
  const placed = takes.map((take, i) => ({ leg: take.leg, take, ...take.standing, unit: units[i] }));
  const unit = usual(placed, (kick) => kick.unit);
  const spot = { x: usual(placed, ({ ankle }) => ankle.x), y: usual(placed, ({ toe }) => toe.y) };
  const standing = bodyLine((part) => ({
    x: spot.x + unit * usual(placed, (kick) => (kick[part].x - kick.ankle.x) / kick.unit),
    y: spot.y + unit * usual(placed, (kick) => (kick[part].y - kick.toe.y) / kick.unit),
  }));
  // The footage's own timing is rough, so it only has a share in the unit of time.
  const unitMs = FITTED.steepMs * (usual(takes, (take) => take.steepMs) / FITTED.steepMs) ** FITTED.ownTiming;

  const legs = LEGS.flatMap((leg) => {
    const own = placed.filter((kick) => kick.leg === leg);
    if (!own.length) return [];
    const like = {
      steepMs: middle(own, ({ take }) => take.steepMs),
      top: middle(own, ({ take }) => take.top),
    };
    const trails = own.map((kick) => trailOf(kick.take, kick.unit, unitMs, like));
    return {
      side: leg === 'right' ? 1 : -1,
      takes: own.map(({ take }) => take),
      trails,
      ...usualKick(trails),
    };
  });
  return { legs, standing, upperBody, unit, unitMs, levelled };
}
