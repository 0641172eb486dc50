import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { NO_VALUE } from '@/shared/presentation/clockText';
import { AppText } from '@/shared/ui/AppText';
import { VStack } from '@/shared/ui/layout';
import { Tappable } from '@/shared/ui/Tappable';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import type { ReadinessDay } from '../../domain/readiness.types';
import type { Direction } from '../../domain/trends';
import { summaryFigures, type Figure } from '../../presentation/figures';

const ARROWS: Record<Direction, string> = { rising: '↑', steady: '→', falling: '↓' };

/** Each figure's latest value, colour and direction. */
export function Summary({ days }: { days: readonly ReadinessDay[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const today = days[days.length - 1].day;
  return (
    <VStack gap="xs">
      <View style={[styles.grid, { backgroundColor: palette.hairline, borderColor: palette.hairline }]}>
        {summaryFigures(days, t, format).map((row) => (
          <View key={row[0].name} style={styles.row}>
            {row.map((figure) => (
              <Tile key={figure.name} {...figure} dated={figure.day !== today} />
            ))}
          </View>
        ))}
      </View>
      <AppText kind="caption">{t('readiness.status.arrows')}</AppText>
    </VStack>
  );
}

function Tile({
  name,
  value,
  unit,
  word,
  tone,
  direction,
  day,
  dated,
}: Figure & { dated: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const title = t(`readiness.metric.${name}`);
  const note =
    value === null
      ? t('common.noData')
      : [word, dated && format.day(day, 'short')].filter(Boolean).join(' · ');
  const trend = direction && t(`readiness.trend.${direction}`);
  const spoken = [value && [value, unit].join(' ').trim(), note, trend !== word && trend]
    .filter(Boolean)
    .join(', ');
  return (
    <Tappable
      aria-label={`${title}: ${spoken}`}
      onPress={() => router.push(`/day/${day}`)}
      style={[styles.tile, { backgroundColor: palette.surface }]}
    >
      <AppText kind="caption" maxFontSizeMultiplier={1.3} style={styles.name}>
        {title}
      </AppText>
      <AppText
        kind="figure"
        color={tone ?? (value ? 'ink' : 'secondary')}
        maxFontSizeMultiplier={1.2}
        style={styles.value}
      >
        {value ?? NO_VALUE}
        {unit && <AppText kind="tag" color="secondary" maxFontSizeMultiplier={1.2}>{` ${unit}`}</AppText>}
      </AppText>
      <AppText kind="tag" color={tone ?? 'secondary'} maxFontSizeMultiplier={1.3}>
        {[direction && ARROWS[direction], note].filter(Boolean).join(' ') || ' '}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 1, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: 1 },
  tile: { flex: 1, padding: space.sm },
  name: { fontSize: 12, flexGrow: 1 },
  value: { fontSize: 21, lineHeight: 28 },
});
