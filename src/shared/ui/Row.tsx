import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, IconTile } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown before the chevron. Put a control here only in a row that has no `onPress`. */
  trailing?: ReactNode;
  /** False where the trailing part needs the room. */
  chevron?: boolean;
  onPress?(): void;
  disabled?: boolean;
  /** Makes the row a choice: one of several, or with `checkbox` a yes or no. */
  selected?: boolean;
  checkbox?: boolean;
}

export function Row({
  title,
  detail,
  icon,
  tone,
  trailing,
  chevron = true,
  onPress,
  disabled,
  selected,
  checkbox,
}: Props): ReactElement {
  const palette = usePalette();
  const box = [
    styles.row,
    {
      backgroundColor: selected ? palette.selected : palette.surface,
      borderColor: selected ? palette.accent : palette.hairline,
    },
  ];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText kind="label">{title}</AppText>
        {detail ? <AppText kind="caption">{detail}</AppText> : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={box}>{content}</View>;

  const isChoice = selected !== undefined;
  const marks = checkbox ? [Square, SquareCheck] : [Circle, CircleCheck];
  return (
    <Tappable
      role={isChoice ? (checkbox ? 'checkbox' : 'radio') : 'button'}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={box}
    >
      {content}
      {chevron && (
        <Icon
          icon={isChoice ? marks[Number(selected)] : ChevronRight}
          color={selected ? 'accent' : 'secondary'}
          size={20}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    padding: space.sm + space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  text: { flex: 1, gap: space.hair },
});
