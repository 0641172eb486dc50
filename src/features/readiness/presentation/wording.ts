import type { TFunction } from 'i18next';

import type { Format } from '@/i18n';
import { daysBetween } from '@/shared/domain/day';

import { FITNESS_RISE_PCT, RETEST_DAYS, RETEST_SHIFT_DAYS, TEST_RECOVERY } from '../domain/advice';
import type { Readiness } from '../domain/readiness.types';
import { weakestInput } from '../domain/recovery';
import type { Level, Metric } from './statusSeries';

/** A band's edge is a whole number, so a rounded figure could seem to stand on the wrong side of it. */
export const LOAD_DIGITS = 1;

/** Why the day suits what it does, with the figure that decided it. */
export function adviceSentence({ reason, today }: Readiness, t: TFunction, format: Format): string {
  const recovery = format.number(today.recovery ?? 0);
  switch (reason) {
    case 'lowRecovery':
      return t(`readiness.reason.lowRecovery.${weakestInput(today) ?? 'form'}`, { recovery });
    case 'tired':
      return t('readiness.reason.tired', { recovery, form: format.signed(today.tsb ?? 0, LOAD_DIGITS) });
    case 'ready':
      return t(today.tsb === null ? 'readiness.reason.readyNoLoad' : 'readiness.reason.ready', { recovery });
    case 'testDue':
      return t('readiness.reason.testDue', { recovery });
    default:
      return t(`readiness.reason.${reason}`);
  }
}

export function planSentence({ advice, today }: Readiness, t: TFunction): string {
  if (today.unwell) return t('readiness.plan.rest');
  return t(`readiness.plan.${today.warning && advice === 'kyorugi' ? 'mainOnly' : advice}`);
}

function whyTestWaits({ advice, today }: Readiness, t: TFunction): string | null {
  if (advice === 'test') return null;
  if (today.unwell) return t('readiness.nextTest.waitsForHealth');
  if (today.warning) return t('readiness.nextTest.waitsForPulse');
  return t('readiness.nextTest.waitsForRecovery', { recovery: TEST_RECOVERY });
}

export function nextTestText(
  readiness: Readiness,
  t: TFunction,
  format: Format,
): { title: string; detail: string } {
  const { schedule, today, testDue } = readiness;
  if (!schedule) return { title: t('readiness.nextTest.first'), detail: t('readiness.nextTest.firstDetail') };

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

export function metricText(metric: Metric, value: number, format: Format): string {
  switch (metric) {
    case 'sleep':
      return format.duration(value * 60);
    case 'hrv':
      return `${format.number(value)} ms`;
    case 'restingHr':
      return `${format.number(value, Number.isInteger(value) ? 0 : 1)} bpm`;
    case 'vo2':
      return `${format.number(value, 1)} ml/kg/min`;
    case 'form':
      return format.signed(value, LOAD_DIGITS);
    default:
      return format.number(value);
  }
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
