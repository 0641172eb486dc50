// Stand-ins for the libraries between a phone's camera and the tracker, with the habits that their source shows.
import type { Gravity } from '@/engine';
import { createWorkletRuntime } from './workletRuntime';

type Call = (...values: unknown[]) => unknown;
type Runtime = ReturnType<typeof createWorkletRuntime>;

const EARTH = 9.81;
/** A hand's own push, which is not gravity. */
const SHAKE = { x: 0.8, y: -0.6, z: 0.4 };

const natives = new WeakSet<object>();
const native = <Value extends object>(value: Value): Value => (natives.add(value), value);
let runtime: Runtime;
let onCameraThread = false;

function expectCameraThread(call: string) {
  if (!onCameraThread) throw new Error(`${call} must be called on the camera's thread.`);
}

function newPhone(outputsOf: (model: string) => Float32Array[]) {
  const models: Record<string, { runSync: jest.Mock }> = {};
  const motion = new Set<(down: Gravity) => void>();
  return {
    device: { supportsFPS: (fps: number) => fps <= 30 },
    gyroscope: true,
    outputs: [] as object[],
    runtimes: 0,
    models,
    motion,
    hold: (down: Gravity) => motion.forEach((listener) => listener(down)),
    createModel: jest.fn((file: ArrayBuffer, delegates: string[]) => {
      expectCameraThread('A GPU delegate');
      const name = Buffer.from(file).toString();
      const runSync = jest.fn(() => outputsOf(name).map((output) => output.buffer));
      return (models[[name, ...delegates].join(' ')] = { runSync });
    }),
  };
}

export let phone: ReturnType<typeof newPhone>;

export const visionCamera = {
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(),
  VisionCamera: {
    cameraPermissionStatus: '',
    requestCameraPermission: jest.fn(),
    createFrameOutput() {
      const output = native({
        outputOrientation: 'up',
        setOnFrameCallback(onFrame: Call) {
          expectCameraThread('setOnFrameCallback');
          Object.assign(output, { onFrame });
        },
      });
      phone.outputs.push(output);
      return output;
    },
  },
};

function runOn({ copy }: Runtime, worklet: Call, ...values: unknown[]) {
  onCameraThread = true;
  try {
    return (copy(worklet) as Call)(...values.map(copy));
  } finally {
    onCameraThread = false;
  }
}

export const worklets = {
  scheduleOnRuntime: (...call: Parameters<typeof runOn>) => void runOn(...call),
  runOnRuntimeAsync: async (...call: Parameters<typeof runOn>) => runOn(...call),
  scheduleOnRN: native((remote: Call, ...values: unknown[]) => runtime.originalOf(remote)(...values)),
};

export const cameraWorklets = {
  createWorkletRuntimeForThread() {
    phone.runtimes++;
    return (runtime = createWorkletRuntime((value) => natives.has(value as object)));
  },
};

const HYBRIDS: Record<string, () => object> = {
  AssetLoader: () => ({
    loadAsset: async (url: string) =>
      native(Uint8Array.from(Buffer.from(url.replace('file:///', ''))).buffer),
  }),
  TfliteModule: () => ({ createModel: phone.createModel }),
};

export const nitro = { NitroModules: { createHybridObject: (name: string) => native(HYBRIDS[name]()) } };

const sensor = (reading: (down: Gravity) => object) => ({
  isAvailableAsync: async () => phone.gyroscope,
  setUpdateInterval() {},
  addListener(listener: Call) {
    const { motion } = phone;
    const relay = (down: Gravity) => listener(reading(down));
    motion.add(relay);
    return { remove: () => motion.delete(relay) };
  },
});

export const sensors = {
  DeviceMotion: sensor(({ x, y, z }) => ({
    acceleration: phone.gyroscope ? SHAKE : undefined,
    accelerationIncludingGravity: phone.gyroscope
      ? { x: x + SHAKE.x, y: y + SHAKE.y, z: z + SHAKE.z }
      : undefined,
  })),
  /** Android's, which is in g and points up. */
  Accelerometer: sensor(({ x, y, z }) => ({ x: -x / EARTH, y: -y / EARTH, z: -z / EARTH })),
};

/** `outputsOf` gives what a model returns, by its file's name. */
export function switchPhoneOn(outputsOf: (model: string) => Float32Array[]): void {
  phone = newPhone(outputsOf);
  visionCamera.VisionCamera.cameraPermissionStatus = 'authorized';
  visionCamera.getDefaultCameraDevice.mockResolvedValue(phone.device);
}
