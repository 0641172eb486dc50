import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/i18n';
import { shiftDay, type DayKey } from '@/shared/domain/day';
import { monthOf } from '@/shared/domain/month';
import { radius } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from '../AppText';
import { Choices } from '../Choices';
import { MonthGrid } from '../MonthGrid';
import { Tappable } from '../Tappable';
import { Field } from './TextField';

const EARLIER = 'earlier';

interface Props<Form extends FieldValues> {
  control: Control<Form>;
  /** A field that always holds a day. */
  name: FieldPath<Form>;
  today: DayKey;
  /** Fields to check again when the day changes. */
  affects?: FieldPath<Form>[];
}

/** Today, yesterday, or an earlier day from a calendar. */
export function FormDay<Form extends FieldValues>({
  control,
  name,
  today,
  affects,
}: Props<Form>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const { field } = useController({ control, name, rules: { deps: affects } });
  const chosen: DayKey = field.value;
  /** The month that the calendar shows, while it is open. */
  const [month, setMonth] = useState<DayKey | null>(null);
  const label = t('common.calendar.day');
  const yesterday = shiftDay(today, -1);
  const isRecent = chosen === today || chosen === yesterday;

  function choose(day: DayKey): void {
    field.onChange(day);
    setMonth(null);
  }

  const renderDay = (day: DayKey): ReactElement | false =>
    monthOf(day) === month && (
      <Tappable
        aria-label={format.day(day, 'full')}
        disabled={day > today}
        onPress={() => choose(day)}
        style={[styles.day, { backgroundColor: palette[day === chosen ? 'accentFill' : 'sunken'] }]}
      >
        <AppText kind="label" color={day === chosen ? 'onFill' : 'ink'}>
          {Number(day.slice(8))}
        </AppText>
      </Tappable>
    );

  return (
    <Field label={label}>
      <Choices
        label={label}
        options={[
          { value: today, label: t('common.tabs.today') },
          { value: yesterday, label: t('common.calendar.yesterday') },
          { value: EARLIER, label: isRecent ? t('common.calendar.earlier') : format.day(chosen, 'date') },
        ]}
        value={isRecent ? chosen : EARLIER}
        onChange={(value) => (value === EARLIER ? setMonth(month ? null : monthOf(chosen)) : choose(value))}
      />
      {month && <MonthGrid month={month} today={today} onMonth={setMonth} renderDay={renderDay} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: 0, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
