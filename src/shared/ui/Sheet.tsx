import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useWide } from '@/shared/hooks/useWide';
import { maxWidth, radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './Icon';
import { VStack } from './layout';
import { Scroller } from './Scroller';
import { actOnce } from './Tappable';
import { ToastHost } from './toast';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Called for the backdrop, Escape and the hardware back key. */
  onClose(): void;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

const InSheet = createContext(false);

/**
 * At the bottom of a phone and centred on a tablet. iOS cannot show two sibling modals, so a sheet that opens
 * over another must be among that one's children.
 */
export function Sheet({
  visible,
  title,
  message,
  icon,
  onClose,
  footer,
  children,
}: Props): ReactElement | null {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const window = useWindowDimensions();
  // When two stacked modals close at once, iOS dismisses only the upper, and the lower then swallows every touch.
  const overlaid = use(InSheet) && Platform.OS === 'ios';
  if (!visible) return null;

  const modal = (
    <Modal
      isVisible
      deviceWidth={window.width}
      deviceHeight={window.height}
      coverScreen={!overlaid}
      onModalWillShow={() => overlaid && Keyboard.dismiss()}
      aria-label={title}
      animationIn="fadeInUp"
      animationInTiming={160}
      backdropOpacity={1}
      backdropTransitionInTiming={160}
      useNativeDriver={Platform.OS !== 'web'}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onBackButtonPress={onClose}
      customBackdrop={
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => actOnce(event, onClose)}
          style={[styles.fill, { backgroundColor: palette.backdrop }]}
        />
      }
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior={Platform.OS === 'web' ? undefined : 'padding'}
        style={[styles.place, wide && styles.centered]}
      >
        <View
          style={[
            styles.sheet,
            {
              backgroundColor: palette.surface,
              borderColor: palette.hairline,
              marginTop: insets.top + space.sm,
              marginBottom: insets.bottom + space.sm,
            },
          ]}
        >
          <Scroller contentStyle={styles.content}>
            {icon && <IconTile icon={icon} />}
            <VStack gap="xs">
              <AppText kind="heading">{title}</AppText>
              {message ? <AppText color="secondary">{message}</AppText> : null}
            </VStack>
            <InSheet value>{children}</InSheet>
          </Scroller>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
  return overlaid ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{modal}</FullWindowOverlay>
  ) : (
    modal
  );
}

interface ConfirmProps extends Pick<Props, 'visible' | 'title' | 'message'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
  busy?: boolean;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  busy,
  ...sheet
}: ConfirmProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      icon={TriangleAlert}
      onClose={onCancel}
      footer={
        <>
          <Button label={confirmLabel} busy={busy} onPress={onConfirm} />
          <Button kind="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  modal: { margin: 0 },
  place: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: maxWidth.sheet,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  content: { padding: space.md + space.xs, gap: space.md },
  footer: { padding: space.md + space.xs, paddingTop: space.xs, gap: space.sm },
});
