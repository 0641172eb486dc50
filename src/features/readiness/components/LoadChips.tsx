import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { NO_VALUE } from '@/shared/presentation/clockText';
import { AppText } from '@/shared/ui/AppText';
import { Badge } from '@/shared/ui/Badge';
import { HStack, VStack } from '@/shared/ui/layout';
import { Tappable } from '@/shared/ui/Tappable';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import type { ReadinessDay } from '../domain/readiness.types';
import { SETTLING_DAYS } from '../domain/trainingLoad';
import { loadFigures, SHORT_NAMES, type Figure, type LoadFigure } from '../presentation/figures';
import { LoadSheet } from './LoadSheet';

/** ATL, CTL and TSB under their plain names. Each opens its explanation. */
export function LoadChips({ days, day }: { days: readonly ReadinessDay[]; day: ReadinessDay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [explained, setExplained] = useState<LoadFigure | null>(null);

  return (
    <VStack gap="sm">
      <HStack wrap style={styles.chips}>
        {loadFigures(days, day, t, format).map((chip) => (
          <LoadChip key={chip.name} {...chip} onPress={() => setExplained(chip.name)} />
        ))}
      </HStack>
      {day.settling && (
        <AppText kind="caption">{t('readiness.load.settlingNote', { days: SETTLING_DAYS })}</AppText>
      )}
      {explained && <LoadSheet figure={explained} onClose={() => setExplained(null)} />}
    </VStack>
  );
}

function LoadChip({
  name: figure,
  value,
  word,
  tone,
  onPress,
}: Figure<LoadFigure> & { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const name = t(`readiness.metric.${figure}`);
  const state = word ?? t('common.noData');
  return (
    <Tappable
      aria-label={`${name} (${SHORT_NAMES[figure]}): ${[value, state].filter(Boolean).join(', ')}`}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: palette.surface, borderColor: palette.hairline }]}
    >
      <AppText kind="tag">{name}</AppText>
      <View style={styles.value}>
        <AppText kind="figure" color={tone ?? (value ? 'ink' : 'secondary')}>
          {value ?? NO_VALUE}
        </AppText>
        <AppText kind="caption" style={styles.short}>
          {SHORT_NAMES[figure]}
        </AppText>
      </View>
      <Badge label={state} tone={tone ?? undefined} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chips: { alignItems: 'stretch' },
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 96,
    gap: space.xs,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  short: { fontSize: 11 },
});
