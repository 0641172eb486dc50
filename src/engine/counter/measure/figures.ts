import type { Kick } from '@/shared/domain/kickTest.types';
import { roundTo } from '@/shared/domain/numbers';

import type { Room } from '../../frame.types';
import { type KickerBody, kickPowerW, legLengthM, STANDING, upperBodyOf } from '../anatomy';
import { vertex } from '../curves';
import { doubtsOf, lostFootCause, shortageIn } from './doubts';
import { FITTED, LIMITS } from './fitted';
import { footageOf, type LegFootage } from './footage';
import { slot } from './kickShape';
import { type Measured, pathInSpace } from './pathInSpace';
import { peakOf } from './peak';
import { nearestNode, valueAt } from './phase';
import { depthOf, flatPlace, LIFT, pathNode, SLOWER } from './reading';
import { apart } from './sight';
import { type Signs, signsOf } from './signs';
import { ANKLE, KNEE, middle, type Take } from './take';
import { nodeIn } from './usualKick';

export interface FilmedKick {
  kick: Kick;
  take: Take | null;
}

/** In leg lengths. A leg raised straight up from a jump stays under it. */
const HIGHEST_KICK = 2.5;
/** In leg lengths a second. No foot is faster. */
const FASTEST_FOOT = 26;
/** The longest that a rising foot may go unseen. */
const LONGEST_GAP_MS = 170;
/** In leg lengths. A kick whose foot is usually farther than this from the usual kick's is of another kind. */
const UNLIKE = 0.25;

/** The ankle's height at the top of one kick: on its own line of sight, at the usual kick's depth. In leg lengths. */
function heightOf({ footage, path, peak }: Measured, { side, trails, departures }: LegFootage, kick: number) {
  const { values, lens } = path;
  const heights = trails[kick].frames.map(({ phase, joints }) => {
    const node = nearestNode(pathNode(values, side, nodeIn(departures[kick], phase)));
    const shrink = 1 + depthOf(values, side, slot(node, ANKLE)) / lens.range;
    // The model draws a covered ankle too low. A shin that points at the lens lies on the line of sight to the knee.
    const atFullReach = node >= peak.topNode && trails[kick].lift === 1;
    const covered = atFullReach && apart(joints[KNEE], joints[ANKLE]) * shrink < FITTED.endOnShin;
    const y = covered ? Math.max(joints[KNEE].y, joints[ANKLE].y) : joints[ANKLE].y;
    return lens.up + (flatPlace(footage, lens, 0, y).y - lens.up) * shrink;
  });
  const top = heights.indexOf(Math.max(...heights));
  const height = vertex(heights[top - 1] ?? Infinity, heights[top], heights[top + 1] ?? Infinity);
  return height > STANDING.ankle && height < HIGHEST_KICK ? height : null;
}

/** Whether a kick's own frames show the rise, and show it to be like the usual one. */
function isFollowed({ footage, peak }: Measured, { trails, departures, tracks }: LegFootage, kick: number) {
  const { offset, lift } = departures[kick];
  const frames = trails[kick].frames.map((frame) => ({
    ...frame,
    node: nodeIn(departures[kick], frame.phase),
  }));
  const after = frames.findIndex(({ node }) => node > peak.node);
  if (after < 1 || (frames[after].phase - frames[after - 1].phase) * footage.unitMs > LONGEST_GAP_MS)
    return false;
  const rise = frames.filter(
    ({ node }, i) => i === after - 1 || i === after || (node >= 0 && node <= peak.topNode),
  );
  const { x, y } = tracks[ANKLE];
  return (
    middle(rise, ({ joints, node }) =>
      apart(joints[ANKLE], { x: valueAt(x, node) + offset, y: valueAt(y, node) * lift }),
    ) < UNLIKE
  );
}

/** The usual kick's true peak, in leg lengths a second. */
function usualSpeed({ footage, peak }: Measured, { suspectPeak }: Signs) {
  const smoothed = peak.speed * (peak.sustained / peak.speed) ** FITTED.sustainedShare;
  // Smoothing takes most from a peak just before a sudden stop. In rough footage such a peak may be the model's.
  const suddenness = Math.max(0, FITTED.slowStop - (peak.topNode - peak.node));
  const belief = Math.max(0, 1 - suspectPeak / LIMITS.suspectPeak);
  return (smoothed * (FITTED.peakGain + FITTED.stopGain * suddenness * belief)) / (footage.unitMs / 1000);
}

/** The usual kick's speed, at one kick's own tempo and height. */
function speedOf(measured: Measured, usual: number, leg: LegFootage, kick: number) {
  const { path, peak } = measured;
  const { tempo, lift } = leg.departures[kick];
  const higher = lift * (1 + leg.side * path.values[LIFT]);
  const stretch = Math.sqrt(1 + (higher ** 2 - 1) * peak.upward ** 2);
  const speed = (usual * stretch * tempo) / (1 + leg.side * path.values[SLOWER]);
  return speed < FASTEST_FOOT && isFollowed(measured, leg, kick) ? speed : null;
}

/** Gives the kicks of one set their figures, or the reason why they have none. */
export function withFigures(filmed: FilmedKick[], body: KickerBody, room?: Room): Kick[] {
  const takes = filmed.flatMap(({ take }) => take ?? []);
  const lostFoot = lostFootCause(room);
  const shortage = takes.length ? shortageIn(takes) : lostFoot;
  if (shortage) return filmed.map(({ kick }) => ({ ...kick, doubt: shortage }));

  const footage = footageOf(takes, upperBodyOf(body));
  const path = pathInSpace(footage);
  const measured = { footage, path, peak: peakOf(path.values) };
  const legM = legLengthM(body);
  const signs = signsOf(measured);
  const doubts = doubtsOf(footage, signs, room);
  const usual = usualSpeed(measured, signs);

  return filmed.map(({ kick, take }) => {
    const leg = footage.legs.find((each) => each.takes[0].leg === take?.leg);
    if (!take || !leg) return { ...kick, doubt: lostFoot };
    const at = leg.takes.indexOf(take);
    const height = doubts.height ? null : heightOf(measured, leg, at);
    const speed = doubts.velocity ? null : speedOf(measured, usual, leg, at);
    const velocityMs = speed && roundTo(speed * legM, 2);
    return {
      ...kick,
      velocityMs,
      heightCm: height && roundTo(100 * height * legM, 1),
      powerW: velocityMs && roundTo(kickPowerW(body, velocityMs, take.riseMs), 1),
      doubt: doubts.velocity ?? doubts.height ?? (speed && height ? null : lostFoot),
    };
  });
}
