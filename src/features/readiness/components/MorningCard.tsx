import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { AppText } from '@/shared/ui/AppText';
import { Badge } from '@/shared/ui/Badge';
import { Card, HStack } from '@/shared/ui/layout';

import type { ReadinessDay } from '../domain/readiness.types';
import { readMetric } from '../presentation/statusSeries';
import { LEVEL_TONES } from '../presentation/tones';
import { levelText, metricText } from '../presentation/wording';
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
  ] as const;

  return (
    <Card>
      <View style={styles.ring}>
        <RecoveryRing day={day} onPress={() => router.push(`/recovery?day=${day.day}`)} />
        {day.unwell && <Badge tone="low" label={t('readiness.checkIn.unwell')} />}
      </View>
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
  ring: { alignItems: 'center' },
  grow: { flex: 1 },
  value: { alignItems: 'flex-end' },
});
