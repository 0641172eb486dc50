import type { FrameResult, WorkerRequest } from '../../src/features/kick-test/native/browser/worker.types';
import type { WorkerReply } from '../../src/native/pose/workerCalls';

export interface ReplayWindow extends Window {
  replay?: {
    /** `ms` is from the start of the countdown. */
    playTo(ms: number, away: boolean): Promise<void>;
    spoken: string[];
    unplug(): void;
    isOn(): boolean;
  };
}

interface Options {
  url: string;
  width: number;
  height: number;
  frameMs: number;
  /** In one frame. */
  floats: number;
}

/** Runs in the page. It stands in for the camera, the pose worker, the voice and the monotonic clock. */
export function installReplay({ url, width, height, frameMs, floats }: Options) {
  const spoken: string[] = [];
  let keypoints: Float32Array;
  let track: MediaStreamTrack | undefined;
  let onVideoFrame: VideoFrameRequestCallback | undefined;
  let away = false;
  /** Frames since the countdown began. Until then the kicker stands, in real time. */
  let played = 0;

  // While a pose worker lives, the clock moves by frames alone.
  const realNow = performance.now.bind(performance);
  let steppedNow: number | null = null;
  let ahead = 0;
  performance.now = () => steppedNow ?? realNow() + ahead;

  async function showFrame() {
    if (steppedNow === null) return;
    steppedNow += frameMs;
    onVideoFrame?.(steppedNow, { captureTime: steppedNow } as VideoFrameCallbackMetadata);
    // The app hands a frame on through a few promises.
    for (let turn = 0; turn < 20; turn++) await Promise.resolve();
  }

  HTMLVideoElement.prototype.requestVideoFrameCallback = (callback) => {
    onVideoFrame = callback;
    return 0;
  };

  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const stream = canvas.captureStream();
    Object.assign(canvas.getContext('2d')!, { fillStyle: '#556' }).fillRect(0, 0, width, height);
    [track] = stream.getTracks();
    return stream;
  };

  class ReplayWorker {
    onmessage?: (event: { data: WorkerReply<FrameResult | null> }) => void;
    private standing = setInterval(() => played || showFrame(), frameMs);

    async postMessage(request: WorkerRequest) {
      if (!('image' in request)) {
        keypoints = new Float32Array(await (await fetch(url)).arrayBuffer());
        steppedNow = Math.ceil(performance.now());
        played = 0;
        return this.onmessage?.({ data: { result: null } });
      }
      request.image.close();
      if (played || request.phase !== 'framing') played++;
      const at = Math.min(played * floats, keypoints.length - floats);
      const points = away ? null : keypoints.slice(at, at + floats);
      await Promise.resolve();
      this.onmessage?.({ data: { result: { frame: { t: request.t, width, height, points }, busyMs: 0 } } });
    }

    terminate() {
      clearInterval(this.standing);
      ahead = performance.now() - realNow();
      steppedNow = null;
    }
  }
  window.Worker = new Proxy(Worker, {
    construct: (Real, [script, options]) =>
      String(script).includes('/pose/') ? new ReplayWorker() : new Real(script, options),
  });

  speechSynthesis.speak = ({ text }) => void spoken.push(text);

  (window as ReplayWindow).replay = {
    async playTo(ms, empty) {
      away = empty;
      for (let frame = played; frame * frameMs < ms; frame++) await showFrame();
      away = false;
      // After the script, the next athlete stands before the same camera.
      if ((played + 2) * floats >= keypoints.length) played = 0;
    },
    spoken,
    unplug: () => void track?.dispatchEvent(new Event('ended')),
    isOn: () => track?.readyState === 'live',
  };
}
