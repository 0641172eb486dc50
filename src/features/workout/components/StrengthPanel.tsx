import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormat } from '@/i18n';
import { buzz } from '@/native/cues';
import { sum } from '@/shared/domain/numbers';
import type { StrengthSet } from '@/shared/domain/session.types';
import { byExercise, findExercise, volumeKg } from '@/shared/domain/strength';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { StatGrid } from '@/shared/ui/StatGrid';

import { usePastExercises } from '../hooks/usePastExercises';
import type { Workout } from '../store/workout.store';
import { ExerciseCard } from './ExerciseCard';
import { SetSheet } from './SetSheet';

export function StrengthPanel({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const sets = useStore(workout.store, (state) => state.strengthSets);
  const past = usePastExercises();
  /** The place of the set in the sheet. One past the last adds sets. */
  const [place, setPlace] = useState<number | null>(null);
  const exercises = byExercise(sets);

  function put(index: number, changed: StrengthSet[]): void {
    buzz('tick');
    workout.setSets([...sets.slice(0, index), ...changed, ...sets.slice(index + 1)]);
  }

  const add = (
    <Button icon={Plus} label={t('workout.strength.addExercise')} onPress={() => setPlace(sets.length)} />
  );
  return (
    <>
      {sets.length ? (
        <>
          <StatGrid
            columns={3}
            stats={[
              { label: t('workout.strength.sets'), value: format.number(sets.length) },
              { label: t('workout.strength.reps'), value: format.number(sum(sets.map(({ reps }) => reps))) },
              { label: t('workout.strength.volume'), value: format.number(volumeKg(sets)), unit: 'kg' },
            ]}
          />
          {add}
          {[...exercises].reverse().map((exercise) => (
            <ExerciseCard
              key={exercise.name}
              exercise={exercise}
              lastTime={findExercise(past, exercise.name)}
              onEdit={setPlace}
              onRepeat={(index) => put(sets.length, [sets[index]])}
            />
          ))}
        </>
      ) : (
        <EmptyState
          icon={Dumbbell}
          title={t('workout.strength.empty.title')}
          message={t('workout.strength.empty.message')}
        >
          {add}
        </EmptyState>
      )}
      {place !== null && (
        <SetSheet
          known={[...exercises, ...past]}
          editing={sets[place]}
          onSubmit={(changed) => put(place, changed)}
          onClose={() => setPlace(null)}
        />
      )}
    </>
  );
}
