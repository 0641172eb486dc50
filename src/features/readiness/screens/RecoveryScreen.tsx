import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/i18n';
import { AppText } from '@/shared/ui/AppText';
import { HStack, VStack } from '@/shared/ui/layout';
import { Screen } from '@/shared/ui/Screen';

import { CheckInButton } from '../components/CheckInButton';
import { RecoveryInputs } from '../components/RecoveryInputs';
import { RecoveryRing } from '../components/RecoveryRing';
import { WithDay } from '../components/WithDay';
import { RECOVERY_EDGES, RECOVERY_INPUTS, recoveryParts } from '../domain/recovery';

export function RecoveryScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <WithDay>
      {(day) => (
        <Screen
          back
          width="form"
          eyebrow={format.day(day.day, 'heading')}
          title={t('readiness.metric.recovery')}
          footer={<CheckInButton day={day} />}
        >
          <HStack gap="md">
            <RecoveryRing day={day} />
            <VStack gap="sm" style={styles.grow}>
              <AppText kind="subtitle" color="ink">
                {t('readiness.recovery.subtitle')}
              </AppText>
              <AppText kind="caption">{t('readiness.recovery.scale', RECOVERY_EDGES)}</AppText>
            </VStack>
          </HStack>
          <VStack gap="sm">
            <RecoveryInputs day={day} />
          </VStack>
          {day.recovery !== null && recoveryParts(day).length < RECOVERY_INPUTS.length && (
            <AppText kind="caption">{t('readiness.recovery.shared')}</AppText>
          )}
        </Screen>
      )}
    </WithDay>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
