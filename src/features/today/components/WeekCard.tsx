import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { weekLoad, type Readiness } from '@/features/readiness';
import { useFormat } from '@/i18n';
import { sum } from '@/shared/domain/numbers';
import type { SessionSummary } from '@/shared/domain/session.types';
import { AppText } from '@/shared/ui/AppText';
import { Card, HStack } from '@/shared/ui/layout';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

const BAR = { tallest: 64, empty: 3, width: 22 };

export function WeekCard({
  readiness,
  sessions,
}: {
  readiness: Readiness;
  sessions: readonly SessionSummary[];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const today = readiness.today.day;
  const week = weekLoad(readiness.days, today);
  const peak = Math.max(1, ...week.days.map(({ load }) => load));
  const seconds = sum(sessions.map(({ startedAt, endedAt }) => endedAt - startedAt)) / 1000;
  const totals = [
    t('readiness.week.sessions', { count: sessions.length }),
    seconds > 0 && format.duration(seconds),
  ];
  const spoken = week.days
    .filter(({ day }) => day <= today)
    .map(({ day, load }) => t('readiness.week.dayLoad', { day: format.day(day), load: format.number(load) }));

  return (
    <Card
      title={t('readiness.week.title')}
      action={<AppText kind="label">{t('readiness.day.total', { load: format.number(week.total) })}</AppText>}
    >
      <HStack accessible role="img" aria-label={spoken.join('. ')} gap="hair" style={styles.bars}>
        {week.days.map(({ day, load }) => (
          <View key={day} style={styles.column}>
            {load > 0 && (
              <AppText kind="caption" maxFontSizeMultiplier={1.2}>
                {format.number(load)}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(BAR.empty, (load / peak) * BAR.tallest),
                  backgroundColor: load > 0 ? palette.info : palette.hairline,
                },
              ]}
            />
            <AppText
              kind={day === today ? 'tag' : 'caption'}
              color={day === today ? 'accent' : 'secondary'}
              maxFontSizeMultiplier={1.2}
            >
              {format.day(day, 'weekday')}
            </AppText>
          </View>
        ))}
      </HStack>
      <View>
        <AppText kind="label">{totals.filter(Boolean).join(' · ')}</AppText>
        {week.lastWeekSoFar > 0 && (
          <AppText kind="caption">
            {t('readiness.week.versus', { load: format.number(week.lastWeekSoFar) })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: { width: BAR.width, borderRadius: BAR.empty },
});
