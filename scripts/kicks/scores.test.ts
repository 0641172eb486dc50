import { setbacks } from './scores';

const output = 'a table with velocityPct 99\ncountPct 0.0 (target 0.5), velocityPct 3.9 (target 5)\n';

test('passes figures that equal or beat the record', () => {
  expect(setbacks(output, { countPct: 0, velocityPct: 4 })).toEqual([]);
});

test('fails a figure that meets its target but got worse', () => {
  expect(setbacks(output, { velocityPct: 3.6 })).toEqual(['velocityPct is 3.9, worse than the recorded 3.6']);
});

test('fails when the scorer stopped before its summary', () => {
  expect(setbacks('', { missed: 0 })).toEqual(['the scorer printed no missed']);
});
