import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Stat } from '@/shared/presentation/report.types';
import { space } from '@/theme/metrics';

import { AppText } from './AppText';

export function StatGrid({ stats, columns = 2 }: { stats: readonly Stat[]; columns?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value, unit, note, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${[value ?? t('common.noData'), value && unit, note].filter(Boolean).join(' ')}`}
          style={[styles.stat, { width: `${100 / columns}%` }]}
        >
          <AppText kind="caption">{label}</AppText>
          {value === null ? (
            <AppText kind="label" color="secondary" style={styles.missing}>
              {t('common.noData')}
            </AppText>
          ) : (
            <AppText kind="figure" color={color}>
              {value}
              {unit ? <AppText kind="tag" color="secondary">{` ${unit}`}</AppText> : null}
            </AppText>
          )}
          {note ? <AppText kind="caption">{note}</AppText> : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  stat: { paddingRight: space.sm },
  missing: { lineHeight: 30 },
});
