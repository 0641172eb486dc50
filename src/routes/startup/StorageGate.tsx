import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { StorageFaultScreen } from '@/features/backup';
import { prepareDemo } from '@/features/demo';
import { deviceDatabase } from '@/infrastructure/database/device/deviceDatabase';
import { storageHost } from '@/infrastructure/database/device/host';
import { StorageFault } from '@/infrastructure/database/storageFault';
import { logError } from '@/infrastructure/errorLog';
import { usePalette } from '@/theme/usePalette';

type State = 'opening' | 'open' | StorageFault;

async function openStorage(show: (state: State) => void): Promise<void> {
  try {
    await deviceDatabase.open();
    await prepareDemo();
    show('open');
  } catch (error) {
    logError('database.open', error);
    const fault = error instanceof StorageFault ? error : new StorageFault('unavailable', error);
    show(fault);
    if (fault.kind === 'otherTab') await storageHost.whenFree().then(() => openStorage(show));
  }
}

/** Shows the app once the database is open, and otherwise why it is not. */
export function StorageGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [state, setState] = useState<State>('opening');

  useEffect(() => {
    void openStorage(setState);
    return deviceDatabase.onDamage(() => setState(new StorageFault('damaged')));
  }, []);

  if (state === 'opening')
    return <ActivityIndicator aria-label={t('common.loading')} color={palette.accent} style={{ flex: 1 }} />;
  if (state === 'open') return children;
  return <StorageFaultScreen fault={state} reopen={() => openStorage(setState)} />;
}
