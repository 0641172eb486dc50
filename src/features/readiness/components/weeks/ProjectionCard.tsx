import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import type { Competition } from '@/shared/domain/wellness.types';
import { joined } from '@/shared/presentation/joined';
import { AppText } from '@/shared/ui/AppText';
import { Badge } from '@/shared/ui/Badge';
import { Chart } from '@/shared/ui/charts/DrawingView';
import { Legend } from '@/shared/ui/charts/Legend';
import { Card, HStack } from '@/shared/ui/layout';

import { projectForm } from '../../domain/projection';
import type { ReadinessDay } from '../../domain/readiness.types';
import { describeCourses, projectionChart } from '../../presentation/projectionChart';
import { countdownText } from '../../presentation/wording';

export function ProjectionCard({
  days,
  competition,
}: {
  days: readonly ReadinessDay[];
  competition: Competition;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const projection = projectForm(days, competition.day);
  const when = joined([
    format.day(competition.day),
    countdownText(competition.day, days[days.length - 1].day, t),
  ]);
  const described = projection && describeCourses(projection, competition.day, t, format);

  return (
    <Card
      title={competition.name}
      action={
        <View>
          <Badge label={t('readiness.weeks.projection')} />
        </View>
      }
      style={styles.card}
    >
      <AppText kind="caption">{when}</AppText>
      {projection && described ? (
        <>
          {described.courses.map(({ name, detail, form, word, tone }) => (
            <HStack key={name} accessible role="group" aria-label={`${name}: ${form}, ${word}. ${detail}`}>
              <View style={styles.grow}>
                <AppText kind="label">{name}</AppText>
                <AppText kind="caption">{detail}</AppText>
              </View>
              <View style={styles.form}>
                <AppText kind="figure" color={tone}>
                  {form}
                </AppText>
                <AppText kind="tag" color={tone}>
                  {word}
                </AppText>
              </View>
            </HStack>
          ))}
          <Chart
            label={t('readiness.weeks.chart')}
            draw={(width) => projectionChart(days, projection, width, format)}
          />
          <Legend items={described.legend} />
          <AppText kind="caption">{described.note}</AppText>
        </>
      ) : (
        <AppText kind="subtitle">{t('readiness.weeks.tooEarly')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  grow: { flex: 1 },
  form: { alignItems: 'flex-end' },
});
