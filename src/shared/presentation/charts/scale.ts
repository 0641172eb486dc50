import { clockText } from '../clockText';
import { roundTo } from '../../domain/numbers';
import type { Shape } from './drawing';

export type Scale = (value: number) => number;
type Span = readonly [number, number];

export const linearScale =
  ([from, to]: Span, [start, end]: Span): Scale =>
  (value) =>
    from === to ? (start + end) / 2 : start + ((value - from) / (to - from)) * (end - start);

/** Round values, about `count` steps apart, whose first and last enclose `min` and `max`. */
export function niceTicks(min: number, max: number, count = 3): number[] {
  const rough = (max - min || Math.abs(max) / 5 || 1) / count;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const first = Math.floor(min / step);
  const steps = Math.max(1, Math.ceil(max / step) - first);
  return Array.from({ length: steps + 1 }, (_, index) => roundTo((first + index) * step, 6) + 0);
}

export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  x: Scale;
  y: Scale;
  /** The grid lines with their values. Draw the data over them. */
  grid: Shape[];
}

const MARGIN = { left: 32, right: 8, top: 10, bottom: 22 };

/** The frame of a chart: `y` spans its ticks, and there is room under it for `xLabels`. */
export function plotFrame(options: {
  width: number;
  height: number;
  xSpan: Span;
  yTicks: readonly number[];
  yLabel(value: number): string;
}): Plot {
  const { width, height, xSpan, yTicks, yLabel } = options;
  const [left, right, top, bottom] = [MARGIN.left, width - MARGIN.right, MARGIN.top, height - MARGIN.bottom];
  const y = linearScale([yTicks[0], yTicks[yTicks.length - 1]], [bottom, top]);
  const grid = yTicks.flatMap((tick): Shape[] => [
    { kind: 'line', x1: left, x2: right, y1: y(tick), y2: y(tick), stroke: 'hairline' },
    { kind: 'text', x: left - 6, y: y(tick) + 4, text: yLabel(tick), anchor: 'end' },
  ]);
  return { left, right, top, bottom, x: linearScale(xSpan, [left, right]), y, grid };
}

export const xLabels = (plot: Plot, labels: readonly { at: number; text: string }[]): Shape[] =>
  labels.map(({ at, text }) => {
    const nearEdge = plot.x(at) + text.length * 3.2 > plot.right + MARGIN.right;
    return {
      kind: 'text',
      x: nearEdge ? plot.right + MARGIN.right : plot.x(at),
      y: plot.bottom + 16,
      text,
      anchor: nearEdge ? 'end' : 'middle',
    };
  });

const CLOCK_STEPS_SEC = [5, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200];

/** Stopwatch labels for a plot whose x runs from 0 to `durationMs`. */
export function clockLabels(plot: Plot, durationMs: number): Shape[] {
  const rough = durationMs / 1000 / Math.max(2, (plot.right - plot.left) / 64);
  const step = CLOCK_STEPS_SEC.find((seconds) => seconds >= rough) ?? Math.ceil(rough / 3600) * 3600;
  const count = Math.floor(durationMs / 1000 / step) + 1;
  return xLabels(
    plot,
    Array.from({ length: count }, (_, index) => ({ at: index * step * 1000, text: clockText(index * step) })),
  );
}
