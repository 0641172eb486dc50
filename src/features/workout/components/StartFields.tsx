import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { shiftDay, type DayKey } from '@/shared/domain/day';
import { Choices } from '@/shared/ui/Choices';
import { FormInput } from '@/shared/ui/form/controls';
import { Field } from '@/shared/ui/form/TextField';

import { dayOfForm, EARLIER, startOfForm, type PastForm } from '../domain/pastForm';
import { parseDay } from '../domain/pastStart';

const DAYS_OFFERED = 7;

interface Props {
  control: Control<PastForm>;
  today: DayKey;
  onDay(day: string): void;
}

/** Plain choices and text, because phones and browsers have no date or time picker in common. */
export function StartFields({ control, today, onDay }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const day = useWatch({ control, name: 'day' });
  const label = t('workout.past.day');
  const names = [t('common.tabs.today'), t('workout.past.yesterday')];
  const days = Array.from({ length: DAYS_OFFERED }, (_, back) => {
    const value = shiftDay(today, -back);
    return { value, label: names[back] ?? format.day(value) };
  });

  function checkDate(text: string): string | undefined {
    const typed = parseDay(text);
    if (!typed) return t('workout.past.notDay', { example: today });
    return typed > today ? t('workout.past.futureDay') : undefined;
  }

  function checkTime(_: string, form: PastForm): string | undefined {
    // A wrong date has its own message.
    const typed = dayOfForm(form);
    if (!typed || typed > today) return undefined;
    const start = startOfForm(form, Date.now());
    return typeof start === 'string' ? t(`workout.past.${start}`) : undefined;
  }

  return (
    <>
      <Field label={label}>
        <Choices
          scroll
          label={label}
          options={[...days, { value: EARLIER, label: t('workout.past.earlier') }]}
          value={day}
          onChange={onDay}
        />
      </Field>
      {day === EARLIER && (
        <FormInput
          control={control}
          name="date"
          label={t('workout.past.date')}
          hint={t('workout.past.dateHint', { example: today })}
          inputMode="numeric"
          check={checkDate}
        />
      )}
      <FormInput
        control={control}
        name="time"
        label={t('workout.past.time')}
        hint={t(day === today ? 'workout.past.timeHintToday' : 'workout.past.timeHint')}
        optional={day === today}
        inputMode="numeric"
        check={checkTime}
      />
    </>
  );
}
