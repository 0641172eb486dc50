import { parseDecimal } from '@/shared/domain/typedNumber';
import { cleanText } from '@/shared/domain/typedText';
import type { Unit } from '@/shared/domain/units';

import type { Debrief } from './recording';

/** The fields that the effort sheet and the form for a past session share, as typed. */
export interface DebriefForm {
  rpe: string;
  notes: string;
  distance: string;
  minutes: string;
}

export const EMPTY_DEBRIEF: DebriefForm = { rpe: '', notes: '', distance: '', minutes: '' };

export function readDebrief({ rpe, notes, distance }: DebriefForm, distanceUnit: Unit): Debrief {
  const typed = parseDecimal(distance);
  return {
    rpe: Number(rpe),
    notes: cleanText(notes),
    typedDistanceM: typed && Math.round(typed * distanceUnit.size),
  };
}
