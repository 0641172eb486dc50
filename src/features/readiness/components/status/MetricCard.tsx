import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import type { DayKey } from '@/shared/domain/day';
import { mean } from '@/shared/domain/numbers';
import { AppText } from '@/shared/ui/AppText';
import { Badge } from '@/shared/ui/Badge';
import { Icon } from '@/shared/ui/Icon';
import { Card, HStack } from '@/shared/ui/layout';
import { Tappable } from '@/shared/ui/Tappable';
import { space } from '@/theme/metrics';

import type { ReadinessDay } from '../../domain/readiness.types';
import { latestReading, seriesOf, type DayPoint, type Metric } from '../../presentation/statusSeries';
import { LEVEL_TONES } from '../../presentation/tones';
import { levelText, metricText } from '../../presentation/wording';
import { ChartLegend } from './ChartLegend';
import { DayChart } from './DayChart';

const HOW_TO_GET = {
  recovery: 'recovery',
  sleep: 'morning',
  hrv: 'morning',
  restingHr: 'morning',
  vo2: 'vo2',
  weight: 'weight',
  load: 'load',
  form: 'load',
} as const satisfies Record<Metric, string>;

interface Props {
  metric: Metric;
  days: readonly ReadinessDay[];
  shown: readonly DayKey[];
  chosen: DayKey | null;
  onChoose(day: DayKey): void;
  /** A dashed line across the chart. */
  limit?: number | null;
  children?: ReactNode;
}

const openDay = (day: DayKey): void => router.push(`/day/${day}`);

export function MetricCard({ days, shown, ...card }: Props): ReactElement {
  const points = seriesOf(card.metric, days, shown);
  return points.some(({ value }) => value !== null) ? (
    <SeriesCard {...card} points={points} />
  ) : (
    <EmptyCard {...card} days={days} />
  );
}

/** Gives the latest reading where the period has none, and else says how to get one. */
function EmptyCard({ metric, days, children }: Pick<Props, 'metric' | 'days' | 'children'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const latest = latestReading(metric, days);
  return (
    <Card
      title={t(`readiness.metric.${metric}`)}
      action={!latest && <Badge label={t('common.noData')} />}
      style={styles.card}
    >
      <AppText kind="subtitle">
        {latest
          ? t('readiness.status.latest', {
              value: metricText(metric, latest.value, format),
              day: format.day(days[latest.place].day, 'date'),
            })
          : t(`readiness.status.missing.${HOW_TO_GET[metric]}`)}
      </AppText>
      {children}
    </Card>
  );
}

/** One chart, under the figure of the chosen day, or else of the latest day that has one. */
function SeriesCard({
  metric,
  points,
  chosen,
  onChoose,
  limit,
  children,
}: Omit<Props, 'days' | 'shown'> & { points: readonly DayPoint[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = t(`readiness.metric.${metric}`);
  const known = points.filter((point) => point.value !== null);
  const average = mean(known.map((point) => point.value ?? 0)) ?? 0;

  const point = points.find(({ day }) => day === chosen) ?? known[known.length - 1];
  const day = format.day(point.day);
  const value = point.value === null ? t('common.noData') : metricText(metric, point.value, format);
  // The load chart's colours belong to its fatigue dots, not to the day's load.
  const level = metric === 'load' ? null : point.level;
  const word = level && levelText(level, t);
  const averages =
    metric === 'load' && point.source?.ctl
      ? t('readiness.status.averages', {
          fatigue: format.number(point.source.atl),
          fitness: format.number(point.source.ctl),
        })
      : null;
  const reading = `${day}: ${[value, word, averages].filter(Boolean).join(', ')}`;

  return (
    <Card
      title={name}
      action={
        <AppText kind="caption">
          {t('readiness.status.average', { value: metricText(metric, average, format) })}
        </AppText>
      }
      style={styles.card}
    >
      <Tappable
        aria-label={t('readiness.status.openDay', { day: reading })}
        onPress={() => openDay(point.day)}
        style={styles.readout}
      >
        <View style={styles.grow}>
          <AppText kind="caption">{day}</AppText>
          <HStack wrap>
            <AppText kind="figure" color={point.value === null ? 'secondary' : 'ink'}>
              {value}
            </AppText>
            {level && word ? (
              <View>
                <Badge label={word} tone={LEVEL_TONES[level]} />
              </View>
            ) : null}
            {averages && <AppText kind="caption">{averages}</AppText>}
          </HStack>
        </View>
        <Icon icon={ChevronRight} color="secondary" size={20} />
      </Tappable>
      <DayChart
        metric={metric}
        points={points}
        limit={limit}
        label={name}
        valueText={reading}
        index={points.indexOf(point)}
        onChoose={onChoose}
        onOpen={openDay}
      />
      <ChartLegend metric={metric} points={points} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, flexGrow: 1 },
  readout: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
});
