import { analyseHeartRate, type HeartRateFigures } from './heartRate';
import type { Session } from './session.types';
import { sessionLoad } from './sessionLoad';

/** A session with all that follows from its pulse and its effort worked out afresh. */
export function withFigures(session: Omit<Session, keyof HeartRateFigures | 'load' | 'loadSource'>): Session {
  const durationMs = session.endedAt - session.startedAt;
  const { coverage, ...pulse } = analyseHeartRate(session.hrSamples, durationMs, session.physiology);
  return {
    ...session,
    hrSource: coverage ? session.hrSource : 'none',
    ...pulse,
    // Until it is rated, a session has only the load of its pulse.
    ...sessionLoad({ trimp: pulse.trimp, coverage }, session.rpe ?? 0, durationMs),
  };
}
