import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { speak } from '@/native/cues';

/** Time for "Test complete" to be said. */
const CALL_AFTER_MS = 2000;

/** Calls each athlete aloud as their turn comes. */
export function useNameCall(id: string, name: string): void {
  const { t, i18n } = useTranslation();
  const call = t('club.night.call', { name });
  useEffect(() => {
    const timer = setTimeout(() => speak(call, i18n.language), CALL_AFTER_MS);
    return () => clearTimeout(timer);
  }, [id, call, i18n]);
}
