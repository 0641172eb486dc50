import { type Drawing, linePath, type Point, type Shape } from '@/shared/presentation/charts/drawing';

const FLOOR = 142;
const HIP = 86;

/** A phone on its stand, its view, and an athlete side-on at the top of a kick. */
export function placementDrawing(width: number): Drawing {
  const span = Math.min(width - 24, 340);
  const phone = (width - span) / 2 + 14;
  const hip = phone + span - 106;
  const far = hip + 96;
  const limb = (strokeWidth: number, stroke: Shape['stroke'], ...points: Point[]): Shape => ({
    kind: 'path',
    d: linePath(points.map(([dx, y]) => [hip + dx, y])),
    stroke,
    strokeWidth,
  });
  const outline = (...points: Point[]): Shape => ({
    kind: 'path',
    d: linePath(points),
    stroke: 'secondary',
    strokeWidth: 1.5,
  });
  const view: Point[] = [
    [phone + 10, HIP - 6],
    [hip - 40, 6],
    [far, 6],
    [far, FLOOR],
    [hip - 70, FLOOR],
    [phone + 10, HIP - 2],
  ];
  const measure = FLOOR + 16;
  const middle = (phone + hip) / 2;
  return {
    width,
    height: FLOOR + 26,
    shapes: [
      { kind: 'path', d: `${linePath(view)}Z`, fill: 'accentTint' },
      outline([phone - 14, FLOOR], [far, FLOOR]),
      outline([phone, HIP + 10], [phone, FLOOR]),
      outline([phone - 12, FLOOR], [phone, FLOOR - 26], [phone + 12, FLOOR]),
      { kind: 'rect', x: phone - 8, y: HIP - 16, width: 16, height: 28, rx: 3, fill: 'ink' },
      { kind: 'circle', cx: phone + 2, cy: HIP - 10, r: 2.2, fill: 'surface' },
      { kind: 'line', x1: phone + 14, x2: far, y1: HIP, y2: HIP, stroke: 'secondary', dash: '3 5' },

      { kind: 'circle', cx: hip - 21, cy: 31, r: 9, fill: 'ink' },
      limb(15, 'ink', [-16, 52], [-2, HIP - 3]),
      limb(6, 'ink', [-14, 50], [6, 55], [15, 41]),
      limb(6, 'ink', [-19, 51], [-34, 66], [-22, 74]),
      limb(9, 'ink', [-3, HIP], [1, 113], [-4, FLOOR - 5]),
      limb(6, 'ink', [-3, FLOOR - 4], [-14, FLOOR - 4]),
      limb(9, 'accent', [2, HIP - 2], [31, 74], [60, 70]),
      limb(6, 'accent', [60, 69], [72, 65]),

      outline([phone, measure - 4], [phone, measure + 4], [phone, measure], [middle - 20, measure]),
      outline([hip, measure - 4], [hip, measure + 4], [hip, measure], [middle + 20, measure]),
      {
        kind: 'text',
        x: middle,
        y: measure + 5,
        text: '3 m',
        size: 14,
        bold: true,
        anchor: 'middle',
        fill: 'ink',
      },
    ],
  };
}
