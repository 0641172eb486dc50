import type { StrengthSet } from '@/shared/domain/session.types';
import { parseDecimal, parseSeconds } from '@/shared/domain/typedNumber';
import { fromUnit, inUnit, type Unit } from '@/shared/domain/units';

export const MEASURES = ['reps', 'hold'] as const;
export const LOAD_KINDS = ['weight', 'added', 'assisted'] as const;

/** One set's figures, as typed. */
export interface SetFields {
  measure: (typeof MEASURES)[number];
  reps: string;
  hold: string;
  loadKind: (typeof LOAD_KINDS)[number];
  load: string;
}

/** `typed` writes a number as the athlete would type it. */
export function fieldsOf(
  set: StrengthSet | undefined,
  unit: Unit,
  typed: (value: number) => string,
): SetFields {
  const { reps, kg = 0, holdSec, bodyweight } = set ?? {};
  return {
    measure: holdSec ? 'hold' : 'reps',
    reps: holdSec ? '' : String(reps ?? ''),
    hold: String(holdSec ?? ''),
    loadKind: kg < 0 ? 'assisted' : bodyweight ? 'added' : 'weight',
    load: kg ? typed(inUnit(Math.abs(kg), unit)) : '',
  };
}

/** `was` is the set that filled the form, whose load stands if it was left as shown. */
export function setOf(exercise: string, fields: SetFields, unit: Unit, was?: StrengthSet): StrengthSet {
  const kg = fromUnit(parseDecimal(fields.load) ?? 0, unit, was && Math.abs(was.kg));
  const holdSec = fields.measure === 'hold' ? parseSeconds(fields.hold) : null;
  return {
    exercise,
    reps: holdSec ? 1 : (parseDecimal(fields.reps) ?? 1),
    kg: kg && fields.loadKind === 'assisted' ? -kg : kg,
    ...(holdSec && { holdSec }),
    ...(kg > 0 && fields.loadKind !== 'weight' && { bodyweight: true }),
  };
}
