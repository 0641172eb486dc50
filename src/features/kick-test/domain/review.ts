/** A coach's corrections. The camera's kicks are never changed, so each ruling can be taken back. */
import { legLengthM, setFigures } from '@/engine';
import type { Kick, KickTest, Ruling } from '@/shared/domain/kickTest.types';
import { roundTo } from '@/shared/domain/numbers';

import { personalPart, type Subject, tallyOf, totalled } from './buildKickTest';
import { kicksOfSet } from './evidence';
import { cameraCount, listedKicks } from './metrics';
import { isDuring, setsOf } from './timetable';

/** A kick as it stands. One that neither counts nor is too low was rejected. */
export interface Attempt extends Kick {
  set: number;
  counts: boolean;
  /** Null for a kick that a coach added. */
  camera: Kick | null;
}

const UNMEASURED = { tooLow: false, velocityMs: null, heightCm: null, powerW: null, doubt: null };

/** Every kick that the camera saw or a coach added, in time order. */
export function attemptsOf({ kicks, rulings, protocol }: KickTest): Attempt[] {
  const seen = kicks.map((camera) => {
    const { leg = camera.leg, counts = !camera.tooLow } = rulings.find(({ t }) => t === camera.t) ?? {};
    return { ...camera, leg, tooLow: camera.tooLow && !counts, counts, camera };
  });
  const added = rulings
    .filter(({ t }) => !kicks.some((kick) => kick.t === t))
    .map((ruling) => ({ ...UNMEASURED, ...ruling, camera: null }));
  const all = [...seen, ...added].sort((a, b) => a.t - b.t);
  return setsOf(protocol).flatMap((step) =>
    kicksOfSet(all, step).map((kick) => ({ ...kick, set: step.set })),
  );
}

/** The counted kicks and the low attempts. */
export const standingKicks = (test: KickTest): Attempt[] =>
  attemptsOf(test).filter(({ counts, tooLow }) => counts || tooLow);

/** A kick's own figures are no better than its set's mean, and are withheld with it. */
export function asShown(kick: Attempt, { sets }: KickTest): Attempt {
  const { avgVelocityMs, avgPowerW, impactHeightCm, doubt } = sets[kick.set];
  if (!doubt) return kick;
  return {
    ...kick,
    velocityMs: avgVelocityMs === null ? null : kick.velocityMs,
    powerW: avgPowerW === null ? null : kick.powerW,
    heightCm: impactHeightCm === null ? null : kick.heightCm,
    doubt: kick.doubt ?? doubt,
  };
}

/** The test after one ruling. A typed count moves by as much as the kicks under it. */
export function withRuling(test: KickTest, { t, leg, counts }: Ruling): KickTest {
  const camera = test.kicks.find((kick) => kick.t === t);
  const agrees = camera ? camera.leg === leg && camera.tooLow !== counts : !counts;
  const others = test.rulings.filter((ruling) => ruling.t !== t);
  const ruled = { ...test, rulings: agrees ? others : [...others, { t, leg, counts }] };
  const sets = setsOf(test.protocol).map((step) => {
    const before = test.sets[step.set];
    if (!isDuring(t, step)) return before;
    const kicks = kicksOfSet(standingKicks(ruled), step);
    const tally = tallyOf(kicks);
    return {
      ...before,
      ...tally,
      ...setFigures(kicks.filter((kick) => kick.camera)),
      kicks: Math.max(0, before.kicks + tally.kicks - listedKicks(before)),
      cameraKicks: cameraCount(before),
    };
  });
  return totalled({ ...ruled, sets });
}

/** A kick with the other leg, halfway from this one to the next or to the end of the set. Null with no room left. */
export function missedAfter(test: KickTest, { t, leg, set }: Attempt): Ruling | null {
  const next = attemptsOf(test).find((kick) => kick.set === set && kick.t > t);
  const at = Math.floor((t + (next?.t ?? setsOf(test.protocol)[set].end)) / 2);
  return at > t ? { t: at, leg: leg === 'left' ? 'right' : 'left', counts: true } : null;
}

/** The test as another person's. The camera measures in leg lengths, so its figures follow the new body. */
export function withSubject(test: KickTest, subject: Subject): KickTest {
  const length = legLengthM(subject.body) / legLengthM(test.body);
  const power = (subject.body.weightKg / test.body.weightKg) * length ** 2;
  const times = (value: number | null, factor: number, digits: number) =>
    value === null ? null : roundTo(value * factor, digits);
  return totalled({
    ...test,
    ...personalPart(subject, test),
    kicks: test.kicks.map((kick) => ({
      ...kick,
      velocityMs: times(kick.velocityMs, length, 2),
      heightCm: times(kick.heightCm, length, 1),
      powerW: times(kick.powerW, power, 1),
    })),
    sets: test.sets.map((set) => ({
      ...set,
      avgVelocityMs: times(set.avgVelocityMs, length, 2),
      impactHeightCm: times(set.impactHeightCm, length, 1),
      avgPowerW: times(set.avgPowerW, power, 1),
    })),
  });
}
