import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { font } from '@/theme/fonts';
import { radius, size, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from '../AppText';
import { useReveal } from '../Scroller';

export interface FieldText {
  label: string;
  hint?: string;
  optional?: boolean;
}

/** What a form calls on its first field with an error. */
export interface FieldHandle {
  focus(): void;
}

interface FieldProps extends FieldText {
  error?: string;
  ref?: Ref<FieldHandle>;
  /** Gives the input the keyboard. */
  onReveal?(): void;
  children: ReactNode;
}

/** The label above an input, and its error or hint below. */
export function Field({ label, hint, optional, error, ref, onReveal, children }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const box = useRef<View>(null);
  const reveal = useReveal();
  useImperativeHandle(ref, () => ({
    focus() {
      onReveal?.();
      // By the next frame, every error has taken its room.
      requestAnimationFrame(() => box.current && reveal?.(box.current));
    },
  }));
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <View ref={box} collapsable={false} style={styles.field}>
      <AppText kind="label">
        {label}
        {optional && <AppText kind="caption">{`  ${t('common.optional')}`}</AppText>}
      </AppText>
      {children}
      {error ? (
        <AppText kind="tag" color="low" role="alert">
          {error}
        </AppText>
      ) : hint ? (
        <AppText kind="caption">{hint}</AppText>
      ) : null}
    </View>
  );
}

export interface TextFieldProps extends FieldText, Omit<TextInputProps, 'style'> {
  unit?: string;
  error?: string;
  ref?: Ref<FieldHandle>;
}

export function TextField({
  label,
  hint,
  optional,
  unit,
  error,
  onBlur,
  ref,
  ...input
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const box = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const borderColor = error ? palette.low : focused ? palette.ink : palette.inputBorder;
  return (
    <Field
      label={label}
      hint={hint}
      optional={optional}
      error={error}
      ref={ref}
      onReveal={() => box.current?.focus()}
    >
      <View style={[styles.shell, { backgroundColor: palette.input, borderColor }]}>
        <TextInput
          ref={box}
          aria-label={unit ? `${label} (${unit})` : label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          autoComplete="off"
          placeholderTextColor={palette.secondary}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, { color: palette.ink }]}
          {...input}
        />
        {unit ? (
          <AppText kind="subtitle" aria-hidden style={styles.unit}>
            {unit}
          </AppText>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  shell: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button - 2,
    paddingHorizontal: space.sm + space.xs,
    fontFamily: font.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, paddingVertical: space.sm + space.xs, textAlignVertical: 'top' },
  unit: { paddingRight: space.sm + space.xs },
});
