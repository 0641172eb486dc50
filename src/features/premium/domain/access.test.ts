import { historyStart, isPremium } from './access';

it('honours an entitlement until the moment it expires', () => {
  const entitlement = { plan: 'monthly', premiumUntil: 1000 };
  expect([999, 1000].map((now) => isPremium(entitlement, now))).toEqual([true, false]);
  expect(isPremium(null, 0)).toBe(false);
});

it('shows a free user today and the six days before', () => {
  expect(historyStart(false, '2026-03-03')).toBe('2026-02-25');
  expect(historyStart(true, '2026-03-03')).toBeUndefined();
});
