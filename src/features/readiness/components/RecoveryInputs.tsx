import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat, type Format } from '@/i18n';
import { AppText } from '@/shared/ui/AppText';
import { Icon } from '@/shared/ui/Icon';
import { Card, HStack } from '@/shared/ui/layout';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import type { ReadinessDay, RecoveryInput } from '../domain/readiness.types';
import {
  RECOVERY_INPUTS,
  recoveryBand,
  recoveryParts,
  SLEEP_TARGET_MIN,
  TSB_SCALE,
  wholePoints,
  type RecoveryPart,
} from '../domain/recovery';
import { readMetric } from '../presentation/statusSeries';
import { markColor } from '../presentation/tones';
import { BASELINE_DAYS, BASELINE_READINGS } from '../domain/usualRange';
import { metricText } from '../presentation/wording';

const ICONS: Record<RecoveryInput, LucideIcon> = {
  hrv: Activity,
  restingHr: HeartPulse,
  sleep: Moon,
  form: Gauge,
};

/** What the input is held against, or what it still needs. */
function comparison(
  input: RecoveryInput,
  hasValue: boolean,
  day: ReadinessDay,
  t: TFunction,
  format: Format,
): string {
  if (!hasValue) return t(input === 'form' ? 'readiness.recovery.noForm' : 'readiness.recovery.noReading');
  if (input === 'form') return t('readiness.recovery.formScale', { value: format.signed(TSB_SCALE.to) });
  if (input === 'sleep')
    return t('readiness.recovery.target', { value: metricText(input, SLEEP_TARGET_MIN, format) });
  const baseline = input === 'hrv' ? day.hrvBaseline?.medianMs : day.restingBaseline;
  if (!baseline)
    return t('readiness.recovery.noBaseline', { readings: BASELINE_READINGS, days: BASELINE_DAYS });
  const fromProfile = input === 'restingHr' && day.restingFromProfile;
  return t(`readiness.recovery.${fromProfile ? 'profileBaseline' : 'baseline'}`, {
    value: metricText(input, baseline, format),
  });
}

/** Each input against its baseline, with what it added to the score. */
export function RecoveryInputs({ day }: { day: ReadinessDay }): ReactElement {
  const parts = recoveryParts(day);
  const points = wholePoints(parts.map((part) => part.points));
  const weights = wholePoints(parts.map((part) => part.weight));
  const shown = parts.map((part, index) => ({
    ...part,
    points: points[index],
    weight: Math.max(points[index], weights[index]),
  }));
  return (
    <>
      {RECOVERY_INPUTS.map((input) => (
        <InputCard key={input} input={input} day={day} part={shown.find((part) => part.input === input)} />
      ))}
    </>
  );
}

function InputCard({
  input,
  day,
  part,
}: {
  input: RecoveryInput;
  day: ReadinessDay;
  part?: RecoveryPart;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const value = input === 'form' ? day.openingTsb : readMetric(input, day).value;
  const tone = part ? recoveryBand(part.score) : 'secondary';
  const name = t(`readiness.metric.${input}`);

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <HStack>
        <Icon icon={ICONS[input]} color={tone} size={20} />
        <AppText kind="label" style={styles.grow}>
          {name}
        </AppText>
        <AppText kind="tag" color={tone}>
          {part
            ? t('readiness.recovery.points', { points: part.points, weight: part.weight })
            : t('readiness.recovery.notCounted')}
        </AppText>
      </HStack>
      <HStack wrap style={styles.figures}>
        {value !== null && <AppText kind="figure">{metricText(input, value, format)}</AppText>}
        <AppText kind="caption" style={styles.note}>
          {comparison(input, value !== null, day, t, format)}
        </AppText>
      </HStack>
      {part && (
        <View style={[styles.track, { backgroundColor: palette.sunken }]}>
          <View
            style={{ width: `${part.score}%`, backgroundColor: palette[markColor(recoveryBand(part.score))] }}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  grow: { flex: 1 },
  figures: { alignItems: 'baseline', rowGap: 0 },
  note: { flexShrink: 1 },
  track: { height: space.sm, flexDirection: 'row', borderRadius: radius.control, overflow: 'hidden' },
});
