import { router, useLocalSearchParams } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayKey } from '@/shared/domain/day';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Loaded } from '@/shared/ui/Loaded';
import { Screen } from '@/shared/ui/Screen';

import { DailyCharts } from '../components/status/DailyCharts';
import type { Page } from '../components/status/PeriodPicker';
import { Summary } from '../components/status/Summary';
import { ViewSwitch } from '../components/status/ViewSwitch';
import { Competitions } from '../components/weeks/Competitions';
import { WeeksAhead } from '../components/weeks/WeeksAhead';
import { useReadiness } from '../hooks/useReadiness';
import { PERIOD_DAYS } from '../presentation/statusSeries';

export function StatusScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useReadiness();
  const view = useLocalSearchParams().view === 'weeks' ? 'weeks' : 'days';
  const [picked, setPicked] = useState<Page | null>(null);
  // One day for all the charts, so that a poor night can be read against that morning's pulse.
  const [chosen, setChosen] = useState<DayKey | null>(null);
  const hasWeeks = (query.data?.days.length ?? 0) > 2 * PERIOD_DAYS.week;
  const page: Page = picked ?? { period: hasWeeks ? 'month' : 'week', pagesBack: 0 };
  const choose = (day: DayKey): void => setChosen(day === query.data?.today.day ? null : day);

  function showToday(): void {
    setChosen(null);
    setPicked({ ...page, pagesBack: 0 });
  }

  return (
    <Screen
      title={t('common.tabs.status')}
      footer={
        view === 'days' &&
        (chosen !== null || page.pagesBack > 0) && (
          <Button kind="secondary" icon={Undo2} label={t('readiness.status.toToday')} onPress={showToday} />
        )
      }
    >
      <Loaded query={query}>
        {(readiness) =>
          readiness.days.length ? (
            <>
              <Summary days={readiness.days} />
              <ViewSwitch view={view} onChange={(next) => router.setParams({ view: next })} />
              {view === 'weeks' ? (
                <WeeksAhead readiness={readiness} />
              ) : (
                <DailyCharts
                  days={readiness.days}
                  page={page}
                  onPage={setPicked}
                  chosen={chosen}
                  onChoose={choose}
                />
              )}
            </>
          ) : (
            <>
              <NoRecords />
              <Competitions />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

function NoRecords(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ChartLine}
      title={t('readiness.status.emptyTitle')}
      message={t('readiness.status.emptyMessage')}
    >
      <Button label={t('readiness.checkIn.add')} onPress={() => router.push('/check-in')} />
      <Button
        kind="secondary"
        label={t('readiness.status.connect')}
        onPress={() => router.push('/settings/health')}
      />
    </EmptyState>
  );
}
