import type en from '@/i18n/locales/en/report';
import type { SessionType, StrengthSet } from '@/shared/domain/session.types';
import type { Tone } from '@/theme/palette';

import type { SessionContext } from '../context.types';

/** A number is shown whole. An object names another way to show it. */
export type Figure =
  | number
  | string
  | { percent: number }
  | { decimal: number }
  | { duration: number }
  /** Seconds, shown as on a clock. */
  | { clock: number }
  | { weight: number }
  | { set: StrengthSet }
  | { overdue: { item: string; days: number }[] }
  /** Seconds a kilometre. */
  | { pace: number }
  | { distance: number };

export interface NextStep {
  key: keyof typeof en.step;
  figures?: Record<string, Figure>;
}

export interface Insight {
  key: keyof typeof en.insight;
  figures: Record<string, Figure>;
  tone: Tone;
  /** How much it matters, 0 to 100. The report keeps the heaviest few. */
  weight: number;
  /** What to do about it. */
  step?: NextStep;
  /** Names the part of a class that it is about. */
  about?: SessionType;
}

export type Rule = (context: SessionContext) => Insight | null;
