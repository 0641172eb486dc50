import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { AppText } from '@/shared/ui/AppText';
import { HStack, VStack } from '@/shared/ui/layout';
import { size } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const palette = usePalette();
  const format = useFormat();
  const percent = Math.floor(fraction * 100);
  return (
    <VStack
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.box}
    >
      <HStack>
        <AppText kind="label" style={styles.label}>
          {label}
        </AppText>
        <AppText kind="label" color="secondary">
          {format.percent(percent)}
        </AppText>
      </HStack>
      <View style={[styles.track, { backgroundColor: palette.hairline }]}>
        <View style={{ flex: 1, width: `${percent}%`, backgroundColor: palette.accentFill }} />
      </View>
    </VStack>
  );
}

const styles = StyleSheet.create({
  // As high as the button that it replaces, so that nothing jumps.
  box: { minHeight: size.button, justifyContent: 'center' },
  label: { flex: 1 },
  track: { height: 8, borderRadius: 4, overflow: 'hidden' },
});
