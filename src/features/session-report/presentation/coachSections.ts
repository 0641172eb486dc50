import { KM } from '@/shared/domain/route';
import { clockText, paceText } from '@/shared/presentation/clockText';
import { neglectedText } from '@/shared/presentation/practiceText';
import type { Remark, ReportSection } from '@/shared/presentation/report.types';
import { setText } from '@/shared/presentation/setText';

import type { Words } from './context.types';
import type { Figure, Insight, NextStep } from './insights/insight.types';

const MOST_STEPS = 2;

function figureText(figure: Figure, { t, format }: Words): string {
  if (typeof figure === 'string') return figure;
  if (typeof figure === 'number') return format.number(figure);
  if ('percent' in figure) return format.percent(figure.percent);
  if ('decimal' in figure) return format.number(figure.decimal, 1);
  if ('duration' in figure) return format.duration(figure.duration);
  if ('clock' in figure) return clockText(Math.round(figure.clock));
  if ('weight' in figure) return format.measure('weight', figure.weight, 0);
  if ('set' in figure) return setText(figure.set, t, format);
  if ('overdue' in figure) return neglectedText(figure.overdue, t);
  if ('distance' in figure) return format.measure('distance', figure.distance);
  const { size, symbol } = format.unit('distance');
  return `${paceText(figure.pace, KM, size)} /${symbol}`;
}

const section = (title: string, remarks: Remark[]): ReportSection[] =>
  remarks.length ? [{ title, blocks: [{ kind: 'remarks', remarks }] }] : [];

/** The insights, and the next steps: Today's word on the next day, then what the insights call for. */
export function coachSections(insights: Insight[], nextDay: string | null, words: Words): ReportSection[] {
  const { t } = words;
  // Which figures a sentence takes depends on its key, which the types cannot follow. A test does.
  const translate = t as (key: string, values: Record<string, string>) => string;
  const say = (group: 'insight' | 'step', { key, figures = {} }: Insight | NextStep): string =>
    translate(
      `report.${group}.${key}`,
      Object.fromEntries(Object.entries(figures).map(([name, figure]) => [name, figureText(figure, words)])),
    );
  const steps = new Set(insights.flatMap(({ step }) => (step ? say('step', step) : [])));

  return [
    ...section(
      t('report.insights'),
      insights.map((insight) => ({
        title: insight.about && t(`common.sessionType.${insight.about}`),
        text: say('insight', insight),
        tone: insight.tone,
      })),
    ),
    ...section(t('report.nextSteps'), [
      ...(nextDay ? [{ title: t('report.nextDay'), text: nextDay }] : []),
      ...[...steps].slice(0, MOST_STEPS).map((text) => ({ title: t('report.nextTime'), text })),
    ]),
  ];
}
