import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import type { StrengthSet } from '@/shared/domain/session.types';
import type { Exercise } from '@/shared/domain/strength';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Card } from '@/shared/ui/layout';
import { Tappable } from '@/shared/ui/Tappable';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  exercise: Exercise;
  lastTime?: Exercise;
  onEdit(index: number): void;
  onRepeat(index: number): void;
}

export function ExerciseCard({ exercise: { name, sets }, lastTime, onEdit, onRepeat }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const setText = ({ reps, kg }: StrengthSet): string =>
    kg ? `${reps} × ${format.typed(kg)} kg` : t('workout.strength.repCount', { count: reps });

  return (
    <Card title={name}>
      {lastTime && (
        <AppText kind="caption">
          {t('workout.strength.lastTime', { sets: lastTime.sets.map(setText).join(' · ') })}
        </AppText>
      )}
      <View>
        {sets.map((set, place) => {
          const number = t('workout.strength.set', { n: place + 1 });
          return (
            <Tappable
              key={set.index}
              aria-label={`${t('common.edit')}: ${name}, ${number}, ${setText(set)}`}
              onPress={() => onEdit(set.index)}
              style={[styles.set, { borderColor: palette.hairline }]}
            >
              <AppText kind="subtitle">{number}</AppText>
              <AppText kind="button" style={styles.figures}>
                {setText(set)}
              </AppText>
              <Icon icon={Pencil} color="secondary" size={18} />
            </Tappable>
          );
        })}
      </View>
      <Button
        kind="secondary"
        icon={Repeat}
        label={t('workout.strength.repeat')}
        onPress={() => onRepeat(sets[sets.length - 1].index)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  set: { flexDirection: 'row', alignItems: 'center', gap: space.md, borderTopWidth: 1 },
  figures: { flex: 1, textAlign: 'right' },
});
