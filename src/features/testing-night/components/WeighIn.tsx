import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { LIMITS } from '@/shared/domain/limits';
import type { Athlete } from '@/shared/domain/person.types';
import { parseDecimal } from '@/shared/domain/typedNumber';
import { fromUnit } from '@/shared/domain/units';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { Button } from '@/shared/ui/Button';
import { FormMeasure } from '@/shared/ui/form/controls';
import { UnsavedSheet } from '@/shared/ui/form/UnsavedSheet';
import { Screen } from '@/shared/ui/Screen';

import { useSaveWeights } from '../hooks/mutations';

interface Props {
  athletes: Athlete[];
  onBack(): void;
  onNext(): void;
}

export function WeighIn({ athletes, onBack, onNext }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { write, writing } = useSaveWeights();
  const { control, handleSubmit } = useForm({
    defaultValues: { weights: athletes.map(({ weightKg }) => format.amount('weight', weightKg)) },
  });
  const guard = useLeaveGuard(useFormState({ control }).isDirty);

  const saveThen = (go: () => void) =>
    handleSubmit(async ({ weights }) => {
      const changed = athletes.flatMap(({ id, weightKg: was }, at) => {
        const weightKg = fromUnit(Number(parseDecimal(weights[at])), format.unit('weight'), was);
        return weightKg === was ? [] : { id, weightKg };
      });
      if (!changed.length || (await write(changed))) go();
    });

  return (
    <Screen
      back={saveThen(onBack)}
      width="form"
      eyebrow={t('club.night.title')}
      title={t('club.night.weights')}
      subtitle={t('club.night.weightsHint')}
      footer={<Button label={t('club.night.start')} busy={writing} onPress={saveThen(onNext)} />}
    >
      {athletes.map(({ id, alias }, at) => (
        <FormMeasure
          key={id}
          control={control}
          name={`weights.${at}`}
          label={alias}
          quantity="weight"
          limit={LIMITS.weightKg}
          selectTextOnFocus
        />
      ))}
      <UnsavedSheet guard={guard} />
    </Screen>
  );
}
