import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PremiumOffer } from '@/features/premium';
import { UnratedRow, WatchFilesButton } from '@/features/watch-files';
import { useFormat } from '@/i18n';
import { SESSION_TYPES } from '@/shared/domain/session.types';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { EmptyState } from '@/shared/ui/EmptyState';
import { List } from '@/shared/ui/List';
import { Loaded } from '@/shared/ui/Loaded';
import { Screen } from '@/shared/ui/Screen';
import { SessionRow } from '@/shared/ui/SessionRow';
import { TestRow } from '@/shared/ui/TestRow';
import { space } from '@/theme/metrics';

import type { HistoryRow } from '../domain/historyRows';
import { useHistory, type HistoryFilter } from '../hooks/useHistory';

const FIRST_PAGE = 60;

function Entry({ row }: { row: HistoryRow }): ReactElement {
  const format = useFormat();
  if (row.kind === 'session') return <SessionRow dated session={row.record} />;
  if (row.kind === 'test') return <TestRow test={row.record} />;
  return (
    <AppText kind="eyebrow" role="heading" aria-level={2} style={styles.spaced}>
      {format.day(row.day, 'month')}
    </AppText>
  );
}

function Empty({ filter }: { filter: HistoryFilter }): ReactElement {
  const { t } = useTranslation();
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

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ filter, limit }, setView] = useState({ filter: 'all' as HistoryFilter, limit: FIRST_PAGE });
  const history = useHistory(filter, limit);
  const filters = [
    { value: 'all' as const, label: t('history.all') },
    { value: 'tests' as const, label: t('history.tests') },
    ...SESSION_TYPES.map((type) => ({ value: type, label: t(`common.sessionType.${type}`) })),
  ];

  return (
    <Screen
      scroll={false}
      eyebrow={t('history.eyebrow')}
      title={t('common.tabs.history')}
      action={<WatchFilesButton />}
    >
      <UnratedRow />
      <Choices
        scroll
        label={t('history.filter')}
        options={filters}
        value={filter}
        onChange={(value) => setView({ filter: value, limit: FIRST_PAGE })}
      />
      <Loaded query={history}>
        {({ rows, hasMore, hidesOlder }) => (
          <List
            key={filter}
            data={rows}
            renderItem={({ item }) => <Entry row={item} />}
            onEndReachedThreshold={3}
            onEndReached={() => hasMore && !history.isFetching && setView({ filter, limit: limit * 2 })}
            ListEmptyComponent={hidesOlder ? null : <Empty filter={filter} />}
            ListFooterComponent={hidesOlder && !hasMore ? <PremiumOffer locked="history" /> : null}
            ListFooterComponentStyle={styles.spaced}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ spaced: { paddingTop: space.sm } });
