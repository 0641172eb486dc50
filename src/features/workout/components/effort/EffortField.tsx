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
  compact: boolean;
  onPress(): void;
}

function Level({ rpe, selected, compact, onPress }: LevelProps): ReactElement {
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
        compact ? styles.compact : rpe === 0 && styles.wholeLine,
        {
          borderColor: selected ? color : palette.inputBorder,
          backgroundColor: selected ? color : palette.surface,
        },
      ]}
    >
      <AppText kind="figure" color={selected ? 'ground' : effortColor(rpe)} centered style={styles.number}>
        {rpe}
      </AppText>
      {!compact && (
        <AppText kind="tag" color={selected ? 'ground' : 'ink'} style={styles.word}>
          {t(effortKey(rpe))}
        </AppText>
      )}
      {selected && !compact && <Icon icon={CircleCheck} color="ground" size={18} />}
    </Tappable>
  );
}

interface Props<Form extends FieldValues> {
  control: Control<Form>;
  name?: FieldPath<Form>;
  /** Names one part of a class. Its scale is compact, so that several fit in one sheet. */
  part?: string;
}

/** Every level in view with its word, and none chosen beforehand. */
export function EffortField<Form extends FieldValues>({
  control,
  name = 'rpe' as FieldPath<Form>,
  part,
}: Props<Form>): ReactElement {
  const { t } = useTranslation();
  const label = part ?? t('workout.effort.label');
  const compact = part !== undefined;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { required: t('common.field.choose', { field: label }) } });
  const word = value ? t(effortKey(Number(value))) : t('workout.effort.scale');
  return (
    <Field label={label} hint={compact ? word : undefined} ref={ref} error={error?.message}>
      <View role="radiogroup" aria-label={label} style={[styles.levels, compact && styles.tight]}>
        {RPE_LEVELS.map((rpe) => (
          <Level
            key={rpe}
            rpe={rpe}
            compact={compact}
            selected={value === String(rpe)}
            onPress={() => onChange(String(rpe))}
          />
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
  compact: { flexBasis: '15.9%', flexGrow: 0, justifyContent: 'center', paddingHorizontal: 0 },
  tight: { gap: space.hair },
  number: { minWidth: space.xl },
  word: { flex: 1 },
});
