import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePremium } from '@/features/premium';
import { Button } from '@/shared/ui/Button';
import { ConfirmSheet } from '@/shared/ui/Sheet';

import { useExposure } from '../hooks/queries';
import { useTask } from '../hooks/useTask';
import { deleteAllData } from '../services/deleteAllData';
import { FailureNotice } from './FailureNotice';

export function DeleteAll(): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { run, progress, failure } = useTask('data.delete');
  const count = useExposure().data?.count;
  const premium = usePremium();
  const message = [
    t('data.deleteAll.message'),
    count && t('data.backup.exposed', { count }),
    premium && t('data.deleteAll.premium'),
  ];

  return (
    <>
      <FailureNotice title={t('data.deleteAll.failed')} failure={failure} />
      <Button kind="danger" icon={Trash} label={t('data.deleteAll.start')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title={t('data.deleteAll.title')}
        message={message.filter(Boolean).join('\n\n')}
        confirmLabel={t('data.deleteAll.confirm')}
        busy={progress !== null}
        onConfirm={() => run(() => deleteAllData().finally(() => setAsking(false)))}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
