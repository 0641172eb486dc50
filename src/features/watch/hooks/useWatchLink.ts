import { useEffect } from 'react';

import { isTestInProgress } from '@/features/kick-test';
import { isWorkoutLive, startWorkout } from '@/features/workout';
import { i18n } from '@/i18n';
import { onWatchMessage, tellWatch } from '@/native/watch';

import { answerWatch } from '../domain/answerWatch';

function serveWatch(): () => void {
  let followsWorkout = false;
  return onWatchMessage((message) => {
    const phone = { testInProgress: isTestInProgress(), workoutLive: isWorkoutLive(), followsWorkout };
    const answer = answerWatch(message, phone);
    followsWorkout = answer.followsWorkout;
    if (answer.startsWorkout) void startWorkout('kyorugi', 'watch');
    if (answer.say)
      tellWatch({ stream: answer.say !== 'finished', text: i18n.t(`devices.watch.face.${answer.say}`) });
  });
}

export function useWatchLink(): void {
  useEffect(() => serveWatch(), []);
}
