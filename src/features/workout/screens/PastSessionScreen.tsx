import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOwnerPhysiology } from '@/features/readiness';
import { useFormat } from '@/i18n';
import { LIMITS } from '@/shared/domain/limits';
import { KM } from '@/shared/domain/route';
import { SESSION_TYPES } from '@/shared/domain/session.types';
import { parseDecimal } from '@/shared/domain/typedNumber';
import { useToday } from '@/shared/hooks/useNow';
import { Choices } from '@/shared/ui/Choices';
import { FormChoice, FormMeasure, FormNumber } from '@/shared/ui/form/controls';
import { FormScreen } from '@/shared/ui/form/FormScreen';
import { VStack } from '@/shared/ui/layout';
import { showToast } from '@/shared/ui/toast';

import { EffortField } from '../components/EffortField';
import { NotesField } from '../components/NotesField';
import { StartFields } from '../components/StartFields';
import { EMPTY_DEBRIEF, readDebrief } from '../domain/debriefForm';
import { isRun, pastRecording, type PastForm } from '../domain/pastForm';
import { sessionOf } from '../domain/recording';
import { useSaveSession } from '../hooks/mutations';

const USUAL_MINUTES = ['30', '45', '60', '90', '120'];

export function PastSessionScreen(): ReactElement {
  const { t } = useTranslation();
  const unit = useFormat().unit('distance');
  const today = useToday();
  const physiology = useOwnerPhysiology();
  const { write } = useSaveSession();
  const [id] = useState(randomUUID);
  const form = useForm<PastForm>({
    defaultValues: { ...EMPTY_DEBRIEF, type: '', day: today, date: '', time: '' },
  });
  const { control } = form;
  const [type, minutes] = useWatch({ control, name: ['type', 'minutes'] });

  // A text field with an error takes focus and scrolls into view. A choice cannot, and may be off screen.
  const { errors, submitCount } = useFormState({ control });
  const unchosen = (errors.type ?? errors.rpe)?.message;
  useEffect(() => {
    if (unchosen) showToast(unchosen, 'low');
  }, [unchosen, submitCount]);

  function choose(field: 'day' | 'minutes', value: string): void {
    form.setValue(field, value, { shouldDirty: true, shouldValidate: true });
    form.clearErrors('time');
  }

  function checkSpeed(distance: number, values: PastForm): string | undefined {
    const hours = (parseDecimal(values.minutes) ?? Infinity) / 60;
    return (distance * unit.size) / KM / hours > LIMITS.treadmillKmh.max
      ? t('workout.past.tooFast')
      : undefined;
  }

  async function save(values: PastForm): Promise<boolean> {
    if (!physiology) return false;
    const debrief = readDebrief(isRun(values.type) ? values : { ...values, distance: '' }, unit);
    return write(sessionOf(pastRecording(id, values, Date.now()), debrief, physiology));
  }

  return (
    <FormScreen
      form={form}
      title={t('workout.past.title')}
      save={save}
      onSaved={() => router.replace(`/session/${id}?fresh=1`)}
    >
      <FormChoice
        control={control}
        name="type"
        label={t('workout.past.type')}
        options={SESSION_TYPES.map((value) => ({ value, label: t(`common.sessionType.${value}`) }))}
      />
      <VStack gap="sm">
        <FormNumber
          control={control}
          name="minutes"
          label={t('workout.duration')}
          unit={t('workout.minutes')}
          limit={LIMITS.sessionMin}
        />
        <Choices
          label={t('workout.past.usualDurations')}
          options={USUAL_MINUTES.map((value) => ({ value, label: value }))}
          value={minutes}
          onChange={(value) => choose('minutes', value)}
        />
      </VStack>
      {isRun(type) && (
        <FormMeasure
          control={control}
          name="distance"
          label={t('workout.distance')}
          quantity="distance"
          limit={LIMITS.distanceM}
          check={checkSpeed}
          optional
        />
      )}
      <StartFields control={control} today={today} onDay={(day) => choose('day', day)} />
      <EffortField control={control} />
      <NotesField control={control} />
    </FormScreen>
  );
}
