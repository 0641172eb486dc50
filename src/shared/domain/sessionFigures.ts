import { analyseHeartRate, heldPulses, type HeartRateFigures } from './heartRate';
import { sum } from './numbers';
import type { Session } from './session.types';
import { sessionLoad } from './sessionLoad';

const AS_RECORDED = { hasStartTime: true, classId: null, enteredOn: null, practice: [], typedRounds: null };

type Unsaid = keyof typeof AS_RECORDED;
type Facts = Omit<Session, keyof HeartRateFigures | 'load' | 'loadSource' | Unsaid> &
  Partial<Pick<Session, Unsaid>>;

/** The time spent training, without pauses and rides, and the share of it that has a pulse. */
function trainedTime(
  { hrSamples, routeBreaks }: Facts,
  durationMs: number,
  coverage: number,
): [ms: number, coverage: number] {
  const breaks = routeBreaks.filter(({ cause }) => cause !== 'lost');
  if (!breaks.length) return [durationMs, coverage];
  const outsideBreaks = (from: number, to: number): number =>
    to - from - sum(breaks.map(({ start, end }) => Math.max(0, Math.min(to, end) - Math.max(from, start))));
  const trainedMs = Math.max(0, outsideBreaks(0, durationMs));
  const heardMs = sum(heldPulses(hrSamples, durationMs).map(({ from, to }) => outsideBreaks(from, to)));
  return [trainedMs, trainedMs && heardMs / trainedMs];
}

/** A session with all that follows from its pulse and its effort worked out afresh. */
export function withFigures(session: Facts): Session {
  const durationMs = session.endedAt - session.startedAt;
  const { coverage, ...pulse } = analyseHeartRate(session.hrSamples, durationMs, session.physiology);
  const [trainedMs, heard] = trainedTime(session, durationMs, coverage);
  return {
    ...AS_RECORDED,
    ...session,
    hrSource: coverage ? session.hrSource : 'none',
    ...pulse,
    // Until it is rated, a session has only the load of its pulse.
    ...sessionLoad({ trimp: pulse.trimp, coverage: heard }, session.rpe ?? 0, trainedMs),
  };
}
