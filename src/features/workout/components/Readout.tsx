import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/ui/AppText';
import type { ColorName } from '@/theme/palette';

export type ReadoutSize = 'medium' | 'large';

interface Props {
  label: string;
  value: string;
  unit?: string;
  /** Read after the value, and shown under it. */
  note?: string;
  size?: ReadoutSize;
  color?: ColorName;
  children?: ReactNode;
}

/** A live figure that reads at arm's length. */
export function Readout({ label, value, unit, note, size = 'medium', color, children }: Props): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${[value, unit, note].filter(Boolean).join(' ')}`}
      style={size === 'large' ? styles.centered : styles.share}
    >
      <AppText kind="caption">{label}</AppText>
      <AppText kind="display" color={color} style={size === 'medium' && styles.medium}>
        {value}
        {unit ? <AppText kind="tag" color="secondary">{` ${unit}`}</AppText> : null}
      </AppText>
      {note ? (
        <AppText kind={size === 'large' ? 'button' : 'tag'} color={color ?? 'secondary'}>
          {note}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  share: { flex: 1 },
  medium: { fontSize: 36, lineHeight: 42 },
});
