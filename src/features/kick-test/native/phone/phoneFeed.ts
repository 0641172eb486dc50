import type { TfliteModel } from 'react-native-fast-tflite';
import { getDefaultCameraDevice, VisionCamera, type CameraDevice } from 'react-native-vision-camera';
import {
  type CameraFacing,
  type FeedListener,
  LANDMARK_COUNT,
  LANDMARK_STRIDE,
  startPoseFeed,
} from '@/engine';
import { getCameraPermission } from '../cameraPermission';
import type { WorkletLink, WorkletResult } from './frameWorklet';
import { loadModel, phoneSetups } from './phoneModels';

export interface PhoneCamera extends WorkletLink {
  device: CameraDevice;
  onCameraError: () => void;
}

/**
 * Gets the permission, the device and the models, and hands `show` all that the camera view needs, again on each
 * change of model, and null when the camera must be off. Returns the function that ends it.
 */
export function startPhoneFeed(
  facing: CameraFacing,
  listener: () => FeedListener,
  show: (camera: PhoneCamera | null) => void,
): () => void {
  const buffer = new Float32Array(LANDMARK_COUNT * LANDMARK_STRIDE);
  const models: TfliteModel[] = [];
  let people: TfliteModel | undefined;
  let delivered = false;

  async function findCamera(): Promise<CameraDevice | void> {
    const permission = await getCameraPermission();
    const allowed =
      permission === 'undetermined' ? await VisionCamera.requestCameraPermission() : permission === 'granted';
    if (!allowed) return feed.fail('denied');
    return (await getDefaultCameraDevice(facing)) ?? feed.fail('noCamera');
  }

  async function hold(...model: Parameters<typeof loadModel>) {
    const loaded = await loadModel(...model);
    if (feed.closed) loaded.dispose();
    else models.push(loaded);
    return loaded;
  }

  function onResult({ stampMs, width, height, points, busyMs }: WorkletResult) {
    delivered = true;
    if (points) buffer.set(points);
    feed.receive({ t: stampMs, width, height, points: points && buffer }, busyMs);
  }

  const onCameraError = () => feed.fail(delivered ? 'cameraLost' : 'cameraBusy');
  const found = findCamera().catch(onCameraError);
  const feed = startPoseFeed(
    {
      setups: phoneSetups(),
      async load({ model, delegates }) {
        const device = await found;
        if (!device || feed.closed) return;
        people ??= await hold('people', []);
        const landmarks = await hold(model, delegates);
        if (!feed.closed)
          show({ device, people, landmarks, onResult, onError: feed.setupFailed, onCameraError });
      },
      release() {
        show(null);
        // The camera's thread holds references of its own, so a frame in flight still finishes safely.
        for (const model of models) model.dispose();
      },
    },
    listener,
  );
  return feed.close;
}
