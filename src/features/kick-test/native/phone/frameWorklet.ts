import { Platform } from 'react-native';
import type { TfliteModel } from 'react-native-fast-tflite';
import type { Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import {
  type CameraPhase,
  createBodyFinder,
  createTracker,
  type Network,
  type Networks,
  pictureOf,
  type PoseDetector,
  type Spot,
} from '@/engine';

/** `frame.orientation` says how the pixels lie. This many clockwise quarter turns stand them up. */
const QUARTER_TURNS = { up: 0, left: 1, down: 2, right: 3 };

export interface WorkletResult {
  stampMs: number;
  width: number;
  height: number;
  points: number[] | null;
  busyMs: number;
}

export interface WorkletLink {
  people: TfliteModel;
  landmarks: TfliteModel;
  onResult: (result: WorkletResult) => void;
  onError: () => void;
}

interface Kept {
  networks: Networks;
  tracker: PoseDetector;
  /** The callback whose models and tap were last taken in. */
  version: number;
  tapId: number;
  broken: boolean;
}

function networkOf(model: TfliteModel): Network {
  'worklet';
  return (input) => model.runSync([input.buffer as ArrayBuffer]).map((output) => new Float32Array(output));
}

let versions = 0;

/**
 * The function that VisionCamera runs on its own thread for each frame. What a worklet captures is copied, so a new
 * one is made when anything changes, and the tracker is kept on that thread's global object, which outlives them.
 */
export function createFrameWorklet(
  { people, landmarks, onResult, onError }: WorkletLink,
  mirrored: boolean,
  phase: CameraPhase,
  tap: (Spot & { id: number }) | null,
): (frame: Frame) => void {
  const version = ++versions;
  // iOS stamps frames in seconds, and Android in nanoseconds.
  const msPerStamp = Platform.OS === 'ios' ? 1e3 : 1e-6;

  return (frame) => {
    'worklet';
    const thread = globalThis as { athleteTracking?: Kept };
    try {
      const startedAt = performance.now();
      if (!thread.athleteTracking) {
        const networks = { people: networkOf(people), landmarks: networkOf(landmarks) };
        const tracker = createTracker(createBodyFinder(networks));
        thread.athleteTracking = { networks, tracker, version, tapId: tap ? tap.id : 0, broken: false };
      }
      const kept = thread.athleteTracking;
      if (kept.version !== version) {
        kept.version = version;
        kept.networks.landmarks = networkOf(landmarks);
        kept.broken = false;
      }
      if (kept.broken) return;
      const newTap = tap && tap.id !== kept.tapId ? tap : null;
      if (newTap) kept.tapId = newTap.id;

      const picture = pictureOf(frame.getPixelBuffer(), {
        width: frame.width,
        height: frame.height,
        bytesPerRow: frame.bytesPerRow,
        quarterTurns: QUARTER_TURNS[frame.orientation],
        // `isMirrored` means that the pixels differ from the mirroring that the preview was asked for.
        mirrored: frame.isMirrored !== mirrored,
        blueFirst: frame.pixelFormat === 'rgb-bgra-8-bit',
      });
      const { t, width, height, points } = kept.tracker.detect(
        picture,
        frame.timestamp * msPerStamp,
        phase,
        newTap,
      );
      const busyMs = performance.now() - startedAt;
      scheduleOnRN(onResult, { stampMs: t, width, height, points: points && Array.from(points), busyMs });
    } catch {
      // Reported once, or the frames that follow would condemn the next setup too.
      if (thread.athleteTracking) thread.athleteTracking.broken = true;
      scheduleOnRN(onError);
    } finally {
      frame.dispose();
    }
  };
}
