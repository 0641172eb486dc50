import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

export interface ChoicesProps<T> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | null;
  onChange(value: T): void;
  /** One line that scrolls sideways, instead of options that share the width and wrap. */
  scroll?: boolean;
}

/** One of a few short options. */
export function Choices<T extends string | number>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChoicesProps<T>): ReactElement {
  const palette = usePalette();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !scroll && styles.wrap]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              {
                backgroundColor: selected ? palette.selected : palette.surface,
                borderColor: selected ? palette.accent : palette.inputBorder,
              },
              selected && styles.selected,
            ]}
          >
            <AppText kind="label" color={selected ? 'accent' : 'ink'} centered>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0 },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  selected: { borderWidth: 2, paddingHorizontal: 12 },
});
