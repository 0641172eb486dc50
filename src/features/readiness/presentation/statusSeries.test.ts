import { formatFor, i18n } from '@/i18n';
import { aHealthDay } from '@/test/records';

import { calculateReadiness } from '../domain/calculateReadiness';
import { dayChart, dayIndexAt } from './dayChart';
import { summaryFigures } from './figures';
import { periodDays, seriesOf } from './statusSeries';

const TODAY = '2026-03-12';
const week = periodDays('week', TODAY, 0);
const rates = [50, 51, null, 50, 56, 57, 58];
const healthDays = [
  ...periodDays('week', TODAY, 1).map((day) => aHealthDay({ day, restingHr: 50 })),
  ...week.map((day, index) => aHealthDay({ day, restingHr: rates[index] })),
];
const { days } = calculateReadiness(
  { sessions: [], ownerTests: [], checkIns: [], importedWorkouts: [], healthDays },
  null,
  TODAY,
);
const points = seriesOf('restingHr', days, week);

it('pages back without a gap or an overlap', () => {
  expect([week[0], week[6]]).toEqual(['2026-03-06', TODAY]);
  expect(periodDays('week', TODAY, 1)[6]).toBe('2026-03-05');
});

it("judges each day against that day's usual range", () => {
  expect(points.map((point) => point.level)).toEqual([
    'normal',
    'normal',
    null,
    'normal',
    'raised',
    'raised',
    'warning',
  ]);
  expect(points[6].usual).toEqual({ low: 45, high: 55 });
});

it('draws one dot for each reading, a shape for each colour, and a gap for the missing day', () => {
  const { drawing, plot } = dayChart('restingHr', points, 300, formatFor('en'));
  const dots = drawing.shapes.filter(({ fill }) => ['good', 'fairMark', 'low'].includes(fill));
  const outlines = ({ d }) =>
    d.match(/M[^M]*/g).map((dot) => (dot.includes('a') ? 'round' : dot.match(/[ML]/g).length));
  expect(dots.map(outlines)).toEqual([['round', 'round', 'round'], [4, 4], [3]]);
  expect(drawing.shapes.find((shape) => shape.stroke === 'secondary').d.match(/M/g)).toHaveLength(2);
  expect([-40, plot.x(3), 900].map((x) => dayIndexAt(x, plot, 7))).toEqual([0, 3, 6]);
});

it("sums up each figure's latest value, word and direction, however old the reading", () => {
  const vo2 = [
    ['2026-01-20', 50],
    ['2026-02-25', 52],
  ].map(([day, value]) => aHealthDay({ day, vo2: value }));
  const records = {
    sessions: [],
    ownerTests: [],
    checkIns: [],
    importedWorkouts: [],
    healthDays: [...vo2, ...healthDays],
  };
  const figures = summaryFigures(
    calculateReadiness(records, null, TODAY).days,
    i18n.t,
    formatFor('en'),
  ).flat();
  expect(Object.fromEntries(figures.map((figure) => [figure.name, figure]))).toMatchObject({
    restingHr: { value: '58', word: 'Warning', tone: 'low', direction: 'rising', day: TODAY },
    vo2: { value: '52.0', direction: 'rising', day: '2026-02-25' },
    sleep: { value: null, direction: null },
  });
});
