import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { type CameraStatus, createFramingCheck, type PoseFrame } from '@/engine';
import { type HeartRateRecording, recordHeartRate } from '@/features/heart-rate';
import { i18n } from '@/i18n';
import { buzz, speak, stopSpeaking } from '@/native/cues';
import { datedAt } from '@/shared/domain/day';
import type { PoseModel } from '@/shared/domain/kickTest.types';
import type { Protocol } from '@/shared/domain/protocol';

import { buildKickTest, type Subject } from '../domain/buildKickTest';
import type { Cue } from '../domain/cues';
import { createRecorder, type Recorder } from '../domain/recorder';
import { createStarter, guidanceOf, type Starter } from '../domain/starter';
import { COUNTDOWN_MS } from '../domain/timetable';
import { type AbortReason, createRunStore, FRESH_RUN, type RunState } from '../store/testRun.store';

const BUZZ_OF: Partial<Record<Cue, Parameters<typeof buzz>[0]>> = {
  three: 'tick',
  two: 'tick',
  one: 'tick',
  go: 'signal',
  stop: 'signal',
  stopLast: 'signal',
  stopDone: 'done',
  done: 'done',
};

export interface TestRunner {
  protocol: Protocol;
  store: StoreApi<RunState>;
  onPose(frame: PoseFrame): void;
  onStatus(status: CameraStatus): void;

  /** From here the test starts by itself, once the subject stands in the picture. */
  arm(subject: Subject): void;
  disarm(): void;
  /** Aborts a running protocol. Before it, only disarms. */
  interrupt(reason: AbortReason): void;
  /** Back to the checklist, with the camera still on. */
  standBy(): void;
  /** Back to the checklist with nothing kept. */
  reset(): void;
}

/** Joins the camera, the pulse and the monotonic clock to the protocol. Frames reach React only as changes of state. */
export function createTestRunner(protocol: Protocol): TestRunner {
  const store = createRunStore();
  let framingCheck = createFramingCheck();
  let model: { name: PoseModel; settled: boolean } = { name: 'full', settled: false };
  let placing: { starter: Starter; subject: Subject } | null = null;
  let running: { recorder: Recorder; pulse: HeartRateRecording; subject: Subject; startedAt: number } | null =
    null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function enter(state: Partial<RunState>) {
    clearTimeout(timer);
    running?.pulse.stop();
    placing = null;
    running = null;
    store.setState({ live: null, ...state });
  }

  function advance() {
    if (!running) return;
    const { recorder, pulse, subject, startedAt } = running;
    const { live, cue } = recorder.advance(performance.now());
    if (cue) {
      speak(i18n.t(`kickTest.cue.${cue}`, { seconds: protocol.recoveryMs / 1000 }), i18n.language);
      if (BUZZ_OF[cue]) buzz(BUZZ_OF[cue]);
    }
    if (!live) {
      const made = {
        id: randomUUID(),
        ...datedAt(startedAt),
        source: 'camera' as const,
        poseModel: model.name,
        hrSamples: pulse.stop(),
      };
      enter({
        stage: { name: 'result', test: buildKickTest({ ...made, ...subject, ...recorder.finish() }) },
      });
    } else if (!shallow(live, store.getState().live)) store.setState({ live });
  }

  /** Wakes on each whole second of the protocol, so that the clock and the cues go on without frames. */
  function tick() {
    advance();
    if (!running) return;
    const elapsed = performance.now() - running.recorder.startsAt + COUNTDOWN_MS;
    timer = setTimeout(tick, Math.ceil(1000 - (elapsed % 1000)));
  }

  function begin(subject: Subject) {
    enter({ stage: { name: 'protocol' } });
    // The camera may stay on for another athlete, whose steady hold starts from nothing.
    framingCheck = createFramingCheck();
    const recorder = createRecorder(protocol, subject.body, Math.floor(performance.now()));
    const pulse = recordHeartRate(recorder.startsAt, () => performance.now());
    running = { recorder, pulse, subject, startedAt: Date.now() + COUNTDOWN_MS };
    tick();
  }

  function checkFraming(frame: PoseFrame) {
    const framing = framingCheck.push(frame);
    const guidance = guidanceOf(framing);
    if (guidance !== store.getState().guidance) store.setState({ guidance });
    if (!placing) return;
    const next = placing.starter(performance.now(), framing, model.settled);
    if (next === 'start') begin(placing.subject);
    else if (next) speak(i18n.t(`measuring.guidance.${next}`), i18n.language);
  }

  function disarm() {
    if (!placing) return;
    stopSpeaking();
    enter({ stage: FRESH_RUN.stage });
  }

  function interrupt(reason: AbortReason) {
    if (!running) return disarm();
    enter({ stage: { name: 'aborted', reason } });
    speak(i18n.t('kickTest.abort.aborted'), i18n.language);
  }

  return {
    protocol,
    store,
    disarm,
    interrupt,
    standBy: () => enter({ stage: FRESH_RUN.stage }),

    onPose(frame) {
      if (!running) return checkFraming(frame);
      running.recorder.addFrame(frame);
      advance();
    },

    onStatus(status) {
      if (status.state !== store.getState().camera) store.setState({ camera: status.state });
      if (status.state === 'running') model = { name: status.model, settled: status.settled };
      else if (status.state !== 'starting') interrupt('camera');
      else framingCheck = createFramingCheck();
    },

    arm(subject) {
      enter({ stage: { name: 'placing' } });
      placing = { starter: createStarter(performance.now()), subject };
      // Also unlocks speech in a browser, which stays silent until a tap has asked for it.
      speak(i18n.t('kickTest.checklist.walk'), i18n.language);
    },

    reset() {
      stopSpeaking();
      enter(FRESH_RUN);
    },
  };
}
