import { neglected } from '@/shared/domain/practice';
import type { SessionSummary } from '@/shared/domain/session.types';
import { beats, byExercise, findExercise, isHeavier, topSet } from '@/shared/domain/strength';

import type { Insight, Rule } from './insight.types';

/** A best means little against one or two earlier sessions. */
const FEWEST_FOR_BEST = 3;

/** The earlier best that this session beats, if it does. */
function beaten(
  session: SessionSummary,
  bests: SessionSummary[],
  key: 'rounds' | 'volumeKg',
): [value: number, previous: number] | null {
  const values = bests.flatMap((other) => other[key] || []);
  const [value, previous] = [session[key] ?? 0, Math.max(...values)];
  return values.length >= FEWEST_FOR_BEST && value > previous * 1.01 ? [value, previous] : null;
}

export const biggestSession: Rule = ({ session, bests }): Insight | null => {
  const [rounds, volume] = (['rounds', 'volumeKg'] as const).map((key) => beaten(session, bests, key));
  const best = { tone: 'good', weight: 85 } as const;
  if (rounds) return { key: 'mostRounds', figures: { rounds: rounds[0], previous: rounds[1] }, ...best };
  return (
    volume && {
      key: 'mostVolume',
      figures: { volume: { weight: volume[0] }, previous: { weight: volume[1] } },
      ...best,
    }
  );
};

export const bestSet: Rule = ({ session, earlierSets }): Insight | null => {
  const before = byExercise(earlierSets);
  const [best] = byExercise(session.strengthSets)
    .flatMap(({ name, sets }) => {
      const set = topSet(sets);
      const alike = findExercise(before, name)?.sets.filter(({ holdSec }) => !holdSec === !set.holdSec);
      return alike?.length ? { exercise: name, set, previous: topSet(alike) } : [];
    })
    .filter(({ set, previous }) => beats(set, previous))
    .sort((a, b) => b.set.kg - b.previous.kg - (a.set.kg - a.previous.kg));
  if (!best) return null;
  const figures = { exercise: best.exercise, set: { set: best.set }, previous: { set: best.previous } };
  const step = isHeavier(best.set, best.previous) ? ({ key: 'repeatLift', figures } as const) : undefined;
  return { key: 'bestSet', figures, tone: 'good', weight: 90, step };
};

export const neglectedPractice: Rule = ({ session: { practice, day }, practised }): Insight | null => {
  // With nothing ticked, the log cannot tell what this session left out.
  const overdue = practice.length ? neglected(practised, practice, day) : [];
  return overdue.length
    ? { key: 'neglected', figures: { items: { overdue } }, tone: 'info', weight: 68 }
    : null;
};
