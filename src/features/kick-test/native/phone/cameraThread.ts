import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import type { TensorflowModelDelegate } from 'react-native-fast-tflite';
import type { AssetLoader, TfliteModule } from 'react-native-fast-tflite/lib/typescript/specs/Tflite.nitro';
import { NitroModules } from 'react-native-nitro-modules';
import { type CameraFrameOutput, VisionCamera } from 'react-native-vision-camera';
import { createWorkletRuntimeForThread } from 'react-native-vision-camera-worklets';
import { runOnRuntimeAsync, scheduleOnRuntime } from 'react-native-worklets';
import { CAMERA_FORMAT, createModelChoice, type ModelChoice } from '@/engine';
import type { PoseModel } from '@/shared/domain/kickTest.types';
import { compileModel, takeFrames } from './cameraWorklets';
import { MODEL_FILES } from './modelFiles';

interface PhoneSetup {
  model: PoseModel;
  delegates: TensorflowModelDelegate[];
}

export interface CameraThread {
  output: CameraFrameOutput;
  setups: PhoneSetup[];
  choice: ModelChoice;
  /** Resolves to the model's key on the thread. */
  load(name: keyof typeof MODEL_FILES, delegates: TensorflowModelDelegate[]): Promise<string>;
  run<Values extends unknown[]>(worklet: (...values: Values) => void, ...values: Values): void;
}

function startThread(): CameraThread {
  const onIos = Platform.OS === 'ios';
  const output = VisionCamera.createFrameOutput({
    targetResolution: { width: CAMERA_FORMAT.shortSide, height: CAMERA_FORMAT.longSide },
    pixelFormat: 'rgb',
    // iOS turns frames in hardware. Android would copy each one, so there the crop reads them turned.
    enablePhysicalBufferRotation: onIos,
    enableCameraMatrixDelivery: onIos,
    enablePreviewSizedOutputBuffers: false,
    allowDeferredStart: true,
    dropFramesWhileBusy: true,
  });
  const runtime = createWorkletRuntimeForThread(output.thread);
  scheduleOnRuntime(runtime, takeFrames, output);

  // The two halves of fast-tflite's `loadTensorflowModel`, which would make the model on the JavaScript thread.
  const files = NitroModules.createHybridObject<AssetLoader>('AssetLoader');
  const tflite = NitroModules.createHybridObject<TfliteModule>('TfliteModule');
  const loaded = new Map<string, Promise<string>>();

  async function compile(key: string, asset: number, delegates: TensorflowModelDelegate[]) {
    // In an Android release build an asset is a resource with no URL, so expo-asset first copies it to a file.
    const { localUri } = await Asset.fromModule(asset).downloadAsync();
    if (!localUri) throw new Error(`The ${key} model is missing from the app.`);
    const file = await files.loadAsset(localUri);
    const failure = await runOnRuntimeAsync(runtime, compileModel, tflite, key, file, delegates);
    if (failure) throw new Error(failure);
    return key;
  }

  // iOS stays on the CPU: fast-tflite has no Metal delegate, and hands Core ML uninitialised options.
  const setups: PhoneSetup[] = [
    { model: 'full', delegates: [] },
    ...(onIos ? [] : [{ model: 'full', delegates: ['android-gpu'] } satisfies PhoneSetup]),
    { model: 'lite', delegates: [] },
  ];

  return {
    output,
    setups,
    choice: createModelChoice(setups.length),
    load(name, delegates) {
      const key = [name, ...delegates].join(' ');
      const loading =
        loaded.get(key) ??
        compile(key, MODEL_FILES[name], delegates).catch((error) => {
          loaded.delete(key);
          throw error;
        });
      loaded.set(key, loading);
      return loading;
    },
    run: (worklet, ...values) => scheduleOnRuntime(runtime, worklet, ...values),
  };
}

let thread: CameraThread | undefined;

/** One for the app's life, because neither library ever frees a frame output's runtime or a model. */
export const cameraThread = (): CameraThread => (thread ??= startThread());
