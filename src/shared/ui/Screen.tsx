import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { maxWidth, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { goBack } from './goBack';
import { Scroller } from './Scroller';

interface Props {
  title: string;
  eyebrow?: string;
  subtitle?: string;
  /** Shows the back arrow. A function replaces what it does. */
  back?: boolean | (() => void);
  /** A control beside the title. */
  action?: ReactNode;
  /** Stays in reach under the content: the screen's main action. */
  footer?: ReactNode;
  width?: 'form' | 'content' | 'full';
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  eyebrow,
  subtitle,
  back,
  action,
  footer,
  width = 'content',
  scroll = true,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const column = [styles.column, width !== 'full' && { maxWidth: maxWidth[width] + 2 * space.md }];

  const content = (
    <>
      <View style={styles.heading}>
        <View style={styles.titles}>
          {eyebrow ? <AppText kind="eyebrow">{eyebrow}</AppText> : null}
          <AppText kind="title">{title}</AppText>
          {subtitle ? <AppText kind="subtitle">{subtitle}</AppText> : null}
        </View>
        {action}
      </View>
      {children}
    </>
  );

  // With its own provider, a screen above a tab bar or under a banner is not inset a second time.
  return (
    <SafeAreaProvider>
      <SafeAreaView role="main" style={[styles.fill, { backgroundColor: palette.ground }]}>
        <KeyboardAvoidingView style={styles.fill} behavior={Platform.OS === 'web' ? undefined : 'padding'}>
          {back && (
            <View style={[column, styles.bar]}>
              <IconButton icon={ArrowLeft} label={t('common.back')} onPress={back === true ? goBack : back} />
            </View>
          )}
          {scroll ? (
            <Scroller contentStyle={[column, styles.content, styles.scrolled, !back && styles.top]}>
              {content}
            </Scroller>
          ) : (
            <View style={[column, styles.content, styles.fill, !back && styles.top]}>{content}</View>
          )}
          {footer && (
            <View style={[styles.footer, { borderColor: palette.hairline }]}>
              <View style={[styles.column, styles.actions]}>{footer}</View>
            </View>
          )}
        </KeyboardAvoidingView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.md },
  bar: { alignItems: 'flex-start', paddingHorizontal: space.xs, paddingTop: space.xs },
  content: { gap: space.md },
  scrolled: { paddingBottom: space.xl },
  top: { paddingTop: space.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1, gap: space.xs },
  footer: { borderTopWidth: 1, paddingVertical: space.sm + space.xs },
  actions: { maxWidth: maxWidth.form + 2 * space.md, gap: space.sm },
});
