import type { Repository } from '@/infrastructure/database';
import type { Batch } from '@/infrastructure/database/records';
import type { Restored } from '@/infrastructure/database/sql/archive';
import type { MergeChoices, MergeOutcome } from '@/infrastructure/database/sql/merge';
import type { Athlete, Profile } from '@/shared/domain/person.types';

import { readBackup, type BackupFile, type OnProgress, type Survey } from './readBackup';

export interface Preview extends Survey {
  outcome: MergeOutcome;
  deviceProfile: Profile | null;
}

/** Reads the whole file against the device, and stores nothing. Rejects with a `BackupRefusal`. */
export async function previewBackup(
  repository: Repository,
  file: BackupFile,
  onProgress?: OnProgress,
): Promise<Preview> {
  const { batches, survey } = readBackup(file, onProgress);
  const outcome = await repository.archive.preview(batches);
  return { ...survey, outcome, deviceProfile: await repository.profile.get() };
}

export const restoreBackup = (
  { archive }: Repository,
  file: BackupFile,
  { createdAt, ...choices }: MergeChoices & Pick<Survey, 'createdAt'>,
  onProgress?: OnProgress,
): Promise<Restored> => archive.restore(readBackup(file, onProgress).batches, choices, createdAt);

/** Takes the file's owner's tests as this athlete's, and nothing else. An athlete who is new is added. */
export function takeTestsIntoClub(
  { archive }: Repository,
  file: BackupFile,
  athlete: Athlete,
  onProgress?: OnProgress,
): Promise<Restored> {
  const changedAt = Date.now();
  async function* theirTests(): AsyncGenerator<Batch> {
    yield { kind: 'athletes', records: [{ ...athlete, changedAt }] };
    for await (const { kind, records } of readBackup(file, onProgress).batches) {
      const tests = records.flatMap((record) =>
        'athleteId' in record && record.athleteId === null
          ? { ...record, athleteId: athlete.id, changedAt }
          : [],
      );
      if (tests.length) yield { kind, records: tests };
    }
  }
  return archive.restore(theirTests(), { prefer: 'device', takeProfile: false });
}
