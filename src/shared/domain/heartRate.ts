import { dayOf } from './day';
import type { HrSample, Physiology, Zone, ZoneSeconds } from './heartRate.types';
import { clamp, median } from './numbers';
import type { Body } from './person.types';

export const ZONES = [1, 2, 3, 4, 5] as const;
/** The per cent of heart-rate reserve at which zones 2 to 5 begin. */
const ZONE_STARTS = [60, 70, 80, 90];
/** A sample holds until the next for this long at most. A longer interval is a gap. */
export const SAMPLE_HOLD_MS = 15_000;

const ASSUMED_REST = 60;
const BANISTER = { male: { k: 0.64, b: 1.92 }, female: { k: 0.86, b: 1.67 } };
const KCAL_PER_LITRE = 5;
/** Jackson's equation is a straight line, which leaves what a body can do at an extreme BMI or age. */
const LOWEST_VO2 = 15;

type Range = Pick<Physiology, 'hrRest' | 'hrMax'>;

export const ageAt = (birthYear: number, now: number): number => Number(dayOf(now).slice(0, 4)) - birthYear;

/** VO₂max in ml/kg/min from Jackson's non-exercise equation, at activity level 7. */
export function baseVo2Max(body: Body, now: number): number {
  const bmi = body.weightKg / (body.heightCm / 100) ** 2;
  return Math.max(
    LOWEST_VO2,
    69.81 - 0.381 * ageAt(body.birthYear, now) - 0.754 * bmi + (body.sex === 'male' ? 10.987 : 0),
  );
}

export function resolvePhysiology(
  person: Body & { hrMax?: number | null; hrRest?: number | null },
  now: number,
  known: { restingBaseline?: number | null; measuredVo2?: number | null } = {},
): Physiology {
  const hrRest = person.hrRest ?? known.restingBaseline;
  return {
    sex: person.sex,
    weightKg: person.weightKg,
    hrRest: hrRest ?? ASSUMED_REST,
    hrRestAssumed: !hrRest,
    hrMax: person.hrMax ?? 208 - 0.7 * ageAt(person.birthYear, now),
    hrMaxAssumed: !person.hrMax,
    vo2Max: known.measuredVo2 ?? baseVo2Max(person, now),
  };
}

/** The share of heart-rate reserve in use, 0 to 1. */
export const reserveFraction = (bpm: number, { hrRest, hrMax }: Range): number =>
  clamp((bpm - hrRest) / Math.max(1, hrMax - hrRest), 0, 1);

/** The pulse at which each of zones 2 to 5 begins. */
export const zoneStartsBpm = ({ hrRest, hrMax }: Range): number[] =>
  ZONE_STARTS.map((percent) => hrRest + (percent * (hrMax - hrRest)) / 100);

export function zoneOf(bpm: number, range: Range): Zone {
  // The margin keeps a pulse exactly on an edge in the zone above, whatever the rounding.
  const percent = reserveFraction(bpm, range) * 100 + 1e-9;
  let zone = 1;
  for (const start of ZONE_STARTS) if (percent >= start) zone++;
  return zone as Zone;
}

export interface HeldPulse {
  from: number;
  to: number;
  bpm: number;
}

/** No heart leaps this far and back within a few seconds. A dry strap or a flapping dobok makes it seem to. */
const SPIKE = { bpm: 30, withinMs: 10_000 };

/** A sample's pulse, or its neighbours' where one or two samples stand far apart from them. A real step is kept. */
function believedBpm(ordered: readonly HrSample[], index: number): number {
  const { t, bpm } = ordered[index];
  const isLeap = (other?: HrSample): boolean => other !== undefined && Math.abs(other.bpm - bpm) > SPIKE.bpm;
  if (!isLeap(ordered[index - 1]) && !isLeap(ordered[index + 1])) return bpm;
  const around = ordered
    .slice(Math.max(0, index - 2), index + 3)
    .flatMap((other) => (other.bpm > 0 && Math.abs(other.t - t) <= SPIKE.withinMs ? other.bpm : []));
  const usual = around.length >= 3 ? (median(around) ?? bpm) : bpm;
  return Math.abs(bpm - usual) > SPIKE.bpm ? Math.round(usual) : bpm;
}

/** The stretches of time, in order, for which the pulse is known. Gaps, disconnects and repeats give none. */
export function heldPulses(samples: readonly HrSample[], durationMs: number): HeldPulse[] {
  const ordered = [...samples].sort((a, b) => a.t - b.t);
  const held: HeldPulse[] = [];
  ordered.forEach(({ t, bpm }, index) => {
    const next = ordered[index + 1]?.t ?? durationMs;
    const [from, to] = [Math.max(0, t), Math.min(next, durationMs)];
    if (bpm > 0 && next - t <= SAMPLE_HOLD_MS && to > from)
      held.push({ from, to, bpm: believedBpm(ordered, index) });
  });
  return held;
}

export interface HeartRateFigures {
  zoneSec: ZoneSeconds;
  /** These four are null without heart rate. */
  trimp: number | null;
  kcal: number | null;
  avgBpm: number | null;
  peakBpm: number | null;
  /** The share of the duration that has heart rate, 0 to 1. */
  coverage: number;
}

export function analyseHeartRate(
  samples: readonly HrSample[],
  durationMs: number,
  physiology: Physiology,
): HeartRateFigures {
  const { k, b } = BANISTER[physiology.sex];
  const zoneSec: ZoneSeconds = [0, 0, 0, 0, 0];
  let [seconds, trimp, reserveMinutes, beats, peakBpm] = [0, 0, 0, 0, 0];

  for (const { from, to, bpm } of heldPulses(samples, durationMs)) {
    const held = (to - from) / 1000;
    const reserve = reserveFraction(bpm, physiology);
    zoneSec[zoneOf(bpm, physiology) - 1] += held;
    seconds += held;
    reserveMinutes += (reserve * held) / 60;
    trimp += ((reserve * held) / 60) * k * Math.exp(b * reserve);
    beats += bpm * held;
    peakBpm = Math.max(peakBpm, bpm);
  }

  if (!seconds) return { zoneSec, trimp: null, kcal: null, avgBpm: null, peakBpm: null, coverage: 0 };
  return {
    zoneSec: zoneSec.map(Math.round) as ZoneSeconds,
    trimp,
    kcal: ((reserveMinutes * physiology.vo2Max * physiology.weightKg) / 1000) * KCAL_PER_LITRE,
    avgBpm: Math.round(beats / seconds),
    peakBpm,
    coverage: (seconds * 1000) / durationMs,
  };
}
