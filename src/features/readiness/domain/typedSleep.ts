import { parseDecimal } from '@/shared/domain/typedNumber';

const HOURS = '(?:h[a-z]*\\.?|시간|giờ|tiếng|g)';
const MINUTES = '(?:m[a-z]*\\.?|분|phút|p)';

const DECIMAL_HOURS = new RegExp(`^([\\d.,]+) *${HOURS}?$`);
const HOURS_AND_MINUTES = new RegExp(`^(\\d+) *(?::|${HOURS}) *([0-5]?\\d) *(?:${MINUTES}|${HOURS})?$`);
/** A keypad without a colon gives `7.30`. Only `7.25` and the like of `7.75` are fractions of an hour. */
const POINTED_MINUTES = new RegExp(`^(\\d+)[.,](?!25)([0-5]\\d) *${HOURS}?$`);
const ONLY_MINUTES = new RegExp(`^(\\d+) *${MINUTES}$`);

/** Whole minutes from `7,5`, `7:30`, `7h30` or `450 min`, with the units of any of the five languages. */
export function parseSleep(text: string): number | null {
  const plain = text.normalize('NFKC').toLowerCase().trim();
  const both = HOURS_AND_MINUTES.exec(plain) ?? POINTED_MINUTES.exec(plain);
  if (both) return Number(both[1]) * 60 + Number(both[2]);
  const minutes = ONLY_MINUTES.exec(plain);
  if (minutes) return Number(minutes[1]);
  const hours = parseDecimal(DECIMAL_HOURS.exec(plain)?.[1] ?? '');
  return hours === null ? null : Math.round(hours * 60);
}

export function typedSleep(sleepMin: number): string {
  const whole = Math.round(sleepMin);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
