import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/features/profile';
import { useFormat } from '@/i18n';
import { LIMITS } from '@/shared/domain/limits';
import { parseDecimal } from '@/shared/domain/typedNumber';
import { fromUnit, inUnit } from '@/shared/domain/units';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { FormMeasure } from '@/shared/ui/form/controls';
import { Sheet } from '@/shared/ui/Sheet';

import type { ReadinessDay } from '../../domain/readiness.types';
import { weekMean } from '../../domain/trends';
import { SENIOR_CLASSES } from '../../domain/weightClass';
import { useSaveWeightClass } from '../../hooks/mutations';
import { metricText } from '../../presentation/wording';

/** States the week's mean weight beside the class limit, and gives no advice on it. For adults only. */
export function WeightClass({ days }: { days: readonly ReadinessDay[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { weightClassKg: limit } = useProfile();
  const [editing, setEditing] = useState(false);
  const average = weekMean(days, days.length - 1, ({ weightKg }) => weightKg);
  const unit = format.unit('weight');
  return (
    <>
      {limit ? (
        <AppText kind="label">
          {t('readiness.weightClass.line', { limit: format.measure('weight', limit) })}
        </AppText>
      ) : null}
      {limit && average ? (
        <AppText kind="caption">
          {t('readiness.weightClass.against', {
            average: metricText('weight', average, format),
            difference: `${format.signed((average - limit) / unit.size, 1)} ${unit.symbol}`,
          })}
        </AppText>
      ) : null}
      <Button
        kind="quiet"
        label={t(limit ? 'readiness.weightClass.change' : 'readiness.weightClass.set')}
        onPress={() => setEditing(true)}
      />
      {editing && <ClassSheet onClose={() => setEditing(false)} />}
    </>
  );
}

function ClassSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const profile = useProfile();
  const { write, writing } = useSaveWeightClass(profile);
  const { weightClassKg: was } = profile;
  const classes = SENIOR_CLASSES[profile.sex];
  const unit = format.unit('weight');
  const { control, setValue, handleSubmit } = useForm({
    defaultValues: { limit: was ? format.amount('weight', was) : '' },
  });
  const typed = parseDecimal(useWatch({ control, name: 'limit' }));
  const senior = classes.find((kg) => inUnit(kg, unit) === typed) ?? null;
  const save = handleSubmit(
    async () => (await write(typed && (senior ?? fromUnit(typed, unit, was)))) && onClose(),
  );

  return (
    <Sheet
      visible
      title={t('readiness.weightClass.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.save')} busy={writing} onPress={save} />
          <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Choices
        label={t('readiness.weightClass.title')}
        options={classes.map((kg) => ({ value: kg, label: `−${kg} kg` }))}
        value={senior}
        onChange={(kg) => setValue('limit', format.amount('weight', kg), { shouldValidate: true })}
      />
      <FormMeasure
        control={control}
        name="limit"
        quantity="weight"
        label={t('readiness.weightClass.limit')}
        hint={t('readiness.weightClass.hint')}
        limit={LIMITS.weightKg}
        optional
      />
    </Sheet>
  );
}
