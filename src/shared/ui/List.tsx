import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { space } from '@/theme/metrics';

// A separator is part of its row's measured height, which a `gap` style is not.
const Gap = (): ReactElement => <View style={styles.gap} />;

/** Rows that may run to thousands, inside a `Screen` with `scroll={false}`. */
export function List<T>(props: FlatListProps<T>): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      initialNumToRender={10}
      windowSize={5}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.rows}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: space.sm }, rows: { paddingBottom: space.lg } });
