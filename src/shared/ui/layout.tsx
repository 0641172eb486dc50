import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useWide } from '@/shared/hooks/useWide';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';

type Spaced = ViewProps & { gap?: keyof typeof space };

export function VStack({ gap = 'md', style, ...props }: Spaced): ReactElement {
  return <View style={[{ gap: space[gap] }, style]} {...props} />;
}

export function HStack({ gap = 'sm', wrap, style, ...props }: Spaced & { wrap?: boolean }): ReactElement {
  return <View style={[styles.row, wrap && styles.wrap, { gap: space[gap] }, style]} {...props} />;
}

export function Card({
  title,
  action,
  style,
  children,
  ...props
}: ViewProps & { title?: string; action?: ReactNode }): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[styles.card, { backgroundColor: palette.surface, borderColor: palette.hairline }, style]}
      {...props}
    >
      {title ? <Heading title={title} action={action} /> : null}
      {children}
    </View>
  );
}

/** A heading over rows or cards, with no box of its own. */
export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <VStack gap="sm" style={styles.section}>
      <Heading title={title} action={action} />
      {children}
    </VStack>
  );
}

function Heading({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <HStack>
      <AppText kind="heading" style={styles.grow}>
        {title}
      </AppText>
      {action}
    </HStack>
  );
}

/** Side by side on a tablet, one over the other on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const wide = useWide();
  return (
    <VStack style={wide && styles.columns}>
      <VStack style={wide && styles.grow}>{first}</VStack>
      <VStack style={wide && styles.grow}>{second}</VStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  card: { borderWidth: 1, borderRadius: radius.card, padding: space.md, gap: space.sm + space.xs },
  section: { marginTop: space.sm },
  columns: { flexDirection: 'row' },
});
