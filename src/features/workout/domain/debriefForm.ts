import { KM } from '@/shared/domain/route';
import { parseDecimal } from '@/shared/domain/typedNumber';
import { cleanText } from '@/shared/domain/typedText';

import type { Debrief } from './recording';

/** The fields that the effort sheet and the form for a past session share, as typed. */
export interface DebriefForm {
  rpe: string;
  notes: string;
  km: string;
  minutes: string;
}

export const EMPTY_DEBRIEF: DebriefForm = { rpe: '', notes: '', km: '', minutes: '' };

export function readDebrief({ rpe, notes, km }: DebriefForm): Debrief {
  const distance = parseDecimal(km);
  return { rpe: Number(rpe), notes: cleanText(notes), typedDistanceM: distance && Math.round(distance * KM) };
}
