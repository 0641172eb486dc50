import { heldPulses, zoneOf, ZONES, zoneStartsBpm, type HeldPulse } from '../../domain/heartRate';
import type { HrSample, Physiology } from '../../domain/heartRate.types';
import { clamp } from '../../domain/numbers';
import { linePath, type Drawing, type Point, type Shape } from './drawing';
import { clockLabels, niceTicks, plotFrame, type Plot } from './scale';

interface Options {
  samples: readonly HrSample[];
  durationMs: number;
  physiology: Physiology;
  width: number;
  height?: number;
  /** Shaded stretches, such as rounds or sets, in ms. */
  spans?: readonly { start: number; end: number; label?: string }[];
  /** Points to ring and name, such as the two ends of the recovery. */
  marks?: readonly { t: number; bpm: number; label: string }[];
}

const COLUMN_PX = 1.5;

/** Unbroken runs of the curve. Each narrow column keeps only its lowest and highest pulse, so no peak is lost. */
function curveRuns(held: HeldPulse[], plot: Plot): Point[][] {
  const runs: Point[][] = [];
  let column: HeldPulse[] = [];
  held.forEach((pulse, index) => {
    if (held[index - 1]?.to !== pulse.from) runs.push([]);
    column.push(pulse);
    const endsRun = held[index + 1]?.from !== pulse.to;
    if (!endsRun && plot.x(pulse.to) - plot.x(column[0].from) < COLUMN_PX) return;
    const low = column.reduce((a, b) => (b.bpm < a.bpm ? b : a));
    const high = column.reduce((a, b) => (b.bpm > a.bpm ? b : a));
    const kept = [...new Set(low.from < high.from ? [low, high] : [high, low])];
    const run = runs[runs.length - 1];
    run.push(...kept.map(({ from, bpm }): Point => [from, bpm]));
    if (endsRun) run.push([pulse.to, pulse.bpm]);
    column = [];
  });
  return runs;
}

/** Cuts each step of the curve where it crosses a zone's edge, and gives every piece its zone's colour. */
function zoneColoured(runs: Point[][], plot: Plot, physiology: Physiology): Shape[] {
  const edges = zoneStartsBpm(physiology);
  const paths = ZONES.map(() => '');
  for (const run of runs) {
    run.slice(1).forEach(([t1, bpm1], index) => {
      const [t0, bpm0] = run[index];
      const crossings = edges
        .map((edge) => (edge - bpm0) / (bpm1 - bpm0))
        .filter((share) => share > 0 && share < 1);
      const cuts = [0, ...crossings.sort((a, b) => a - b), 1];
      const at = (share: number): Point => [
        plot.x(t0 + share * (t1 - t0)),
        plot.y(bpm0 + share * (bpm1 - bpm0)),
      ];
      cuts.slice(1).forEach((cut, piece) => {
        const middle = bpm0 + ((cuts[piece] + cut) / 2) * (bpm1 - bpm0);
        paths[zoneOf(middle, physiology) - 1] += linePath([at(cuts[piece]), at(cut)]);
      });
    });
  }
  return ZONES.filter((zone) => paths[zone - 1]).map((zone) => ({
    kind: 'path',
    d: paths[zone - 1],
    stroke: `zone${zone}`,
    strokeWidth: 2,
  }));
}

/** The pulse over time in its zone colours, broken wherever it is not known. */
export function heartRateCurve({
  samples,
  durationMs,
  physiology,
  width,
  height = 170,
  spans = [],
  marks = [],
}: Options): Drawing {
  const held = heldPulses(samples, durationMs);
  const low = held.reduce((min, { bpm }) => Math.min(min, bpm), held[0]?.bpm ?? physiology.hrRest);
  const high = held.reduce((max, { bpm }) => Math.max(max, bpm), held[0]?.bpm ?? physiology.hrMax);
  const plot = plotFrame({
    width,
    height,
    xSpan: [0, durationMs],
    yTicks: niceTicks(low - 5, high + (marks.length ? 10 : 5), 5),
    yLabel: String,
  });

  const shading = spans.flatMap(({ start, end, label }): Shape[] => {
    const [x, spanWidth] = [plot.x(start), plot.x(end) - plot.x(start)];
    const band: Shape = {
      kind: 'rect',
      x,
      y: plot.top,
      width: spanWidth,
      height: plot.bottom - plot.top,
      fill: 'sunken',
    };
    const fits = label && spanWidth >= label.length * 6.5;
    return fits
      ? [band, { kind: 'text', x: x + spanWidth / 2, y: plot.bottom - 5, text: label, anchor: 'middle' }]
      : [band];
  });
  const named = marks.flatMap(({ t, bpm, label }): Shape[] => [
    { kind: 'circle', cx: plot.x(t), cy: plot.y(bpm), r: 4, fill: 'surface', stroke: 'ink', strokeWidth: 2 },
    {
      kind: 'text',
      x: clamp(plot.x(t), plot.left, width - label.length * 3.5),
      y: plot.y(bpm) - 9,
      text: label,
      anchor: 'middle',
      bold: true,
      fill: 'ink',
    },
  ]);

  return {
    width,
    height,
    shapes: [
      ...shading,
      ...plot.grid,
      ...clockLabels(plot, durationMs),
      ...zoneColoured(curveRuns(held, plot), plot, physiology),
      ...named,
    ],
  };
}
