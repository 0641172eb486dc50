import { DAY_MS } from '@/shared/domain/day';

import { isReminderDue } from './reminder';

const NOW = Date.UTC(2026, 5, 1);
const ago = (days) => (days === null ? null : NOW - days * DAY_MS);

it.each([
  [0, null, null, false],
  [19, 29, null, false],
  [20, 5, null, true],
  [1, 30, null, true],
  [50, 90, 13, false],
  [50, 90, 14, true],
])('%i records, the first %s days old, dismissed %s days ago: %s', (count, first, dismissed, due) => {
  expect(isReminderDue({ count, firstAt: ago(first), reminderDismissedAt: ago(dismissed) }, NOW)).toBe(due);
});
