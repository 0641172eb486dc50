import type { SessionContext } from '../context.types';
import type { Insight, NextStep } from './insight.types';
import { againstUsual, feltAgainstMeasured, hardTime, weekLoad } from './loadRules';
import { fastestRun, longestRun, paceFade } from './runRules';
import { biggestSession, heaviestLift, recoveryBetweenRounds, workToRest } from './sportRules';

const RULES = [
  againstUsual,
  feltAgainstMeasured,
  hardTime,
  weekLoad,
  workToRest,
  recoveryBetweenRounds,
  paceFade,
  biggestSession,
  longestRun,
  fastestRun,
  heaviestLift,
];

const MOST_INSIGHTS = 4;
const MOST_STEPS = 3;
const HARD_RPE = 8;

function nextDay({
  session: { rpe },
  training: { form, unwell, restingHrWarning, testDueNextDay },
}: SessionContext): NextStep {
  if (unwell) return { key: 'restUnwell' };
  if (restingHrWarning) return { key: 'mainSessionOnly' };
  if (form?.band === 'overloaded') return { key: 'restDay', figures: { tsb: { signed: form.tsb } } };
  if (form?.band === 'tired') return { key: 'lightTired', figures: { tsb: { signed: form.tsb } } };
  if (rpe !== null && rpe >= HARD_RPE) return { key: 'lightAfterHard', figures: { rpe } };
  if (testDueNextDay) return { key: 'testNext' };
  return form && form.tsb >= 0
    ? { key: 'roomToTrain', figures: { tsb: { signed: form.tsb } } }
    : rpe === null
      ? { key: 'goByFeel' }
      : { key: 'trainAsPlanned', figures: { rpe } };
}

/** The few things about a session that matter most, and what to do next. The first step is about the next day. */
export function coachSession(context: SessionContext): { insights: Insight[]; steps: NextStep[] } {
  const insights = RULES.flatMap((rule) => rule(context) ?? [])
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_INSIGHTS);
  return {
    insights,
    steps: [nextDay(context), ...insights.flatMap(({ step }) => step ?? [])].slice(0, MOST_STEPS),
  };
}
