import { buzz } from '@/native/cues';
import { MAIN_PROTOCOL } from '@/shared/domain/protocol';
import { builtKickTest } from '@/test/builtKickTest';
import { createKicker } from '@/test/kicker';

import { createTestRunner } from './testRunner';

jest.mock('@/native/cues', () => ({ speak: jest.fn(), stopSpeaking: jest.fn(), buzz: jest.fn() }));
jest.mock('@/features/heart-rate', () => ({ recordHeartRate: () => ({ stop: () => [] }) }));

const { body, physiology } = builtKickTest();

/** Arms a runner and shows it a standing athlete for 10 s, by which time set 1 is under way. */
function startedRunner() {
  const runner = createTestRunner(MAIN_PROTOCOL);
  const onChange = jest.fn();
  runner.store.subscribe(onChange);
  runner.onStatus({ state: 'running', fps: 25, model: 'lite', settled: true });
  runner.arm({ athleteId: 'a1', body, physiology });
  for (const frame of createKicker({ script: [{ stand: 10_000 }], fps: 25 }).frames()) {
    jest.advanceTimersByTime(40);
    runner.onPose({ ...frame, t: performance.now() });
  }
  return { runner, onChange, state: runner.store.getState };
}

beforeEach(() => jest.useFakeTimers().clearAllMocks());

it('changes its state once a second, not once a frame', () => {
  const { onChange, state } = startedRunner();
  expect(state().live.step.kind).toBe('set');
  expect(onChange.mock.calls.length).toBeLessThan(15);
});

it('keeps the clock and the signals going without frames, and ignores the wall clock', () => {
  const { state } = startedRunner();
  jest.setSystemTime(Date.now() + 3_600_000);
  jest.advanceTimersByTime(220_000);
  expect(state().stage.name).toBe('protocol');
  jest.advanceTimersByTime(2000);
  expect(state().stage.test).toMatchObject({ athleteId: 'a1', poseModel: 'lite', flagged: true });
  expect(buzz.mock.calls.filter(([kind]) => kind === 'signal')).toHaveLength(6);
});

it('makes no result of an aborted test', () => {
  const { runner, state } = startedRunner();
  runner.onStatus({ state: 'cameraLost' });
  jest.advanceTimersByTime(300_000);
  expect(state().stage).toEqual({ name: 'aborted', reason: 'camera' });
});
