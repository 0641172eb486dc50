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
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import type { ReadinessDay } from '../domain/readiness.types';
import { FORM_TONES } from '../presentation/tones';
import { formBand, SETTLING_DAYS } from '../domain/trainingLoad';
import { fitnessTrend, type FitnessTrend } from '../domain/trends';
import { LOAD_DIGITS } from '../presentation/wording';
import { LoadSheet, SHORT_NAMES, type LoadFigure } from './LoadSheet';

const TREND_TONES: Record<FitnessTrend, Tone> = { rising: 'good', steady: 'info', falling: 'fair' };

interface Chip {
  figure: LoadFigure;
  value: string | null;
  word: string | null;
  tone: Tone | null;
}

/** ATL, CTL and TSB under their plain names. Each opens its explanation. */
export function LoadChips({ days, day }: { days: readonly ReadinessDay[]; day: ReadinessDay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [explained, setExplained] = useState<LoadFigure | null>(null);

  const trained = day.ctl > 0;
  const band = day.tsb === null ? null : formBand(day.tsb);
  const trend = trained && !day.settling ? fitnessTrend(days, day) : null;
  const settling = day.settling ? t('readiness.load.settling') : null;
  const average = (value: number): string | null => (trained ? format.number(value, LOAD_DIGITS) : null);
  const chips: Chip[] = [
    {
      figure: 'fatigue',
      value: average(day.atl),
      word: band ? t(`readiness.fatigueLevel.${band}`) : settling,
      tone: band && FORM_TONES[band],
    },
    {
      figure: 'fitness',
      value: average(day.ctl),
      word: trend ? t(`readiness.fitnessTrend.${trend}`) : settling,
      tone: trend && TREND_TONES[trend],
    },
    {
      figure: 'form',
      value: day.tsb === null ? null : format.signed(day.tsb, LOAD_DIGITS),
      word: band && t(`readiness.formBand.${band}`),
      tone: band && FORM_TONES[band],
    },
  ];

  return (
    <VStack gap="sm">
      <HStack wrap style={styles.chips}>
        {chips.map((chip) => (
          <LoadChip key={chip.figure} {...chip} onPress={() => setExplained(chip.figure)} />
        ))}
      </HStack>
      {day.settling && (
        <AppText kind="caption">{t('readiness.load.settlingNote', { days: SETTLING_DAYS })}</AppText>
      )}
      {explained && <LoadSheet figure={explained} onClose={() => setExplained(null)} />}
    </VStack>
  );
}

function LoadChip({ figure, value, word, tone, onPress }: Chip & { onPress(): void }): ReactElement {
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
      <View style={styles.names}>
        <AppText kind="tag">{name}</AppText>
        <AppText kind="caption" style={styles.short}>
          {SHORT_NAMES[figure]}
        </AppText>
      </View>
      <AppText kind="figure" color={tone ?? (value ? 'ink' : 'secondary')}>
        {value ?? NO_VALUE}
      </AppText>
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
  names: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  short: { fontSize: 11 },
});
