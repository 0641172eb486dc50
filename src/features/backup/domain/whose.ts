import type { Profile } from '@/shared/domain/person.types';

/** More than a growing junior gains between two backups. */
const OTHER_HEIGHT_CM = 15;

/**
 * Whose a backup is. A profile's id is new with each install, so one's own backup from an earlier phone has
 * another: `probably` is for the user to confirm.
 */
export function whoseBackup(
  file: Profile | null,
  device: Profile | null,
): { owner: 'mine' | 'other'; probably: boolean } {
  if (!file || !device || file.id === device.id) return { owner: 'mine', probably: false };
  const alike =
    file.sex === device.sex &&
    file.birthYear === device.birthYear &&
    Math.abs(file.heightCm - device.heightCm) < OTHER_HEIGHT_CM;
  return { owner: alike ? 'mine' : 'other', probably: true };
}
