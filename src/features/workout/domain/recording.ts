import type { Dated } from '@/shared/domain/day';
import { analyseHeartRate } from '@/shared/domain/heartRate';
import type { HrSample, HrSource, Physiology } from '@/shared/domain/heartRate.types';
import { routeDistance, treadmillDistance } from '@/shared/domain/route';
import type {
  Round,
  RoutePoint,
  Session,
  SessionType,
  SpeedEntry,
  StrengthSet,
} from '@/shared/domain/session.types';
import { sessionLoad } from '@/shared/domain/sessionLoad';
import { volumeKg } from '@/shared/domain/strength';

import { workMs } from './roundClock';

/** What happened in a session, before anything is calculated from it. */
export interface Recording extends Dated {
  id: string;
  type: SessionType;
  durationMs: number;
  hrSource?: HrSource;
  hrSamples?: readonly HrSample[];
  route?: RoutePoint[];
  rounds?: Round[];
  speedEntries?: SpeedEntry[];
  strengthSets?: StrengthSet[];
}

/** What the athlete says about it afterwards. A typed distance replaces the measured one. */
export interface Debrief {
  rpe: number;
  notes: string | null;
  typedDistanceM: number | null;
}

/** Whatever was recorded after `durationMs` is left out. */
export function sessionOf(recording: Recording, debrief: Debrief, physiology: Physiology): Session {
  const { id, type, startedAt, day, utcOffsetMin, durationMs, strengthSets = [] } = recording;
  const { rpe, notes, typedDistanceM } = debrief;
  const untilEnd = <T extends { t: number }>(series: readonly T[] = []): T[] =>
    series.filter(({ t }) => t <= durationMs);

  const hrSamples = untilEnd(recording.hrSamples);
  const route = untilEnd(recording.route);
  const speedEntries = untilEnd(recording.speedEntries);
  const roundSpans = (recording.rounds ?? [])
    .filter(({ start }) => start <= durationMs)
    .map(({ start, end }) => ({ start, end: Math.min(end, durationMs) }));
  const measuredM = routeDistance(route) + treadmillDistance(speedEntries, durationMs);
  const { coverage, ...pulse } = analyseHeartRate(hrSamples, durationMs, physiology);

  return {
    id,
    type,
    startedAt,
    day,
    utcOffsetMin,
    endedAt: startedAt + durationMs,
    activeSec: Math.round((roundSpans.length ? workMs(roundSpans) : durationMs) / 1000),
    rounds: roundSpans.length || null,
    distanceM: typedDistanceM ?? (measuredM || null),
    volumeKg: strengthSets.length ? volumeKg(strengthSets) : null,
    rpe,
    notes,
    hrSource: coverage ? (recording.hrSource ?? 'none') : 'none',
    ...pulse,
    ...sessionLoad({ trimp: pulse.trimp, coverage }, rpe, durationMs),
    healthExported: false,
    physiology,
    hrSamples,
    route,
    roundSpans,
    speedEntries,
    strengthSets,
  };
}
