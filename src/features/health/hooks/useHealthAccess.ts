import { useTranslation } from 'react-i18next';

import { logError } from '@/infrastructure/errorLog';
import { healthStore } from '@/native/health-store';
import { useStored } from '@/shared/hooks/useStored';
import { showToast } from '@/shared/ui/toast';

import { healthConnected } from '../store/health.store';

export interface HealthAccess {
  available: boolean;
  /** Shows the system's prompt. It never rejects, and needs no profile. */
  connect(): Promise<void>;
}

export function useHealthAccess(): HealthAccess {
  const { t } = useTranslation();
  const check = useStored(['healthAvailable'], [], async () => (await healthStore?.isAvailable()) ?? false);
  return {
    available: check.data ?? (check.isPending && healthStore !== null),
    connect: async () =>
      healthStore?.requestAccess().then(
        () => healthConnected.set(true),
        (error) => {
          logError('health.access', error);
          showToast(t('health.failed'), 'low');
        },
      ),
  };
}
