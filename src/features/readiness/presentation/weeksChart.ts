import type { TFunction } from 'i18next';

import type { Format } from '@/i18n';
import { barPath, type Shape } from '@/shared/presentation/charts/drawing';
import { marker, type LegendItem, type MarkerKind } from '@/shared/presentation/charts/marker';
import { niceTicks, plotFrame, xLabels } from '@/shared/presentation/charts/scale';
import type { ColorName } from '@/theme/palette';

import { LOAD_KINDS, type LoadKind, type TrainingWeek } from '../domain/weeks';
import type { DayChartLayout } from './dayChart';

const HEIGHT = 190;
const MARK = { radius: 4, step: 12 };
const LABEL_EVERY = 3;

const KIND_COLORS: Record<LoadKind, ColorName> = {
  kyorugi: 'zone5',
  poomsae: 'zone2',
  kibon: 'zone3',
  strength: 'fairMark',
  run: 'teal',
  test: 'ink',
  imported: 'zone1',
};

const MARKS = [
  { name: 'test', marker: 'diamond', color: 'ink', isIn: (week) => week.tests > 0 },
  { name: 'competition', marker: 'up', color: 'accent', isIn: (week) => week.competitions.length > 0 },
  { name: 'unwell', marker: 'down', color: 'low', isIn: (week) => week.unwellDays > 0 },
] as const satisfies {
  name: string;
  marker: MarkerKind;
  color: ColorName;
  isIn(week: TrainingWeek): boolean;
}[];

const kindName = (kind: LoadKind, t: TFunction): string =>
  kind === 'run' || kind === 'test' || kind === 'imported'
    ? t(`readiness.weeks.kind.${kind}`)
    : t(`common.sessionType.${kind}`);

/** The kinds that the chart has, in the order of a bar, each with its load in one week. */
export const kindLegend = (
  weeks: readonly TrainingWeek[],
  week: TrainingWeek,
  t: TFunction,
  format: Format,
): LegendItem[] =>
  LOAD_KINDS.filter((kind) => weeks.some(({ loads }) => loads[kind])).map((kind) => ({
    label: `${kindName(kind, t)} ${format.number(week.loads[kind])}`,
    color: KIND_COLORS[kind],
    marker: 'square',
  }));

export const markLegend = (weeks: readonly TrainingWeek[], t: TFunction): LegendItem[] =>
  MARKS.filter(({ isIn }) => weeks.some(isIn)).map((mark) => ({
    label: t(`readiness.weeks.mark.${mark.name}`),
    color: mark.color,
    marker: mark.marker,
  }));

export const weekEvents = ({ tests, competitions, unwellDays }: TrainingWeek, t: TFunction): string[] => [
  ...(tests ? [t('readiness.weeks.mark.test')] : []),
  ...competitions.map(({ name }) => name),
  ...(unwellDays ? [t('readiness.weeks.unwellDays', { count: unwellDays })] : []),
];

/** A stacked bar a week, with its marks above it. */
export function weeksChart(
  weeks: readonly TrainingWeek[],
  chosen: number,
  width: number,
  format: Format,
): DayChartLayout {
  const marksOf = (week: TrainingWeek): (typeof MARKS)[number][] => MARKS.filter(({ isIn }) => isIn(week));
  const tallest = Math.max(10, ...weeks.map((week) => week.total * (1 + 0.1 * marksOf(week).length)));
  const plot = plotFrame({
    width,
    height: HEIGHT,
    xSpan: [-0.5, weeks.length - 0.5],
    yTicks: niceTicks(0, tallest, 5),
    yLabel: (load) => format.typed(load),
  });
  const half = Math.min(14, (plot.x(1) - plot.x(0)) * 0.36);

  const stacked = weeks.map(() => 0);
  const bars = LOAD_KINDS.map((kind): Shape => {
    const parts = weeks.map(({ loads }, index) => {
      const base = stacked[index];
      stacked[index] += loads[kind];
      return loads[kind]
        ? barPath(plot.x(index) - half, plot.x(index) + half, plot.y(stacked[index]), plot.y(base))
        : '';
    });
    // The outline parts neighbours whose colours someone cannot tell apart.
    return { kind: 'path', d: parts.join(''), fill: KIND_COLORS[kind], stroke: 'surface', strokeWidth: 1 };
  });
  const marks = weeks.flatMap((week, index) =>
    marksOf(week).map((mark, row) =>
      marker(
        mark.marker,
        [plot.x(index), plot.y(week.total) - (row + 0.7) * MARK.step],
        MARK.radius,
        mark.color,
      ),
    ),
  );
  const labels = weeks.flatMap(({ monday }, at) =>
    (weeks.length - 1 - at) % LABEL_EVERY ? [] : { at, text: format.day(monday, 'short') },
  );
  const cursor: Shape = {
    kind: 'path',
    d: barPath(plot.x(chosen - 0.5), plot.x(chosen + 0.5), plot.top, plot.bottom),
    fill: 'sunken',
  };
  return {
    drawing: {
      width,
      height: HEIGHT,
      shapes: [cursor, ...plot.grid, ...xLabels(plot, labels), ...bars, ...marks],
    },
    plot,
  };
}
