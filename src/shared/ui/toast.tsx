import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { maxWidth, space } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';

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
  const insets = useSafeAreaInsets();
  return <Toast config={config} topOffset={insets.top + space.sm} />;
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: maxWidth.form, paddingHorizontal: space.md, pointerEvents: 'none' },
});
