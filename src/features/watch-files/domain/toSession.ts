import { courseOf } from '@/shared/domain/gps/runTracker';
import { heldPulses } from '@/shared/domain/heartRate';
import type { HrSample, Physiology } from '@/shared/domain/heartRate.types';
import { sum } from '@/shared/domain/numbers';
import { isRun, runFields } from '@/shared/domain/runLegs';
import type { Session, SessionType } from '@/shared/domain/session.types';
import { withFigures } from '@/shared/domain/sessionFigures';

import type { Activity } from './activity.types';
import { whenOf } from './sameTraining';

/** Less new pulse than this is the edge of what is there already. */
const LEAST_GAIN_MS = 30_000;

/** The same file always gives the same id, also on another device. */
export const idOf = ({ startedAt }: Activity): string => `file-${Math.floor(startedAt / 1000)}`;

export function newSession(
  activity: Activity,
  type: SessionType,
  rpe: number | null,
  physiology: Physiology,
): Session {
  const { durationMs, pauses, hrSamples } = activity;
  const recorded =
    type === 'run_outdoor' && activity.fixes.length
      ? courseOf(activity.fixes, durationMs, pauses)
      : { routeBreaks: pauses.map((pause) => ({ ...pause, cause: 'pause' as const })) };
  const { movingSec, ...run } = runFields(recorded, durationMs, isRun(type) ? activity.distanceM : null);
  return withFigures({
    id: idOf(activity),
    type,
    ...whenOf(activity),
    activeSec: Math.round(movingSec ?? activity.timerMs / 1000),
    ...run,
    rounds: null,
    volumeKg: null,
    rpe,
    notes: null,
    hrSource: 'file',
    // The watch's own app has told the health store of it.
    healthExported: true,
    physiology,
    hrSamples,
    roundSpans: [],
    strengthSets: [],
  });
}

/** The session with the file's pulse wherever it had none of its own, or null if that adds next to nothing. */
export function withPulse(session: Session, activity: Activity): Session | null {
  const durationMs = session.endedAt - session.startedAt;
  const own = heldPulses(session.hrSamples, durationMs);
  let next = 0;
  const added = activity.hrSamples.flatMap(({ t: fileMs, bpm }): HrSample | [] => {
    const t = Math.round(fileMs + activity.startedAt - session.startedAt);
    while (next < own.length && own[next].to < t) next++;
    return t < 0 || t > durationMs || own[next]?.from <= t ? [] : { t, bpm };
  });
  const hrSamples = [...session.hrSamples, ...added].sort((a, b) => a.t - b.t);
  const heardMs = (pulses: typeof own): number => sum(pulses.map(({ from, to }) => to - from));
  if (heardMs(heldPulses(hrSamples, durationMs)) - heardMs(own) < LEAST_GAIN_MS) return null;
  return withFigures({ ...session, hrSamples, hrSource: own.length ? session.hrSource : 'file' });
}
