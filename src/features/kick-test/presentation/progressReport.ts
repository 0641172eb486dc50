import { clamp } from '@/shared/domain/numbers';
import { type Drawing, linePath, type Point, type Shape } from '@/shared/presentation/charts/drawing';
import { type LegendItem, marker } from '@/shared/presentation/charts/marker';
import { niceTicks, type Plot, plotFrame, xLabels } from '@/shared/presentation/charts/scale';
import { joined } from '@/shared/presentation/joined';
import type { Report, ReportBlock, ReportSection } from '@/shared/presentation/report.types';

import type { TestFile } from '../domain/comparison';
import { metricsOf } from '../domain/measures';
import { type Reading, type Series, seriesOf } from '../domain/progress';
import { metricWording } from './metricWording';
import { sourceMark } from './verdict';
import type { Wording } from './wording.types';

const HEIGHT = 160;
/** With less width than this for each test, only the best one is labelled. */
const LABEL_ROOM = 30;
/** With less than this, an ordinary test is only a bend in the line. */
const DOT_ROOM = 8;

const MARKS = {
  best: { color: 'good', marker: 'diamond' },
  hand: { color: 'ink', marker: 'square' },
  unsound: { color: 'ink', marker: 'circle', hollow: true },
} as const satisfies Record<string, Omit<LegendItem, 'label'>>;

function markOf(reading: Reading, { best }: Series): Omit<LegendItem, 'label'> {
  if (!reading.sound) return MARKS.unsound;
  const mark = reading === best ? MARKS.best : ({ color: 'ink' } as const);
  return reading.test.source === 'hand' ? { ...mark, marker: MARKS.hand.marker } : mark;
}

function bandShapes({ left, right, y }: Plot, [low, centre, high]: number[]): Shape[] {
  return [
    {
      kind: 'rect',
      x: left,
      y: y(high),
      width: right - left,
      height: y(low) - y(high),
      fill: 'info',
      opacity: 0.14,
    },
    { kind: 'line', x1: left, x2: right, y1: y(centre), y2: y(centre), stroke: 'info', dash: '4 4' },
  ];
}

function seriesDrawing(series: Series, words: Wording, width: number): Drawing {
  const { readings, band, best } = series;
  const { format } = words;
  const { size, print } = metricWording(series.metric, words);
  const values = readings.map(({ value }) => value / size);
  const floor = Math.min(0, ...values);
  const levels = band
    ? [-1, 0, 1].map((side) => Math.max(floor, (band.centre + side * band.margin) / size))
    : [];
  const [min, max] = [Math.min(...values, ...levels), Math.max(...values, ...levels)];
  const plot = plotFrame({
    width,
    height: HEIGHT,
    xSpan: [-0.5, readings.length - 0.5],
    // With room for a label over the highest.
    yTicks: niceTicks(min, max + 0.12 * (max - min), 4),
    yLabel: format.typed,
  });
  const points = values.map((value, index): Point => [plot.x(index), plot.y(value)]);
  const room = (plot.right - plot.left) / readings.length;

  const dots = readings.flatMap((reading, index): Shape[] => {
    const { marker: kind = 'circle', color, hollow } = markOf(reading, series);
    if (room < DOT_ROOM && kind === 'circle' && !hollow) return [];
    const [x, y] = points[index];
    const dot = marker(kind, [x, y], reading === best ? 5 : clamp(room / 3, 2.5, 4), color, hollow);
    if (room < LABEL_ROOM && reading !== best) return [dot];
    return [
      dot,
      { kind: 'text', x, y: y - 10, text: print(reading.value), anchor: 'middle', bold: true, fill: color },
    ];
  });
  const last = readings.length - 1;
  const style = readings[0].test.day.slice(0, 4) === readings[last].test.day.slice(0, 4) ? 'short' : 'date';
  const ends = [...new Set([0, last])].map((at) => ({ at, text: format.day(readings[at].test.day, style) }));
  const line = linePath(points.filter((_, index) => readings[index].sound));
  return {
    width,
    height: HEIGHT,
    shapes: [
      ...plot.grid,
      ...xLabels(plot, ends),
      ...(band ? bandShapes(plot, levels) : []),
      { kind: 'path', d: line, stroke: 'ink', strokeWidth: 2 },
      ...dots,
    ],
  };
}

/** One figure over time, against the band in which it has not clearly changed. */
export function seriesBlocks(series: Series, words: Wording): ReportBlock[] {
  const { t } = words;
  const { readings, band, best, leftOut } = series;
  const { heading, print } = metricWording(series.metric, words);
  const legend: (LegendItem | null | false)[] = [
    band && {
      color: 'info',
      marker: 'square',
      hollow: true,
      label: t(`kickTest.progress.band.${band.isBaseline ? 'baseline' : 'first'}`, {
        value: print(band.centre),
      }),
    },
    best && { ...markOf(best, series), label: t('kickTest.progress.best') },
    readings.some(({ test }) => test.source === 'hand') && {
      ...MARKS.hand,
      label: t('kickTest.source.hand'),
    },
    readings.some(({ sound }) => !sound) && { ...MARKS.unsound, label: t('kickTest.progress.unsound') },
  ];
  const chart: ReportBlock = {
    kind: 'chart',
    label: `${t('kickTest.progress.chart', { figure: heading })}: ${readings.map(({ value }) => print(value)).join(', ')}`,
    legend: legend.filter((item) => !!item),
    draw: (width) => seriesDrawing(series, words, width),
  };
  return leftOut ? [chart, { kind: 'text', small: true, text: t('kickTest.note.otherCounter') }] : [chart];
}

/** Each figure that one of the tests has. */
export const allSeries = (file: TestFile): Series[] =>
  file.tests.length === 0
    ? []
    : metricsOf(file.tests[0].protocol)
        .map((metric) => seriesOf(metric, file))
        .filter(({ readings }) => readings.length > 0);

export function bestsSection(all: Series[], words: Wording): ReportSection {
  const stats = all.flatMap(({ metric, best }) => {
    if (!best) return [];
    const { label, unit, print } = metricWording(metric, words);
    const note = joined([words.format.day(best.test.day, 'date'), sourceMark(best.test, words)]);
    return { label, value: print(best.value), unit, note };
  });
  return { title: words.t('kickTest.progress.bests'), blocks: [{ kind: 'stats', stats }] };
}

/** A subject's progress in one protocol, of which `file` holds at least one test. `alias` names a Club athlete. */
export function progressReport(file: TestFile, words: Wording, alias?: string): Report {
  const { t, format } = words;
  const [first, last] = [file.tests[0], file.tests[file.tests.length - 1]];
  const all = allSeries(file);
  return {
    eyebrow: t(`protocol.${first.protocol.id}`),
    title: alias ?? t('kickTest.progress.title'),
    subtitle: `${format.day(first.day, 'date')} – ${format.day(last.day, 'date')}`,
    sections: [
      ...(all.some(({ best }) => best) ? [bestsSection(all, words)] : []),
      ...all.map((series) => ({
        title: metricWording(series.metric, words).heading,
        blocks: seriesBlocks(series, words),
      })),
    ],
  };
}
