import { DAY_MS } from '@/shared/domain/day';

const DUE = {
  kept: { records: 20, afterMs: 30 * DAY_MS, quietMs: 14 * DAY_MS },
  /** Safari clears a site's storage after a week without a visit. */
  evictable: { records: 5, afterMs: DAY_MS / 2, quietMs: 5 * DAY_MS },
};

export interface Exposure {
  /** The user's own records that changed after the last backup, and when the first of them did. */
  ownCount: number;
  firstAt: number | null;
  reminderDismissedAt: number | null;
  /** The system has promised not to clear the data. */
  persistent: boolean;
}

export function isReminderDue(
  { ownCount, firstAt, reminderDismissedAt, persistent }: Exposure,
  now: number,
): boolean {
  const { records, afterMs, quietMs } = DUE[persistent ? 'kept' : 'evictable'];
  if (firstAt === null) return false;
  if (reminderDismissedAt !== null && now - reminderDismissedAt < quietMs) return false;
  return ownCount >= records || now - firstAt >= afterMs;
}
