import type { TFunction } from 'i18next';

import type { Format } from '@/i18n/format';

import type { StrengthSet } from '../domain/session.types';
import { clockText } from './clockText';

/** "60 kg", "body weight − 20 kg", or null for a set without a load. */
export function loadText({ kg, bodyweight }: StrengthSet, t: TFunction, format: Format): string | null {
  if (!kg) return null;
  const weight = format.measure('weight', Math.abs(kg));
  return bodyweight ? `${t('common.bodyWeight')} ${kg < 0 ? '−' : '+'} ${weight}` : weight;
}

export const holdText = (seconds: number, format: Format): string =>
  seconds < 60 ? format.duration(seconds) : clockText(seconds);

/** "8 × 60 kg", "12 reps", "45 s", "45 s, 10 kg". */
export function setText(set: StrengthSet, t: TFunction, format: Format): string {
  const load = loadText(set, t, format);
  if (set.holdSec) return [holdText(set.holdSec, format), load].filter(Boolean).join(', ');
  return load ? `${set.reps} × ${load}` : t('common.reps', { count: set.reps });
}
