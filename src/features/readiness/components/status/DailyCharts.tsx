import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/features/profile';
import type { DayKey } from '@/shared/domain/day';
import { AppText } from '@/shared/ui/AppText';
import { Columns } from '@/shared/ui/layout';
import { Staged } from '@/shared/ui/Staged';

import type { ReadinessDay } from '../../domain/readiness.types';
import { isSurelyAdult, weightClassOf } from '../../domain/weightClass';
import { periodDays, type Metric } from '../../presentation/statusSeries';
import { MetricCard } from './MetricCard';
import { PeriodChoice, PeriodPager, type Page } from './PeriodPicker';
import { WeightClass } from './WeightClass';

interface Props {
  days: readonly ReadinessDay[];
  page: Page;
  onPage(page: Page): void;
  chosen: DayKey | null;
  onChoose(day: DayKey): void;
}

export function DailyCharts({ days, page, onPage, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const today = days[days.length - 1].day;
  const shown = periodDays(page.period, today, page.pagesBack);
  // Eight charts take longer than a tap may. They follow a new period or a save without holding anything up.
  const drawn = { days: useDeferredValue(days), shown: useDeferredValue(shown), chosen, onChoose };
  const card = (metric: Metric): ReactElement => <MetricCard metric={metric} {...drawn} />;
  return (
    <>
      <Columns
        first={<PeriodChoice page={page} onChange={onPage} />}
        second={<PeriodPager page={page} shown={shown} firstDay={days[0].day} onChange={onPage} />}
      />
      <Staged>
        <>
          <Columns first={card('recovery')} second={card('load')} />
          <AppText kind="caption">{t('readiness.status.subtitle')}</AppText>
        </>
        <>
          <Columns first={card('form')} second={card('sleep')} />
          <Columns first={card('hrv')} second={card('restingHr')} />
          <Columns
            first={card('vo2')}
            second={
              <MetricCard metric="weight" {...drawn} limit={weightClassOf(profile, today)}>
                {isSurelyAdult(profile, today) && <WeightClass days={days} />}
              </MetricCard>
            }
          />
        </>
      </Staged>
    </>
  );
}
