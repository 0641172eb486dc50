import { DAY_MS } from '@/shared/domain/day';

import { isReminderDue } from './reminder';

const NOW = 100 * DAY_MS;
const ago = (days) => (days === null ? null : NOW - days * DAY_MS);

it.each([
  [false, true, 0, null, null],
  [false, true, 19, 29, null],
  [true, true, 20, 1, null],
  [true, true, 1, 30, null],
  [false, true, 50, 60, 13],
  [true, true, 50, 60, 14],
  [false, false, 4, 0, null],
  [true, false, 5, 0, null],
  [true, false, 1, 1, null],
  [false, false, 9, 9, 4],
  [true, false, 9, 9, 5],
])(
  'is %s with lasting storage %s, for %i records from %s days ago, put off %s days ago',
  (due, persistent, ownCount, first, putOff) => {
    expect(
      isReminderDue({ persistent, ownCount, firstAt: ago(first), reminderDismissedAt: ago(putOff) }, NOW),
    ).toBe(due);
  },
);
