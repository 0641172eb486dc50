import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Readiness } from '@/features/readiness';
import { useFormat } from '@/i18n';
import type { SessionSummary } from '@/shared/domain/session.types';
import { groupByClass, totalSeconds } from '@/shared/domain/sessionList';
import { joined } from '@/shared/presentation/joined';
import { AppText } from '@/shared/ui/AppText';
import { Card, HStack } from '@/shared/ui/layout';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { weekLoad } from '../domain/weekLoad';

const BAR = { tallest: 40, empty: 3, width: 16 };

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
  const seconds = totalSeconds(sessions);
  const totals = [
    t('readiness.week.sessions', { count: groupByClass(sessions).length }),
    seconds > 0 && format.duration(seconds),
  ];
  const spoken = week.days
    .filter(({ day }) => day <= today)
    .map(({ day, load }) => t('readiness.week.dayLoad', { day: format.day(day), load: format.number(load) }));

  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        <AppText kind="tag" role="heading" aria-level={2}>
          {t('readiness.week.title')}
        </AppText>
        <AppText kind="button">{t('readiness.day.total', { load: format.number(week.total) })}</AppText>
        <AppText kind="caption">{joined(totals)}</AppText>
        {week.lastWeekSoFar > 0 && (
          <AppText kind="caption">
            {t('readiness.week.versus', { load: format.number(week.lastWeekSoFar) })}
          </AppText>
        )}
      </View>
      <HStack accessible role="img" aria-label={spoken.join('. ')} style={styles.bars}>
        {week.days.map(({ day, load }) => (
          <View key={day} style={styles.column}>
            {load > 0 && (
              <AppText kind="caption" maxFontSizeMultiplier={1} style={styles.small}>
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
              maxFontSizeMultiplier={1}
              style={styles.small}
            >
              {format.day(day, 'weekday')}
            </AppText>
          </View>
        ))}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingVertical: space.sm + space.xs,
    paddingRight: space.sm,
  },
  totals: { flex: 2, minWidth: 124 },
  bars: { flex: 3, minWidth: 168, alignItems: 'flex-end', gap: 0 },
  column: { flex: 1, alignItems: 'center', gap: space.hair },
  small: { fontSize: 11, lineHeight: 14 },
  bar: { width: BAR.width, borderRadius: BAR.empty },
});
