import { DAY_MS } from '@/shared/domain/day';

const DUE_AFTER_RECORDS = 20;
const DUE_AFTER_MS = 30 * DAY_MS;
const QUIET_FOR_MS = 14 * DAY_MS;

export interface Exposure {
  /** Sessions and tests that no backup holds, and when the first of them was. */
  count: number;
  firstAt: number | null;
  reminderDismissedAt: number | null;
}

export function isReminderDue({ count, firstAt, reminderDismissedAt }: Exposure, now: number): boolean {
  if (firstAt === null) return false;
  if (reminderDismissedAt !== null && now - reminderDismissedAt < QUIET_FOR_MS) return false;
  return count >= DUE_AFTER_RECORDS || now - firstAt >= DUE_AFTER_MS;
}
