import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshStored } from '@/infrastructure/query';
import { showToast } from '@/shared/ui/toast';

export interface Writer {
  /** Resolves true once stored. A failure shows the toast, and a call made during another does nothing. */
  write(change: () => Promise<unknown>): Promise<boolean>;
  writing: boolean;
}

export function useWrite(): Writer {
  const { t } = useTranslation();
  const [writing, setWriting] = useState(false);
  const busy = useRef(false);

  async function write(change: () => Promise<unknown>): Promise<boolean> {
    if (busy.current) return false;
    busy.current = true;
    setWriting(true);
    const stored = await Promise.resolve()
      .then(change)
      .then(
        () => true,
        () => false,
      );
    if (stored) void refreshStored();
    else showToast(t('common.writeFailed'), 'low');
    busy.current = false;
    setWriting(false);
    return stored;
  }

  return { write, writing };
}
