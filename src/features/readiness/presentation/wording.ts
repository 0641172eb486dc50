import type { TFunction } from 'i18next';

import type { Format } from '@/i18n';
import { daysBetween, type DayKey } from '@/shared/domain/day';
import type { BodyArea } from '@/shared/domain/wellness.types';
import type { Tone } from '@/theme/palette';

import { FITNESS_RISE_PCT, RETEST_DAYS, RETEST_SHIFT_DAYS, TEST_RECOVERY } from '../domain/advice';
import type { Readiness, ReadinessDay, RecoveryInput } from '../domain/readiness.types';
import { RECOVERY_INPUTS, recoveryBand, scoreBasis } from '../domain/recovery';
import { readMetric, type Level, type Metric } from './statusSeries';

/** A band's edge is a whole number, so a rounded figure could seem to stand on the wrong side of it. */
export const FORM_DIGITS = 1;

function whyTestWaits({ advice, today }: Readiness, t: TFunction): string | null {
  if (advice === 'test') return null;
  if (today.unwell) return t('readiness.nextTest.waitsForHealth');
  if (today.warning) return t('readiness.nextTest.waitsForPulse');
  if (advice === 'done') return t('readiness.nextTest.waitsForFreshDay');
  return t('readiness.nextTest.waitsForRecovery', { recovery: TEST_RECOVERY });
}

export function nextTestText(
  readiness: Readiness,
  t: TFunction,
  format: Format,
): { title: string; detail: string } {
  const { schedule, today, testDue } = readiness;
  if (!schedule)
    return {
      title: t('readiness.nextTest.first'),
      detail: t(`readiness.nextTest.${today.unwell ? 'waitsForHealth' : 'firstDetail'}`),
    };

  const day = format.day(schedule.nextTestDay);
  const reason = t(`readiness.retest.${schedule.reason}`, {
    days: RETEST_DAYS,
    shift: RETEST_SHIFT_DAYS,
    rise: format.percent(FITNESS_RISE_PCT),
  });
  if (testDue) {
    const detail = `${t('readiness.nextTest.dueSince', { day })} ${whyTestWaits(readiness, t) ?? reason}`;
    return { title: t('readiness.nextTest.due'), detail };
  }
  const count = daysBetween(today.day, schedule.nextTestDay);
  return {
    title: t('readiness.nextTest.on', { day }),
    detail: `${t('readiness.nextTest.inDays', { count })} ${reason}`,
  };
}

export function countdownText(day: DayKey, today: DayKey, t: TFunction): string {
  const count = daysBetween(today, day);
  return count > 1
    ? t('readiness.weeks.inDays', { count })
    : t(count ? 'readiness.weeks.tomorrow' : 'readiness.weeks.today');
}

/** A figure and its unit. */
export function metricParts(metric: Metric, value: number, format: Format): [amount: string, unit?: string] {
  switch (metric) {
    case 'sleep':
      return [format.duration(value * 60)];
    case 'hrv':
      return [format.number(value), 'ms'];
    case 'restingHr':
      return [format.number(value, Number.isInteger(value) ? 0 : 1), 'bpm'];
    case 'vo2':
      return [format.number(value, 1), 'ml/kg/min'];
    case 'weight':
      return [format.amount('weight', value, 1), format.unit('weight').symbol];
    case 'form':
      return [format.signed(value, FORM_DIGITS)];
    default:
      return [format.number(value)];
  }
}

export const metricText = (metric: Metric, value: number, format: Format): string =>
  metricParts(metric, value, format).join(' ');

export const soreText = (areas: readonly BodyArea[], t: TFunction): string =>
  t('readiness.checkIn.soreAreas', { areas: areas.map((area) => t(`readiness.area.${area}`)).join(', ') });

/** The morning's readings, each with its unit. */
export const readingTexts = (day: ReadinessDay, format: Format): string[] =>
  (['sleep', 'restingHr', 'hrv', 'weight'] as const).flatMap((metric) => {
    const { value } = readMetric(metric, day);
    return value === null ? [] : metricText(metric, value, format);
  });

/** A day's score as a word and a colour. Illness outranks a good score. */
export function recoveryMark(
  { recovery, unwell }: ReadinessDay,
  t: TFunction,
): { word: string; tone: Tone | null } {
  if (unwell) return { word: levelText('unwell', t), tone: null };
  if (recovery === null) return { word: t('common.noData'), tone: null };
  return { word: levelText(recoveryBand(recovery), t), tone: recoveryBand(recovery) };
}

/** What a score stands on when inputs are missing, and why a reading that was given did not count. */
export function basisText(
  day: ReadinessDay,
  t: TFunction,
): { from: string | null; unjudged: string | null; sole: boolean } {
  const { counted, unjudged } = scoreBasis(day);
  const missing = RECOVERY_INPUTS.filter((input) => !counted.includes(input));
  const list = (inputs: RecoveryInput[]): string =>
    inputs.map((input) => t(`readiness.basis.input.${input}`)).join(', ');
  const some =
    counted.length === 1
      ? t(`readiness.basis.only.${counted[0]}`)
      : t('readiness.basis.without', { inputs: list(missing) });
  return {
    from: counted.length && missing.length ? some : null,
    sole: counted.length === 1,
    unjudged: unjudged.length ? t('readiness.basis.unjudged', { inputs: list(unjudged) }) : null,
  };
}

export function levelText(level: Level, t: TFunction): string {
  switch (level) {
    case 'good':
    case 'fair':
    case 'low':
      return t(`readiness.recoveryBand.${level}`);
    case 'fresh':
    case 'ready':
    case 'tired':
    case 'overloaded':
      return t(`readiness.formBand.${level}`);
    default:
      return t(`readiness.status.level.${level}`);
  }
}
