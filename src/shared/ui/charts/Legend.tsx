import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { legendSwatch, type LegendItem } from '@/shared/presentation/charts/marker';
import { space } from '@/theme/metrics';

import { AppText } from '../AppText';
import { HStack } from '../layout';
import { DrawingView } from './DrawingView';

export function Legend({ items }: { items: readonly LegendItem[] }): ReactElement {
  return (
    <HStack wrap style={styles.legend}>
      {items.map((item) => (
        <HStack key={item.label} gap="xs">
          <DrawingView drawing={legendSwatch(item)} />
          <AppText kind="caption">{item.label}</AppText>
        </HStack>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: space.md, rowGap: space.xs } });
