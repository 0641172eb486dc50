import { DOUBTS } from '@/shared/domain/doubt';
import { type Kick, type TestSet } from '@/shared/domain/kickTest.types';
import { mean } from '@/shared/domain/numbers';

type SetFigures = Pick<TestSet, 'avgVelocityMs' | 'avgPowerW' | 'impactHeightCm' | 'doubt'>;

/**
 * The least change between two tests' means that is unlikely to be the camera's: a share for velocity and power, and
 * centimetres for height. One athlete's figures vary from room to room by a little under half of this.
 */
export const RESOLVED_CHANGE = { avgVelocityMs: 0.1, avgPowerW: 0.2, impactHeightCm: 6 };

/** Means over the counted kicks. A mean of under half of them would describe the camera's luck, so it is withheld. */
export function setFigures(kicks: readonly Kick[]): SetFigures {
  const counted = kicks.filter((kick) => !kick.tooLow);
  const meanOf = (figure: 'velocityMs' | 'powerW' | 'heightCm') => {
    const values = counted.flatMap((kick) => kick[figure] ?? []);
    return values.length * 2 >= counted.length ? mean(values) : null;
  };
  const figures = {
    avgVelocityMs: meanOf('velocityMs'),
    avgPowerW: meanOf('powerW'),
    impactHeightCm: meanOf('heightCm'),
  };

  const timesOf = (doubt: Kick['doubt']) => counted.filter((kick) => kick.doubt === doubt).length;
  const commonest = DOUBTS.reduce((a, b) => (timesOf(b) > timesOf(a) ? b : a));
  const withheld = Object.values(figures).includes(null) && timesOf(commonest) > 0;
  return { ...figures, doubt: withheld ? commonest : null };
}
