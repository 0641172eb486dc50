import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { healthStore } from '@/native/health-store';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';

import { HealthConnection } from '../components/HealthConnection';
import { useHealthAccess } from '../hooks/useHealthAccess';

export function HealthAccessScreen(): ReactElement {
  const { t } = useTranslation();
  const { available } = useHealthAccess();
  if (available && healthStore) return <HealthConnection store={healthStore} />;

  return (
    <Screen back width="form" title={t('settings.health.title')}>
      <EmptyState
        icon={HeartPulse}
        title={t('health.none')}
        message={t(Platform.OS === 'android' ? 'health.install' : 'health.elsewhere')}
      >
        <Button label={t('health.checkIn')} onPress={() => router.push('/check-in')} />
      </EmptyState>
    </Screen>
  );
}
