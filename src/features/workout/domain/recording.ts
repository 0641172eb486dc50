import { countedPart } from '@/shared/domain/countedPart';
import type { Dated } from '@/shared/domain/day';
import type { HrSample, Physiology } from '@/shared/domain/heartRate.types';
import { workMs } from '@/shared/domain/rounds';
import { isRun, runFields } from '@/shared/domain/runLegs';
import type { Session, SessionDetails, SessionType } from '@/shared/domain/session.types';
import { withFigures } from '@/shared/domain/sessionFigures';
import { volumeKg } from '@/shared/domain/strength';

type Optional =
  | Exclude<keyof SessionDetails, 'hrSamples'>
  | 'hrSource'
  | 'practice'
  | 'classId'
  | 'hasStartTime'
  | 'enteredOn';

/** What happened in a session, before anything is calculated from it. */
export interface Recording extends Dated, Partial<Pick<Session, Optional>> {
  id: string;
  type: SessionType;
  durationMs: number;
  hrSamples?: readonly HrSample[];
}

/** A part of a workout that is over, and waits for its effort. */
export interface FinishedPart extends Recording {
  /** The device's clock leapt ahead, and that time was left out. */
  hasClockLeapt: boolean;
}

/** What the athlete says about it afterwards. A typed distance replaces the measured one. */
export interface Debrief {
  rpe: number;
  notes: string | null;
  typedDistanceM: number | null;
}

export function sessionOf(recording: Recording, debrief: Debrief, physiology: Physiology): Session {
  const { id, type, startedAt, day, utcOffsetMin, durationMs } = recording;
  const recorded = {
    type,
    startedAt,
    endedAt: startedAt + durationMs,
    hrSamples: [...(recording.hrSamples ?? [])],
    route: recording.route ?? [],
    routeBreaks: recording.routeBreaks ?? [],
    speedEntries: recording.speedEntries ?? [],
    roundSpans: recording.roundSpans ?? [],
    typedRounds: recording.typedRounds ?? null,
    strengthSets: recording.strengthSets ?? [],
    practice: recording.practice ?? [],
  };
  const counted = countedPart(recorded);
  const { roundSpans, typedRounds, strengthSets } = counted;
  const { distanceM, movingSec } = runFields(
    counted,
    durationMs,
    isRun(type) ? debrief.typedDistanceM : null,
  );
  const roundSec = workMs(roundSpans) / 1000 + (typedRounds?.count ?? 0) * (typedRounds?.workSec ?? 0);

  return withFigures({
    ...recorded,
    id,
    day,
    utcOffsetMin,
    hasStartTime: recording.hasStartTime ?? true,
    classId: recording.classId ?? null,
    enteredOn: recording.enteredOn ?? null,
    activeSec: Math.round(movingSec ?? (roundSec || durationMs / 1000)),
    rounds: roundSpans.length + (typedRounds?.count ?? 0) || null,
    distanceM,
    volumeKg: strengthSets.length ? volumeKg(strengthSets) : null,
    rpe: debrief.rpe,
    notes: debrief.notes,
    hrSource: recording.hrSource ?? 'none',
    healthExported: false,
    physiology,
  });
}
