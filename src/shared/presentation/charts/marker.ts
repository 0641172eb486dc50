import type { ColorName } from '@/theme/palette';

import { linePath, type Drawing, type Point, type Shape } from './drawing';

/** Shapes tell apart what colours alone would not, for a colour-blind reader or a grey printout. */
export type MarkerKind = 'circle' | 'square' | 'diamond' | 'up' | 'down';

const CORNERS: Record<Exclude<MarkerKind, 'circle'>, Point[]> = {
  square: [
    [-0.9, -0.9],
    [0.9, -0.9],
    [0.9, 0.9],
    [-0.9, 0.9],
  ],
  diamond: [
    [0, -1.25],
    [1.25, 0],
    [0, 1.25],
    [-1.25, 0],
  ],
  up: [
    [0, -1.2],
    [1.2, 0.95],
    [-1.2, 0.95],
  ],
  down: [
    [0, 1.2],
    [1.2, -0.95],
    [-1.2, -0.95],
  ],
};

export function marker(kind: MarkerKind, [x, y]: Point, r: number, color: ColorName, hollow = false): Shape {
  const paint = hollow ? { stroke: color, strokeWidth: 1.5 } : { fill: color };
  if (kind === 'circle') return { kind, cx: x, cy: y, r, ...paint };
  return {
    kind: 'path',
    d: `${linePath(CORNERS[kind].map(([dx, dy]) => [x + dx * r, y + dy * r]))}Z`,
    ...paint,
  };
}

export interface LegendItem {
  label: string;
  color: ColorName;
  marker?: MarkerKind;
  hollow?: boolean;
}

export const legendSwatch = ({ color, marker: kind = 'circle', hollow }: LegendItem): Drawing => ({
  width: 14,
  height: 14,
  shapes: [marker(kind, [7, 7], 4.5, color, hollow)],
});
