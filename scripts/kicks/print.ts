import { setFigures } from '@/engine';
import type { Doubt } from '@/shared/domain/doubt';
import type { Kick } from '@/shared/domain/kickTest.types';

const DOUBT_TEXT: Record<Doubt, string> = {
  fewFrames: 'too few frames',
  badAngle: 'bad camera angle',
  lostFoot: 'foot lost from view',
  fewKicks: 'too few kicks',
  peopleBehind: 'people or a mirror behind',
  poorLight: 'poor light',
  tiltedCamera: "camera's tilt not known",
  oneLeg: 'one leg only',
};

const countedOf = (kicks: Kick[]) => kicks.filter((kick) => !kick.tooLow);

export const kicksAsJson = (kicks: Kick[]): string =>
  JSON.stringify({
    kicks: countedOf(kicks).map(({ t, leg, velocityMs, heightCm, powerW, doubt }) => ({
      t: Math.round(t),
      leg,
      velocityMs,
      heightCm,
      powerW,
      doubt: doubt ?? undefined,
    })),
  });

const row = (cells: string[], note = '') =>
  `${cells.map((cell) => cell.padStart(8)).join('')}  ${note}`.trimEnd();

const figureCells = (velocityMs: number | null, heightCm: number | null, powerW: number | null) =>
  [velocityMs?.toFixed(1), heightCm?.toFixed(0), powerW?.toFixed(0)].map((cell) => cell ?? '-');

export function kicksAsTable(kicks: Kick[]): string {
  if (!kicks.length) return 'No kicks.';
  const counted = countedOf(kicks);
  const left = counted.filter((kick) => kick.leg === 'left').length;
  const means = setFigures(kicks);
  return [
    row(['time s', 'leg', 'm/s', 'cm', 'W']),
    ...kicks.map(({ t, leg, velocityMs, heightCm, powerW, tooLow, doubt }) =>
      row(
        [(t / 1000).toFixed(2), leg, ...figureCells(velocityMs, heightCm, powerW)],
        tooLow ? 'too low' : doubt ? DOUBT_TEXT[doubt] : '',
      ),
    ),
    row(
      ['mean', '', ...figureCells(means.avgVelocityMs, means.impactHeightCm, means.avgPowerW)],
      means.doubt ? DOUBT_TEXT[means.doubt] : '',
    ),
    '',
    `Kicks: ${counted.length} (left ${left}, right ${counted.length - left}). Too low: ${kicks.length - counted.length}.`,
  ].join('\n');
}
