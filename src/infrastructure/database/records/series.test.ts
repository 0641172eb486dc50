import * as fc from 'fast-check';

import { anyHeartRate, anyRoute } from '@/test/recordArbitraries';
import { steadyHeartRate } from '@/test/records';

import { routeSeries } from './session';
import { hrSeries } from './training';

it.each([
  ['heart rate', hrSeries, anyHeartRate],
  ['route', routeSeries, anyRoute],
])('unpacks any %s to what was packed', (_, codec, anyPoints) => {
  fc.assert(
    fc.property(anyPoints, (points) => {
      const text = codec.pack(points);
      expect(codec.isWhole(text)).toBe(true);
      expect(codec.unpack(text)).toEqual(points);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('writes the example in the docs, and two characters for a steady sample', () => {
  const samples = [150, 151, 149].map((bpm, second) => ({ t: second * 1000, bpm }));
  expect(hrSeries.pack(samples)).toBe('AsJw+BCAF');
  expect(hrSeries.pack(steadyHeartRate(150, 3600))).toHaveLength(7203);
});

it('keeps a position to about a centimetre', () => {
  const [point] = routeSeries.unpack(routeSeries.pack([{ t: 0.4, lat: 37.566535123, lon: -126.977969256 }]));
  expect(point).toEqual({ t: 0, lat: 37.5665351, lon: -126.9779693 });
});

it.each(['A', 'As', 'A!', 'Aé', `A${'/'.repeat(12)}A`])('knows that %j is not a whole series', (text) => {
  expect(hrSeries.isWhole(text)).toBe(false);
});
