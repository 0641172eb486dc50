import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import type { StrengthSet } from '@/shared/domain/session.types';
import { byExercise, findExercise, totalReps, volumeKg, type Exercise } from '@/shared/domain/strength';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { StatGrid } from '@/shared/ui/StatGrid';

import { usePastLifts } from '../../hooks/queries';
import { ExerciseCard } from './ExerciseCard';
import { SetSheet } from './SetSheet';

interface Props {
  sets: StrengthSet[];
  onChange(sets: StrengthSet[]): void;
  /** While training, a repeated session is a plan, and each set counts only once it is ticked off. */
  live?: boolean;
  /** "Last time" is no later than this instant. */
  until?: number;
}

export function SetsEditor({ sets, onChange, live, until }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const past = usePastLifts(until);
  const [plan, setPlan] = useState<Exercise[]>([]);
  /** A place one past the last adds sets. */
  const [sheet, setSheet] = useState<{ place: number; initial?: StrengthSet } | null>(null);

  const done = byExercise(sets);
  const unplanned = done.filter(({ name }) => !findExercise(plan, name));
  const cards = [
    // While training, the newest is nearest to the thumb that added it.
    ...(live ? [...unplanned].reverse() : unplanned),
    ...plan.map(({ name }) => findExercise(done, name) ?? { name, sets: [] }),
  ];
  const put = (place: number, changed: StrengthSet[]): void =>
    onChange([...sets.slice(0, place), ...changed, ...sets.slice(place + 1)]);

  const buttons = (
    <>
      <Button
        kind={live ? 'primary' : 'secondary'}
        icon={Plus}
        label={t('workout.strength.addExercise')}
        onPress={() => setSheet({ place: sets.length })}
      />
      {!cards.length && past.lastSession.length > 0 && (
        <Button
          kind="secondary"
          icon={Repeat}
          label={t('workout.strength.repeatLast')}
          onPress={() => (live ? setPlan(byExercise(past.lastSession)) : onChange(past.lastSession))}
        />
      )}
    </>
  );

  return (
    <>
      {cards.length > 0 && (
        <StatGrid
          columns={3}
          stats={[
            { label: t('workout.strength.sets'), value: format.number(sets.length) },
            { label: t('workout.strength.reps'), value: format.number(totalReps(sets)) },
            {
              label: t('workout.strength.volume'),
              value: format.amount('weight', volumeKg(sets), 0),
              unit: format.unit('weight').symbol,
            },
          ]}
        />
      )}
      {live && !cards.length ? (
        <EmptyState
          icon={Dumbbell}
          title={t('workout.strength.empty.title')}
          message={t('workout.strength.empty.message')}
        >
          {buttons}
        </EmptyState>
      ) : (
        buttons
      )}
      {cards.map((exercise) => (
        <ExerciseCard
          key={exercise.name}
          exercise={exercise}
          lastTime={findExercise(past.exercises, exercise.name)}
          planned={findExercise(plan, exercise.name)?.sets[exercise.sets.length]}
          onEdit={(initial) => setSheet({ place: sets.indexOf(initial), initial })}
          onAdd={(set) => put(sets.length, [set])}
          onAddOther={(initial) => setSheet({ place: sets.length, initial })}
        />
      ))}
      {sheet && (
        <SetSheet
          known={[...done, ...past.exercises]}
          initial={sheet.initial}
          adding={sheet.place === sets.length}
          onSubmit={(changed) => put(sheet.place, changed)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
