import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '@/infrastructure/errorLog';
import { files } from '@/infrastructure/files';
import type { Session } from '@/shared/domain/session.types';
import { Button } from '@/shared/ui/Button';
import { showToast } from '@/shared/ui/toast';

import { writeGpx } from '../domain/writeGpx';

export function ExportGpxButton({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const [isBusy, setBusy] = useState(false);

  async function exportGpx(): Promise<void> {
    setBusy(true);
    await files
      .exportText(`run-${session.day}.gpx`, 'application/gpx+xml', (append) => append(writeGpx(session)))
      .catch((error: unknown) => {
        logError('gpx.export', error);
        showToast(t('watchFiles.exportFailed'), 'low');
      });
    setBusy(false);
  }

  return (
    <Button kind="secondary" icon={Route} label={t('watchFiles.export')} busy={isBusy} onPress={exportGpx} />
  );
}
