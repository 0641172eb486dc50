import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/shared/domain/limits';
import { SEXES } from '@/shared/domain/person.types';
import { numberProblem, parseDecimal } from '@/shared/domain/typedNumber';
import { useToday } from '@/shared/hooks/useNow';
import { FormChoice, FormNumber } from '@/shared/ui/form/controls';

import { birthYearLimit, plausibleLegCm, type PersonForm } from '../domain/personForm';

interface Props {
  control: Control<PersonForm>;
}

export function BodyFields({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const year = Number(useToday().slice(0, 4));

  function checkLeg(legCm: number, form: PersonForm): string | undefined {
    const heightCm = parseDecimal(form.heightCm);
    if (heightCm === null || numberProblem(heightCm, LIMITS.heightCm)) return undefined;
    const limit = plausibleLegCm(heightCm);
    return numberProblem(legCm, limit)
      ? t('profile.legImplausible', { min: limit.min, max: limit.max })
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
      <FormNumber
        control={control}
        name="weightKg"
        label={t('profile.weight')}
        unit="kg"
        limit={LIMITS.weightKg}
      />
      <FormNumber
        control={control}
        name="heightCm"
        label={t('profile.height')}
        unit="cm"
        limit={LIMITS.heightCm}
      />
      <FormNumber
        control={control}
        name="legLengthCm"
        label={t('profile.legLength')}
        hint={t('profile.legHint')}
        unit="cm"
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
