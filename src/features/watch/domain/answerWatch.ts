import type { WatchMessage } from '@/native/watch';

export interface PhoneState {
  testInProgress: boolean;
  workoutLive: boolean;
  /** The watch is streaming for a session, so it can stop when that ends. */
  followsWorkout: boolean;
}

export interface WatchAnswer {
  startsWorkout: boolean;
  followsWorkout: boolean;
  /** What the watch is told. Only `finished` stops its stream. */
  say: 'workout' | 'pulseOnly' | 'testRunning' | 'finished' | null;
}

/** Every decision about the watch. A session starts only from "Workout", and never during a test. */
export function answerWatch(message: WatchMessage, phone: PhoneState): WatchAnswer {
  const idle = { startsWorkout: false, followsWorkout: false };
  if (message.type === 'stopped') return { ...idle, say: null };
  if (message.type === 'pulse') {
    const { followsWorkout, workoutLive, testInProgress } = phone;
    if (followsWorkout && !workoutLive) return { ...idle, say: testInProgress ? 'testRunning' : 'finished' };
    return { ...idle, followsWorkout, say: null };
  }
  if (message.mode === 'pulseOnly') return { ...idle, say: 'pulseOnly' };
  if (phone.testInProgress) return { ...idle, say: 'testRunning' };
  return { startsWorkout: !phone.workoutLive, followsWorkout: true, say: 'workout' };
}
