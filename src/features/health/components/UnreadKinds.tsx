import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreference } from '@/infrastructure/preferences';
import { healthStore } from '@/native/health-store';
import { Row } from '@/shared/ui/Row';

import { healthConnected, lastSync } from '../store/health.store';

/** Names what the last sync could not read. Nothing when all went well. */
export function UnreadKinds(): ReactElement | null {
  const { t } = useTranslation();
  const connected = usePreference(healthConnected);
  const failed = usePreference(lastSync)?.failed;
  if (!healthStore || !connected || !failed?.length) return null;
  return (
    <Row
      icon={HeartPulse}
      tone="fair"
      title={t('health.unreadFrom', { store: healthStore.name })}
      detail={failed.map((metric) => t(`health.metric.${metric}`)).join(', ')}
      onPress={() => router.push('/settings/health')}
    />
  );
}
