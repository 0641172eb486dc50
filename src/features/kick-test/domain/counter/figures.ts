import type { Kick } from '@/shared/domain/kickTest.types';
import { median, roundTo } from '@/shared/domain/numbers';

import { type KickerBody, kickPowerW, legLengthM } from './anatomy';
import type { Measurement } from './measure';

export interface MeasuredKick {
  kick: Kick;
  measurement: Measurement | null;
}

const NEIGHBOURS = { kicks: 5, ms: 6000 };
/** Kicks whose scales differ by more than this share were made from another spot. */
const SAME_SPOT = 0.15;

/**
 * The model draws a standing leg a little longer from one side than from the other, which would show as a false
 * difference between the legs. So a kick's scale is averaged with the one that its neighbours imply for the same spot:
 * with the lens near hip height, a step toward it lowers the standing foot by as many pixels as the leg grows.
 */
function sharedLegPx(all: MeasuredKick[], at: number, own: Measurement): number {
  const scales = all.slice(Math.max(0, at - NEIGHBOURS.kicks), at + NEIGHBOURS.kicks + 1).flatMap((other) => {
    if (!other.measurement || Math.abs(other.kick.t - all[at].kick.t) > NEIGHBOURS.ms) return [];
    const legPx = other.measurement.legPx + own.standingY - other.measurement.standingY;
    return Math.abs(legPx / own.legPx - 1) < SAME_SPOT ? legPx : [];
  });
  return (own.legPx + (median(scales) ?? own.legPx)) / 2;
}

/** Gives each kick its figures in metres, seconds and watts. */
export function withFigures(all: MeasuredKick[], body: KickerBody): Kick[] {
  return all.map(({ kick, measurement }, at) => {
    if (!measurement) return { ...kick, doubt: 'lostFoot' };
    const { speed, height, riseMs, doubt } = measurement;
    const metres = (legLengthM(body) * measurement.legPx) / sharedLegPx(all, at, measurement);
    return {
      ...kick,
      velocityMs: speed === null ? null : roundTo(speed * metres, 2),
      heightCm: height === null ? null : roundTo(100 * height * metres, 1),
      powerW: speed === null ? null : roundTo(kickPowerW(body, speed * metres, riseMs), 1),
      doubt,
    };
  });
}
