import type { SessionContext } from '../context.types';
import type { Insight } from './insight.types';
import { againstUsual, feltAgainstMeasured, hardTime, weekLoad } from './loadRules';
import { recoveryBetweenRounds, workToRest } from './roundRules';
import { fastestRun, longestRun, paceFade } from './runRules';
import { bestSet, biggestSession, neglectedPractice } from './sportRules';

const SESSION_RULES = [
  againstUsual,
  feltAgainstMeasured,
  workToRest,
  recoveryBetweenRounds,
  paceFade,
  biggestSession,
  longestRun,
  fastestRun,
  bestSet,
  neglectedPractice,
];

const MOST_INSIGHTS = 4;

const aboutSession = (context: SessionContext): Insight[] =>
  SESSION_RULES.flatMap((rule) => rule(context) ?? []);

/** One that weighs nothing is said only when there is nothing else. */
function weightiest(insights: Insight[], context: SessionContext): Insight[] {
  const sorted = [...insights, weekLoad(context) ?? []].flat().sort((a, b) => b.weight - a.weight);
  return sorted.filter(({ weight }, place) => weight || !place).slice(0, MOST_INSIGHTS);
}

/** The few things about a session that matter most. */
export const coachSession = (context: SessionContext): Insight[] =>
  weightiest([...aboutSession(context), hardTime(context) ?? []].flat(), context);

/** A class has its time in zones 4 and 5 among its totals. */
export const coachClass = (parts: SessionContext[]): Insight[] =>
  weightiest(
    parts.flatMap((part) => aboutSession(part).map((insight) => ({ ...insight, about: part.session.type }))),
    parts[parts.length - 1],
  );
