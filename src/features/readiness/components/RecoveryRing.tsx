import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { NO_VALUE } from '@/shared/presentation/clockText';
import { AppText } from '@/shared/ui/AppText';
import { Ring } from '@/shared/ui/charts/Ring';
import { Tappable } from '@/shared/ui/Tappable';
import { usePalette } from '@/theme/usePalette';

import type { ReadinessDay } from '../domain/readiness.types';
import { markColor } from '../presentation/tones';
import { basisText, recoveryMark } from '../presentation/wording';

const SIZE = 116;

export function RecoveryRing({ day, onPress }: { day: ReadinessDay; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const name = t('readiness.metric.recovery');
  const { word, tone: band } = recoveryMark(day, t);
  const score = day.recovery === null ? null : format.number(day.recovery);
  const note = basisText(day, t).from;
  const label = `${name}: ${[score, word, note].filter(Boolean).join(', ')}`;
  const color = band ?? 'secondary';

  const content = (
    <View style={[styles.face, { backgroundColor: palette.surface }]}>
      <Ring fraction={day.recovery && day.recovery / 100} color={band ? markColor(band) : color} size={SIZE}>
        <AppText kind="caption" maxFontSizeMultiplier={1} style={styles.name}>
          {name}
        </AppText>
        <AppText kind="display" color={band ? 'ink' : 'secondary'} style={styles.score}>
          {score ?? NO_VALUE}
        </AppText>
        <AppText kind="tag" color={color} maxFontSizeMultiplier={1} centered>
          {word}
        </AppText>
      </Ring>
    </View>
  );
  return onPress ? (
    <Tappable aria-label={label} onPress={onPress} style={styles.box}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.box}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: SIZE },
  face: { borderRadius: SIZE / 2 },
  name: { fontSize: 11, lineHeight: 14 },
  score: { fontSize: 36, lineHeight: 40 },
});
