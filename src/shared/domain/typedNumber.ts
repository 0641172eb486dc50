import type { NumberLimit } from './limits';

export type NumberProblem = 'notNumber' | 'notWhole' | 'outOfRange';

/** Reads a number as people type it: either decimal mark, stray spaces, full-width digits. */
export function parseDecimal(text: string): number | null {
  const plain = text.normalize('NFKC').trim();
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(plain) ? Number(plain.replace(',', '.')) : null;
}

/** Reads 90, 1:30, and 1.30 or 1,30, since a number pad has no colon. */
export function parseSeconds(text: string): number | null {
  const match = /^(?:(\d+)\s*[:.,]\s*([0-5]\d)|(\d+))$/.exec(text.normalize('NFKC').trim());
  return match && (match[3] ? Number(match[3]) : 60 * Number(match[1]) + Number(match[2]));
}

/** `1,000` is one to some and a thousand to others. Gives the larger reading, if the field could be meant to hold it. */
export function thousandsReading(text: string, { max }: NumberLimit): number | null {
  const match = /^([1-9]\d{0,2})[.,](\d{3})$/.exec(text.normalize('NFKC').trim());
  const large = match && Number(match[1] + match[2]);
  return large && large <= 2 * max ? large : null;
}

export function numberProblem(value: number | null, limit: NumberLimit): NumberProblem | null {
  if (value === null) return 'notNumber';
  if (value < limit.min || value > limit.max) return 'outOfRange';
  return limit.whole && !Number.isInteger(value) ? 'notWhole' : null;
}
