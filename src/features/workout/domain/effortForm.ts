import { MINUTE_MS } from '@/shared/domain/day';
import type { Physiology } from '@/shared/domain/heartRate.types';
import type { Session } from '@/shared/domain/session.types';
import { parseDecimal } from '@/shared/domain/typedNumber';
import { cleanText } from '@/shared/domain/typedText';
import { fromUnit, type Unit } from '@/shared/domain/units';

import { sessionOf, type Recording } from './recording';

/** The effort sheet, as typed. A duration or a distance is typed only to correct the measured one. */
export interface EffortForm {
  /** By the id of the part. */
  parts: Record<string, { rpe: string; minutes?: string; distance?: string }>;
  notes: string;
}

export function correctedMs({ id, durationMs }: Recording, form: EffortForm): number {
  const minutes = parseDecimal(form.parts[id].minutes ?? '');
  return minutes ? minutes * MINUTE_MS : durationMs;
}

/** One session for each part. Several are a class, whose notes go with the first. */
export function ratedSessions(
  parts: readonly Recording[],
  form: EffortForm,
  physiology: Physiology,
  distanceUnit: Unit,
): Session[] {
  const classId = parts.length > 1 ? parts[0].id : null;
  return parts.map((part, index) => {
    const { rpe, distance = '' } = form.parts[part.id];
    const typed = parseDecimal(distance);
    return sessionOf(
      { ...part, classId, durationMs: correctedMs(part, form) },
      {
        rpe: Number(rpe),
        notes: index ? null : cleanText(form.notes),
        typedDistanceM: typed && fromUnit(typed, distanceUnit),
      },
      physiology,
    );
  });
}
