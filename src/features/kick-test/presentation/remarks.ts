import type { KickTest, KickTestSummary, Leg } from '@/shared/domain/kickTest.types';
import { sum } from '@/shared/domain/numbers';
import type { Remark } from '@/shared/presentation/report.types';

import { ageIn } from '../domain/buildKickTest';
import { canBeBaseline, changeIn, leadOf, type Standing } from '../domain/comparison';
import { cadenceOf, cadenceWindowMs } from '../domain/evidence';
import { MEASURES, metricsOf } from '../domain/measures';
import { isTyped, listedKicks, USUAL_RECOVERY } from '../domain/metrics';
import { standingKicks } from '../domain/review';
import { setsOf } from '../domain/timetable';
import type { Wording } from './wording.types';

/** Rules of thumb for what deserves a coach's word. None is a published norm. */
const NOTABLE = {
  fatigue: { steady: 10, faded: 20 },
  decrement: { steady: 5, faded: 12 },
  inSetFadePct: 15,
  legGapPct: 10,
  tooLowPct: 10,
  fewestKicks: 10,
};
const MOST_FINDINGS = 4;

/** Under this age there is no talk of bouts, of pulse or of conditioning. */
const TRAINS_AS_ADULT = 14;
const CHILD_FINDINGS = ['someFade', 'faded', 'decrement', 'slowStart', 'fadesInSet', 'fewerKicks'] as const;
const CHILD_ADVICE = ['intervals', 'allOut', 'weakLeg', 'restFirst', 'carryOn'] as const;
const PRAISED = ['heldPace', 'quickRecovery', 'setupSound'] as const;

type Finding =
  | (typeof CHILD_FINDINGS | typeof PRAISED)[number]
  | 'noKicks'
  | 'emptySet'
  | 'flagged'
  | 'setupPoor'
  | 'tooLow'
  | 'slowRecovery'
  | 'noRecovery';
type Advice = (typeof CHILD_ADVICE)[number] | 'retest' | 'whenFresh' | 'height' | 'aerobic';

/** `count` is a whole number, `pct` a percentage, and `leg` the weaker one. */
interface Observation {
  /** None where the verdict has said it. */
  finding?: Finding;
  advice?: Advice;
  count?: number;
  pct?: number;
  leg?: Leg;
}

const isIn = <Item extends string>(list: readonly Item[], item: string): item is Item =>
  list.some((listed) => listed === item);

const lowAttempts = ({ sets }: KickTestSummary): number => sum(sets.map((set) => set.tooLow));

function height(test: KickTest): Observation | null {
  const count = lowAttempts(test);
  const notable = count > 0 && 100 * count >= NOTABLE.tooLowPct * (count + sum(test.sets.map(listedKicks)));
  return notable ? { finding: 'tooLow', count, advice: 'height' } : null;
}

/** Tiredness is suggested only for a fall that low kicks do not explain, and that is not already turning. */
function setback(test: KickTest, { comparisons }: Standing): Observation | null {
  const lead = leadOf(comparisons);
  if (lead?.change.verdict !== 'worse' || comparisons.at(-1)?.change.verdict === 'better') return null;
  const withLow = (some: KickTestSummary) => ({ ...some, totalKicks: some.totalKicks + lowAttempts(some) });
  const count = lowAttempts(test);
  if (!count || changeIn('totalKicks', withLow(lead.reference), withLow(test))?.verdict === 'worse')
    return { advice: 'restFirst' };
  return height(test) ? null : { finding: 'tooLow', count, advice: 'height' };
}

function pacing(test: KickTest): Observation | null {
  const metric = metricsOf(test.protocol).includes('decrement') ? 'decrement' : 'fatigue';
  const pct = MEASURES[metric].of(test);
  if (pct === null) return null;
  const { sets } = test;
  if (pct < NOTABLE[metric].steady) return { finding: 'heldPace' };
  const faded = pct >= NOTABLE[metric].faded;
  const advice = faded ? 'intervals' : undefined;
  if (metric === 'decrement') return { finding: 'decrement', pct, advice };
  if (sets[sets.length - 1].kicks >= sets[0].kicks) return { finding: 'slowStart', pct, advice: 'allOut' };
  return { finding: faded ? 'faded' : 'someFade', pct, advice };
}

function fadeInSets(test: KickTest): Observation | null {
  // A typed count says that the listed kicks are wrong, and not where.
  if (test.sets.some(isTyped)) return null;
  const kicks = standingKicks(test);
  const cadences = setsOf(test.protocol).map((set) => cadenceOf(kicks, set));
  const opening = sum(cadences.map((windows) => windows[0]));
  const lost = opening - sum(cadences.map((windows) => windows[windows.length - 1]));
  const pct = (100 * lost) / opening;
  // Each set's window can gain or lose one kick at its edge.
  const notable = pct >= NOTABLE.inSetFadePct && lost > test.protocol.sets + 1;
  return notable ? { finding: 'fadesInSet', pct, advice: 'intervals' } : null;
}

/** By count only: the side that the camera stands on makes the legs' speeds differ by itself. */
function balance({ sets, asymmetryPct: pct }: KickTest): Observation | null {
  const [left, right] = [sum(sets.map((set) => set.leftKicks)), sum(sets.map((set) => set.rightKicks))];
  if (pct === null || pct < NOTABLE.legGapPct || Math.max(left, right) < NOTABLE.fewestKicks) return null;
  // Each set may begin and end with the same leg.
  if (Math.abs(left - right) <= sets.length + 1) return null;
  return { finding: 'fewerKicks', pct, leg: left < right ? 'left' : 'right', advice: 'weakLeg' };
}

function recovery(test: KickTest): Observation | null {
  const count = test.hrRecovery;
  if (count === null || ageIn(test) < TRAINS_AS_ADULT) return null;
  if (Math.abs(count - USUAL_RECOVERY.bpm) < USUAL_RECOVERY.spread) return null;
  if (count > USUAL_RECOVERY.bpm) return { finding: 'quickRecovery', count };
  return { finding: count > 0 ? 'slowRecovery' : 'noRecovery', count, advice: 'aerobic' };
}

/** The ten-second test doubles as a trial of the camera's place. */
function setup({ protocol, source, sets }: KickTest): Observation | null {
  if (protocol.id !== 'fskt-10' || source !== 'camera') return null;
  return sets[0].doubt ? { finding: 'setupPoor', advice: 'retest' } : { finding: 'setupSound' };
}

function observe(test: KickTest, standing: Standing): (Observation | null)[] {
  // Kicks that the camera missed would read as fatigue or as a weak leg.
  if (test.flagged) return [{ finding: 'flagged', advice: 'retest' }, recovery(test)];
  if (!canBeBaseline(test)) {
    const unseen = test.totalKicks === 0 && test.source !== 'hand';
    const advice = unseen && !lowAttempts(test) ? 'retest' : 'whenFresh';
    return [height(test), { finding: unseen ? 'noKicks' : 'emptySet', advice }];
  }
  return [
    height(test),
    setup(test),
    setback(test, standing),
    pacing(test),
    balance(test),
    recovery(test),
    fadeInSets(test),
  ];
}

/** What stands out, most important first, and the one thing to do about it. */
export function remarksOn(
  test: KickTest,
  standing: Standing,
  { t, format }: Wording,
): { findings: Remark[]; next: Remark } {
  const child = ageIn(test) < TRAINS_AS_ADULT;
  const values = ({ count = 0, pct = 0, leg = 'left' }: Observation = {}) => ({
    count,
    pct: format.percent(pct, 1),
    leg: t(`kickTest.weakLeg.${leg}`),
    seconds: format.typed(cadenceWindowMs(test.protocol) / 1000),
    recovery: test.protocol.recoveryMs / 1000,
  });
  const observations = observe(test, standing)
    .filter((observation) => observation !== null)
    .slice(0, MOST_FINDINGS);
  const findings = observations.flatMap((observation): Remark[] => {
    const { finding, advice } = observation;
    if (!finding) return [];
    const said = values(observation);
    if (child && isIn(CHILD_FINDINGS, finding)) return [{ text: t(`kickTest.child.${finding}`, said) }];
    const tone = advice ? 'fair' : isIn(PRAISED, finding) ? 'good' : 'info';
    return [{ tone, text: t(`kickTest.finding.${finding}`, said) }];
  });
  const urgent = observations.find(({ advice }) => advice);
  const advice = urgent?.advice ?? 'carryOn';
  const text =
    child && isIn(CHILD_ADVICE, advice)
      ? t(`kickTest.child.${advice}`, values(urgent))
      : t(`kickTest.advice.${advice}`, values(urgent));
  return { findings, next: { text } };
}
