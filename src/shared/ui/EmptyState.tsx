import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { maxWidth, space } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconTile } from './Icon';
import { Card, VStack } from './layout';

/** Says why nothing is here. `children` are the buttons that change that. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} />
      <VStack gap="sm" style={styles.column}>
        <AppText kind="heading" centered>
          {title}
        </AppText>
        <AppText kind="subtitle" centered>
          {message}
        </AppText>
      </VStack>
      {children && (
        <VStack gap="sm" style={styles.column}>
          {children}
        </VStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.lg, gap: space.md },
  column: { width: '100%', maxWidth: maxWidth.sheet },
});
