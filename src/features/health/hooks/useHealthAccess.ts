import { useTranslation } from 'react-i18next';

import { logError } from '@/infrastructure/errorLog';
import { healthStore } from '@/native/health-store';
import { useStored } from '@/shared/hooks/useStored';
import { showToast } from '@/shared/ui/toast';

import { inTime } from '../services/inTime';
import { healthConnected } from '../store/health.store';

/** The prompt waits for a person. An answer that comes later still connects. */
const PROMPT_MS = 90_000;

export interface HealthAccess {
  available: boolean;
  /** Shows the system's prompt. It never rejects, and needs no profile. */
  connect(): Promise<void>;
}

export function useHealthAccess(): HealthAccess {
  const { t } = useTranslation();
  const check = useStored(
    ['healthAvailable'],
    [],
    async () => healthStore !== null && inTime(healthStore.isAvailable()),
  );
  return {
    available: check.data ?? (check.isPending && healthStore !== null),
    async connect() {
      if (!healthStore) return;
      const answered = healthStore.requestAccess().then(() => healthConnected.set(true));
      await inTime(answered, PROMPT_MS).catch((error) => {
        logError('health.access', error);
        showToast(t('health.failed'), 'low');
      });
    },
  };
}
