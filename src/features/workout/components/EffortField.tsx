import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { effortColor, effortKey, RPE_LEVELS } from '@/shared/domain/effort';
import { AppText } from '@/shared/ui/AppText';
import { Field } from '@/shared/ui/form/TextField';
import { Icon } from '@/shared/ui/Icon';
import { Tappable } from '@/shared/ui/Tappable';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface LevelProps {
  rpe: number;
  selected: boolean;
  onPress(): void;
}

function Level({ rpe, selected, onPress }: LevelProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const color = palette[effortColor(rpe)];
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={`${rpe} ${t(effortKey(rpe))}`}
      onPress={onPress}
      style={[
        styles.level,
        // With 0 on a line of its own, each pair below shares a colour.
        rpe === 0 && styles.wholeLine,
        {
          borderColor: selected ? color : palette.inputBorder,
          backgroundColor: selected ? color : palette.surface,
        },
      ]}
    >
      <AppText kind="figure" color={selected ? 'ground' : effortColor(rpe)} centered style={styles.number}>
        {rpe}
      </AppText>
      <AppText kind="tag" color={selected ? 'ground' : 'ink'} style={styles.word}>
        {t(effortKey(rpe))}
      </AppText>
      {selected && <Icon icon={CircleCheck} color="ground" size={18} />}
    </Tappable>
  );
}

/** Every level in view with its word, and none chosen beforehand. */
export function EffortField<Form extends FieldValues>({ control }: { control: Control<Form> }): ReactElement {
  const { t } = useTranslation();
  const label = t('workout.effort.label');
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'rpe' as FieldPath<Form>,
    rules: { required: t('common.field.choose', { field: label }) },
  });
  return (
    <Field label={label} ref={ref} error={error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.levels}>
        {RPE_LEVELS.map((rpe) => (
          <Level key={rpe} rpe={rpe} selected={value === String(rpe)} onPress={() => onChange(String(rpe))} />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  level: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs + space.hair,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  wholeLine: { flexBasis: '100%' },
  number: { minWidth: space.xl },
  word: { flex: 1 },
});
