import type { ColorName } from '@/theme/palette';

import { clamp } from '../../domain/numbers';
import type { Drawing, Shape } from './drawing';

/** A ring filled clockwise from the top. Null leaves it empty. */
export function ringDrawing(fraction: number | null, color: ColorName, size: number): Drawing {
  const strokeWidth = size / 11;
  const [centre, r] = [size / 2, (size - strokeWidth) / 2];
  const shapes: Shape[] = [{ kind: 'circle', cx: centre, cy: centre, r, stroke: 'hairline', strokeWidth }];
  if (fraction) {
    // An arc that ends where it began draws nothing.
    const angle = 2 * Math.PI * clamp(fraction, 0, 0.999);
    const end = `${centre + r * Math.sin(angle)} ${centre - r * Math.cos(angle)}`;
    shapes.push({
      // Unrounded: the two ends of a nearly full arc are so close that rounding one would move its centre.
      kind: 'path',
      d: `M${centre} ${centre - r}A${r} ${r} 0 ${Number(angle > Math.PI)} 1 ${end}`,
      stroke: color,
      strokeWidth,
    });
  }
  return { width: size, height: size, shapes };
}
