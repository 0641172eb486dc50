import type { Dated } from '@/shared/domain/day';
import type { HrSample, HrSource, Physiology } from '@/shared/domain/heartRate.types';
import { runFields, type RunRecording } from '@/shared/domain/runLegs';
import type { Round, Session, SessionType, StrengthSet } from '@/shared/domain/session.types';
import { withFigures } from '@/shared/domain/sessionFigures';
import { volumeKg } from '@/shared/domain/strength';

import { workMs } from './roundClock';

/** What happened in a session, before anything is calculated from it. */
export interface Recording extends Dated, Partial<RunRecording> {
  id: string;
  type: SessionType;
  durationMs: number;
  hrSource?: HrSource;
  hrSamples?: readonly HrSample[];
  rounds?: Round[];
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

  const hrSamples = (recording.hrSamples ?? []).filter(({ t }) => t <= durationMs);
  const roundSpans = (recording.rounds ?? [])
    .filter(({ start }) => start <= durationMs)
    .map(({ start, end }) => ({ start, end: Math.min(end, durationMs) }));
  const { movingSec, ...run } = runFields(recording, durationMs, typedDistanceM);

  return withFigures({
    id,
    type,
    startedAt,
    day,
    utcOffsetMin,
    endedAt: startedAt + durationMs,
    activeSec: Math.round(movingSec ?? (roundSpans.length ? workMs(roundSpans) : durationMs) / 1000),
    rounds: roundSpans.length || null,
    ...run,
    volumeKg: strengthSets.length ? volumeKg(strengthSets) : null,
    rpe,
    notes,
    hrSource: recording.hrSource ?? 'none',
    healthExported: false,
    physiology,
    hrSamples,
    roundSpans,
    strengthSets,
  });
}
