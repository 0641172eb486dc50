import type { Leg } from '../../shared/domain/kickTest.types';
import { landmarksOf, LEFT, type LegAngles, type Posture } from './figure';
import { step, UP } from './vector';

/** Changes a posture to what it is at `phase`, which runs from −1 through the move's top at 0 to 1. */
export type Move = (posture: Posture, phase: number, leg: Leg) => void;

const STANCE: LegAngles = { hip: 9, knee: 14, out: 35, roll: 0 };

export const stance = (): Posture => ({
  left: { ...STANCE, hip: 15, out: 25 },
  right: { ...STANCE, hip: 5, out: 70 },
  twist: 15,
  lean: 0,
  place: [0, 0, 0],
});

/** Both legs start alike, so their kicks are equally fast. */
export const squareStance = (): Posture => ({
  ...stance(),
  left: { ...STANCE },
  right: { ...STANCE },
  twist: 0,
});

const bump = (phase: number) => (Math.abs(phase) < 1 ? Math.cos((Math.PI * phase) / 2) ** 2 : 0);

function reach(angles: LegAngles, target: Partial<LegAngles>, share: number) {
  for (const name of Object.keys(target) as (keyof LegAngles)[]) {
    angles[name] += (target[name]! - angles[name]) * share;
  }
}

/** The thigh leads with the knee folded, the shin snaps straight at the top, and folds again on the way down. */
const kickWithThighAt =
  (hip: number, roll: number): Move =>
  (posture, phase, leg) => {
    const raised = 1 - (1 - bump(phase)) ** 1.5;
    const chamber = bump(2 * Math.abs(phase) - 1);
    reach(posture[leg], { hip, knee: 6, out: 0, roll }, raised);
    posture[leg].knee += chamber * Math.min(hip, 85);
    posture[leg].out += (chamber * roll) / 4;
    posture.twist += raised * ((leg === 'left' ? 0.8 : -0.8) * roll - posture.twist);
    posture.lean += raised * hip * 0.15;
  };

/** A kick whose ankle tops out at `height` leg lengths. */
export function kick(height: number, roll: number): Move {
  let [low, high] = [20, 175];
  while (high - low > 0.01) {
    const hip = (low + high) / 2;
    const posture = stance();
    kickWithThighAt(hip, roll)(posture, 0, 'left');
    if (landmarksOf(posture, 1)[LEFT.ankle][1] < height) low = hip;
    else high = hip;
  }
  return kickWithThighAt(high, roll);
}

/** Drills that must count nothing. */
export const DRILLS = {
  kneeRaises: (posture, phase, leg) => reach(posture[leg], { hip: 115, knee: 120, out: 5 }, bump(phase)),
  heelFlicks: (posture, phase, leg) => reach(posture[leg], { hip: 0, knee: 150, out: 0 }, bump(phase)),
  lunges(posture, phase, leg) {
    reach(posture[leg], { hip: 85, knee: 90, out: 0 }, bump(phase));
    reach(posture[leg === 'left' ? 'right' : 'left'], { hip: -15, knee: 75, out: 0 }, bump(phase));
  },
  bounces(posture, phase) {
    posture.place = step(posture.place, [UP, 0.12 * bump(phase)]);
  },
} satisfies Record<string, Move>;
