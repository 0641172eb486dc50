import { aPhysiology, steadyHeartRate } from '@/test/records';

import { heartRateCurve } from './heartRateCurve';
import { niceTicks } from './scale';

const curve = (samples, durationMs) =>
  heartRateCurve({ samples, durationMs, physiology: aPhysiology(), width: 340 }).shapes.filter(
    ({ kind }) => kind === 'path',
  );
const xs = ({ d }) => [...d.matchAll(/[ML]([\d.]+)/g)].map(([, x]) => Number(x));

it('encloses any range in round ticks', () => {
  expect(niceTicks(3, 97, 5)).toEqual([0, 20, 40, 60, 80, 100]);
  expect(niceTicks(-12, 7, 2)).toEqual([-20, -10, 0, 10]);
  expect(niceTicks(0, 0)).toEqual([0, 0.5]);
});

it('leaves a gap in the curve empty', () => {
  const samples = steadyHeartRate(150, 300).filter(({ t }) => t < 100_000 || t >= 200_000);
  // The plot runs from x = 32 to 332, a pixel a second.
  expect(xs(curve(samples, 300_000)[0]).filter((x) => x > 132 && x < 232)).toEqual([]);
});

it('keeps a three-second peak of three hours, in a path that stays small', () => {
  const samples = steadyHeartRate(120, 10_800);
  for (const index of [5000, 5001, 5002]) samples[index].bpm = 185;
  const paths = curve(samples, 10_800_000);
  expect(paths.map(({ stroke }) => stroke)).toEqual(['zone1', 'zone2', 'zone3', 'zone4', 'zone5']);
  expect(paths.flatMap(xs).length).toBeLessThan(1000);
});
