import type { Format } from '@/i18n/format';
import { type Drawing, linePath, type Point, type Shape } from '@/shared/presentation/charts/drawing';
import { marker } from '@/shared/presentation/charts/marker';
import { niceTicks, plotFrame, xLabels } from '@/shared/presentation/charts/scale';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';

/** Total kicks of `tests`, oldest first, against the baseline's. A flagged test is hollow and off the line. */
export function trendDrawing(
  tests: KickTestSummary[],
  baseline: number | null,
  format: Format,
  width: number,
): Drawing {
  const height = 160;
  const totals = [...tests.map(({ totalKicks }) => totalKicks), ...(baseline === null ? [] : [baseline])];
  const yTicks = niceTicks(Math.max(0, Math.min(...totals) - 5), Math.max(...totals) + 10, 4);
  const plot = plotFrame({ width, height, xSpan: [-0.5, tests.length - 0.5], yTicks, yLabel: String });
  const points = tests.map(({ totalKicks }, i): Point => [plot.x(i), plot.y(totalKicks)]);
  const level: Shape[] =
    baseline === null
      ? []
      : [
          {
            kind: 'line',
            x1: plot.left,
            x2: plot.right,
            y1: plot.y(baseline),
            y2: plot.y(baseline),
            stroke: 'info',
            dash: '4 4',
          },
        ];
  const dots = tests.flatMap(({ totalKicks, flagged }, i): Shape[] => [
    marker('circle', points[i], 4, 'ink', flagged),
    {
      kind: 'text',
      x: points[i][0],
      y: points[i][1] - 9,
      text: String(totalKicks),
      anchor: 'middle',
      bold: true,
      fill: 'ink',
    },
  ]);
  const ends = [0, tests.length - 1].map((at) => ({ at, text: format.day(tests[at].day, 'short') }));
  const line = linePath(points.filter((_, i) => !tests[i].flagged));
  return {
    width,
    height,
    shapes: [
      ...plot.grid,
      ...xLabels(plot, ends),
      ...level,
      { kind: 'path', d: line, stroke: 'ink', strokeWidth: 2 },
      ...dots,
    ],
  };
}
