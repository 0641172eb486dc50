import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { size } from '@/theme/metrics';

import { tapGuard } from './doubleTap';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a stepper or a counter, where each of several quick taps is meant. */
  repeats?: boolean;
}

/** Runs `act` unless the tap is the second half of a double tap. */
export function actOnce(event: GestureResponderEvent | undefined, act: () => void, repeats = false): void {
  const tap = event?.nativeEvent;
  if (tap && tapGuard.isEcho(tap)) return;
  if (tap && !repeats) tapGuard.note(tap);
  act();
}

/** The base of every control: a button by default, 48 px at least, dimmed while pressed, and deaf to a double tap. */
export function Tappable({ style, disabled, repeats, onPress, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => actOnce(event, () => onPress?.(event), repeats)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
