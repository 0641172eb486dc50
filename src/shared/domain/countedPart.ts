import { isPractised } from './practice';
import { roundsUntil } from './rounds';
import { runFields } from './runLegs';
import type { Session, SessionDetails } from './session.types';

type Recorded = SessionDetails & Pick<Session, 'type' | 'startedAt' | 'endedAt' | 'practice'>;

/**
 * A session keeps all that was recorded, so that an edit of its duration or type can be taken back. Its figures and
 * its report see only this part: what lies before its end and belongs to its type.
 */
export function countedPart<Whole extends Recorded>(session: Whole): Whole {
  const { type } = session;
  const endMs = session.endedAt - session.startedAt;
  const { route, routeBreaks, speedEntries } = runFields(session, endMs, null);
  return {
    ...session,
    hrSamples: session.hrSamples.filter(({ t }) => t <= endMs),
    route: type === 'run_outdoor' ? route : [],
    routeBreaks: routeBreaks.filter(({ cause }) => type === 'run_outdoor' || cause === 'pause'),
    speedEntries: type === 'run_treadmill' ? speedEntries : [],
    roundSpans: type === 'kyorugi' ? roundsUntil(session.roundSpans, endMs) : [],
    typedRounds: type === 'kyorugi' ? session.typedRounds : null,
    strengthSets: type === 'strength' ? session.strengthSets : [],
    practice: isPractised(type) ? session.practice : [],
  };
}
