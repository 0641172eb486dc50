import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { LIMITS } from '@/shared/domain/limits';
import { numberProblem } from '@/shared/domain/typedNumber';
import { FOOT_IN, fromUnit, limitIn } from '@/shared/domain/units';
import { FormMeasure, FormNumber } from '@/shared/ui/form/controls';
import { HStack } from '@/shared/ui/layout';

import { readHeightCm, type PersonForm } from '../domain/personForm';

// Whole feet only: people write 5.9 for 5 ft 9 in, which is two inches less than 5.9 ft.
const FEET = { min: 2, max: 7, whole: true };
const INCHES = { min: 0, max: FOOT_IN - 0.1 };

/** Centimetres in one field, or feet and inches in two. */
export function HeightField({ control }: { control: Control<PersonForm> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const label = t('profile.height');
  if (format.units === 'metric')
    return (
      <FormMeasure control={control} name="height" label={label} quantity="length" limit={LIMITS.heightCm} />
    );

  function checkSum(_feet: number, form: PersonForm): string | undefined {
    const inch = format.unit('length');
    const { min, max } = limitIn(LIMITS.heightCm, inch);
    const [from, to] = [min, max].map((inches) => format.stature(fromUnit(inches, inch)));
    return numberProblem(readHeightCm(form), LIMITS.heightCm)
      ? t('common.field.outOfRange', { field: label, min: from, max: to })
      : undefined;
  }

  return (
    <HStack style={styles.pair}>
      <View style={styles.half}>
        <FormNumber control={control} name="height" label={label} unit="ft" limit={FEET} check={checkSum} />
      </View>
      <View style={styles.half}>
        <FormNumber
          control={control}
          name="inches"
          label={t('profile.inches')}
          unit="in"
          optional
          limit={INCHES}
        />
      </View>
    </HStack>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });
