import type { TFunction } from 'i18next';

import { MINUTE_MS, type Dated, type DayKey } from '@/shared/domain/day';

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
}

export function createFormat(locale: string, t: TFunction): Format {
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
  const isShownAsZero = (value: number, digits: number): boolean => Math.abs(value) < 0.5 / 10 ** digits;

  function number(value: number, digits = 0): string {
    const sign = value < 0 && !isShownAsZero(value, digits) ? '−' : '';
    return sign + formatNumber(Math.abs(value), `number${digits}`, fixed(digits));
  }

  return {
    number,
    typed: (value) => formatNumber(value, 'typed', { maximumFractionDigits: 2, useGrouping: false }),
    signed: (value, digits = 0) =>
      (value > 0 && !isShownAsZero(value, digits) ? '+' : '') + number(value, digits),
    percent: (value, digits = 0) =>
      formatNumber(value / 100, `percent${digits}`, { ...fixed(digits), style: 'percent' }),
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
