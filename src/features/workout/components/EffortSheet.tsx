import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useOwnerPhysiology } from '@/features/readiness';
import { useDistanceHint } from '@/features/run';
import { useFormat } from '@/i18n';
import { MINUTE_MS } from '@/shared/domain/day';
import { LIMITS } from '@/shared/domain/limits';
import { parseDecimal } from '@/shared/domain/typedNumber';
import type { LeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { Button } from '@/shared/ui/Button';
import { FormMeasure, FormNumber } from '@/shared/ui/form/controls';
import { Sheet } from '@/shared/ui/Sheet';

import { EMPTY_DEBRIEF, readDebrief } from '../domain/debriefForm';
import { sessionOf } from '../domain/recording';
import { useSaveSession } from '../hooks/mutations';
import { closeWorkout } from '../services/liveWorkout';
import type { Workout } from '../store/workout.store';
import { DiscardSheet } from './DiscardSheet';
import { EffortField } from './EffortField';
import { NotesField } from './NotesField';

/** From here on, the session was more likely left running than trained, and its length can be corrected. */
const LEFT_RUNNING_MIN = 240;

/** Shows once the session is finished. It stays mounted, so that Resume loses nothing that was typed. */
export function EffortSheet({ workout, guard }: { workout: Workout; guard: LeaveGuard }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const finishedMs = useStore(workout.store, (state) => state.finishedMs);
  const physiology = useOwnerPhysiology();
  const distanceHint = useDistanceHint();
  const { write, writing } = useSaveSession();
  const { control, handleSubmit } = useForm({ defaultValues: EMPTY_DEBRIEF });
  const minutes = Math.floor((finishedMs ?? 0) / MINUTE_MS);

  const save = handleSubmit(async (form) => {
    if (!physiology) return;
    const recording = workout.recording();
    const typedMin = parseDecimal(form.minutes);
    const durationMs = typedMin ? typedMin * MINUTE_MS : recording.durationMs;
    const session = sessionOf(
      { ...recording, durationMs },
      readDebrief(form, format.unit('distance')),
      physiology,
    );
    if (!(await write(session))) return;
    closeWorkout();
    guard.leave(() => router.replace(`/session/${session.id}?fresh=1`));
  });

  if (finishedMs === null) return <DiscardSheet guard={guard} />;
  return (
    <Sheet
      visible
      title={t('workout.effort.title')}
      message={`${t(`common.sessionType.${workout.type}`)} · ${format.duration(finishedMs / 1000)}`}
      onClose={() => writing || guard.ask()}
      footer={
        // Save lies where Finish was, so that a second tap on Finish undoes nothing.
        <>
          <Button
            kind="quiet"
            label={t('workout.effort.resume')}
            disabled={writing}
            onPress={workout.resume}
          />
          <Button label={t('workout.effort.save')} busy={writing || !physiology} onPress={save} />
        </>
      }
    >
      {minutes >= LEFT_RUNNING_MIN && (
        <FormNumber
          control={control}
          name="minutes"
          label={t('workout.duration')}
          hint={t('workout.effort.leftRunning')}
          unit={t('workout.minutes')}
          limit={{ ...LIMITS.sessionMin, max: Math.min(minutes, LIMITS.sessionMin.max) }}
          optional={minutes <= LIMITS.sessionMin.max}
        />
      )}
      {workout.run && (
        <FormMeasure
          control={control}
          name="distance"
          label={t('workout.distance')}
          hint={distanceHint(workout.run.type, workout.run.recording())}
          quantity="distance"
          limit={LIMITS.distanceM}
          optional
        />
      )}
      <EffortField control={control} />
      <NotesField control={control} />
      <DiscardSheet guard={guard} />
    </Sheet>
  );
}
