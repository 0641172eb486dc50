import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';

import { maxWidth, radius, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Button } from './Button';
import { HStack } from './layout';
import { Notice } from './Notice';

export function showToast(message: string, tone: Tone = 'good'): void {
  Toast.show({
    type: 'notice',
    text1: message,
    props: { tone },
    visibilityTime: tone === 'good' ? 2500 : 6000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

const UNDO_MS = 8000;

// Not a toast of the library's, which would go with the sheet that was open when it was shown.
const useUndo = create<{ offer: { message: string; undo(): void } | null }>(() => ({ offer: null }));
let expiry: ReturnType<typeof setTimeout> | undefined;
const withdrawUndo = (): void => useUndo.setState({ offer: null });

/** Says what was just done, with a button that takes it back for a few seconds. */
export function offerUndo(message: string, undo: () => void): void {
  useUndo.setState({ offer: { message, undo } });
  clearTimeout(expiry);
  expiry = setTimeout(withdrawUndo, UNDO_MS);
  AccessibilityInfo.announceForAccessibility(message);
}

function UndoBar({ top }: { top: number }): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  const { offer } = useUndo();
  if (!offer) return null;
  return (
    <View style={[styles.undoPlace, { top }]}>
      <HStack
        role="status"
        style={[styles.undo, { backgroundColor: palette.surface, borderColor: palette.ink }]}
      >
        <AppText kind="label" style={styles.grow}>
          {offer.message}
        </AppText>
        <Button
          kind="quiet"
          label={t('common.undo')}
          onPress={() => {
            withdrawUndo();
            offer.undo();
          }}
        />
      </HStack>
    </View>
  );
}

const config: ToastConfig = {
  notice: ({ text1 = '', props, isVisible }) =>
    isVisible && (
      <View style={styles.toast}>
        <Notice message={text1} tone={(props as { tone: Tone }).tone} />
      </View>
    ),
};

/** One stands at the root, and one in each open sheet, which would otherwise cover it. */
export function ToastHost(): ReactElement {
  const top = useSafeAreaInsets().top + space.sm;
  return (
    <>
      <UndoBar top={top} />
      <Toast config={config} topOffset={top} />
    </>
  );
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: maxWidth.form, paddingHorizontal: space.md, pointerEvents: 'none' },
  undoPlace: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  undo: {
    width: '100%',
    maxWidth: maxWidth.form,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  grow: { flex: 1 },
});
