import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Verdict } from '@/shared/presentation/report.types';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from '../AppText';
import { Chart } from '../charts/DrawingView';
import { Icon } from '../Icon';
import { HStack, VStack } from '../layout';

/** The head of its card, tinted from edge to edge. */
export function VerdictPanel({
  label,
  value,
  tone,
  title,
  triumph,
  lines,
  tags,
  chart,
}: Verdict): ReactElement {
  const palette = usePalette();
  return (
    <VStack gap="sm" style={[styles.panel, { backgroundColor: palette[`${tone}Tint`] }]}>
      <HStack gap="md">
        <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
          <AppText kind="tag" color="secondary">
            {label}
          </AppText>
          <AppText kind="display" style={styles.value}>
            {value}
          </AppText>
        </View>
        <View style={styles.grow}>{chart && <Chart {...chart} />}</View>
      </HStack>
      {title ? (
        <HStack>
          {triumph && <Icon icon={Trophy} color={tone} size={26} />}
          <AppText kind="figure" role="heading" aria-level={2} color={tone} style={styles.grow}>
            {title}
          </AppText>
        </HStack>
      ) : null}
      <VStack gap="hair">
        {lines.map((line) => (
          <AppText key={line} kind="subtitle" color="ink">
            {line}
          </AppText>
        ))}
      </VStack>
      {tags.length > 0 && (
        <HStack wrap>
          {tags.map((tag) => (
            <AppText key={tag} kind="tag" style={[styles.tag, { backgroundColor: palette.surface }]}>
              {tag}
            </AppText>
          ))}
        </HStack>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  panel: {
    margin: -space.md,
    marginBottom: space.xs,
    padding: space.md,
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  figure: { maxWidth: '60%' },
  value: { fontSize: 72, lineHeight: 78, fontVariant: ['proportional-nums'] },
  grow: { flex: 1 },
  tag: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
