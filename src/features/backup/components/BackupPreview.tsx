import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { dayOf } from '@/shared/domain/day';
import { AppText } from '@/shared/ui/AppText';
import { Card, VStack } from '@/shared/ui/layout';

import type { Backup } from '../services/readBackup';
import { RecordTally } from './RecordTally';

export function BackupPreview({ fileName, backup }: { fileName: string; backup: Backup }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const days = [...backup.archive.sessions, ...backup.archive.tests].map(({ day }) => day).sort();
  return (
    <Card>
      <VStack gap="hair">
        <AppText kind="heading">
          {t('data.restore.madeOn', { day: format.day(dayOf(backup.createdAt), 'full') })}
        </AppText>
        <AppText kind="caption">{fileName}</AppText>
      </VStack>
      <RecordTally counts={backup.counts} />
      {days.length > 0 && (
        <AppText kind="subtitle">
          {t('data.restore.span', {
            from: format.day(days[0], 'full'),
            to: format.day(days[days.length - 1], 'full'),
          })}
        </AppText>
      )}
    </Card>
  );
}
