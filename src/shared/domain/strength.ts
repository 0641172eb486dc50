import { sum } from './numbers';
import type { StrengthSet } from './session.types';
import { cleanText } from './typedText';

export interface Exercise {
  name: string;
  /** `index` is the set's place in the session. */
  sets: (StrengthSet & { index: number })[];
}

const tidy = (name: string): string => (cleanText(name) ?? '').replace(/\s+/g, ' ');

const keyOf = (name: string): string => tidy(name).toLowerCase();

export const volumeKg = (sets: readonly StrengthSet[]): number => sum(sets.map(({ reps, kg }) => reps * kg));

/** In the order in which each was first done. */
export function byExercise(sets: readonly StrengthSet[]): Exercise[] {
  const exercises = new Map<string, Exercise>();
  sets.forEach((set, index) => {
    const exercise = exercises.get(keyOf(set.exercise)) ?? { name: set.exercise, sets: [] };
    exercises.set(keyOf(set.exercise), exercise);
    exercise.sets.push({ ...set, index });
  });
  return [...exercises.values()];
}

export const findExercise = (exercises: readonly Exercise[], name: string): Exercise | undefined =>
  exercises.find((exercise) => keyOf(exercise.name) === keyOf(name));

/** Each exercise as it was last done, from sessions given newest first. */
export function latestExercises(sessions: readonly (readonly StrengthSet[])[]): Exercise[] {
  const latest = new Map<string, Exercise>();
  for (const exercise of sessions.flatMap(byExercise)) {
    if (!latest.has(keyOf(exercise.name))) latest.set(keyOf(exercise.name), exercise);
  }
  return [...latest.values()];
}

/** The spelling already in use, so that "squat " and "Squat" stay one exercise in every record. */
export const exerciseName = (known: readonly Exercise[], typed: string): string =>
  findExercise(known, typed)?.name ?? tidy(typed);

/** The names that contain what has been typed so far, without repeats. */
export function suggestNames(names: readonly string[], typed: string): string[] {
  const keys = names.map(keyOf);
  const wanted = keys.includes(keyOf(typed)) ? '' : keyOf(typed);
  return names.filter((_, index) => keys[index].includes(wanted) && keys.indexOf(keys[index]) === index);
}

/** The heaviest set, and of those the longest: the working set, not the warm-up. */
export const topSet = ({ sets }: Exercise): StrengthSet =>
  sets.reduce((top, set) => ((set.kg - top.kg || set.reps - top.reps) > 0 ? set : top));
