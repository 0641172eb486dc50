import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, size, space } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

type Kind = 'primary' | 'secondary' | 'quiet' | 'danger';

const LOOK: Record<Kind, { text: ColorName; ground?: ColorName; border?: ColorName }> = {
  primary: { text: 'onFill', ground: 'accentFill', border: 'accentFill' },
  secondary: { text: 'ink', ground: 'surface', border: 'inputBorder' },
  quiet: { text: 'accent' },
  danger: { text: 'low', ground: 'surface', border: 'low' },
};

interface Props {
  label: string;
  onPress(): void;
  kind?: Kind;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** See `Tappable`. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  repeats,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const { text, ground, border } = LOOK[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      repeats={repeats}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        ground &&
          border && [styles.boxed, { backgroundColor: palette[ground], borderColor: palette[border] }],
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[text]} />
      ) : (
        icon && <Icon icon={icon} color={text} size={20} />
      )}
      <AppText kind="button" color={text} centered style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
  repeats,
}: Pick<Props, 'label' | 'onPress' | 'disabled' | 'repeats'> & {
  icon: LucideIcon;
  color?: ColorName;
}): ReactElement {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      <Icon icon={icon} color={color} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  boxed: { minHeight: size.button, borderRadius: radius.control, borderWidth: 1 },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
