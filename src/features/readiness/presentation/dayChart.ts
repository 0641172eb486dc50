import type { Format } from '@/i18n';
import { linePath, type Drawing, type Point, type Shape } from '@/shared/presentation/charts/drawing';
import { marker, type MarkerKind } from '@/shared/presentation/charts/marker';
import { niceTicks, plotFrame, xLabels, type Plot } from '@/shared/presentation/charts/scale';
import { clamp } from '@/shared/domain/numbers';
import type { Tone } from '@/theme/palette';

import { RECOVERY_EDGES } from '../domain/recovery';
import { PERIOD_DAYS, type DayPoint, type Metric } from './statusSeries';
import { LEVEL_TONES, markColor } from './tones';
import { FORM_EDGES } from '../domain/trainingLoad';

const HEIGHT = 150;
const LABEL_PX = 60;

/** Each tone has a shape of its own, so that no dot is told by its colour alone. */
export const TONE_MARKERS: Record<Tone, { marker: MarkerKind; hollow?: boolean }> = {
  good: { marker: 'circle' },
  fair: { marker: 'square' },
  low: { marker: 'down' },
  info: { marker: 'circle', hollow: true },
};

export const CHART_COLORS = {
  usual: 'info',
  dayLoad: 'inputBorder',
  fatigue: 'secondary',
  fitness: 'info',
} as const;

/** The axis unit: sleep is kept in minutes and read in hours. */
const unitOf = (metric: Metric): number => (metric === 'sleep' ? 60 : 1);

/** In the load chart the bars are the day's load, and the dots follow fatigue. */
const dotValue = (metric: Metric, { value, source }: DayPoint): number | null =>
  metric === 'load' && value !== null && source ? source.atl : value;

function ticksFor(metric: Metric, points: readonly DayPoint[]): number[] {
  if (metric === 'recovery') return [0, RECOVERY_EDGES.fair, RECOVERY_EDGES.good, 100];
  const values = points.flatMap(({ value, usual }) =>
    [value ?? [], usual ? [usual.low, usual.high] : []].flat(),
  );
  if (metric === 'load')
    values.push(0, ...points.flatMap(({ source }) => (source ? [source.atl, source.ctl] : [])));
  if (metric === 'form') values.push(FORM_EDGES.ready, FORM_EDGES.fresh);
  const unit = unitOf(metric);
  const [min, max] = [Math.min(...values) / unit, Math.max(...values) / unit];
  // Whole steps only, which also keeps a flat series from filling the chart with noise.
  const room = Math.max(0, 4 - (max - min)) / 2;
  const low = metric === 'form' ? min : Math.max(0, min - room);
  return niceTicks(low, Math.max(max, low + 4), 4).map((tick) => tick * unit);
}

/** Unbroken runs of the days for which `read` has something. */
function runsOf<T>(points: readonly DayPoint[], read: (point: DayPoint, index: number) => T | null): T[][] {
  const runs: T[][] = [[]];
  points.forEach((point, index) => {
    const item = read(point, index);
    if (item === null) runs.push([]);
    else runs[runs.length - 1].push(item);
  });
  return runs.filter((run) => run.length);
}

function linePathOf(
  points: readonly DayPoint[],
  plot: Plot,
  read: (point: DayPoint) => number | null,
): string {
  const at = (point: DayPoint, index: number): Point | null => {
    const value = read(point);
    return value === null ? null : [plot.x(index), plot.y(value)];
  };
  return runsOf(points, at).map(linePath).join('');
}

function usualBand(points: readonly DayPoint[], plot: Plot): Shape[] {
  const y = (value: number): number => clamp(plot.y(value), plot.top, plot.bottom);
  return runsOf(points, ({ usual }, index) => usual && { ...usual, index }).map((run) => {
    const [first, last] = [run[0], run[run.length - 1]];
    const whole = [{ ...first, index: first.index - 0.5 }, ...run, { ...last, index: last.index + 0.5 }];
    const edge = (side: 'low' | 'high'): Point[] => whole.map((day) => [plot.x(day.index), y(day[side])]);
    return {
      kind: 'path',
      d: `${linePath([...edge('high'), ...edge('low').reverse()])}Z`,
      fill: CHART_COLORS.usual,
      opacity: 0.16,
    };
  });
}

function loadLayers(points: readonly DayPoint[], plot: Plot, step: number): Shape[] {
  const width = Math.min(18, step * 0.65);
  const bars = points.flatMap(({ value }, index): Shape[] =>
    value
      ? [
          {
            kind: 'rect',
            x: plot.x(index) - width / 2,
            y: plot.y(value),
            width,
            height: plot.bottom - plot.y(value),
            fill: CHART_COLORS.dayLoad,
          },
        ]
      : [],
  );
  const fitness = linePathOf(points, plot, ({ source }) => source?.ctl || null);
  return [...bars, { kind: 'path', d: fitness, stroke: CHART_COLORS.fitness, strokeWidth: 2 }];
}

function dayLabels(points: readonly DayPoint[], plot: Plot, step: number, format: Format): Shape[] {
  const week = PERIOD_DAYS.week;
  const isWeek = points.length <= week;
  const every = isWeek ? 1 : week * Math.ceil(LABEL_PX / (step * week));
  const labels = points.flatMap(({ day }, at) =>
    (points.length - 1 - at) % every ? [] : { at, text: format.day(day, isWeek ? 'weekday' : 'short') },
  );
  return xLabels(plot, labels);
}

export interface DayChartLayout {
  drawing: Drawing;
  plot: Plot;
}

/** One dot a day, over the athlete's usual range. The line breaks at a day without a reading. */
export function dayChart(
  metric: Metric,
  points: readonly DayPoint[],
  width: number,
  format: Format,
): DayChartLayout {
  const plot = plotFrame({
    width,
    height: HEIGHT,
    xSpan: [-0.5, points.length - 0.5],
    yTicks: ticksFor(metric, points),
    yLabel: (value) => (metric === 'form' ? format.signed : format.number)(value / unitOf(metric)),
  });
  const step = plot.x(1) - plot.x(0);
  const radius = clamp(step * 0.42, 2, 5);

  const dots = points.flatMap((point, index) => {
    const value = dotValue(metric, point);
    if (value === null) return [];
    const tone = point.level ? LEVEL_TONES[point.level] : 'info';
    const { marker: kind, hollow } = TONE_MARKERS[tone];
    const dot = marker(
      kind,
      [plot.x(index), plot.y(value)],
      hollow ? radius - 0.5 : radius,
      markColor(tone),
      hollow,
    );
    return hollow ? { ...dot, fill: 'surface' as const } : dot;
  });
  const line: Shape = {
    kind: 'path',
    d: linePathOf(points, plot, (point) => dotValue(metric, point)),
    stroke: CHART_COLORS.fatigue,
    opacity: 0.55,
  };
  const under = metric === 'load' ? loadLayers(points, plot, step) : [];
  const shapes = [
    ...usualBand(points, plot),
    ...plot.grid,
    ...dayLabels(points, plot, step, format),
    ...under,
    line,
    ...dots,
  ];
  return { drawing: { width, height: HEIGHT, shapes }, plot };
}

/** The day nearest to a finger, also when it is on the axis or has left the chart. */
export const dayIndexAt = (x: number, plot: Plot, count: number): number =>
  clamp(Math.floor(((x - plot.left) / (plot.right - plot.left)) * count), 0, count - 1);
