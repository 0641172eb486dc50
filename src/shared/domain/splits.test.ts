import { fixAt, paced, scattered } from '@/test/track';

import { paceText } from '../presentation/clockText';
import { courseOf } from './gps/runTracker';
import { metresBetween } from './route';
import { routeTotals, runFields } from './runLegs';
import { paceBasis, pacingOf, runSplits } from './splits';

function aRun(recorded, seconds, typedM = null) {
  const { movingSec, ...fields } = runFields(recorded, seconds * 1000, typedM);
  return { ...fields, startedAt: 0, endedAt: seconds * 1000, activeSec: movingSec ?? seconds };
}
const outdoors = (fixes, seconds, typedM) => aRun(courseOf(fixes, seconds * 1000), seconds, typedM);
const belt = (speeds, seconds, typedM) =>
  aRun({ speedEntries: speeds.map(([s, kmh]) => ({ t: s * 1000, kmh })) }, seconds, typedM);
const splitsOf = (run, splitM = 1000) =>
  runSplits(run, splitM).map(
    ({ metres, seconds, hasGap }) => `${Math.round(metres)} ${Math.round(seconds)}${hasGap ? '?' : ''}`,
  );
const paceOf = (run) => paceText(paceBasis(run).seconds, paceBasis(run).metres);
const fadePct = (run) => Math.round((100 * pacingOf(run).secondHalf) / pacingOf(run).firstHalf - 100) + 0;

describe('distance', () => {
  it('crosses the date line by the short way', () => {
    expect(metresBetween({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })).toBeCloseTo(111.2, 1);
  });

  it('leaves out a leg that nobody could run', () => {
    const route = [fixAt(0, 0), fixAt(2, 8), fixAt(3, 308), fixAt(5, 316)];
    expect(routeTotals({ route, routeBreaks: [] }).metres).toBeCloseTo(16, 1);
  });

  it('holds each treadmill speed until the next, from a belt at rest', () => {
    expect(
      belt(
        [
          [60, 12],
          [360, 0],
          [420, 6],
        ],
        720,
      ),
    ).toMatchObject({ distanceM: 1500, activeSec: 600 });
  });

  it('loses what came after a corrected end', () => {
    const course = courseOf(paced([600, 3]), 900_000);
    expect(aRun(course, 300)).toMatchObject({
      distanceM: expect.closeTo(900, 0),
      activeSec: 300,
      routeBreaks: [],
    });
  });

  it('gives a pace that rounds up to the minute, and a dash without distance', () => {
    expect([paceText(299.6, 1000), paceText(60, 0)]).toEqual(['5:00', '–']);
  });
});

describe('splits', () => {
  it('fall between fixes, leave a stop out, and end with the remainder', () => {
    const run = outdoors(paced([250, 4], [100, 3], [120, 0], [350, 3]), 820);
    expect(splitsOf(run)).toEqual(['1000 250', '1000 333', '350 117']);
    expect([run.activeSec, splitsOf(run, 1609.344)]).toEqual([700, ['1609 453', '741 247']]);
  });

  it('on a treadmill are scaled to a typed distance', () => {
    expect(splitsOf(belt([[0, 12]], 600))).toEqual(['1000 300', '1000 300']);
    expect(splitsOf(belt([[0, 12]], 600, 2500))).toEqual(['1000 240', '1000 240', '500 120']);
  });

  it('are not made up from a typed distance alone', () => {
    expect([splitsOf(aRun({}, 1500, 5000)), paceOf(aRun({}, 1500, 5000))]).toEqual([[], '5:00']);
  });
});

describe('an out-and-back with no GPS for its middle half', () => {
  const fixes = paced([625, 4], [625, -4]).filter((_, s) => s <= 313 || s >= 937);

  it('has the pace of the rest, and no word on pacing', () => {
    const run = outdoors(fixes, 1250);
    expect([Math.round(run.distanceM), paceOf(run), pacingOf(run)]).toEqual([2504, '4:10', null]);
    expect(splitsOf(run)).toEqual(['1000 250', '1000 250?', '504 126']);
  });

  it('puts a typed distance into the gap', () => {
    const run = outdoors(fixes, 1250, 5000);
    expect([paceOf(run), splitsOf(run)]).toEqual([
      '4:10',
      ['1000 250', '1000 250?', '1000 0?', '1000 250?', '1000 250'],
    ]);
  });
});

describe('pacing', () => {
  it.each([
    ['a first fix at 90 s', outdoors(scattered(paced([1200, 3.3]), 3, 0.9).slice(90), 1200)],
    ['a five-minute stop', outdoors(scattered(paced([200, 3.3], [300, 0], [1000, 3.3]), 3, 0.9), 1500)],
    ['a drive home', outdoors(paced([1200, 3.3], [600, 14]), 1800)],
    ['a treadmill speed entered late', belt([[240, 12]], 1500)],
    ['the same, and the distance typed', belt([[240, 12]], 1500, 5000)],
  ])('is even despite %s', (_, run) => expect(Math.abs(fadePct(run))).toBeLessThan(3));

  it('shows a fade that comes only after the last whole kilometre', () => {
    expect(fadePct(outdoors(paced([2400, 10 / 3], [450, 2]), 2850))).toBe(13);
  });
});
