import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { LucideIcon } from 'lucide-react-native';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import type { DayKey } from '@/shared/domain/day';
import { monthOf, shiftMonth, weeksOf } from '@/shared/domain/month';
import { clamp } from '@/shared/domain/numbers';
import { space } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './Button';

const FIRST_DAY = '1971-01-01';

interface Props {
  month: DayKey;
  /** No month outside these days can be shown. */
  min?: DayKey;
  max: DayKey;
  onMonth(month: DayKey): void;
  /** Fills a day's place, also for the days of the months on either side. */
  renderDay(day: DayKey): ReactNode;
  renderUnderWeek?(week: DayKey[]): ReactNode;
}

/** A month in weeks, with steps by month and by year. Seven thumbs need more than a phone's column, so it juts out. */
export function MonthGrid({
  month,
  min = FIRST_DAY,
  max,
  onMonth,
  renderDay,
  renderUnderWeek,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const weeks = weeksOf(month);

  function step(
    name: 'yearBack' | 'monthBack' | 'monthOn' | 'yearOn',
    icon: LucideIcon,
    months: number,
  ): ReactElement {
    const [wanted, first, last] = [shiftMonth(month, months), min, max].map(Date.parse);
    const target = monthOf(new Date(clamp(wanted, first, last)).toISOString());
    return (
      <IconButton
        repeats
        icon={icon}
        label={t(`common.calendar.${name}`)}
        disabled={target === month}
        onPress={() => onMonth(target)}
      />
    );
  }

  return (
    <View style={styles.grid}>
      <View style={styles.bar}>
        {step('yearBack', ChevronsLeft, -12)}
        {step('monthBack', ChevronLeft, -1)}
        <AppText kind="label" centered aria-live="polite" style={styles.place}>
          {format.day(month, 'month')}
        </AppText>
        {step('monthOn', ChevronRight, 1)}
        {step('yearOn', ChevronsRight, 12)}
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((day) => (
          <AppText key={day} kind="caption" centered maxFontSizeMultiplier={1.2} style={styles.place}>
            {format.day(day, 'weekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <Fragment key={week[0]}>
          <View style={styles.week}>
            {week.map((day) => (
              <View key={day} style={styles.place}>
                {renderDay(day)}
              </View>
            ))}
          </View>
          {renderUnderWeek?.(week)}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -(space.sm + space.xs), gap: space.hair },
  bar: { flexDirection: 'row', alignItems: 'center' },
  week: { flexDirection: 'row', gap: space.hair },
  place: { flex: 1 },
});
