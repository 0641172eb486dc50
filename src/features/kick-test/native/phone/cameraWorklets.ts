// What runs on the camera's thread. A worklet gets copies of what it captures, so its state is on that thread's global.
import type { TensorflowModelDelegate } from 'react-native-fast-tflite';
import type { TfliteModule } from 'react-native-fast-tflite/lib/typescript/specs/Tflite.nitro';
import type { CameraFrameOutput, Frame } from 'react-native-vision-camera';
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
  /** Only iOS gives it. */
  focalPx: number | undefined;
  busyMs: number;
}

interface Link {
  mirrored: boolean;
  msPerStamp: number;
  onResult: (result: WorkletResult) => void;
  onError: (message: string) => void;
}

/** One opening of the camera. It is not running until it has its models, or after one has thrown. */
interface Opening extends Link {
  networks: Networks;
  tracker: PoseDetector;
  running: boolean;
  phase: CameraPhase;
  tap: Spot | null;
}

declare global {
  /** A model reads its weights from `file`, which fast-tflite does not hold on to when JavaScript owns it. */
  var poseModels: Record<string, { file: ArrayBuffer; network: Network }>;
  var cameraOpening: Opening | undefined;
}

function analyse(opening: Opening, frame: Frame): WorkletResult {
  'worklet';
  const startedAt = performance.now();
  const picture = pictureOf(frame.getPixelBuffer(), {
    width: frame.width,
    height: frame.height,
    bytesPerRow: frame.bytesPerRow,
    quarterTurns: QUARTER_TURNS[frame.orientation],
    // `isMirrored` means that the pixels differ from the mirroring that the preview was asked for.
    mirrored: frame.isMirrored !== opening.mirrored,
  });
  const { tracker, msPerStamp, phase, tap } = opening;
  opening.tap = null;
  const { t, width, height, points } = tracker.detect(picture, frame.timestamp * msPerStamp, phase, tap);
  const focalPx = frame.cameraIntrinsicMatrix?.[0];
  const busyMs = performance.now() - startedAt;
  return { stampMs: t, width, height, points: points && Array.from(points), focalPx, busyMs };
}

export function takeFrames(output: CameraFrameOutput): void {
  'worklet';
  globalThis.poseModels = {};
  output.setOnFrameCallback((frame) => {
    const opening = globalThis.cameraOpening;
    try {
      if (opening?.running) scheduleOnRN(opening.onResult, analyse(opening, frame));
    } catch (error) {
      if (opening) {
        // Reported once, or the frames that follow would condemn the next setup too.
        opening.running = false;
        scheduleOnRN(opening.onError, String(error));
      }
    } finally {
      frame.dispose();
    }
    return true;
  });
}

/** Gives the reason if it fails. A GPU delegate takes seconds to make, and may run only on the thread that made it. */
export function compileModel(
  tflite: TfliteModule,
  key: string,
  file: ArrayBuffer,
  delegates: TensorflowModelDelegate[],
): string | null {
  'worklet';
  try {
    const model = tflite.createModel(file, delegates);
    const network: Network = (input) =>
      model.runSync([input.buffer as ArrayBuffer]).map((output) => new Float32Array(output));
    globalThis.poseModels[key] = { file, network };
    return null;
  } catch (error) {
    return String(error);
  }
}

export function beginOpening(link: Link): void {
  'worklet';
  const networks: Networks = { people: () => [], landmarks: () => [] };
  const tracker = createTracker(createBodyFinder(networks));
  globalThis.cameraOpening = Object.assign(
    { networks, tracker, running: false, phase: 'framing' as const, tap: null },
    link,
  );
}

export function runModels(peopleKey: string, landmarksKey: string): void {
  'worklet';
  const opening = globalThis.cameraOpening;
  if (!opening) return;
  opening.networks.people = globalThis.poseModels[peopleKey].network;
  opening.networks.landmarks = globalThis.poseModels[landmarksKey].network;
  opening.running = true;
}

export function steerOpening(change: { phase: CameraPhase } | { tap: Spot }): void {
  'worklet';
  if (globalThis.cameraOpening) Object.assign(globalThis.cameraOpening, change);
}

export function endOpening(): void {
  'worklet';
  globalThis.cameraOpening = undefined;
}
