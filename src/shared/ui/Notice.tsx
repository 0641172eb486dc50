import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Controls under the message. */
  children?: ReactNode;
}

/** A tinted message with a bar at its left. A `low` or `fair` one is announced. */
export function Notice({ message, title, tone = 'info', icon, children }: Props): ReactElement {
  const palette = usePalette();
  const urgent = tone === 'low' || tone === 'fair';
  return (
    <View
      {...(urgent && { role: 'alert', 'aria-live': 'polite' })}
      style={[styles.notice, { backgroundColor: palette[`${tone}Tint`], borderColor: palette[tone] }]}
    >
      {icon && <Icon icon={icon} color={tone} size={20} />}
      <View style={styles.text}>
        {title ? <AppText kind="label">{title}</AppText> : null}
        <AppText kind="subtitle" color="ink">
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.sm + space.xs, borderLeftWidth: 3 },
  text: { flex: 1, gap: space.xs },
});
