import { Platform } from 'react-native';
import { type CameraDevice, getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';
import {
  CAMERA_FORMAT,
  type CameraFacing,
  type FeedListener,
  LANDMARK_COUNT,
  LANDMARK_STRIDE,
  startPoseFeed,
} from '@/engine';
import { logError } from '@/infrastructure/errorLog';
import { getCameraPermission } from '../cameraPermission';
import { cameraThread } from './cameraThread';
import { beginOpening, endOpening, runModels, type WorkletResult } from './cameraWorklets';
import { watchPhoneLens } from './phoneLens';

export interface PhoneCamera {
  device: CameraDevice;
  fps: number;
  onError: (error: unknown) => void;
}

/**
 * Gets the permission, the device and the models, and hands `show` what the camera view needs, again on each
 * change of rate, and null when the camera must be off. Returns the function that ends it.
 */
export function startPhoneFeed(
  facing: CameraFacing,
  listener: () => FeedListener,
  show: (camera: PhoneCamera | null) => void,
): () => void {
  const { output, setups, choice, load, run } = cameraThread();
  const buffer = new Float32Array(LANDMARK_COUNT * LANDMARK_STRIDE);
  const lens = watchPhoneLens(facing, output);
  let device: CameraDevice | undefined;
  let delivered = false;

  async function findCamera(): Promise<void> {
    const permission = await getCameraPermission();
    const allowed =
      permission === 'undetermined' ? await VisionCamera.requestCameraPermission() : permission === 'granted';
    if (!allowed) return feed.fail('denied');
    device = await getDefaultCameraDevice(facing);
    if (!device) feed.fail('noCamera');
  }

  function onError(error: unknown) {
    logError('camera.run', error);
    feed.fail(delivered ? 'cameraLost' : 'cameraBusy');
  }

  function setFps(fps: number) {
    if (device) show({ device, fps: device.supportsFPS(fps) ? fps : CAMERA_FORMAT.fps, onError });
  }

  function onResult(result: WorkletResult) {
    const { stampMs, width, height, points, busyMs } = result;
    delivered = true;
    if (points) buffer.set(points);
    feed.receive(
      { t: stampMs, width, height, points: points && buffer, lens: device && lens.read(device, result) },
      busyMs,
    );
  }

  run(beginOpening, {
    mirrored: facing === 'front',
    // iOS stamps frames in seconds, and Android in nanoseconds.
    msPerStamp: Platform.OS === 'ios' ? 1e3 : 1e-6,
    onResult,
    onError: (message) => feed.setupFailed(message),
  });
  const found = findCamera().catch(onError);
  const feed = startPoseFeed(
    {
      setups,
      choice,
      async load({ model, delegates }) {
        await found;
        if (feed.closed) return;
        const keys = [await load('people', []), await load(model, delegates)] as const;
        if (feed.closed) return;
        run(runModels, ...keys);
        setFps(choice.fps);
      },
      setFps,
      onError: (error) => logError('pose.model', error),
      release() {
        show(null);
        lens.stop();
        run(endOpening);
      },
    },
    listener,
  );
  return feed.close;
}
