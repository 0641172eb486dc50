import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ringDrawing } from '@/shared/presentation/charts/ring';
import type { ColorName } from '@/theme/palette';

import { DrawingView } from './DrawingView';

/** `children` stand in the middle, and say in figures what the ring shows. */
export function Ring({
  fraction,
  color,
  size,
  children,
}: {
  fraction: number | null;
  color: ColorName;
  size: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={{ width: size, height: size }}>
      <DrawingView drawing={ringDrawing(fraction, color, size)} />
      <View style={[StyleSheet.absoluteFill, styles.centre, { padding: size / 8 }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
