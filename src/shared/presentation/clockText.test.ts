import { clockText, NO_VALUE, paceText } from './clockText';

it('counts like a stopwatch', () => {
  expect([0, 59.9, 600, 3599, 3600, 11_045].map(clockText)).toEqual([
    '0:00',
    '0:59',
    '10:00',
    '59:59',
    '1:00:00',
    '3:04:05',
  ]);
});

it('field case 9: rounds pace before splitting it, and shows a dash for no distance', () => {
  expect(paceText(299.6, 1000)).toBe('5:00');
  expect(paceText(60, 0)).toBe(NO_VALUE);
});
