import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PremiumOffer } from '@/features/premium';
import { useFormat } from '@/i18n';
import { monthOf } from '@/shared/domain/month';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { List } from '@/shared/ui/List';
import { ClassRow } from '@/shared/ui/SessionRow';
import { TestRow } from '@/shared/ui/TestRow';
import { space } from '@/theme/metrics';

import { historyRows, type HistoryRow } from '../domain/historyRows';
import type { History, HistoryView } from '../hooks/queries';
import { LoadCalendar } from './LoadCalendar';

interface Props {
  history: History;
  onChange(change: Partial<HistoryView>): void;
}

function Entry({ row }: { row: HistoryRow }): ReactElement {
  const format = useFormat();
  if (row.kind === 'sessions') return <ClassRow dated parts={row.parts} />;
  if (row.kind === 'test') return <TestRow test={row.test} />;
  return (
    <AppText kind="eyebrow" role="heading" aria-level={2} style={styles.spaced}>
      {format.day(row.day, 'month')}
    </AppText>
  );
}

function Empty({ history: { view }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { filter, search, month } = view;
  if (search || (filter !== 'all' && filter !== 'tests')) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('history.empty.match.title')}
        message={t('history.empty.match.message')}
      >
        <Button
          kind="secondary"
          label={t('history.empty.match.action')}
          onPress={() => onChange({ filter: 'all', search: '' })}
        />
      </EmptyState>
    );
  }
  if (month) return <AppText kind="subtitle">{t('history.empty.month')}</AppText>;
  const kind = filter === 'tests' ? 'tests' : 'sessions';
  return (
    <EmptyState
      icon={NotebookPen}
      title={t(`history.empty.${kind}.title`)}
      message={t(`history.empty.${kind}.message`)}
    >
      <Button
        label={t(`history.empty.${kind}.action`)}
        onPress={() => router.navigate(kind === 'tests' ? '/test' : '/workout')}
      />
    </EmptyState>
  );
}

export function HistoryList({ history, onChange }: Props): ReactElement {
  const { view, records, hasMore, hidesOlder } = history;
  const { filter, search, month, limit } = view;
  const listed = month ? records.filter(({ day }) => monthOf(day) === month) : records;
  return (
    <List
      key={`${filter} ${search} ${month === null}`}
      data={historyRows(listed, filter === 'all' && !search)}
      renderItem={({ item }) => <Entry row={item} />}
      initialNumToRender={month ? 1 : 8}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={3}
      onEndReached={() => hasMore && onChange({ limit: limit * 2 })}
      ListHeaderComponent={
        month ? (
          <LoadCalendar month={month} records={records} onMonth={(next) => onChange({ month: next })} />
        ) : null
      }
      ListEmptyComponent={hidesOlder ? null : <Empty history={history} onChange={onChange} />}
      ListFooterComponent={hidesOlder && !hasMore ? <PremiumOffer locked="history" /> : null}
      ListFooterComponentStyle={styles.spaced}
      // The calendar juts out of the column, and a list cuts off whatever leaves it.
      style={styles.list}
      contentContainerStyle={styles.rows}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: space.sm },
  list: { marginHorizontal: -space.md },
  rows: { paddingHorizontal: space.md, paddingBottom: space.lg },
});
