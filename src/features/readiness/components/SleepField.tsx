import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { LIMITS } from '@/shared/domain/limits';
import { numberProblem } from '@/shared/domain/typedNumber';
import { Choices } from '@/shared/ui/Choices';
import { FormInput } from '@/shared/ui/form/controls';
import { VStack } from '@/shared/ui/layout';

import type { CheckInForm } from '../domain/checkInForm';
import { parseSleep } from '../domain/typedSleep';

const COMMON_HOURS = [6, 7, 8, 9];
const EXAMPLE_HOURS = 7.5;

export function SleepField({
  form,
  healthHint,
}: {
  form: UseFormReturn<CheckInForm>;
  healthHint?: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t('readiness.metric.sleep');
  const decimal = format.typed(EXAMPLE_HOURS);
  const minutes = parseSleep(useWatch({ control: form.control, name: 'sleep' }));

  function check(text: string): string | undefined {
    const typed = parseSleep(text);
    if (typed === null) return t('readiness.checkIn.sleepInvalid', { decimal });
    const [min, max] = [LIMITS.sleepHours.min, LIMITS.sleepHours.max].map((hours) =>
      format.duration(hours * 3600),
    );
    return numberProblem(typed / 60, LIMITS.sleepHours)
      ? t('common.field.outOfRange', { field: label, min, max })
      : undefined;
  }

  return (
    <VStack gap="sm">
      <FormInput
        control={form.control}
        name="sleep"
        label={label}
        optional
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        check={check}
        // 7.5 and 7.50 differ, which the athlete should see before saving.
        hint={
          minutes
            ? t('readiness.checkIn.sleepRead', { value: format.duration(minutes * 60) })
            : (healthHint ?? t('readiness.checkIn.sleepHint', { decimal }))
        }
      />
      <Choices
        label={t('readiness.checkIn.sleepChoices')}
        options={COMMON_HOURS.map((hours) => ({ value: hours, label: format.duration(hours * 3600) }))}
        value={minutes && minutes / 60}
        onChange={(hours) =>
          form.setValue('sleep', format.typed(hours), { shouldDirty: true, shouldValidate: true })
        }
      />
    </VStack>
  );
}
