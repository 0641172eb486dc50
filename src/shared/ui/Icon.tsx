import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size as sizes } from '@/theme/metrics';
import type { ColorName, Tone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

export function Icon({
  icon: Glyph,
  color = 'ink',
  size = sizes.icon,
}: {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph size={size} color={palette[color]} />
    </View>
  );
}

/** An icon on a tinted square, as it leads a row or a sheet. */
export function IconTile({
  icon,
  tone = 'accent',
}: {
  icon: LucideIcon;
  tone?: Tone | 'accent';
}): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette[`${tone}Tint`] }]}>
      <Icon icon={icon} color={tone} size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
