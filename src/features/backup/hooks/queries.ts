import { repository, TOPICS } from '@/infrastructure/database';
import { storageHost } from '@/infrastructure/database/device/host';
import { useStored } from '@/shared/hooks/useStored';

const RECORDS = TOPICS.filter((topic) => topic !== 'drafts' && topic !== 'exports');

/** When the last backup was made, what it lacks, and whether the system may clear the data. */
export const useExposure = () =>
  useStored(['backupExposure'], RECORDS, async () => ({
    ...(await repository.archive.backupState()),
    persistent: await storageHost.isPersistent(),
  }));

export const useUsage = () => useStored(['storageUsage'], RECORDS, repository.archive.usage);
