import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListIcon from 'lucide-react-native/icons/list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnratedRow, WatchFilesButton } from '@/features/watch-files';
import { monthOf } from '@/shared/domain/month';
import { SESSION_TYPES } from '@/shared/domain/session.types';
import { useToday } from '@/shared/hooks/useNow';
import { IconButton } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { HStack, VStack } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';
import { Screen } from '@/shared/ui/Screen';

import { HistoryList } from '../components/HistoryList';
import { SearchBox } from '../components/SearchBox';
import { useHistory, type HistoryView } from '../hooks/queries';

const FIRST_PAGE = 30;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [view, setView] = useState<HistoryView>({
    filter: 'all',
    search: '',
    month: null,
    limit: FIRST_PAGE,
  });
  const history = useHistory({ ...view, search: view.search.trim() });
  const change = (to: Partial<HistoryView>): void => setView((now) => ({ ...now, limit: FIRST_PAGE, ...to }));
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
      <VStack gap="sm">
        <HStack>
          {/* A search is of the whole log, not of the month that happens to show. */}
          <SearchBox value={view.search} onChange={(search) => change({ search, month: null })} />
          <IconButton
            icon={view.month ? ListIcon : CalendarDays}
            color="accent"
            label={t(view.month ? 'history.list' : 'history.calendar')}
            onPress={() => change({ month: view.month ? null : monthOf(today) })}
          />
        </HStack>
        <Choices
          scroll
          label={t('history.filter')}
          options={filters}
          value={view.filter}
          onChange={(filter) => change({ filter })}
        />
      </VStack>
      <Loaded query={history}>
        {(data) => (
          <>
            <UnratedRow />
            <HistoryList history={data} onChange={change} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
