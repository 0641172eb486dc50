import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { errorLog, logError } from '@/infrastructure/errorLog';
import { Row } from '@/shared/ui/Row';
import { showToast } from '@/shared/ui/toast';

import { shareErrorLog } from '../services/shareErrorLog';

export function ErrorLogRow(): ReactElement {
  const { t } = useTranslation();
  const count = useStore(errorLog, (log) => log.length);

  const share = (): void =>
    void shareErrorLog().catch((error) => {
      logError('errorLog.share', error);
      showToast(t('settings.errors.failed'), 'low');
    });

  return (
    <Row
      icon={FileText}
      title={t('settings.errors.title')}
      detail={count ? t('settings.errors.kept', { count }) : t('settings.errors.none')}
      disabled={!count}
      onPress={share}
    />
  );
}
