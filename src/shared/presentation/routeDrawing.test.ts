import { fixAt, laps, paced, track } from '@/test/track';

import { fitRoute, routeDrawing, tilesUnder } from './routeDrawing';

describe('the map', () => {
  const size = { width: 320, height: 220 };
  const draw = (route, routeBreaks = [], units = 'metric') =>
    routeDrawing({ route, routeBreaks }, size, units);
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
    const [line, , , , label] = draw(route).shapes;
    expect(pointsOf(line).every(([x, y]) => x > 0 && x < size.width && y > 0 && y < size.height)).toBe(true);
    expect(label.text).toMatch(/^[125](0{1,2} m| km)$/);
  });

  it('draws north up, with a scale bar that measures the line', () => {
    const [line, , , bar, label] = draw(track(250, (s) => [4 * s])).shapes;
    const rise = pointsOf(line)[0][1] - pointsOf(line).at(-1)[1];
    const barPx = pointsOf(bar)[3][0] - pointsOf(bar)[0][0];
    expect(label.text).toBe('500 m');
    expect(rise / barPx).toBeCloseTo(2, 1);
  });

  it('gives its scale in feet or miles to those who use them', () => {
    const scales = [250, 2500].map((seconds) => draw(paced([seconds, 4]), [], 'imperial').shapes.at(-1).text);
    expect(scales).toEqual(['2000 ft', '2 mi']);
  });

  it('dashes what was not measured', () => {
    const route = paced([300, 4]).filter((_, s) => s <= 100 || s >= 200);
    const [line, gap] = draw(route, [{ start: 100_000, end: 200_000, cause: 'lost' }]).shapes;
    expect([line.d.match(/M/g).length, line.dash, gap.dash]).toEqual([2, undefined, '4 5']);
    const [[, from], [, to]] = pointsOf(gap);
    expect((from - to) / 168).toBeCloseTo(1 / 3, 1);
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
