import { MAIN_PROTOCOL } from '@/shared/domain/protocol';
import { proposeStarts, startProblem } from './setStarts';

/** The tops of a bout of kicks, in ms, that starts and lasts so many seconds. */
const bout = (start, seconds, everyMs = 600) =>
  Array.from({ length: Math.floor((1000 * seconds) / everyMs) }, (_, i) => 1000 * start + 500 + i * everyMs);
const propose = (bouts, sets = 3) => proposeStarts(bouts.flat(), sets, MAIN_PROTOCOL).map((ms) => ms / 1000);

test.each([
  ['a plain test', [bout(8, 45), bout(83, 45), bout(158, 45)], [8, 83, 158]],
  [
    'warm-up kicks, and some in a rest',
    [bout(2, 3), bout(12, 45), bout(70, 2), bout(90, 45), bout(165, 45)],
    [12, 90, 165],
  ],
  ['a stumble in a set', [bout(8, 10), bout(23, 30), bout(83, 45), bout(158, 45)], [8, 83, 158]],
  [
    'a strong finish after the stop',
    [bout(8, 30), bout(38, 20, 400), bout(83, 45), bout(158, 45)],
    [8, 83, 158],
  ],
  ['a clip with its rests cut out', [bout(0, 135)], [0, 45, 90]],
  ['a last set that was given up', [bout(8, 45), bout(83, 45)], [8, 83, 158]],
])('finds the starts of %s', (_, bouts, starts) => {
  expect(propose(bouts)).toEqual(starts);
});

test('a set does not start before its clip', () => {
  expect(propose([bout(-0.3, 45)], 1)).toEqual([0]);
});

test.each([
  [{ clip: 0, at: 80_000 }, null],
  [{ clip: 1, at: 1000 }, null],
  [
    { clip: 0, at: 49_000 },
    { kind: 'overlap', ms: 1000 },
  ],
  [
    { clip: 0, at: 110_000 },
    { kind: 'oddRest', ms: 60_000 },
  ],
  [
    { clip: 0, at: 161_000 },
    { kind: 'cutShort', ms: 6000 },
  ],
])('after a set at 5 s of a 200 s clip, %j has the problem %j', (start, problem) => {
  expect(startProblem(start, { clip: 0, at: 5000 }, 200_000, MAIN_PROTOCOL)).toEqual(problem);
});
