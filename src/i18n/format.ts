import type { TFunction } from 'i18next';

import { MINUTE_MS, type Dated, type DayKey } from '@/shared/domain/day';
import { roundTo } from '@/shared/domain/numbers';
import {
  feetAndInches,
  inUnit,
  unitOf,
  type Quantity,
  type Unit,
  type UnitSystem,
} from '@/shared/domain/units';

const DAY_STYLES = {
  /** Wednesday, January 6 */
  heading: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Wed, Jan 6, 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Jan 6, 2027 */
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Wed, Jan 6 */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Jan 6 */
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  month: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface Format {
  /** With exactly this many decimals. */
  number(value: number, digits?: number): string;
  /** With up to two decimals and no grouping, as it would be typed: 72.5, 80, 1994. */
  typed(value: number): string;
  signed(value: number, digits?: number): string;
  /** 25 gives "25%", and "25.0%" with one digit. */
  percent(value: number, digits?: number): string;
  day(day: DayKey, style?: keyof typeof DAY_STYLES): string;
  /** The time on the clock where the record was made. */
  time(record: Pick<Dated, 'startedAt' | 'utcOffsetMin'>): string;
  /** "45 s", "32 min", "1 h 5 min". */
  duration(seconds: number): string;
  units: UnitSystem;
  unit(quantity: Quantity): Unit;
  /** A stored value in the user's unit: with exactly this many decimals, or else as it would be typed. */
  amount(quantity: Quantity, stored: number, digits?: number): string;
  /** The same, with the unit: "72.5 kg", "159.8 lb". */
  measure(quantity: Quantity, stored: number, digits?: number): string;
  /** A person's height: "175 cm", "5 ft 9 in". */
  stature(cm: number): string;
}

export function createFormat(locale: string, units: UnitSystem, t: TFunction): Format {
  // Building an Intl formatter costs far more than using one.
  const numbers = new Map<string, Intl.NumberFormat>();
  const dates = new Map<string, Intl.DateTimeFormat>();

  function formatNumber(value: number, key: string, options: Intl.NumberFormatOptions): string {
    const formatter = numbers.get(key) ?? new Intl.NumberFormat(locale, options);
    numbers.set(key, formatter);
    return formatter.format(value);
  }

  function formatDate(instant: number, key: string, options: Intl.DateTimeFormatOptions): string {
    const formatter = dates.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    dates.set(key, formatter);
    return formatter.format(instant);
  }

  const fixed = (digits: number): Intl.NumberFormatOptions => ({
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  // Hermes on iOS would round a half to the even neighbour, so no formatter is left anything to round.
  const size = (value: number, digits: number): number => roundTo(Math.abs(value), digits);

  function number(value: number, digits = 0): string {
    const sign = value < 0 && size(value, digits) > 0 ? '−' : '';
    return sign + formatNumber(size(value, digits), `number${digits}`, fixed(digits));
  }

  const typed = (value: number): string =>
    formatNumber(roundTo(value, 2), 'typed', { maximumFractionDigits: 2, useGrouping: false });
  const unit = (quantity: Quantity): Unit => unitOf(quantity, units);
  const amount: Format['amount'] = (quantity, stored, digits) =>
    digits === undefined
      ? typed(inUnit(stored, unit(quantity)))
      : number(stored / unit(quantity).size, digits);
  const measure: Format['measure'] = (quantity, ...value) =>
    `${amount(quantity, ...value)} ${unit(quantity).symbol}`;

  return {
    number,
    typed,
    units,
    unit,
    amount,
    measure,
    stature(cm) {
      const [feet, inches] = feetAndInches(cm);
      return units === 'metric' ? measure('length', cm) : `${feet} ft ${typed(inches)} in`;
    },
    signed: (value, digits = 0) => (value > 0 && size(value, digits) > 0 ? '+' : '') + number(value, digits),
    percent: (value, digits = 0) =>
      formatNumber(roundTo(value, digits) / 100, `percent${digits}`, { ...fixed(digits), style: 'percent' }),
    day: (day, style = 'medium') => formatDate(Date.parse(day), style, DAY_STYLES[style]),
    time: ({ startedAt, utcOffsetMin }) =>
      formatDate(startedAt + utcOffsetMin * MINUTE_MS, 'time', { hour: 'numeric', minute: '2-digit' }),
    duration(seconds) {
      if (Math.round(seconds) < 60) return t('common.duration.seconds', { s: Math.round(seconds) });
      const minutes = Math.round(seconds / 60);
      const [h, m] = [Math.floor(minutes / 60), minutes % 60];
      if (!h) return t('common.duration.minutes', { m });
      return m ? t('common.duration.hoursMinutes', { h, m }) : t('common.duration.hours', { h });
    },
  };
}
