import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import type { StrengthSet } from '@/shared/domain/session.types';
import type { Exercise } from '@/shared/domain/strength';
import { setText } from '@/shared/presentation/setText';
import { AppText } from '@/shared/ui/AppText';
import { Button, IconButton } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Card, HStack } from '@/shared/ui/layout';
import { openExercise } from '@/shared/ui/openExercise';
import { Tappable } from '@/shared/ui/Tappable';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  exercise: Exercise;
  lastTime?: Exercise;
  /** The set that came next in the session being repeated. */
  planned?: StrengthSet;
  onEdit(set: StrengthSet): void;
  onAdd(set: StrengthSet): void;
  /** Asks for a set that starts from this one. */
  onAddOther(set: StrengthSet): void;
}

export function ExerciseCard({
  exercise: { name, sets },
  lastTime,
  planned,
  onEdit,
  onAdd,
  onAddOther,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const textOf = (set: StrengthSet): string => setText(set, t, format);
  const next = planned ?? sets[sets.length - 1];

  return (
    <Card
      title={name}
      action={
        lastTime && (
          <IconButton
            icon={ChartLine}
            label={t('common.exerciseHistory', { name })}
            onPress={() => openExercise(name)}
          />
        )
      }
    >
      {lastTime && (
        <AppText kind="caption">
          {t('workout.strength.lastTime', { sets: lastTime.sets.map(textOf).join(' · ') })}
        </AppText>
      )}
      {sets.length > 0 && (
        <View>
          {sets.map((set, place) => {
            const number = t('workout.strength.set', { n: place + 1 });
            return (
              <Tappable
                key={place}
                aria-label={`${t('common.edit')}: ${name}, ${number}, ${textOf(set)}`}
                onPress={() => onEdit(set)}
                style={[styles.set, { borderColor: palette.hairline }]}
              >
                <AppText kind="subtitle">{number}</AppText>
                <AppText kind="button" style={styles.figures}>
                  {textOf(set)}
                </AppText>
                <Icon icon={Pencil} color="secondary" size={18} />
              </Tappable>
            );
          })}
        </View>
      )}
      <HStack>
        <Button
          kind="secondary"
          icon={planned ? Check : Repeat}
          label={planned ? t('workout.strength.did', { set: textOf(planned) }) : t('workout.strength.repeat')}
          onPress={() => onAdd({ ...next })}
          style={styles.grow}
        />
        <IconButton
          icon={Plus}
          label={t('workout.strength.otherSet', { name })}
          onPress={() => onAddOther(next)}
        />
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  set: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderTopWidth: 1 },
  figures: { flex: 1, textAlign: 'right' },
  grow: { flex: 1 },
});
