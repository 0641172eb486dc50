import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bar, Remark, ReportBlock } from '@/shared/presentation/report.types';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from '../AppText';
import { Ring } from '../charts/Ring';
import { Icon } from '../Icon';
import { HStack, VStack } from '../layout';

export function RingSummary({
  fraction,
  color,
  value,
  title,
  text,
}: Extract<ReportBlock, { kind: 'ring' }>): ReactElement {
  return (
    <HStack gap="md">
      <Ring fraction={fraction} color={color} size={104}>
        <AppText kind="figure" maxFontSizeMultiplier={1}>
          {value}
        </AppText>
      </Ring>
      <VStack gap="xs" style={styles.grow}>
        <AppText kind="heading" color={color}>
          {title}
        </AppText>
        <AppText kind="subtitle">{text}</AppText>
      </VStack>
    </HStack>
  );
}

export function Bars({ bars }: { bars: Bar[] }): ReactElement {
  const palette = usePalette();
  return (
    <VStack gap="sm">
      {bars.map(({ label, value, fraction, color }) => (
        <VStack key={label} gap="xs" accessible role="group" aria-label={`${label}: ${value}`}>
          <HStack>
            <AppText kind="caption" color="ink" style={styles.grow}>
              {label}
            </AppText>
            <AppText kind="tag">{value}</AppText>
          </HStack>
          <View style={[styles.bar, { backgroundColor: palette.sunken }]}>
            <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: palette[color] }]} />
          </View>
        </VStack>
      ))}
    </VStack>
  );
}

export function Table({ head, rows }: { head: string[]; rows: string[][] }): ReactElement {
  const palette = usePalette();
  const line = (cells: string[], row: number): ReactElement => (
    <HStack
      key={row}
      role="row"
      gap="xs"
      style={[styles.line, row > 0 && { borderTopWidth: 1, borderColor: palette.hairline }]}
    >
      {cells.map((cell, column) => (
        <AppText
          key={column}
          role={row ? 'cell' : 'columnheader'}
          kind={Boolean(row) === Boolean(column) ? 'tag' : 'caption'}
          color={row || !column ? 'ink' : 'secondary'}
          style={column ? styles.cell : styles.name}
        >
          {cell}
        </AppText>
      ))}
    </HStack>
  );
  return <View role="table">{[head, ...rows].map(line)}</View>;
}

const REMARK_ICONS = { good: CircleCheck, info: Lightbulb, fair: CircleAlert, low: TriangleAlert };

export function Remarks({ remarks }: { remarks: Remark[] }): ReactElement {
  return (
    <VStack>
      {remarks.map(({ title, text, tone = 'info' }, index) => (
        <HStack key={index} style={styles.remark}>
          <Icon icon={REMARK_ICONS[tone]} color={tone} />
          <View style={styles.grow}>
            {title ? <AppText kind="label">{title}</AppText> : null}
            <AppText kind="subtitle" color="ink">
              {text}
            </AppText>
          </View>
        </HStack>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  bar: { height: 8, borderRadius: 4 },
  line: { paddingVertical: space.sm },
  name: { flex: 1.6 },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  remark: { alignItems: 'flex-start' },
});
