import { byExercise, exerciseName, latestExercises, suggestNames, topSet, volumeKg } from './strength';

const set = (exercise, reps, kg) => ({ exercise, reps, kg });
const today = [set('Squat', 10, 40), set('Pull-up', 8, 0), set('squat ', 5, 72.5), set('Squat', 6, 72.5)];

it('groups sets by exercise however it was typed, and adds up the volume', () => {
  expect(byExercise(today).map(({ name, sets }) => [name, sets.map((each) => today.indexOf(each))])).toEqual([
    ['Squat', [0, 2, 3]],
    ['Pull-up', [1]],
  ]);
  expect(volumeKg(today)).toBe(1197.5);
});

it('takes the working set of the last session that had the exercise', () => {
  const latest = latestExercises([today, [set('Squat', 5, 100), set('Lunge', 12, 20)]]);
  expect(latest.map(({ sets }) => topSet(sets))).toMatchObject([
    set('Squat', 6, 72.5),
    set('Pull-up', 8, 0),
    set('Lunge', 12, 20),
  ]);
});

it('counts neither a hold nor assistance as volume', () => {
  expect(volumeKg([{ ...set('Plank', 1, 10), holdSec: 45 }, set('Dip', 8, -20), set('Dip', 5, 10)])).toBe(50);
});

it('keeps the spelling in use', () => {
  const names = [' SQUAT', ' Band   kick '].map((typed) => exerciseName(byExercise(today), typed));
  expect(names).toEqual(['Squat', 'Band kick']);
});

it('narrows suggestions while typing, and offers all again once one matches', () => {
  const names = ['Squat', 'Split squat', 'squat', 'Lunge'];
  expect(suggestNames(names, 'squ')).toEqual(['Squat', 'Split squat']);
  expect(suggestNames(names, 'lunge')).toEqual(['Squat', 'Split squat', 'Lunge']);
});
