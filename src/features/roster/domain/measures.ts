/** Weights and lengths, in the unit that a cell names, else its heading, else the only one that a body allows. */
import { plausibleLegCm } from '@/shared/domain/body';
import { LIMITS } from '@/shared/domain/limits';
import { folded } from '@/shared/domain/names';
import { median, roundTo } from '@/shared/domain/numbers';
import { numberProblem, parseDecimal } from '@/shared/domain/typedNumber';
import { FOOT_IN, unitOf } from '@/shared/domain/units';

import { wordsOf } from './headings';
import type { Ask, Cells } from './roster.types';

const INCH_CM = unitOf('length', 'imperial').size;
const SIZES = {
  kg: 1,
  lb: unitOf('weight', 'imperial').size,
  cm: 1,
  m: 100,
  in: INCH_CM,
  ft: INCH_CM * FOOT_IN,
};
type Unit = keyof typeof SIZES;

const UNIT_WORDS: [Unit, RegExp][] = [
  ['kg', /\b(kgs?|kilo[a-z]*|ky|ki)\b|킬로|키로/],
  ['lb', /\b(lbs?|pounds?|libras?|livres?)\b|파운드/],
  ['cm', /\b(cms?|centim[a-z]*)\b|센티|센치/],
  ['ft', /\b(ft|feet|foot|pies|pieds)\b/],
  ['m', /\b(m|mts?|metres?|meters?|metros?|met)\b/],
  ['in', /\b(in|ins|inch(es)?|pulg[a-z]*|pouces?)\b|인치/],
];

const unitIn = (text: string): Unit | null =>
  UNIT_WORDS.find(([, word]) => word.test(wordsOf(text)))?.[0] ?? null;

const plain = (cell: string): string => folded(cell.replace(/[″“”]|''|’’/g, '"').replace(/[′‘’´`]/g, "'"));
const stored = (value: number, unit: Unit): number => roundTo(value * SIZES[unit], 4);

/** A number with a unit after it, or with nothing. */
export function amountOf(cell: string): { value: number; unit: Unit | null } | null {
  const [, digits = '', exponent = 0, word = ''] =
    /^([\d.,]+)(?:e([+-]?\d\d?))? ?(\D*)$/.exec(plain(cell)) ?? [];
  const value = parseDecimal(digits);
  const unit = word === '"' ? 'in' : word === "'" ? 'ft' : unitIn(word);
  return value === null || (word && !unit)
    ? null
    : { value: roundTo(value * 10 ** Number(exponent), 6), unit };
}

export function wholeNumberOf(cell: string): number | null {
  const amount = amountOf(plain(cell).replace(/ ?(y|yrs?|years?|anos|ans|세|살|tuoi|회|개)$/, ''));
  return amount && !amount.unit && Number.isInteger(amount.value) ? amount.value : null;
}

/** Nobody is this many centimetres or inches tall, or long in the leg. */
const METRES_UNDER = 2.6;
const FEET_UNDER = 8;

/** `stated` says that the cell could be nothing but a height. */
export function heightOf(cell: string, usual: Unit | null): { cm: number; stated: boolean } | null {
  const feet = /^([2-7]) ?(?:'|ft\.?|feet|foot|-| ),? ?(\d\d?(?:[.,]\d+)?) ?(?:"|'|in\.?|inch(?:es)?)?$/.exec(
    plain(cell),
  );
  if (feet) {
    const inches = Number(parseDecimal(feet[2]));
    return inches < FOOT_IN ? { cm: stored(Number(feet[1]) * FOOT_IN + inches, 'in'), stated: true } : null;
  }
  // 1m72, and 1m7 for 1.70.
  const amount = amountOf(plain(cell).replace(/^([012]) ?m ?(\d\d?)( ?cm)?$/, '$1.$2'));
  if (!amount || amount.unit === 'kg' || amount.unit === 'lb') return null;
  const { value } = amount;
  const bySize = value < METRES_UNDER ? 'm' : value < FEET_UNDER ? 'ft' : usual === 'in' ? 'in' : 'cm';
  const unit = amount.unit ?? bySize;
  return {
    cm: stored(value, unit),
    stated: amount.unit !== null || (unit === 'm' && !Number.isInteger(value)),
  };
}

/** People write 5.9 for 5 ft 9 in, which is two inches less than 5.9 ft. */
export function isDecimalFeet(cell: string): boolean {
  const value = amountOf(cell)?.value ?? 0;
  return value >= METRES_UNDER && value < FEET_UNDER && !Number.isInteger(value);
}

export function heightReader({ heading, values }: Cells): (cell: string) => number | null {
  const middle = median(values.flatMap((cell) => amountOf(cell)?.value ?? [])) ?? Infinity;
  const inInches = middle >= FEET_UNDER && middle < LIMITS.heightCm.min;
  const usual = unitIn(heading) === 'cm' ? 'cm' : inInches ? 'in' : null;
  return (cell) => heightOf(cell, usual)?.cm ?? null;
}

/** A leg in inches is far too short to be one in centimetres, so the height settles it. */
export function legReader({ heading }: Cells): (cell: string, heightCm?: number) => number | null {
  const named = unitIn(heading);
  return (cell, heightCm) => {
    const amount = amountOf(cell);
    if (!amount || amount.unit === 'kg' || amount.unit === 'lb') return null;
    const { value } = amount;
    const inInches = named
      ? named === 'in'
      : heightCm && !numberProblem(stored(value, 'in'), plausibleLegCm(heightCm));
    return stored(value, amount.unit ?? (value < METRES_UNDER ? 'm' : inInches ? 'in' : 'cm'));
  };
}

/** A squad's middle body-mass index if its weights are taken as kilograms. Between these, either unit could be meant. */
const SURELY_KG_UNDER = 28;
const SURELY_LB_OVER = 38;

export function weightReader(
  { heading, values }: Cells,
  heightsCm: (number | null)[],
  ask: Ask,
): (cell: string) => number | null {
  const amounts = values.map(amountOf);
  const sample = values.find((_, at) => amounts[at]?.unit === null);
  const indexes = amounts.flatMap((amount, at) => {
    const cm = heightsCm[at];
    return amount && !amount.unit && cm ? amount.value / (cm / 100) ** 2 : [];
  });
  const index = median(indexes) ?? SURELY_KG_UNDER;

  function usualUnit(): Unit {
    const named = unitIn(heading);
    if (named === 'kg' || named === 'lb') return named;
    if (!sample) return 'kg';
    const guess = index > (SURELY_KG_UNDER + SURELY_LB_OVER) / 2 ? 'lb' : 'kg';
    const sure = index < SURELY_KG_UNDER || index > SURELY_LB_OVER;
    return ask<'kg' | 'lb'>({ topic: 'weightUnit', sample, options: ['kg', 'lb'], guess, sure });
  }

  const usual = usualUnit();
  return (cell) => {
    const amount = amountOf(cell);
    const unit = amount?.unit ?? usual;
    return amount && (unit === 'kg' || unit === 'lb') ? stored(amount.value, unit) : null;
  };
}
