import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { AppText } from '@/shared/ui/AppText';
import { Badge } from '@/shared/ui/Badge';
import { Card, HStack } from '@/shared/ui/layout';
import { space } from '@/theme/metrics';

import type { ReadinessDay } from '../domain/readiness.types';
import { readMetric } from '../presentation/statusSeries';
import { LEVEL_TONES } from '../presentation/tones';
import { basisText, levelText, metricText, soreText } from '../presentation/wording';
import { CheckInButton } from './CheckInButton';
import { RecoveryRing } from './RecoveryRing';

/** A day's recovery and readings, each with where it came from. */
export function MorningCard({ day }: { day: ReadinessDay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const readings = [
    ['sleep', day.sleepFrom],
    ['restingHr', day.restingHrFrom],
    ['hrv', day.hrvFrom],
    ['vo2', 'health'],
    ['weight', 'checkIn'],
  ] as const;
  const { from } = basisText(day, t);

  return (
    <Card>
      <View style={styles.ring}>
        <RecoveryRing day={day} onPress={() => router.push(`/recovery?day=${day.day}`)} />
        {from && <AppText kind="caption">{from}</AppText>}
      </View>
      {day.unwell && <Badge tone="low" label={t('readiness.checkIn.unwell')} />}
      {day.sore.length > 0 && <Badge tone="fair" label={soreText(day.sore, t)} />}
      {readings.map(([metric, source]) => {
        const { value, level } = readMetric(metric, day);
        return (
          <HStack key={metric} accessible>
            <View style={styles.grow}>
              <AppText kind="label">{t(`readiness.metric.${metric}`)}</AppText>
              {value !== null && <AppText kind="caption">{t(`readiness.source.${source}`)}</AppText>}
            </View>
            <View style={styles.value}>
              <AppText kind={value === null ? 'subtitle' : 'button'}>
                {value === null ? t('common.noData') : metricText(metric, value, format)}
              </AppText>
              {level && (
                <AppText kind="tag" color={LEVEL_TONES[level]}>
                  {levelText(level, t)}
                </AppText>
              )}
            </View>
          </HStack>
        );
      })}
      <CheckInButton day={day} kind="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', gap: space.xs },
  grow: { flex: 1 },
  value: { alignItems: 'flex-end' },
});
