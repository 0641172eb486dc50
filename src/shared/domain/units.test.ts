import * as fc from 'fast-check';

import { LIMITS } from './limits';
import { feetAndInches, fromUnit, inUnit, limitIn, UNIT_SYSTEMS, unitOf } from './units';

const anyUnit = fc
  .tuple(fc.constantFrom('weight', 'length', 'distance', 'speed'), fc.constantFrom(...UNIT_SYSTEMS))
  .map(([quantity, system]) => unitOf(quantity, system));

it('converts by the legal definitions', () => {
  expect(inUnit(68, unitOf('weight', 'imperial'))).toBe(149.9);
  expect(fromUnit(3.1, unitOf('distance', 'imperial'))).toBe(4988.9664);
  expect(inUnit(10, unitOf('kickSpeed', 'imperial'))).toBe(22.4);
  expect([175, 182.8, 152.4].map(feetAndInches)).toEqual([
    [5, 8.9],
    [6, 0],
    [5, 0],
  ]);
});

it('keeps a stored value that is opened and saved, and shows a typed one as it was typed', () =>
  fc.assert(
    fc.property(anyUnit, fc.double({ min: 0, max: 1e5, noNaN: true }), (unit, stored) => {
      const shown = inUnit(stored, unit);
      expect(fromUnit(shown, unit, stored)).toBe(stored);
      expect(inUnit(fromUnit(shown, unit), unit)).toBe(shown);
    }),
    { seed: 72 },
  ));

it.each([
  ['weight', LIMITS.weightKg],
  ['weight', LIMITS.liftKg],
  ['length', LIMITS.heightCm],
  ['length', LIMITS.legLengthCm],
  ['speed', LIMITS.treadmillKmh],
])('accepts no %s that the database would refuse', (quantity, limit) => {
  const unit = unitOf(quantity, 'imperial');
  const { min, max } = limitIn(limit, unit);
  expect(fromUnit(min, unit)).toBeGreaterThanOrEqual(limit.min);
  expect(fromUnit(max, unit)).toBeLessThanOrEqual(limit.max);
  expect(limitIn(limit, unitOf(quantity, 'metric'))).toEqual(limit);
});
