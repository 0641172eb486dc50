import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useWording, type Wording } from '@/features/kick-test';
import type { ProtocolId } from '@/shared/domain/protocol';
import { useToday } from '@/shared/hooks/useNow';
import { joined } from '@/shared/presentation/joined';
import { AppText } from '@/shared/ui/AppText';
import { Icon } from '@/shared/ui/Icon';
import { HStack, VStack } from '@/shared/ui/layout';
import { List } from '@/shared/ui/List';
import { Tappable } from '@/shared/ui/Tappable';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { sortedBy, type SquadRow, type SquadView } from '../domain/squad';
import { caveats, squadColumns, type SquadColumn } from '../presentation/columns';

/** In a window this high, the columns keep their headings in view. */
const PINNED_FROM = 600;

interface RowProps {
  row: SquadRow;
  columns: SquadColumn[];
  words: Wording;
  spread: boolean;
  selected: boolean;
  onOpen(row: SquadRow): void;
}

function TableRow({ row, columns, words, spread, selected, onOpen }: RowProps): ReactElement {
  const palette = usePalette();
  const { athlete, test } = row;
  const [total, change, ...others] = columns;
  const about = [athlete.birthYear, test ? caveats(test, words) : words.t('club.untested')];
  const spoken = columns.map(({ heading, cell }) => cell(row) && `${heading}: ${cell(row)}`);
  return (
    <Tappable
      aria-label={joined([athlete.alias, ...about, ...spoken])}
      onPress={() => onOpen(row)}
      style={[
        styles.row,
        { borderColor: palette.hairline },
        selected && { backgroundColor: palette.selected },
      ]}
    >
      <View style={styles.name}>
        <AppText kind="label" color={selected ? 'accent' : 'ink'}>
          {athlete.alias}
        </AppText>
        <AppText kind="caption">
          {joined(spread ? about : [...about, ...others.map(({ phrase }) => phrase(row))])}
        </AppText>
      </View>
      {spread ? (
        columns.map(({ key, cell, color }) => (
          <AppText
            key={key}
            kind={key === 'total' ? 'button' : 'subtitle'}
            color={color?.(row) ?? 'ink'}
            style={styles.cell}
          >
            {cell(row) ?? '–'}
          </AppText>
        ))
      ) : (
        <View style={styles.total}>
          <AppText kind="figure">{total.cell(row)}</AppText>
          {row.change && (
            <AppText kind="tag" color={change.color?.(row)} style={styles.right}>
              {change.cell(row)}
            </AppText>
          )}
        </View>
      )}
    </Tappable>
  );
}

interface Props {
  rows: SquadRow[];
  protocol: ProtocolId;
  view: SquadView;
  onView(view: SquadView): void;
  /** A column for each figure, where there is room. Otherwise they stand under the name. */
  spread: boolean;
  selectedId?: string;
  onOpen(row: SquadRow): void;
  header?: ReactElement;
}

export function SquadTable({
  rows,
  protocol,
  view,
  onView,
  spread,
  selectedId,
  onOpen,
  header,
}: Props): ReactElement {
  const words = useWording();
  const { t } = words;
  const palette = usePalette();
  const columns = squadColumns(protocol, words, useToday());
  const heads = [
    { key: 'name' as const, heading: t('club.squad.athlete') },
    ...(spread ? columns : columns.slice(0, 1)),
  ];
  const pinned = useWindowDimensions().height >= PINNED_FROM && spread;
  const top = (
    <VStack gap="sm">
      {header}
      <View style={[styles.row, styles.head, { borderColor: palette.inputBorder }]}>
        {heads.map(({ key, heading }) => (
          <Tappable
            key={key}
            repeats
            aria-label={t('club.squad.sortBy', { column: heading })}
            onPress={() => onView(sortedBy(view, key))}
            style={[styles.sorter, key === 'name' ? styles.name : styles.figureHead]}
          >
            <HStack gap="hair">
              {view.sort === key && (
                <Icon icon={view.reversed ? ArrowUp : ArrowDown} color="accent" size={14} />
              )}
              <AppText
                kind="tag"
                color={view.sort === key ? 'accent' : 'secondary'}
                style={key !== 'name' && styles.right}
              >
                {heading}
              </AppText>
            </HStack>
          </Tappable>
        ))}
      </View>
    </VStack>
  );
  return (
    <View style={styles.fill}>
      {pinned && top}
      <List
        data={rows}
        // By place, so that a new order refills the rows that are mounted.
        keyExtractor={(_, index) => String(index)}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={null}
        initialNumToRender={spread ? 10 : 6}
        windowSize={3}
        ListHeaderComponent={pinned ? null : top}
        ListEmptyComponent={
          <AppText kind="subtitle" style={styles.nobody}>
            {t('club.nobody')}
          </AppText>
        }
        renderItem={({ item }) => (
          <TableRow
            row={item}
            columns={columns}
            words={words}
            spread={spread}
            selected={item.athlete.id === selectedId}
            onOpen={onOpen}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm, borderBottomWidth: 1 },
  head: { paddingVertical: 0 },
  sorter: { justifyContent: 'center' },
  name: { flex: 2, gap: space.hair },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
  figureHead: { flex: 1, alignItems: 'flex-end' },
  total: { alignItems: 'flex-end', maxWidth: '36%' },
  right: { flexShrink: 1, textAlign: 'right' },
  nobody: { padding: space.md },
});
