import type { Format } from '@/i18n';
import { clamp, mean } from '@/shared/domain/numbers';
import {
  barPath,
  linePath,
  type Drawing,
  type Point,
  type Shape,
} from '@/shared/presentation/charts/drawing';
import { markers, type MarkerKind } from '@/shared/presentation/charts/marker';
import { niceTicks, plotFrame, xLabels, type Plot } from '@/shared/presentation/charts/scale';
import type { Tone } from '@/theme/palette';

import { RECOVERY_EDGES } from '../domain/recovery';
import { FORM_EDGES } from '../domain/trainingLoad';
import { weekMean } from '../domain/trends';
import { PERIOD_DAYS, type DayPoint, type Metric } from './statusSeries';
import { LEVEL_TONES, markColor } from './tones';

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
  mean: 'ink',
  limit: 'secondary',
} as const;

/** Past a month, the daily zigzag hides the trend. Lines and bars then show weekly means. */
export const isLongRange = (points: readonly DayPoint[]): boolean => points.length > PERIOD_DAYS.month;

/** The axis unit: sleep is kept in minutes and read in hours. */
const unitOf = (metric: Metric, format: Format): number =>
  metric === 'sleep' ? 60 : metric === 'weight' ? format.unit('weight').size : 1;

/** In the load chart the bars are the day's load, and the dots follow ATL. */
const dotValue = (metric: Metric, { value, source }: DayPoint): number | null =>
  metric === 'load' ? source?.atl || null : value;

interface Bar {
  first: number;
  last: number;
  load: number;
}

function loadBars(points: readonly DayPoint[]): Bar[] {
  const span = isLongRange(points) ? PERIOD_DAYS.week : 1;
  return Array.from({ length: Math.ceil(points.length / span) }, (_, back) => {
    const last = points.length - 1 - back * span;
    const first = Math.max(0, last + 1 - span);
    return {
      first,
      last,
      load: mean(points.slice(first, last + 1).flatMap(({ value }) => value ?? [])) ?? 0,
    };
  }).filter(({ load }) => load > 0);
}

function ticksFor(metric: Metric, points: readonly DayPoint[], unit: number, limit: number | null): number[] {
  if (metric === 'recovery') return [0, RECOVERY_EDGES.fair, RECOVERY_EDGES.good, 100];
  const values = points.flatMap((point) =>
    [dotValue(metric, point) ?? [], point.usual ? [point.usual.low, point.usual.high] : []].flat(),
  );
  if (metric === 'load')
    values.push(
      0,
      ...loadBars(points).map(({ load }) => load),
      ...points.map(({ source }) => source?.ctl ?? 0),
    );
  if (metric === 'form') values.push(FORM_EDGES.ready, FORM_EDGES.fresh);
  if (limit) values.push(limit);
  const [min, max] = [Math.min(...values) / unit, Math.max(...values) / unit];
  // Whole steps only, which also keeps a flat series from filling the chart with noise.
  const room = Math.max(0, 4 - (max - min)) / 2;
  const low = metric === 'form' ? min : Math.max(0, min - room);
  return niceTicks(low, Math.max(max, low + 4), metric === 'load' && isLongRange(points) ? 6 : 4).map(
    (tick) => tick * unit,
  );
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
  read: (point: DayPoint, index: number) => number | null,
): string {
  const at = (point: DayPoint, index: number): Point | null => {
    const value = read(point, index);
    return value === null ? null : [plot.x(index), plot.y(value)];
  };
  return runsOf(points, at).map(linePath).join('');
}

/** Weight swings from day to day, so its line is always the trend. */
export const showsMean = (metric: Metric, points: readonly DayPoint[]): boolean =>
  metric === 'weight' || (!['load', 'form', 'vo2'].includes(metric) && isLongRange(points));

function trace(metric: Metric, points: readonly DayPoint[], plot: Plot): Shape {
  const value = (point: DayPoint): number | null => dotValue(metric, point);
  return showsMean(metric, points)
    ? {
        kind: 'path',
        d: linePathOf(points, plot, (_, index) => weekMean(points, index, value)),
        stroke: CHART_COLORS.mean,
        strokeWidth: 1.5,
      }
    : { kind: 'path', d: linePathOf(points, plot, value), stroke: CHART_COLORS.fatigue, opacity: 0.55 };
}

function dots(metric: Metric, points: readonly DayPoint[], plot: Plot, step: number): Shape[] {
  // Three months of ATL in four shapes would be a tangle, and the form chart has the same colours.
  const plain = metric === 'load' && isLongRange(points);
  const radius = plain ? 1.5 : clamp(step * 0.42, 2, 5);
  const placed: Partial<Record<Tone, Point[]>> = {};
  points.forEach((point, index) => {
    const value = dotValue(metric, point);
    const tone = point.level && !plain ? LEVEL_TONES[point.level] : 'info';
    if (value !== null) (placed[tone] ??= []).push([plot.x(index), plot.y(value)]);
  });
  return (Object.entries(placed) as [Tone, Point[]][]).map(([tone, at]) => {
    if (plain) return markers('circle', at, radius, CHART_COLORS.fatigue);
    const { marker, hollow } = TONE_MARKERS[tone];
    return hollow
      ? { ...markers(marker, at, radius - 0.5, markColor(tone), true), fill: 'surface' }
      : markers(marker, at, radius, markColor(tone));
  });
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
  const half = Math.min(18, step * 0.65) / 2;
  const bars = loadBars(points).map(({ first, last, load }) =>
    barPath(plot.x(first) - half, plot.x(last) + half, plot.y(load), plot.bottom),
  );
  const fitness = linePathOf(points, plot, ({ source }) => source?.ctl || null);
  return [
    { kind: 'path', d: bars.join(''), fill: CHART_COLORS.dayLoad },
    { kind: 'path', d: fitness, stroke: CHART_COLORS.fitness, strokeWidth: 2 },
  ];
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

/** One dot a day, over the athlete's usual range. The line breaks at a day without a reading. `limit` is dashed. */
export function dayChart(
  metric: Metric,
  points: readonly DayPoint[],
  width: number,
  format: Format,
  limit: number | null = null,
): DayChartLayout {
  const unit = unitOf(metric, format);
  const plot = plotFrame({
    width,
    height: HEIGHT,
    xSpan: [-0.5, points.length - 0.5],
    yTicks: ticksFor(metric, points, unit, limit),
    yLabel: (value) => (metric === 'form' ? format.signed : format.number)(value / unit),
  });
  const step = plot.x(1) - plot.x(0);
  const shapes = [
    ...usualBand(points, plot),
    ...plot.grid,
    ...dayLabels(points, plot, step, format),
    ...(metric === 'load' ? loadLayers(points, plot, step) : []),
    trace(metric, points, plot),
    ...dots(metric, points, plot, step),
  ];
  if (limit)
    shapes.push({
      kind: 'line',
      x1: plot.left,
      x2: plot.right,
      y1: plot.y(limit),
      y2: plot.y(limit),
      stroke: CHART_COLORS.limit,
      strokeWidth: 1.5,
      dash: '5 5',
    });
  return { drawing: { width, height: HEIGHT, shapes }, plot };
}

/** The day nearest to a finger, also when it is on the axis or has left the chart. */
export const dayIndexAt = (x: number, plot: Plot, count: number): number =>
  clamp(Math.floor(((x - plot.left) / (plot.right - plot.left)) * count), 0, count - 1);
