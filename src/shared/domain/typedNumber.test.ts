import { LIMITS } from './limits';
import { numberProblem, parseDecimal, parseSeconds, thousandsReading } from './typedNumber';

it.each(['72,5', '72.5', ' 72.5 ', '72,50', '７２．５', '72.5\u00a0'])(
  'field case 17: reads %j as 72.5',
  (text) => {
    expect(parseDecimal(text)).toBe(72.5);
  },
);

it('reads a number that stops at its decimal mark', () => {
  expect(parseDecimal('72,')).toBe(72);
});

it.each(['7,2,5', '', 'abc', '1e2', '0x10', '7 2', '.', 'Infinity'])('field case 17: refuses %j', (text) => {
  expect(numberProblem(parseDecimal(text), LIMITS.weightKg)).toBe('notNumber');
});

it('names the problem with a number', () => {
  expect(numberProblem(1.75, LIMITS.heightCm)).toBe('outOfRange');
  expect(numberProblem(190.5, LIMITS.hrMax)).toBe('notWhole');
  expect(numberProblem(LIMITS.hrMax.max, LIMITS.hrMax)).toBeNull();
});

it('sees two readings in 1,000, where a field could hold either', () => {
  const read = (max) =>
    ['1,000', ' 1.200', '0,125', '72,5', '42.195'].map((text) => thousandsReading(text, { max }));
  expect(read(1000)).toEqual([1000, 1200, null, null, null]);
  expect(read(300)).toEqual([null, null, null, null, null]);
});

it('reads a short time in seconds, or in minutes and seconds', () => {
  expect(['90', '1:30', ' 1.30', '1,30', '０:４５'].map(parseSeconds)).toEqual([90, 90, 90, 90, 45]);
  expect(['1.5', '1:75', '-5', ''].map(parseSeconds)).toEqual([null, null, null, null]);
});
