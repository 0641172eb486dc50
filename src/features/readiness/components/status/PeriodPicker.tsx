import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/i18n';
import type { DayKey } from '@/shared/domain/day';
import { AppText } from '@/shared/ui/AppText';
import { IconButton } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { HStack } from '@/shared/ui/layout';

import { PERIOD_DAYS, PERIODS, type Period } from '../../presentation/statusSeries';

export interface Page {
  period: Period;
  pagesBack: number;
}

interface Props {
  page: Page;
  shown: readonly DayKey[];
  firstDay: DayKey;
  onChange(page: Page): void;
}

export function PeriodChoice({ page, onChange }: Pick<Props, 'page' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Choices
      label={t('readiness.status.range')}
      options={PERIODS.map((period) => ({ value: period, label: t(`readiness.status.ranges.${period}`) }))}
      value={page.period}
      // The days in view stay in view, so that a spell found in three months can be opened by the month.
      onChange={(period) =>
        onChange({
          period,
          pagesBack: Math.floor((page.pagesBack * PERIOD_DAYS[page.period]) / PERIOD_DAYS[period]),
        })
      }
    />
  );
}

export function PeriodPager({ page, shown, firstDay, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [from, to] = [shown[0], shown[shown.length - 1]];
  const turn = (pages: number): void => onChange({ ...page, pagesBack: page.pagesBack + pages });
  return (
    <HStack>
      <IconButton
        icon={ChevronLeft}
        label={t('readiness.status.earlier')}
        disabled={from <= firstDay}
        onPress={() => turn(1)}
      />
      <AppText kind="label" centered aria-live="polite" style={styles.grow}>
        {`${format.day(from, 'short')} – ${format.day(to, 'short')}`}
        {page.pagesBack > 0 && <AppText kind="caption">{`  ${to.slice(0, 4)}`}</AppText>}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('readiness.status.later')}
        disabled={page.pagesBack === 0}
        onPress={() => turn(-1)}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
