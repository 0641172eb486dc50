import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { shiftDay } from '@/shared/domain/day';
import { LIMITS } from '@/shared/domain/limits';
import { HRV_KINDS, type HrvKind } from '@/shared/domain/wellness.types';
import { FormChoice, FormMeasure, FormNumber } from '@/shared/ui/form/controls';
import { FormScreen } from '@/shared/ui/form/FormScreen';
import { Row } from '@/shared/ui/Row';

import { SleepField } from '../components/SleepField';
import { SoreField } from '../components/SoreField';
import { StrapMeasurement } from '../components/StrapMeasurement';
import { WithDay } from '../components/WithDay';
import { findDay } from '../domain/calendar';
import { checkInForm, readCheckIn, type CheckInForm } from '../domain/checkInForm';
import { NO_MORNING } from '../domain/mornings';
import type { Readiness, ReadinessDay, ReadingSource } from '../domain/readiness.types';
import { useSaveCheckIn } from '../hooks/mutations';
import { readMetric, type Metric } from '../presentation/statusSeries';
import { metricText } from '../presentation/wording';

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

const lastHrvKind = ({ days }: Readiness): HrvKind =>
  days.reduce<HrvKind>((kind, day) => day.hrvKind ?? kind, 'rmssd');

export function CheckInScreen(): ReactElement {
  return <WithDay>{(day, readiness) => <CheckIn day={day} readiness={readiness} />}</WithDay>;
}

function CheckIn({ day, readiness }: { day: ReadinessDay; readiness: Readiness }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { write } = useSaveCheckIn(day.day);
  const weightUnit = format.unit('weight');
  const dayBefore = findDay(readiness.days, shiftDay(day.day, -1)) ?? NO_MORNING;
  const [measurable] = useState(day.day === readiness.today.day);
  const form = useForm<CheckInForm>({
    defaultValues: checkInForm(day, lastHrvKind(readiness), weightUnit, format.typed),
  });
  const { control, setValue } = form;
  const [hrv, unwell, sore] = useWatch({ control, name: ['hrv', 'unwell', 'sore'] });

  function healthHint(metric: Metric, source: ReadingSource): string | undefined {
    const { value } = readMetric(metric, day);
    if (value === null || source !== 'health') return undefined;
    return t('readiness.checkIn.fromHealth', { value: metricText(metric, value, format) });
  }

  function takeMeasured(restingHr: number, hrvMs: number | null): void {
    setValue('restingHr', format.typed(restingHr), AS_TYPED);
    if (hrvMs === null) return;
    setValue('hrv', format.typed(hrvMs), AS_TYPED);
    setValue('hrvKind', 'rmssd', AS_TYPED);
  }

  return (
    <FormScreen
      form={form}
      save={(values) => write(readCheckIn(values, day, dayBefore, weightUnit))}
      eyebrow={format.day(day.day, 'heading')}
      title={t('readiness.today.checkIn')}
    >
      <SleepField form={form} healthHint={healthHint('sleep', day.sleepFrom)} />
      <FormNumber
        control={control}
        name="restingHr"
        label={t('readiness.metric.restingHr')}
        unit="bpm"
        optional
        limit={LIMITS.restingHr}
        hint={healthHint('restingHr', day.restingHrFrom) ?? t('readiness.checkIn.restingHint')}
      />
      <FormNumber
        control={control}
        name="hrv"
        label={t('readiness.metric.hrv')}
        unit="ms"
        optional
        limit={LIMITS.hrvMs}
        hint={healthHint('hrv', day.hrvFrom) ?? t('readiness.checkIn.hrvHint')}
      />
      {hrv.trim() !== '' && (
        <FormChoice
          control={control}
          name="hrvKind"
          label={t('readiness.checkIn.hrvKind')}
          hint={t('readiness.checkIn.hrvKindHint')}
          options={HRV_KINDS.map((kind) => ({ value: kind, label: kind.toUpperCase() }))}
        />
      )}
      {measurable && <StrapMeasurement onMeasured={takeMeasured} />}
      <FormMeasure
        control={control}
        name="weight"
        quantity="weight"
        label={t('readiness.metric.weight')}
        optional
        limit={LIMITS.weightKg}
        hint={t('readiness.checkIn.weightHint')}
      />
      <SoreField areas={sore} onChange={(areas) => setValue('sore', areas, AS_TYPED)} />
      <Row
        icon={Thermometer}
        tone="fair"
        title={t('readiness.checkIn.unwell')}
        detail={t('readiness.checkIn.unwellDetail')}
        checkbox
        selected={unwell}
        onPress={() => setValue('unwell', !unwell, AS_TYPED)}
      />
    </FormScreen>
  );
}
