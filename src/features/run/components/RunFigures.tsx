import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/i18n';
import type { Split } from '@/shared/domain/splits';
import { useWide } from '@/shared/hooks/useWide';
import { clockText, paceText } from '@/shared/presentation/clockText';
import { HStack } from '@/shared/ui/layout';
import { Readout } from '@/shared/ui/Readout';

interface Props {
  metres: number;
  movingSec: number;
  /** The stretches that give the average pace, and the pace right now. */
  average: Split;
  current: Split | null;
}

export function RunFigures({ metres, movingSec, average, current }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = format.unit('distance');
  const size = useWide() ? 'large' : 'medium';
  return (
    <HStack style={styles.figures}>
      <Readout
        label={t('run.distance')}
        value={format.amount('distance', metres, 2)}
        unit={unit.symbol}
        size={size}
        style={styles.half}
        note={t('run.moving', { time: clockText(movingSec) })}
      />
      <Readout
        label={t('run.pace')}
        value={paceText(current?.seconds ?? 0, current?.metres ?? 0, unit.size)}
        unit={`/${unit.symbol}`}
        size={size}
        style={styles.half}
        note={t('run.average', { pace: paceText(average.seconds, average.metres, unit.size) })}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' }, half: { flex: 1 } });
