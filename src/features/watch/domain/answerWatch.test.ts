import { answerWatch } from './answerWatch';

const workout = { type: 'start', mode: 'workout' };
const pulseOnly = { type: 'start', mode: 'pulseOnly' };
const pulse = { type: 'pulse', bpm: 150 };
const idle = { testInProgress: false, workoutLive: false, followsWorkout: false };

it('starts a session only from "Workout", with no test and no session under way', () => {
  const both = [false, true];
  const phones = both.flatMap((testInProgress) =>
    both.flatMap((workoutLive) =>
      both.map((followsWorkout) => ({ testInProgress, workoutLive, followsWorkout })),
    ),
  );
  const starts = [workout, pulseOnly, pulse, { type: 'stopped' }].flatMap((message) =>
    phones.filter((phone) => answerWatch(message, phone).startsWorkout).map((phone) => [message, phone]),
  );
  expect(starts).toEqual([
    [workout, idle],
    [workout, { ...idle, followsWorkout: true }],
  ]);
});

it('answers every request, so that the watch stops repeating it', () => {
  expect(answerWatch(workout, idle).say).toBe('workout');
  expect(answerWatch(workout, { ...idle, workoutLive: true }).say).toBe('workout');
  expect(answerWatch(workout, { ...idle, testInProgress: true }).say).toBe('testRunning');
  expect(answerWatch(pulseOnly, idle).say).toBe('pulseOnly');
});

it('stops the watch when its session has ended, unless a test now needs the pulse', () => {
  const following = { ...idle, followsWorkout: true };
  expect(answerWatch(pulse, { ...following, workoutLive: true })).toMatchObject({
    say: null,
    followsWorkout: true,
  });
  expect(answerWatch(pulse, following)).toMatchObject({ say: 'finished', followsWorkout: false });
  expect(answerWatch(pulse, { ...following, testInProgress: true }).say).toBe('testRunning');
  expect(answerWatch(pulse, idle).say).toBeNull();
});
