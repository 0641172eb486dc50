import { paceText } from '@/shared/presentation/clockText';
import type { ReportSection } from '@/shared/presentation/report.types';
import { KM } from '@/shared/domain/route';

import type { SessionContext, Words } from './context.types';
import { coachSession } from './insights/coachSession';
import type { Figure, Insight, NextStep } from './insights/insight.types';

function figureText(figure: Figure, format: Words['format']): string {
  if (typeof figure === 'string') return figure;
  if (typeof figure === 'number') return format.number(figure);
  if ('percent' in figure) return format.percent(figure.percent);
  if ('decimal' in figure) return format.number(figure.decimal, 1);
  if ('typed' in figure) return format.typed(figure.typed);
  if ('duration' in figure) return format.duration(figure.duration);
  if ('distance' in figure) return format.measure('distance', figure.distance);
  const { size, symbol } = format.unit('distance');
  return 'pace' in figure ? `${paceText(figure.pace, KM, size)} /${symbol}` : format.signed(figure.signed);
}

export function coachSections(context: SessionContext, { t, format }: Words): ReportSection[] {
  // Which figures a sentence takes depends on its key, which the types cannot follow. A test does.
  const translate = t as (key: string, values: Record<string, string>) => string;
  const say = (group: 'insight' | 'step', { key, figures = {} }: Insight | NextStep): string =>
    translate(
      `report.${group}.${key}`,
      Object.fromEntries(Object.entries(figures).map(([name, figure]) => [name, figureText(figure, format)])),
    );

  const { insights, steps } = coachSession(context);
  return [
    {
      title: t('report.insights'),
      blocks: [
        {
          kind: 'remarks',
          remarks: insights.map((insight) => ({ text: say('insight', insight), tone: insight.tone })),
        },
      ],
    },
    {
      title: t('report.nextSteps'),
      blocks: [
        {
          kind: 'remarks',
          remarks: steps.map((step, index) => ({
            title: t(index ? 'report.nextTime' : 'report.nextDay'),
            text: say('step', step),
          })),
        },
      ],
    },
  ];
}
