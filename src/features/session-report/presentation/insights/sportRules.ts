import { mean } from '@/shared/domain/numbers';
import type { SessionSummary } from '@/shared/domain/session.types';
import { byExercise, findExercise, topSet } from '@/shared/domain/strength';

import { ROUND_RECOVERY_SEC, roundFigures } from '../measures';
import type { Insight, Rule } from './insight.types';

/** A match is two minutes of work to one of rest. */
const MATCH_RATIO = 2;
const RECOVERY_FADE_BPM = 5;
/** A best means little against one or two earlier sessions. */
const FEWEST_FOR_BEST = 3;

/** The means of the first and last halves. An odd middle value belongs to neither. */
function halves(values: number[]): [number, number] {
  const half = values.length >> 1;
  return [mean(values.slice(0, half)) ?? 0, mean(values.slice(-half)) ?? 0];
}

export const workToRest: Rule = ({ session }): Insight | null => {
  const rounds = roundFigures(session);
  const work = mean(rounds.map(({ workSec }) => workSec));
  const rest = mean(rounds.flatMap(({ restSec }) => restSec ?? []));
  if (!work || !rest) return null;
  const figures = { work: { duration: work }, rest: { duration: rest }, ratio: { decimal: work / rest } };
  return work / rest < MATCH_RATIO * 0.75
    ? {
        key: 'longRests',
        figures,
        tone: 'info',
        weight: 60,
        step: { key: 'shortenRests', figures: { rest: { duration: work / MATCH_RATIO } } },
      }
    : { key: 'matchRests', figures, tone: 'good', weight: 60 };
};

export const recoveryBetweenRounds: Rule = ({ session }): Insight | null => {
  const drops = roundFigures(session).flatMap(({ recoveryBpm }) => recoveryBpm ?? []);
  const drop = mean(drops) ?? 0;
  if (drops.length < 2 || drop < 1) return null;
  const [early, late] = halves(drops);
  const seconds = ROUND_RECOVERY_SEC;
  return early - late >= RECOVERY_FADE_BPM
    ? {
        key: 'recoveryFaded',
        figures: { early, late: Math.max(0, late), seconds },
        tone: 'fair',
        weight: 78,
        step: { key: 'breatheInRests' },
      }
    : { key: 'recoveryHeld', figures: { drop, seconds }, tone: 'good', weight: 58 };
};

/** The earlier best that this session beats, if it does. */
function beaten(
  session: SessionSummary,
  earlier: SessionSummary[],
  key: 'rounds' | 'volumeKg',
): [value: number, previous: number] | null {
  const values = earlier.flatMap((other) => other[key] || []);
  const [value, previous] = [session[key] ?? 0, Math.max(...values)];
  return values.length >= FEWEST_FOR_BEST && value > previous * 1.01 ? [value, previous] : null;
}

export const biggestSession: Rule = ({ session, earlier }): Insight | null => {
  const [rounds, volume] = (['rounds', 'volumeKg'] as const).map((key) => beaten(session, earlier, key));
  const best = { tone: 'good', weight: 85 } as const;
  if (rounds) return { key: 'mostRounds', figures: { rounds: rounds[0], previous: rounds[1] }, ...best };
  return volume && { key: 'mostVolume', figures: { kg: volume[0], previous: volume[1] }, ...best };
};

export const heaviestLift: Rule = ({ session, earlierSets }): Insight | null => {
  const before = byExercise(earlierSets);
  const [best] = byExercise(session.strengthSets)
    .flatMap((exercise) => {
      const known = findExercise(before, exercise.name);
      return known ? { exercise: exercise.name, kg: topSet(exercise).kg, previous: topSet(known).kg } : [];
    })
    .filter(({ kg, previous }) => kg > previous)
    .sort((a, b) => b.kg - b.previous - (a.kg - a.previous));
  if (!best) return null;
  const figures = { exercise: best.exercise, kg: { typed: best.kg }, previous: { typed: best.previous } };
  return { key: 'heaviestLift', figures, tone: 'good', weight: 90, step: { key: 'repeatLift', figures } };
};
