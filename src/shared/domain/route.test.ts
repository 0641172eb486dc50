import { fixAt, laps, track } from '@/test/track';

import { paceText } from '../presentation/clockText';
import { metresBetween, routeDistance, sessionSplits, treadmillDistance } from './route';
import { fitRoute, routeDrawing, tilesUnder } from '../presentation/routeDrawing';

const rounded = (splits) => splits.map(({ metres, seconds }) => [Math.round(metres), Math.round(seconds)]);
const run = { route: [], speedEntries: [], distanceM: null, activeSec: 0 };

describe('distance', () => {
  it('crosses the date line by the short way', () => {
    expect(metresBetween({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })).toBeCloseTo(111.2, 1);
  });

  it('leaves out a leg that nobody could run', () => {
    expect(routeDistance([fixAt(0, 0), fixAt(2, 8), fixAt(3, 308), fixAt(5, 316)])).toBeCloseTo(16, 1);
  });

  it('holds each treadmill speed until the next, from a belt at rest', () => {
    const entries = [
      { t: 60_000, kmh: 12 },
      { t: 360_000, kmh: 0 },
      { t: 420_000, kmh: 6 },
    ];
    expect(treadmillDistance(entries, 720_000)).toBe(1500);
  });

  it('field case 9: pace rounds up to the minute, and is a dash without distance', () => {
    expect([paceText(299.6, 1000), paceText(60, 0)]).toEqual(['5:00', '–']);
  });
});

describe('splits', () => {
  it('fall between fixes, and end with the remainder', () => {
    const route = track(700, (s) => [s <= 250 ? 4 * s : 1000 + 3 * (s - 250)]).filter((_, s) => s % 10 === 0);
    expect(rounded(sessionSplits({ ...run, route }))).toEqual([
      [1000, 250],
      [1000, 333],
      [350, 117],
    ]);
  });

  it('on a treadmill are scaled to a typed distance', () => {
    const session = { ...run, speedEntries: [{ t: 0, kmh: 12 }], activeSec: 600 };
    expect(rounded(sessionSplits({ ...session, distanceM: 2000 })).flat()).toEqual([1000, 300, 1000, 300]);
    expect(rounded(sessionSplits({ ...session, distanceM: 2500 })).flat()).toEqual([
      1000, 240, 1000, 240, 500, 120,
    ]);
  });

  it('are not made up from a typed distance alone', () => {
    expect(sessionSplits({ ...run, distanceM: 5000, activeSec: 1500 })).toEqual([]);
  });
});

describe('the map', () => {
  const size = { width: 320, height: 220 };
  const pointsOf = ({ d }) =>
    d
      .slice(1)
      .split('L')
      .map((pair) => pair.split(' ').map(Number));

  it.each([
    ['a long run', laps(3000, 3, 9000)],
    ['one point', [fixAt(0, 0)]],
    ['a run over the date line', [179.999, -179.999].map((lon, t) => ({ t, lat: -16.8, lon }))],
  ])('holds %s', (_, route) => {
    const [line, , , , label] = routeDrawing(route, size).shapes;
    expect(pointsOf(line).every(([x, y]) => x > 0 && x < size.width && y > 0 && y < size.height)).toBe(true);
    expect(label.text).toMatch(/^[125](0{1,2} m| km)$/);
  });

  it('draws north up, with a scale bar that measures the line', () => {
    const [line, , , bar, label] = routeDrawing(
      track(250, (s) => [4 * s]),
      size,
    ).shapes;
    const rise = pointsOf(line)[0][1] - pointsOf(line).at(-1)[1];
    const barPx = pointsOf(bar)[3][0] - pointsOf(bar)[0][0];
    expect(label.text).toBe('500 m');
    expect(rise / barPx).toBeCloseTo(2, 1);
  });

  it('lays the sharpest bundled tiles under the route, and none in a build without any', () => {
    // In the XYZ scheme, this corner of Seoul is in tile 14/13977/6347.
    const view = fitRoute(laps(1000, 3, 3000), size);
    const bundled = { '14/13977/6347': 'sharp', '13/6988/3173': 'blurred' };
    const [tile, ...others] = tilesUnder(view, (key) => bundled[key]);
    expect([tile.image, others]).toEqual(['sharp', []]);
    expect(tile.size * view.metresPerPx).toBeCloseTo(1938, -1);
    expect(tilesUnder(view, (key) => (key.startsWith('13') ? bundled[key] : undefined))[0].image).toBe(
      'blurred',
    );
    expect(tilesUnder(view, () => undefined)).toEqual([]);
  });
});
