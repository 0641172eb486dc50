import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/i18n';
import { AppText } from '@/shared/ui/AppText';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { HStack, VStack } from '@/shared/ui/layout';
import { Sheet } from '@/shared/ui/Sheet';

import type { FormBand } from '../domain/readiness.types';
import { ATL_DAYS, CTL_DAYS, FORM_EDGES } from '../domain/trainingLoad';
import { SHORT_NAMES, type LoadFigure } from '../presentation/figures';
import { FORM_TONES } from '../presentation/tones';

export function LoadSheet({ figure, onClose }: { figure: LoadFigure; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [fresh, ready, tired] = [FORM_EDGES.fresh, FORM_EDGES.ready, FORM_EDGES.tired].map((edge) =>
    format.signed(edge),
  );
  const bands: [FormBand, string][] = [
    ['fresh', t('readiness.load.above', { from: fresh })],
    ['ready', t('readiness.load.between', { from: ready, to: fresh })],
    ['tired', t('readiness.load.between', { from: tired, to: ready })],
    ['overloaded', t('readiness.load.below', { to: tired })],
  ];
  return (
    <Sheet
      visible
      title={`${t(`readiness.metric.${figure}`)} (${SHORT_NAMES[figure]})`}
      message={t(`readiness.load.${figure}`, { atlDays: ATL_DAYS, ctlDays: CTL_DAYS, ready })}
      onClose={onClose}
      footer={<Button kind="secondary" label={t('common.close')} onPress={onClose} />}
    >
      {figure === 'form' ? (
        <VStack gap="sm">
          {bands.map(([band, range]) => (
            <HStack key={band} style={styles.band}>
              <Badge label={t(`readiness.formBand.${band}`)} tone={FORM_TONES[band]} />
              <AppText kind="label">{range}</AppText>
            </HStack>
          ))}
        </VStack>
      ) : (
        <AppText color="secondary">{t('readiness.load.origin')}</AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ band: { justifyContent: 'space-between' } });
