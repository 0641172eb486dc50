import type { ReactElement, ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { birthYearLimit, plausibleLegCm } from '@/shared/domain/body';
import { LIMITS } from '@/shared/domain/limits';
import { SEXES } from '@/shared/domain/person.types';
import { numberProblem } from '@/shared/domain/typedNumber';
import { limitIn } from '@/shared/domain/units';
import { useToday } from '@/shared/hooks/useNow';
import { FormChoice, FormMeasure, FormNumber } from '@/shared/ui/form/controls';

import { readHeightCm, type PersonForm } from '../domain/personForm';
import { HeightField } from './HeightField';

interface Props {
  control: Control<PersonForm>;
}

/** `units` is a control that stands above the measures. */
export function BodyFields({ control, units }: Props & { units?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const year = Number(useToday().slice(0, 4));

  function checkLeg(leg: number, form: PersonForm): string | undefined {
    const heightCm = readHeightCm(form);
    if (heightCm === null || numberProblem(heightCm, LIMITS.heightCm)) return undefined;
    const unit = format.unit('length');
    const limit = limitIn(plausibleLegCm(heightCm), unit);
    return numberProblem(leg, limit)
      ? t('profile.legImplausible', {
          min: format.typed(limit.min),
          max: format.typed(limit.max),
          unit: unit.symbol,
        })
      : undefined;
  }

  return (
    <>
      <FormChoice
        control={control}
        name="sex"
        label={t('profile.sex')}
        options={SEXES.map((sex) => ({ value: sex, label: t(`common.sex.${sex}`) }))}
      />
      <FormNumber
        control={control}
        name="birthYear"
        label={t('profile.birthYear')}
        limit={birthYearLimit(year)}
      />
      {units}
      <FormMeasure
        control={control}
        name="weight"
        label={t('profile.weight')}
        quantity="weight"
        limit={LIMITS.weightKg}
      />
      <HeightField control={control} />
      <FormMeasure
        control={control}
        name="legLength"
        label={t('profile.legLength')}
        hint={t('profile.legHint')}
        quantity="length"
        optional
        limit={LIMITS.legLengthCm}
        check={checkLeg}
      />
    </>
  );
}

export function HeartRateFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormNumber
        control={control}
        name="hrMax"
        label={t('profile.hrMax')}
        hint={t('profile.hrMaxHint')}
        unit="bpm"
        optional
        limit={LIMITS.hrMax}
      />
      <FormNumber
        control={control}
        name="hrRest"
        label={t('profile.hrRest')}
        hint={t('profile.hrRestHint')}
        unit="bpm"
        optional
        limit={LIMITS.hrRest}
      />
    </>
  );
}
