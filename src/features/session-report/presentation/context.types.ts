import type { TFunction } from 'i18next';

import type { Format } from '@/i18n/format';
import type { LastPractised } from '@/shared/domain/practice';
import type { Session, SessionSummary, StrengthSet } from '@/shared/domain/session.types';

/** A session's counted part, and what came before it. */
export interface SessionHistory {
  session: Session;
  /** The latest sessions of its type, newest first. */
  earlier: SessionSummary[];
  /** The sessions of its type that hold the bests. */
  bests: SessionSummary[];
  /** Every different set that was lifted. */
  earlierSets: StrengthSet[];
  practised: LastPractised[];
}

export interface SessionContext extends SessionHistory {
  /** The load of the seven days that end with the session's, and of the seven before. */
  weeks: { week: number; previous: number };
  /** Today's own verdict on the day after. Null once that day is over. */
  nextDay: string | null;
}

export interface Words {
  t: TFunction;
  format: Format;
}
