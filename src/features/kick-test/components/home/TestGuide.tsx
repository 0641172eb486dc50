import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Protocol } from '@/shared/domain/protocol';
import { AppText } from '@/shared/ui/AppText';
import { Chart } from '@/shared/ui/charts/DrawingView';
import { Card, HStack, VStack } from '@/shared/ui/layout';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { placementDrawing } from '../../presentation/placementDrawing';
import { stepsOf } from '../../domain/timetable';

const TIPS = ['stand', 'angle', 'repeat'] as const;

/** The sets and rests to scale. */
export function ProtocolStrip({ protocol }: { protocol: Protocol }): ReactElement {
  const { t } = useTranslation();

  const palette = usePalette();
  return (
    <VStack gap="sm">
      <HStack gap="hair" accessible role="img" aria-label={t('kickTest.home.protocol')}>
        {stepsOf(protocol)
          .filter(({ kind }) => kind !== 'countdown')
          .map(({ kind, start, end }) => (
            <View
              key={start}
              style={[
                styles.step,
                { flex: end - start, backgroundColor: palette[kind === 'set' ? 'ink' : 'sunken'] },
              ]}
            >
              <AppText
                kind="tag"
                centered
                maxFontSizeMultiplier={1.2}
                color={kind === 'set' ? 'ground' : 'secondary'}
              >
                {`${(end - start) / 1000} s`}
              </AppText>
            </View>
          ))}
      </HStack>
      <AppText kind="caption">{t('kickTest.home.lastRest')}</AppText>
    </VStack>
  );
}

export function PlacementGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('kickTest.home.placement')}>
      <Chart label={t('kickTest.home.picture')} draw={placementDrawing} />
      {TIPS.map((tip, index) => (
        <HStack key={tip} style={styles.tip}>
          <AppText kind="label" color="accent">
            {index + 1}
          </AppText>
          <AppText kind="subtitle" color="ink" style={styles.grow}>
            {t(`kickTest.home.tips.${tip}`)}
          </AppText>
        </HStack>
      ))}
      <AppText kind="caption">{t('kickTest.home.privacy')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: space.sm + space.xs, borderRadius: radius.control },
  tip: { alignItems: 'baseline' },
  grow: { flex: 1 },
});
