import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RATED_PREFIX, useImportedWorkout, useWorkoutPulse } from '@/features/health';
import { useOwnerPhysiology } from '@/features/readiness';
import { EffortField, sessionOf, useSaveSession } from '@/features/workout';
import { useFormat } from '@/i18n';
import { heldPulses } from '@/shared/domain/heartRate';
import { sum } from '@/shared/domain/numbers';
import { SESSION_TYPES, type SessionType } from '@/shared/domain/session.types';
import type { ImportedWorkout } from '@/shared/domain/wellness.types';
import { joined } from '@/shared/presentation/joined';
import { FormChoice } from '@/shared/ui/form/controls';
import { FormScreen } from '@/shared/ui/form/FormScreen';
import { LoadedRecord } from '@/shared/ui/Loaded';
import { Notice } from '@/shared/ui/Notice';
import { showToast } from '@/shared/ui/toast';

interface Rating {
  type: SessionType | '';
  rpe: string;
}

/** Turns another app's workout into a session over the same minutes, which then takes its place in the load. */
export function RateWorkoutScreen(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return (
    <LoadedRecord query={useImportedWorkout(id)}>
      {(workout) => <RatingForm workout={workout} />}
    </LoadedRecord>
  );
}

function RatingForm({ workout }: { workout: ImportedWorkout }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const physiology = useOwnerPhysiology();
  const pulse = useWorkoutPulse(workout);
  const { write } = useSaveSession();
  const [id] = useState(() => RATED_PREFIX + randomUUID());
  const form = useForm<Rating>({ defaultValues: { type: workout.type ?? '', rpe: '' } });
  const { startedAt, day, utcOffsetMin } = workout;
  const durationMs = workout.endedAt - startedAt;
  const pulseMs = sum(heldPulses(pulse ?? [], durationMs).map(({ from, to }) => to - from));
  const state = pulse === undefined ? 'reading' : pulse === null ? 'failed' : pulseMs ? 'found' : 'none';

  async function save({ type, rpe }: Rating): Promise<boolean> {
    if (state === 'reading') showToast(t('health.rate.pulse.reading'), 'info');
    if (!physiology || !type || state === 'reading') return false;
    const recording = {
      id,
      type,
      startedAt,
      day,
      utcOffsetMin,
      durationMs,
      hrSource: 'watch' as const,
      hrSamples: pulse ?? [],
    };
    const session = sessionOf(recording, { rpe: Number(rpe), notes: null, typedDistanceM: null }, physiology);
    return write({ ...session, healthExported: true });
  }

  return (
    <FormScreen
      form={form}
      eyebrow={workout.sourceName}
      title={t('health.rate.title')}
      subtitle={joined([format.day(day), format.time(workout), format.duration(durationMs / 1000)])}
      save={save}
      onSaved={() => router.replace(`/session/${id}?fresh=1`)}
    >
      <Notice
        icon={HeartPulse}
        tone={state === 'found' ? 'good' : state === 'failed' ? 'fair' : 'info'}
        message={
          state === 'found'
            ? t('health.rate.pulse.found', { time: format.duration(pulseMs / 1000) })
            : t(`health.rate.pulse.${state}`)
        }
      />
      <FormChoice
        control={form.control}
        name="type"
        label={t('health.rate.type')}
        options={SESSION_TYPES.map((value) => ({ value, label: t(`common.sessionType.${value}`) }))}
      />
      <EffortField control={form.control} />
    </FormScreen>
  );
}
