import type { KickTest, Leg } from '@/shared/domain/kickTest.types';
import { sum } from '@/shared/domain/numbers';
import type { Tone } from '@/theme/palette';

import { comparisonsOf, type References } from '../domain/comparison';
import { cadenceOf, legFigures } from '../domain/evidence';
import { cameraCount, USUAL_RECOVERY } from '../domain/metrics';
import { setsOf } from '../domain/timetable';

/** Rules of thumb for what deserves a coach's word. None is a published norm. */
const NOTABLE = {
  steadyPct: 10,
  fadedPct: 20,
  inSetFadePct: 15,
  legGapPct: 10,
  tooLowPct: 10,
  fewestKicks: 10,
};

type Finding =
  | 'noKicks'
  | 'flagged'
  | 'first'
  | 'heldPace'
  | 'someFade'
  | 'faded'
  | 'slowStart'
  | 'fadesInSet'
  | 'tooLow'
  | 'fewerKicks'
  | 'quickRecovery'
  | 'slowRecovery'
  | 'noRecovery'
  | `${'baseline' | 'previous'}.${'better' | 'same' | 'worse'}`;
type Advice = 'retest' | 'intervals' | 'allOut' | 'height' | 'weakLeg' | 'aerobic' | 'restFirst' | 'carryOn';

/** A sentence to be put into words: `count` is a whole number, `pct` a percentage, and `leg` the weaker one. */
export interface CoachRemark {
  key: `finding.${Finding}` | `advice.${Advice}`;
  tone: Tone;
  count?: number;
  pct?: number;
  leg?: Leg;
}

interface Observation extends Omit<CoachRemark, 'key' | 'tone'> {
  finding: Finding;
  advice?: Advice;
}

const shortfall = (value: number, from: number): number => (from > 0 ? (100 * (from - value)) / from : 0);

function progress(test: KickTest, references: References): Observation | null {
  if (!references.previous && (references.baseline?.id ?? test.id) === test.id)
    return { finding: 'first', count: test.totalKicks };
  const [comparison] = comparisonsOf(test, references);
  if (!comparison?.change) return null;
  const { verdict, pct } = comparison.change;
  return {
    finding: `${comparison.kind}.${verdict}`,
    pct: Math.abs(pct),
    advice: verdict === 'worse' ? 'restFirst' : undefined,
  };
}

function pacing({ sets, fatigueIndexPct: pct }: KickTest): Observation | null {
  if (pct === null) return null;
  if (pct < NOTABLE.steadyPct) return { finding: 'heldPace' };
  if (sets[sets.length - 1].kicks >= sets[0].kicks) return { finding: 'slowStart', pct, advice: 'allOut' };
  return pct < NOTABLE.fadedPct
    ? { finding: 'someFade', pct }
    : { finding: 'faded', pct, advice: 'intervals' };
}

function fadeInSets({ kicks, protocol }: KickTest): Observation | null {
  const cadences = setsOf(protocol).map((set) => cadenceOf(kicks, set));
  const opening = sum(cadences.map((windows) => windows[0]));
  const closing = sum(cadences.map((windows) => windows[windows.length - 1]));
  const pct = shortfall(closing, opening);
  // Each set's window can gain or lose one kick at its edge.
  const notable = pct >= NOTABLE.inSetFadePct && opening - closing > protocol.sets;
  return notable ? { finding: 'fadesInSet', pct, advice: 'intervals' } : null;
}

function height({ sets }: KickTest): Observation | null {
  const count = sum(sets.map((set) => set.tooLow));
  const notable = count > 0 && 100 * count >= NOTABLE.tooLowPct * (count + sum(sets.map(cameraCount)));
  return notable ? { finding: 'tooLow', count, advice: 'height' } : null;
}

/** By count only: the side that the camera stands on makes the legs' speeds differ by itself. */
function balance({ kicks, asymmetryPct: pct }: KickTest): Observation | null {
  const [left, right] = [legFigures(kicks, 'left').kicks, legFigures(kicks, 'right').kicks];
  if (pct === null || pct < NOTABLE.legGapPct || Math.max(left, right) < NOTABLE.fewestKicks) return null;
  return { finding: 'fewerKicks', pct, leg: left < right ? 'left' : 'right', advice: 'weakLeg' };
}

function recovery({ hrRecovery: count }: KickTest): Observation | null {
  if (count === null || Math.abs(count - USUAL_RECOVERY.bpm) < USUAL_RECOVERY.spread) return null;
  if (count > USUAL_RECOVERY.bpm) return { finding: 'quickRecovery', count };
  return { finding: count > 0 ? 'slowRecovery' : 'noRecovery', count, advice: 'aerobic' };
}

function observe(test: KickTest, references: References): (Observation | null)[] {
  if (test.totalKicks === 0) return [{ finding: 'noKicks', advice: 'retest' }];
  // Kicks that the camera missed would read as fatigue or as a weak leg.
  if (test.flagged) return [{ finding: 'flagged', advice: 'retest' }, recovery(test)];
  return [
    progress(test, references),
    pacing(test),
    height(test),
    balance(test),
    recovery(test),
    fadeInSets(test),
  ];
}

const MOST_FINDINGS = 4;
const PRAISED: Finding[] = ['baseline.better', 'previous.better', 'heldPace', 'quickRecovery'];

/** What stands out, most important first, and last the one thing to do about it. */
export function remarksOn(test: KickTest, references: References): CoachRemark[] {
  const observations = observe(test, references)
    .filter((observation) => observation !== null)
    .slice(0, MOST_FINDINGS);
  const urgent = observations.find(({ advice }) => advice);
  return [
    ...observations.map(({ finding, advice, ...figures }): CoachRemark => ({
      key: `finding.${finding}`,
      tone: advice ? 'fair' : PRAISED.includes(finding) ? 'good' : 'info',
      ...figures,
    })),
    { key: `advice.${urgent?.advice ?? 'carryOn'}`, tone: 'info', leg: urgent?.leg },
  ];
}
