import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '@/infrastructure/errorLog';
import { showToast } from '@/shared/ui/toast';

export interface Writer<Input = void> {
  /** Resolves true once stored. A failure shows the toast, and a call made during another does nothing. */
  write(input: Input): Promise<boolean>;
  writing: boolean;
}

/** The base of each feature's mutation hooks. `place` names the write in the error log. */
export function useWrite<Input = void>(
  place: string,
  store: (input: Input) => Promise<unknown>,
): Writer<Input> {
  const { t } = useTranslation();
  const busy = useRef(false);
  const { mutateAsync, isPending } = useMutation({ mutationFn: (input: Input) => store(input) });

  function report(error: unknown): false {
    logError(place, error);
    showToast(t('common.writeFailed'), 'low');
    return false;
  }

  async function write(input: Input): Promise<boolean> {
    if (busy.current) return false;
    busy.current = true;
    const stored = await mutateAsync(input).then(() => true, report);
    busy.current = false;
    return stored;
  }

  return { write, writing: isPending };
}
