import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayKey } from '@/shared/domain/day';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Columns } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';
import { Screen } from '@/shared/ui/Screen';
import { Staged } from '@/shared/ui/Staged';

import { MetricCard } from '../components/MetricCard';
import { PeriodChoice, PeriodPager, type Page } from '../components/PeriodPicker';
import type { Readiness } from '../domain/readiness.types';
import { PERIOD_DAYS, periodDays, type Metric } from '../presentation/statusSeries';
import { useReadiness } from '../hooks/useReadiness';

export function StatusScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useReadiness();
  return (
    <Screen
      title={t('common.tabs.status')}
      subtitle={query.data?.days.length ? t('readiness.status.subtitle') : undefined}
    >
      <Loaded query={query}>
        {(readiness) => (readiness.days.length ? <Charts readiness={readiness} /> : <NoRecords />)}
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

function Charts({ readiness: { days, today } }: { readiness: Readiness }): ReactElement {
  const [page, setPage] = useState<Page>({
    period: days.length > 2 * PERIOD_DAYS.week ? 'month' : 'week',
    pagesBack: 0,
  });
  const shown = periodDays(page.period, today.day, page.pagesBack);
  return (
    <>
      <Columns
        first={<PeriodChoice page={page} onChange={setPage} />}
        second={<PeriodPager page={page} shown={shown} firstDay={days[0].day} onChange={setPage} />}
      />
      <Cards days={days} shown={shown} />
    </>
  );
}

function Cards({ days, shown }: { days: Readiness['days']; shown: readonly DayKey[] }): ReactElement {
  // One day for all the charts, so that a poor night can be read against that morning's pulse.
  const [chosen, setChosen] = useState<DayKey | null>(null);
  // Seven charts take longer than a tap may. They follow a new period or a save without holding anything up.
  const [drawnDays, drawnShown] = [useDeferredValue(days), useDeferredValue(shown)];
  const card = (metric: Metric): ReactElement => (
    <MetricCard metric={metric} days={drawnDays} shown={drawnShown} chosen={chosen} onChoose={setChosen} />
  );
  return (
    <Staged>
      {card('recovery')}
      <Columns first={card('load')} second={card('form')} />
      <Columns first={card('sleep')} second={card('hrv')} />
      <Columns first={card('restingHr')} second={card('vo2')} />
    </Staged>
  );
}
