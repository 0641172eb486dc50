import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/i18n';
import { paceText } from '@/shared/presentation/clockText';
import { KM, type Split } from '@/shared/domain/route';
import { useWide } from '@/shared/hooks/useWide';
import { HStack } from '@/shared/ui/layout';

import { Readout } from './Readout';

interface Props {
  whole: Split;
  /** The stretch that gives the pace right now. */
  current: Split | null;
}

export function RunFigures({ whole, current }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const size = useWide() ? 'large' : 'medium';
  return (
    <HStack style={styles.figures}>
      <Readout
        label={t('workout.distance')}
        value={format.number(whole.metres / KM, 2)}
        unit="km"
        size={size}
        style={styles.half}
      />
      <Readout
        label={t('workout.run.pace')}
        value={paceText(current?.seconds ?? 0, current?.metres ?? 0)}
        unit="/km"
        size={size}
        style={styles.half}
        note={t('workout.run.average', { pace: paceText(whole.seconds, whole.metres) })}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' }, half: { flex: 1 } });
