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
import { FormMeasure, FormNumber, FormSeconds, FormText } from '@/shared/ui/form/controls';
import { FormSheet } from '@/shared/ui/form/FormSheet';
import { HStack } from '@/shared/ui/layout';

import { fieldsOf, LOAD_KINDS, MEASURES, setOf, type SetFields } from '../../domain/setForm';

const STAPLES = [
  'squat',
  'deadlift',
  'lunge',
  'plank',
  'boxJump',
  'benchPress',
  'pullUp',
  'pushUp',
  'dip',
] as const;
const SUGGESTIONS = 12;

interface Props {
  /** This session's exercises, then earlier ones. */
  known: Exercise[];
  /** The set to change, or with `adding` the one to start from. */
  initial?: StrengthSet;
  adding: boolean;
  /** No sets removes the one being changed. */
  onSubmit(sets: StrengthSet[]): void;
  onClose(): void;
}

export function SetSheet({ known, initial, adding, onSubmit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = format.unit('weight');
  const form = useForm({
    defaultValues: { exercise: initial?.exercise ?? '', sets: '1', ...fieldsOf(initial, unit, format.typed) },
  });
  const { control } = form;
  const [typed, measure, loadKind] = useWatch({ control, name: ['exercise', 'measure', 'loadKind'] });
  const names = [
    ...known.map(({ name }) => name),
    ...STAPLES.map((key) => t(`workout.strength.staples.${key}`)),
  ];
  const suggestions = suggestNames(names, typed).slice(0, SUGGESTIONS);

  function lastTopSet(name: string): StrengthSet | undefined {
    const last = findExercise(known, name);
    return last && topSet(last.sets);
  }

  /** Fills in last time's figures, but never over ones that the athlete gave. */
  function prefill(name: string): void {
    if (initial) return;
    const fields = fieldsOf(lastTopSet(name), unit, format.typed);
    if (name === t('workout.strength.staples.plank')) fields.measure = 'hold';
    for (const field of Object.keys(fields) as (keyof SetFields)[]) {
      if (!form.getFieldState(field).isDirty) form.setValue(field, fields[field]);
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

  const number = { control, selectTextOnFocus: true };
  return (
    <FormSheet
      form={form}
      title={t(adding ? 'workout.strength.addExercise' : 'workout.strength.editSet')}
      submitLabel={t(adding ? 'workout.strength.add' : 'common.done')}
      onClose={onClose}
      onSubmit={(values) => {
        const set = setOf(
          exerciseName(known, values.exercise),
          values,
          unit,
          initial ?? lastTopSet(values.exercise),
        );
        onSubmit(Array.from({ length: parseDecimal(values.sets) ?? 1 }, () => ({ ...set })));
      }}
    >
      <FormText
        control={control}
        name="exercise"
        label={t('workout.strength.exercise')}
        max={TEXT_LIMITS.exercise}
        onChange={(event) => prefill(event.nativeEvent.text)}
      />
      {!initial && suggestions.length > 0 && (
        <Choices
          scroll
          label={t('workout.strength.suggestions')}
          options={suggestions.map((name) => ({ value: name, label: name }))}
          value={typed}
          onChange={choose}
        />
      )}
      <Choices
        label={t('workout.strength.measure')}
        options={MEASURES.map((value) => ({ value, label: t(`workout.strength.${value}`) }))}
        value={measure}
        onChange={(value) => form.setValue('measure', value, { shouldDirty: true })}
      />
      <HStack style={styles.pair}>
        {adding && (
          <View style={styles.half}>
            <FormNumber
              {...number}
              name="sets"
              label={t('workout.strength.sets')}
              limit={LIMITS.setsAtOnce}
            />
          </View>
        )}
        <View style={styles.half}>
          {measure === 'hold' ? (
            <FormSeconds {...number} name="hold" label={t('workout.strength.hold')} limit={LIMITS.holdSec} />
          ) : (
            <FormNumber {...number} name="reps" label={t('workout.strength.reps')} limit={LIMITS.reps} />
          )}
        </View>
      </HStack>
      <Choices
        label={t('workout.strength.loadKind')}
        options={LOAD_KINDS.map((value) => ({ value, label: t(`workout.strength.loadKinds.${value}`) }))}
        value={loadKind}
        onChange={(value) => form.setValue('loadKind', value, { shouldDirty: true })}
      />
      <FormMeasure
        {...number}
        name="load"
        label={t('workout.strength.load')}
        hint={t(`workout.strength.loadHints.${loadKind}`)}
        quantity="weight"
        limit={LIMITS.liftKg}
        optional
      />
      {!adding && <Button kind="quiet" icon={Trash} label={t('workout.strength.remove')} onPress={remove} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });
