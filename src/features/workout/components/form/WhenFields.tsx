import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/shared/domain/limits';
import { useToday } from '@/shared/hooks/useNow';
import { Choices } from '@/shared/ui/Choices';
import { FormInput, FormNumber } from '@/shared/ui/form/controls';
import { FormDay } from '@/shared/ui/form/FormDay';
import { VStack } from '@/shared/ui/layout';

import { shownMinutes, startOf, type FormBasis, type SessionForm } from '../../domain/sessionForm';

const USUAL_MINUTES = ['30', '45', '60', '90', '120'];

export function WhenFields({
  form,
  basis,
}: {
  form: UseFormReturn<SessionForm>;
  basis: FormBasis;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control } = form;
  const minutes = useWatch({ control, name: 'minutes' });
  const { sessionMin } = LIMITS;

  function chooseMinutes(value: string): void {
    form.setValue('minutes', value, { shouldDirty: true, shouldValidate: true });
    form.clearErrors('time');
  }

  function checkTime(_: string, values: SessionForm): string | undefined {
    const start = startOf(values, basis, Date.now());
    return typeof start === 'string' ? t(`workout.past.${start}`) : undefined;
  }

  return (
    <>
      <FormDay control={control} name="day" today={today} affects={['time']} />
      <VStack gap="sm">
        <FormNumber
          control={control}
          name="minutes"
          label={t('workout.duration')}
          unit={t('workout.minutes')}
          limit={{ ...sessionMin, max: Math.max(sessionMin.max, basis.was ? shownMinutes(basis.was) : 0) }}
          selectTextOnFocus
        />
        <Choices
          label={t('workout.past.usualDurations')}
          options={USUAL_MINUTES.map((value) => ({ value, label: value }))}
          value={minutes}
          onChange={chooseMinutes}
        />
      </VStack>
      <FormInput
        control={control}
        name="time"
        label={t('workout.past.time')}
        hint={t('workout.past.timeHint')}
        inputMode="numeric"
        check={checkTime}
        selectTextOnFocus
        optional
      />
    </>
  );
}
