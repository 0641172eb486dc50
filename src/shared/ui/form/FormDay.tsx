import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { shiftDay, type DayKey } from '@/shared/domain/day';

import { Choices } from '../Choices';
import { DayPicker } from '../DayPicker';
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
  const { field } = useController({ control, name, rules: { deps: affects } });
  const chosen: DayKey = field.value;
  const [picking, setPicking] = useState(false);
  const label = t('common.calendar.day');
  const yesterday = shiftDay(today, -1);
  const isRecent = chosen === today || chosen === yesterday;

  function choose(day: DayKey): void {
    field.onChange(day);
    setPicking(false);
  }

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
        onChange={(value) => (value === EARLIER ? setPicking(!picking) : choose(value))}
      />
      {picking && <DayPicker value={chosen} max={today} onChange={choose} />}
    </Field>
  );
}
