import { sum } from './numbers';
import type { StrengthSet } from './session.types';
import { nameKey, tidyName } from './typedText';

export interface Exercise {
  name: string;
  sets: StrengthSet[];
}

/** What was moved, apart from the body itself. A hold moves nothing, and assistance takes nothing away. */
export const volumeKg = (sets: readonly StrengthSet[]): number =>
  sum(sets.map(({ reps, kg, holdSec }) => (holdSec ? 0 : reps * Math.max(0, kg))));

export const totalReps = (sets: readonly StrengthSet[]): number =>
  sum(sets.map(({ reps, holdSec }) => (holdSec ? 0 : reps)));

/** In the order in which each was first done. */
export function byExercise(sets: readonly StrengthSet[]): Exercise[] {
  const exercises = new Map<string, Exercise>();
  for (const set of sets) {
    const exercise = exercises.get(nameKey(set.exercise)) ?? { name: set.exercise, sets: [] };
    exercises.set(nameKey(set.exercise), exercise);
    exercise.sets.push(set);
  }
  return [...exercises.values()];
}

export const findExercise = (exercises: readonly Exercise[], name: string): Exercise | undefined =>
  exercises.find((exercise) => nameKey(exercise.name) === nameKey(name));

/** Each exercise as it was last done, from sessions given newest first. */
export function latestExercises(sessions: readonly (readonly StrengthSet[])[]): Exercise[] {
  const latest = new Map<string, Exercise>();
  for (const exercise of sessions.flatMap(byExercise)) {
    if (!latest.has(nameKey(exercise.name))) latest.set(nameKey(exercise.name), exercise);
  }
  return [...latest.values()];
}

/** The spelling already in use, so that "squat " and "Squat" stay one exercise in every record. */
export const exerciseName = (known: readonly Exercise[], typed: string): string =>
  findExercise(known, typed)?.name ?? tidyName(typed);

/** The names that contain what has been typed so far, without repeats. */
export function suggestNames(names: readonly string[], typed: string): string[] {
  const keys = names.map(nameKey);
  const wanted = keys.includes(nameKey(typed)) ? '' : nameKey(typed);
  return names.filter((_, index) => keys[index].includes(wanted) && keys.indexOf(keys[index]) === index);
}

/** One weight, typed once in kilograms and once in pounds, may differ by this much. */
const SAME_KG = 0.05;

export const isHeavier = (set: StrengthSet, other: StrengthSet): boolean => set.kg - other.kg > SAME_KG;

/** More load or less assistance, and at the same load more reps or a longer hold. */
export const beats = (set: StrengthSet, other: StrengthSet): boolean =>
  isHeavier(set, other) ||
  (!isHeavier(other, set) && (set.holdSec ?? set.reps) > (other.holdSec ?? other.reps));

/** The best of an exercise's sets, of the same kind as its first: holds and reps do not compare. */
export const topSet = (sets: readonly StrengthSet[]): StrengthSet =>
  sets.reduce((top, set) => (!set.holdSec === !top.holdSec && beats(set, top) ? set : top));
