import type { NumberLimit } from './limits';

export type NumberProblem = 'notNumber' | 'notWhole' | 'outOfRange';

/** Reads a number as people type it: either decimal mark, stray spaces, full-width digits. */
export function parseDecimal(text: string): number | null {
  const plain = text.normalize('NFKC').trim();
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(plain) ? Number(plain.replace(',', '.')) : null;
}

export function numberProblem(value: number | null, limit: NumberLimit): NumberProblem | null {
  if (value === null) return 'notNumber';
  if (value < limit.min || value > limit.max) return 'outOfRange';
  return limit.whole && !Number.isInteger(value) ? 'notWhole' : null;
}
