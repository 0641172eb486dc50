import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import { LIMITS, TEXT_LIMITS } from '@/shared/domain/limits';
import type { StrengthSet } from '@/shared/domain/session.types';
import { exerciseName, findExercise, suggestNames, topSet, type Exercise } from '@/shared/domain/strength';
import { parseDecimal } from '@/shared/domain/typedNumber';
import { Button } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { FormNumber, FormText } from '@/shared/ui/form/controls';
import { HStack } from '@/shared/ui/layout';

import { FormSheet } from '@/shared/ui/form/FormSheet';

const STAPLES = ['squat', 'deadlift', 'lunge', 'boxJump', 'benchPress', 'pullUp', 'pushUp'] as const;
const SUGGESTIONS = 12;

interface Props {
  /** This session's exercises, then earlier ones. */
  known: Exercise[];
  /** The set to change. Without one, the form adds sets. */
  editing?: StrengthSet;
  /** No sets removes the one being changed. */
  onSubmit(sets: StrengthSet[]): void;
  onClose(): void;
}

export function SetSheet({ known, editing, onSubmit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const textOf = (set?: StrengthSet): { reps: string; kg: string } => ({
    reps: set ? format.typed(set.reps) : '',
    kg: set?.kg ? format.typed(set.kg) : '',
  });
  const form = useForm({
    defaultValues: { exercise: editing?.exercise ?? '', sets: '1', ...textOf(editing) },
  });
  const { control } = form;
  const typed = useWatch({ control, name: 'exercise' });
  const names = [
    ...known.map(({ name }) => name),
    ...STAPLES.map((key) => t(`workout.strength.staples.${key}`)),
  ];
  const suggestions = suggestNames(names, typed).slice(0, SUGGESTIONS);

  /** Fills in last time's numbers, but never over ones that the athlete typed. */
  function prefill(name: string): void {
    if (editing) return;
    const last = findExercise(known, name);
    const text = textOf(last && topSet(last));
    for (const field of ['reps', 'kg'] as const) {
      if (!form.getFieldState(field).isDirty) form.resetField(field, { defaultValue: text[field] });
    }
  }

  function choose(name: string): void {
    form.setValue('exercise', name, { shouldValidate: true });
    prefill(name);
  }

  function remove(): void {
    onSubmit([]);
    onClose();
  }

  return (
    <FormSheet
      form={form}
      title={t(editing ? 'workout.strength.editSet' : 'workout.strength.addExercise')}
      submitLabel={t(editing ? 'common.done' : 'workout.strength.add')}
      onClose={onClose}
      onSubmit={(values) => {
        const [sets, reps, kg] = [values.sets, values.reps, values.kg].map((text) => parseDecimal(text) ?? 0);
        const exercise = exerciseName(known, values.exercise);
        onSubmit(Array.from({ length: sets }, () => ({ exercise, reps, kg })));
      }}
    >
      <FormText
        control={control}
        name="exercise"
        label={t('workout.strength.exercise')}
        max={TEXT_LIMITS.exercise}
        onChange={(event) => prefill(event.nativeEvent.text)}
      />
      {!editing && suggestions.length > 0 && (
        <Choices
          scroll
          label={t('workout.strength.suggestions')}
          options={suggestions.map((name) => ({ value: name, label: name }))}
          value={typed}
          onChange={choose}
        />
      )}
      <HStack style={styles.pair}>
        {!editing && (
          <View style={styles.half}>
            <FormNumber
              control={control}
              name="sets"
              label={t('workout.strength.sets')}
              limit={LIMITS.setsAtOnce}
              selectTextOnFocus
            />
          </View>
        )}
        <View style={styles.half}>
          <FormNumber
            control={control}
            name="reps"
            label={t('workout.strength.reps')}
            limit={LIMITS.reps}
            selectTextOnFocus
          />
        </View>
      </HStack>
      <FormNumber
        control={control}
        name="kg"
        label={t('workout.strength.load')}
        hint={t('workout.strength.loadHint')}
        unit="kg"
        limit={LIMITS.liftKg}
        optional
        selectTextOnFocus
      />
      {editing && <Button kind="quiet" icon={Trash} label={t('workout.strength.remove')} onPress={remove} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });
