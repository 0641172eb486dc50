import type { TFunction } from 'i18next';

import type { Format } from '@/i18n/format';
import type { Session, SessionSummary, StrengthSet } from '@/shared/domain/session.types';

/** The athlete's training as it stood at the end of the session's day. */
export interface TrainingState {
  weekLoad: number;
  previousWeekLoad: number;
  /** Null until an earlier day has load. */
  form: { tsb: number; band: 'fresh' | 'ready' | 'tired' | 'overloaded' } | null;
  unwell: boolean;
  restingHrWarning: boolean;
  testDueNextDay: boolean;
}

export interface SessionContext {
  session: Session;
  /** Sessions of the same type before this one, newest first. */
  earlier: SessionSummary[];
  /** Every set lifted before this session. */
  earlierSets: StrengthSet[];
  training: TrainingState;
}

export interface Words {
  t: TFunction;
  format: Format;
}
