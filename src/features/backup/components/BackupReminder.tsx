import { router } from 'expo-router';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockValue } from '@/shared/hooks/useNow';
import { Button } from '@/shared/ui/Button';
import { HStack } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';

import { isReminderDue } from '../domain/reminder';
import { useDismissReminder } from '../hooks/mutations';
import { useExposure } from '../hooks/queries';
import { EvictionNotice } from './EvictionNotice';

/** Nothing, until enough training is in no backup. */
export function BackupReminder(): ReactElement | null {
  const { t } = useTranslation();
  const { data } = useExposure();
  const dismiss = useDismissReminder();
  const due = useClockValue((now) => data !== undefined && isReminderDue(data, now));
  if (!data || !due) return null;

  const actions = (
    <HStack wrap>
      <Button
        kind="secondary"
        label={t('data.reminder.open')}
        onPress={() => router.push('/settings/data')}
      />
      <Button kind="quiet" label={t('data.reminder.later')} onPress={() => dismiss.write()} />
    </HStack>
  );
  if (!data.persistent) return <EvictionNotice>{actions}</EvictionNotice>;
  return (
    <Notice icon={HardDriveDownload} message={t('data.backup.exposed', { count: data.count })}>
      {actions}
    </Notice>
  );
}
