import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isDiskFull } from '@/infrastructure/database/storageFault';
import { Notice } from '@/shared/ui/Notice';

import { DEEPEST_NESTING, LONGEST_RECORD_CHARS } from '../domain/splitJson';
import { BACKUP_LIMIT_BYTES, BackupRefusal } from '../services/backupFormat';

/** Names what went wrong with a file or the disk. Nothing while `failure` is null. */
export function FailureNotice({ title, failure }: { title: string; failure: unknown }): ReactElement | null {
  const { t } = useTranslation();
  if (failure === null) return null;
  const message =
    failure instanceof BackupRefusal
      ? t(`data.refusal.${failure.reason}`, {
          gigabytes: BACKUP_LIMIT_BYTES / 1e9,
          megabytes: LONGEST_RECORD_CHARS / 1e6,
          levels: DEEPEST_NESTING,
        })
      : isDiskFull(failure)
        ? t('data.failure.diskFull')
        : t('data.failure.other', { cause: failure instanceof Error ? failure.message : String(failure) });
  return <Notice tone="low" title={title} message={message} />;
}
