import type { Kick } from '@/shared/domain/kickTest.types';
import { median, roundTo } from '@/shared/domain/numbers';

import { type KickerBody, kickPowerW, legLengthM } from './anatomy';
import type { Measurement } from './measure';
import type { Speed } from './peakSpeed';

export interface MeasuredKick {
  kick: Kick;
  measurement: Measurement | null;
}

const NEIGHBOURS = { kicks: 5, ms: 6000 };
/** Kicks whose scales differ by more than this share were made from another spot. */
const SAME_SPOT = 0.15;
/** In an all-out set, a kick this many times as fast as those around it is the model jumping after a lost foot. */
const SPIKE = 1.6;

/**
 * The model draws a standing leg a little longer from one side than from the other, which would show as a false
 * difference between the legs. So a kick's scale is averaged with the one that its neighbours imply for the same spot:
 * with the lens near hip height, a step toward it lowers the standing foot by as many pixels as the leg grows.
 */
function sharedLegPx(own: Measurement, neighbours: Measurement[]): number {
  const scales = neighbours
    .map((other) => other.legPx + own.standingY - other.standingY)
    .filter((legPx) => Math.abs(legPx / own.legPx - 1) < SAME_SPOT);
  return (own.legPx + (median(scales) ?? own.legPx)) / 2;
}

/**
 * A spike is read again from the kick's own sustained speed, with the peak standing as far above that as it does in
 * the kicks around it. Null if it is a spike even so.
 */
function soundPeak({ peak, sustained }: Speed, neighbours: Measurement[]): number | null {
  const speeds = neighbours.flatMap((other) => other.speed ?? []);
  if (speeds.length <= NEIGHBOURS.kicks) return peak;
  const limit = SPIKE * (median(speeds.map((speed) => speed.peak)) ?? peak);
  if (peak <= limit) return peak;
  const reread = sustained * (median(speeds.map((speed) => speed.peak / speed.sustained)) ?? 1);
  return reread <= limit ? reread : null;
}

/** The kicks like this one around it, itself included. Low attempts are a kind of their own. */
const neighboursOf = (all: MeasuredKick[], at: number): Measurement[] =>
  all
    .slice(Math.max(0, at - NEIGHBOURS.kicks), at + NEIGHBOURS.kicks + 1)
    .filter(
      ({ kick }) => kick.tooLow === all[at].kick.tooLow && Math.abs(kick.t - all[at].kick.t) <= NEIGHBOURS.ms,
    )
    .flatMap(({ measurement }) => measurement ?? []);

/** Gives each kick its figures in metres, seconds and watts. */
export function withFigures(all: MeasuredKick[], body: KickerBody): Kick[] {
  return all.map(({ kick, measurement }, at) => {
    if (!measurement) return { ...kick, doubt: 'lostFoot' };
    const { speed, height, riseMs, doubt } = measurement;
    const neighbours = neighboursOf(all, at);
    const metres = (legLengthM(body) * measurement.legPx) / sharedLegPx(measurement, neighbours);
    const heightCm = height === null ? null : roundTo(100 * height * metres, 1);
    const peak = speed && soundPeak(speed, neighbours);
    if (peak === null) return { ...kick, heightCm, doubt: doubt ?? 'lostFoot' };
    const velocityMs = roundTo(peak * metres, 2);
    return { ...kick, velocityMs, heightCm, powerW: roundTo(kickPowerW(body, velocityMs, riseMs), 1) };
  });
}
