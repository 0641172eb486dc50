import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { HStack } from './layout';

export function Badge({
  label,
  tone,
  icon,
}: {
  label: string;
  tone?: Tone | 'accent';
  icon?: LucideIcon;
}): ReactElement {
  const palette = usePalette();
  const color = tone ?? 'secondary';
  return (
    <HStack
      gap="xs"
      style={[styles.badge, { backgroundColor: palette[tone ? (`${tone}Tint` as const) : 'sunken'] }]}
    >
      {icon && <Icon icon={icon} color={color} size={14} />}
      <AppText kind="tag" color={color} style={styles.label}>
        {label}
      </AppText>
    </HStack>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
