import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/shared/ui/AppText';

interface Props {
  label: string;
  value: string;
  unit?: string;
  /** Read after the value, and shown under it. */
  note?: string;
  size?: keyof typeof sizes;
  style?: StyleProp<ViewStyle>;
}

/** A live figure that reads at arm's length. */
export function Readout({ label, value, unit, note, size = 'medium', style }: Props): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${[value, unit, note].filter(Boolean).join(' ')}`}
      style={style}
    >
      <AppText kind="caption">{label}</AppText>
      <AppText kind="display" style={sizes[size]}>
        {value}
        {unit ? <AppText kind="tag" color="secondary">{` ${unit}`}</AppText> : null}
      </AppText>
      {note ? (
        <AppText kind="tag" color="secondary">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const sizes = StyleSheet.create({
  small: { fontSize: 30, lineHeight: 34 },
  medium: { fontSize: 42, lineHeight: 48 },
  large: { fontSize: 68, lineHeight: 78 },
  huge: { fontSize: 150, lineHeight: 170 },
});
