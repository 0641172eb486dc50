import type { PoseModel } from '@/shared/domain/kickTest.types';
import type { PoseFrame } from '../frame.types';
import type { CameraFault, CameraPhase, CameraStatus } from './camera.types';
import { createCaptureClock } from './captureClock';
import { createModelChoice, type ModelChoice } from './modelChoice';

const STATUS_MS = 1000;

export interface FeedListener {
  phase: CameraPhase;
  onPose: (frame: PoseFrame) => void;
  onStatus: (status: CameraStatus) => void;
}

export interface FeedBackEnd<Setup> {
  /** Ways to run the landmark model, the most accurate first. */
  setups: readonly Setup[];
  /** A choice among them that outlives the feed, so that the next one starts from it. */
  choice?: ModelChoice;
  /** Frames analysed side by side, if more than one. */
  lanes?: number;
  /** Resolves when frames are being analysed with this setup. */
  load(setup: Setup): Promise<void>;
  /** Asks the camera for another rate, which it may not have. */
  setFps(fps: number): void;
  /** Told why a setup failed. */
  onError(error: unknown): void;
  /** Turns the camera off. Called once. */
  release(): void;
}

export interface PoseFeed {
  readonly closed: boolean;
  /** Takes an analysed frame, still on the camera's clock, and the time that its analysis took. */
  receive(frame: PoseFrame, busyMs: number): void;
  /** The running setup threw, so another is tried. */
  setupFailed(error: unknown): void;
  fail(fault: CameraFault): void;
  close(): void;
}

/** What phones and browsers share on the main thread: the clock, the choice of model and the status. */
export function startPoseFeed<Setup extends { model: PoseModel }>(
  backEnd: FeedBackEnd<Setup>,
  listener: () => FeedListener,
): PoseFeed {
  const toOurClock = createCaptureClock();
  const { choice = createModelChoice(backEnd.setups.length), lanes = 1 } = backEnd;
  let { fps: askedFps } = choice;
  let running = 0;
  let loading = false;
  let lastAt = -Infinity;
  let hadBody = false;
  let reportedAt = -Infinity;
  let framesSinceReport = 0;

  async function loadWanted() {
    const { wanted } = choice;
    loading = true;
    hadBody = false;
    try {
      await backEnd.load(backEnd.setups[wanted]);
      running = wanted;
      loading = false;
    } catch (error) {
      loading = false;
      feed.setupFailed(error);
    }
  }

  function report(t: number) {
    framesSinceReport++;
    if (t - reportedAt < STATUS_MS) return;
    const fps = (1000 * framesSinceReport) / (t - reportedAt);
    const { model } = backEnd.setups[running];
    reportedAt = t;
    framesSinceReport = 0;
    listener().onStatus({ state: 'running', fps, model, settled: choice.settled && !loading });
  }

  const feed = {
    closed: false,
    receive(frame: PoseFrame, busyMs: number) {
      if (feed.closed) return;
      frame.t = toOurClock(frame.t, performance.now() - busyMs);
      if (frame.t <= lastAt) return;
      const measurable = frame.points !== null && !loading && listener().phase === 'framing';
      if (measurable && hadBody) choice.measure(frame.t - lastAt, busyMs / lanes);
      hadBody = measurable;
      lastAt = frame.t;
      if (!loading && choice.wanted !== running) void loadWanted();
      if (choice.fps !== askedFps) backEnd.setFps((askedFps = choice.fps));
      report(frame.t);
      listener().onPose(frame);
    },
    setupFailed(error: unknown) {
      if (feed.closed || loading) return;
      backEnd.onError(error);
      if (choice.reject()) void loadWanted();
      else feed.fail('modelFailed');
    },
    fail(state: CameraFault) {
      if (feed.closed) return;
      feed.close();
      listener().onStatus({ state });
    },
    close() {
      if (feed.closed) return;
      feed.closed = true;
      backEnd.release();
    },
  };

  choice.reopen();
  listener().onStatus({ state: 'starting' });
  void loadWanted();
  return feed;
}
