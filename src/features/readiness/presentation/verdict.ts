import type { TFunction } from 'i18next';

import type { Format } from '@/i18n';
import { daysBetween, type DayKey } from '@/shared/domain/day';
import type { Tone } from '@/theme/palette';

import { TEST_RECOVERY } from '../domain/advice';
import type { Advice, Outlook, Readiness, ReadinessDay } from '../domain/readiness.types';
import { RECOVERY_EDGES, weakestInput } from '../domain/recovery';
import { RAISED_BPM } from '../domain/restingHr';
import { FORM_DIGITS, metricText } from './wording';

const TONES: Record<Advice, Tone> = {
  kyorugi: 'good',
  light: 'fair',
  test: 'info',
  rest: 'low',
  done: 'info',
};

export interface VerdictText {
  eyebrow: string;
  title: string;
  /** Why, with the figure that decided it. */
  reason: string;
  /** What to do. Null where the warning says it. */
  plan: string | null;
  /** The resting heart-rate warning, with advice that agrees with the verdict. */
  warning: string | null;
  tone: Tone | null;
}

function reasonOf({ reason, today }: Readiness, t: TFunction, format: Format): string {
  const recovery = format.number(today.recovery ?? 0);
  switch (reason) {
    case 'lowRecovery':
      return t(`readiness.reason.lowRecovery.${weakestInput(today) ?? 'form'}`, { recovery });
    case 'tired':
      return t('readiness.reason.tired', { recovery, form: format.signed(today.tsb ?? 0, FORM_DIGITS) });
    case 'ready':
      return t(today.tsb === null ? 'readiness.reason.readyNoLoad' : 'readiness.reason.ready', { recovery });
    case 'testDue':
      return t('readiness.reason.testDue', { recovery });
    case 'trained':
      return t('readiness.reason.trained', { load: format.number(today.wholeLoad) });
    default:
      return t(`readiness.reason.${reason}`);
  }
}

function outlookText({ advice, tsb, warning }: Outlook, t: TFunction, format: Format): string {
  if (advice === 'test') return t('readiness.tomorrow.test', { recovery: TEST_RECOVERY });
  if (advice !== 'kyorugi')
    return t('readiness.tomorrow.light', { form: format.signed(tsb ?? 0, FORM_DIGITS) });
  const sparring = t('readiness.tomorrow.kyorugi', { recovery: RECOVERY_EDGES.good });
  return warning ? `${sparring} ${t('readiness.plan.mainOnly')}` : sparring;
}

function planOf({ advice, today, tomorrow }: Readiness, t: TFunction, format: Format): string {
  if (advice === 'done') return outlookText(tomorrow, t, format);
  return t(`readiness.plan.${today.warning && advice === 'kyorugi' ? 'mainOnly' : advice}`);
}

/** What was measured, without advice. */
export function warningText(day: ReadinessDay, t: TFunction, format: Format): string | null {
  if (!day.warning || day.restingBaseline === null) return null;
  const baseline = metricText('restingHr', day.restingBaseline, format);
  return t('readiness.warning.message', { bpm: RAISED_BPM, baseline, days: day.raisedDays });
}

export function verdictText(readiness: Readiness, t: TFunction, format: Format): VerdictText {
  const { advice, reason, today } = readiness;
  const raised = warningText(today, t, format);
  const trains = advice === 'kyorugi' || advice === 'light';
  const eyebrow = advice === 'done' ? 'soFar' : advice !== 'rest' && today.load > 0 ? 'restSuits' : 'suits';
  return {
    eyebrow: t(`readiness.today.${eyebrow}`),
    title: t(`readiness.advice.${advice}`),
    reason: reasonOf(readiness, t, format),
    plan: raised && advice === 'kyorugi' ? null : planOf(readiness, t, format),
    warning: raised && (trains ? `${raised} ${t('readiness.plan.mainOnly')}` : raised),
    // Amber would tell a newcomer that something is wrong.
    tone: reason === 'noData' ? null : TONES[advice],
  };
}

/** A report's next step, which is what Today says. Null for a session so old that its next day is over. */
export function adviceAfter(readiness: Readiness, day: DayKey, t: TFunction, format: Format): string | null {
  if (daysBetween(day, readiness.today.day) > 1) return null;
  const plan = planOf(readiness, t, format);
  if (readiness.advice === 'done') return plan;
  const { eyebrow, title } = verdictText(readiness, t, format);
  return t('readiness.nextStep', { suits: eyebrow, advice: title, plan });
}
