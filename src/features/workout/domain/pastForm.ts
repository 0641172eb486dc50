import { datedAt, MINUTE_MS, type DayKey } from '@/shared/domain/day';
import type { SessionType } from '@/shared/domain/session.types';
import { parseDecimal } from '@/shared/domain/typedNumber';

import type { DebriefForm } from './debriefForm';
import { parseDay, pastStart, type StartProblem } from './pastStart';
import type { Recording } from './recording';

/** The choice of day that asks for a typed date. */
export const EARLIER = 'earlier';

export interface PastForm extends DebriefForm {
  type: SessionType | '';
  day: DayKey | typeof EARLIER;
  date: string;
  time: string;
}

export const isRun = (type: PastForm['type']): boolean => type === 'run_outdoor' || type === 'run_treadmill';

export const dayOfForm = ({ day, date }: PastForm): DayKey | null => (day === EARLIER ? parseDay(date) : day);

const minutesOf = (form: PastForm): number => parseDecimal(form.minutes) ?? 0;

export const startOfForm = (form: PastForm, now: number): number | StartProblem =>
  pastStart(dayOfForm(form) ?? '', form.time, minutesOf(form), now);

/** For a form that passed its checks. */
export function pastRecording(id: string, form: PastForm, now: number): Recording {
  const start = startOfForm(form, now);
  if (typeof start === 'string' || !form.type) throw new Error('The form has not passed its checks.');
  return { id, type: form.type, ...datedAt(start), durationMs: minutesOf(form) * MINUTE_MS };
}
