import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RETRY_MS } from '@/native/heart-rate';
import { Notice } from '@/shared/ui/Notice';

import { useHeartRate } from '../store/connection.store';

export function HeartRateBanner(): ReactElement | null {
  const { t } = useTranslation();
  const lost = useHeartRate(({ status, source }) => (status === 'lost' && source !== 'none' ? source : null));
  const fault = useHeartRate((connection) => connection.fault);
  if (!lost) return null;
  return (
    <Notice
      tone="fair"
      icon={HeartOff}
      title={t(`devices.${lost}.lost`)}
      message={
        fault ? t(`devices.bluetooth.${fault}`) : t(`devices.${lost}.retrying`, { seconds: RETRY_MS / 1000 })
      }
    />
  );
}
