import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LegendItem } from '@/shared/presentation/charts/marker';
import { Legend } from '@/shared/ui/charts/Legend';

import { CHART_COLORS, isLongRange, showsMean, TONE_MARKERS } from '../../presentation/dayChart';
import type { DayPoint, Level, Metric } from '../../presentation/statusSeries';
import { LEVEL_TONES, markColor } from '../../presentation/tones';
import { levelText } from '../../presentation/wording';

const LEVELS = Object.keys(LEVEL_TONES) as Level[];

/** Names only what the chart shows. */
export function ChartLegend({
  metric,
  points,
}: {
  metric: Metric;
  points: readonly DayPoint[];
}): ReactElement {
  const { t } = useTranslation();
  if (metric === 'load') {
    return (
      <Legend
        items={[
          {
            label: t(`readiness.status.${isLongRange(points) ? 'weekLoad' : 'dayLoad'}`),
            color: CHART_COLORS.dayLoad,
            marker: 'square',
          },
          { label: t('readiness.status.fatigueDots'), color: CHART_COLORS.fatigue },
          { label: t('readiness.status.fitnessLine'), color: CHART_COLORS.fitness, marker: 'dash' },
        ]}
      />
    );
  }
  const items = LEVELS.filter((level) => points.some((point) => point.level === level)).map(
    (level): LegendItem => ({
      label: levelText(level, t),
      color: markColor(LEVEL_TONES[level]),
      ...TONE_MARKERS[LEVEL_TONES[level]],
    }),
  );
  if (points.some((point) => point.usual))
    items.push({
      label: t('readiness.status.usual'),
      color: CHART_COLORS.usual,
      marker: 'square',
      hollow: true,
    });
  if (showsMean(metric, points))
    items.push({ label: t('readiness.status.weekMean'), color: CHART_COLORS.mean, marker: 'dash' });
  return <Legend items={items} />;
}
