import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@/shared/domain/limits';
import { AppText } from '@/shared/ui/AppText';
import { IconButton } from '@/shared/ui/Button';
import { NumberSheet } from '@/shared/ui/form/NumberSheet';
import { Icon } from '@/shared/ui/Icon';
import { Tappable } from '@/shared/ui/Tappable';
import { space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  name: string;
  /** When it was last practised. */
  detail?: string;
  /** 0 while it is not ticked. */
  repeats: number;
  onChange(repeats: number): void;
}

export function PracticeRow({ name, detail, repeats, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [typing, setTyping] = useState(false);
  const ticked = repeats > 0;
  const label = t('workout.practice.repeats');
  return (
    <View style={[styles.row, { borderColor: palette.hairline }]}>
      <Tappable
        role="checkbox"
        aria-checked={ticked}
        onPress={() => onChange(Number(!ticked))}
        style={styles.tick}
      >
        <Icon icon={ticked ? SquareCheck : Square} color={ticked ? 'accent' : 'secondary'} />
        <View style={styles.text}>
          <AppText kind="label">{name}</AppText>
          {detail && !ticked ? <AppText kind="caption">{detail}</AppText> : null}
        </View>
      </Tappable>
      {ticked && (
        <>
          <IconButton
            repeats
            icon={Minus}
            label={t('workout.practice.fewer', { name })}
            onPress={() => onChange(repeats - 1)}
          />
          <Tappable
            aria-label={`${label}, ${name}: ${repeats}`}
            onPress={() => setTyping(true)}
            style={styles.count}
          >
            <AppText kind="button" color="accent">{`×${repeats}`}</AppText>
          </Tappable>
          <IconButton
            repeats
            icon={Plus}
            label={t('workout.practice.more', { name })}
            disabled={repeats >= LIMITS.repeats.max}
            onPress={() => onChange(repeats + 1)}
          />
        </>
      )}
      {typing && (
        <NumberSheet
          title={name}
          label={label}
          limit={LIMITS.repeats}
          initial={repeats}
          onSubmit={onChange}
          onClose={() => setTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 54, borderTopWidth: 1 },
  tick: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs },
  text: { flex: 1 },
  count: { alignItems: 'center', justifyContent: 'center' },
});
