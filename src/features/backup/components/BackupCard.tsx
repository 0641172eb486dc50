import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { dayOf } from '@/shared/domain/day';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Card, VStack } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Sheet } from '@/shared/ui/Sheet';

import { useConfirmBackup } from '../hooks/mutations';
import { useExposure } from '../hooks/queries';
import { useTask } from '../hooks/useTask';
import { exportBackup, type MadeBackup } from '../services/exportBackup';
import { FailureNotice } from './FailureNotice';
import { LossNotice } from './LossNotice';

export function BackupCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const exposure = useExposure();
  const { run, progress, failure } = useTask('backup.make');
  const { write, writing } = useConfirmBackup();
  // No share sheet says whether it was cancelled, and a date that claims a backup must be true. So we ask.
  const [made, setMade] = useState<MadeBackup | null>(null);

  const backUp = () => run(async (onProgress) => setMade(await exportBackup(onProgress)));

  async function confirm(lastBackupAt: number) {
    if (await write(lastBackupAt)) setMade(null);
  }

  return (
    <Card title={t('data.backup.title')}>
      <Loaded query={exposure}>
        {({ lastBackupAt, count }) => (
          <VStack gap="hair">
            <AppText kind="label">
              {lastBackupAt === null
                ? t('data.backup.never')
                : t('data.backup.last', { day: format.day(dayOf(lastBackupAt), 'full') })}
            </AppText>
            <AppText kind="subtitle">
              {count ? t('data.backup.exposed', { count }) : t('data.backup.about')}
            </AppText>
          </VStack>
        )}
      </Loaded>
      <FailureNotice title={t('data.backup.failed')} failure={failure} />
      {progress === null ? (
        <Button icon={HardDriveDownload} label={t('data.backup.start')} onPress={backUp} />
      ) : (
        <ProgressBar label={t('data.backup.working')} fraction={progress} />
      )}
      <Button
        kind="secondary"
        icon={ArchiveRestore}
        label={t('data.restore.title')}
        disabled={progress !== null}
        onPress={() => router.push('/restore')}
      />
      {made && (
        <Sheet
          visible
          icon={HardDriveDownload}
          title={t('data.backup.ask.title')}
          message={t('data.backup.ask.message', { name: made.name })}
          onClose={() => setMade(null)}
          footer={
            <>
              <Button label={t('data.backup.ask.yes')} busy={writing} onPress={() => confirm(made.at)} />
              <Button kind="secondary" label={t('data.backup.ask.no')} onPress={() => setMade(null)} />
            </>
          }
        >
          <LossNotice title={t('data.backup.partial')} losses={made.losses} />
        </Sheet>
      )}
    </Card>
  );
}
