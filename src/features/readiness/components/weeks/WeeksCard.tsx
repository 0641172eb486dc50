import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/i18n';
import { shiftDay } from '@/shared/domain/day';
import { AppText } from '@/shared/ui/AppText';
import { DrawingView, WithWidth } from '@/shared/ui/charts/DrawingView';
import { Legend } from '@/shared/ui/charts/Legend';
import { Card, HStack } from '@/shared/ui/layout';
import { space } from '@/theme/metrics';

import type { TrainingWeek } from '../../domain/weeks';
import { dayIndexAt } from '../../presentation/dayChart';
import { kindLegend, markLegend, weekEvents, weeksChart } from '../../presentation/weeksChart';
import { DayScrubber } from '../status/DayScrubber';

/** Twelve weeks of load by type. The legend gives the chosen week's figures. */
export function WeeksCard({ weeks }: { weeks: readonly TrainingWeek[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [index, setIndex] = useState(weeks.length - 1);
  const week = weeks[index];
  const title = t('readiness.weeks.title');
  const span = `${format.day(week.monday, 'short')} – ${format.day(shiftDay(week.monday, 6), 'short')}`;
  const kinds = kindLegend(weeks, week, t, format);
  const events = weekEvents(week, t);
  const total = t('readiness.day.total', { load: format.number(week.total) });

  return (
    <Card title={title} style={styles.card}>
      <AppText kind="caption">{span}</AppText>
      <HStack wrap style={styles.readout}>
        <AppText kind="figure">{total}</AppText>
        <AppText kind="caption">{events.join(' · ')}</AppText>
      </HStack>
      <WithWidth>
        {(width) => {
          const { drawing, plot } = weeksChart(weeks, index, width, format);
          return (
            <DayScrubber
              label={title}
              hint={t('readiness.weeks.chartHint')}
              valueText={`${span}: ${[total, ...kinds.map(({ label }) => label), ...events].join(', ')}`}
              count={weeks.length}
              index={index}
              indexAt={(x) => dayIndexAt(x, plot, weeks.length)}
              onChoose={setIndex}
              onOpen={setIndex}
            >
              <DrawingView drawing={drawing} />
            </DayScrubber>
          );
        }}
      </WithWidth>
      <Legend items={kinds} />
      <Legend items={markLegend(weeks, t)} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, flexGrow: 1 }, readout: { rowGap: 0 } });
