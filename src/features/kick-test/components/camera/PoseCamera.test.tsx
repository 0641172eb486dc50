import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { Camera, getDefaultCameraDevice, useFrameOutput, VisionCamera } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import { createWorkletRuntime } from '@/test/pose/workletRuntime';
import { PoseCamera } from './PoseCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: { requestCameraPermission: jest.fn() },
  getDefaultCameraDevice: jest.fn(),
  useFrameOutput: jest.fn(),
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('react-native-worklets', () => ({ scheduleOnRN: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///${name}` }) }) },
}));
jest.mock('@/assets/generated/pose/people.tflite', () => 'people');
jest.mock('@/assets/generated/pose/full.tflite', () => 'full');
jest.mock('@/assets/generated/pose/lite.tflite', () => 'lite');

/** A person in the middle of whatever crop is shown, who fills it as BlazePose's people do. */
function outputsOf(name) {
  if (name === 'people') {
    const middle = 2 * (14 * 28 + 14);
    const boxes = new Float32Array(2254 * 12);
    boxes.set([0, -40, 20, 20, -4, -4, -4, -74], middle * 12);
    return [boxes, new Float32Array(2254).fill(-9).fill(5, middle, middle + 1)];
  }
  const landmarks = new Float32Array(195).fill(128).fill(25.6, 34 * 5 + 1, 34 * 5 + 2);
  return [landmarks, Float32Array.of(1), new Float32Array(64 * 64 * 39).fill(-20)];
}

let models, runtime, poses, statuses;

beforeEach(() => {
  jest.clearAllMocks();
  [models, poses, statuses] = [{}, [], []];
  runtime = createWorkletRuntime((value) => value === scheduleOnRN || Object.values(models).includes(value));
  scheduleOnRN.mockImplementation((remote, ...values) => runtime.originalOf(remote)(...values));
  VisionCamera.cameraPermissionStatus = 'authorized';
  getDefaultCameraDevice.mockResolvedValue({ id: 'camera' });
  loadTensorflowModel.mockImplementation(async ({ url }, delegates) => {
    const name = url.replace('file:///', '');
    const runSync = jest.fn(() => outputsOf(name).map((output) => output.buffer));
    return (models[[name, ...delegates].join(' ')] = { runSync, dispose: jest.fn() });
  });
});
afterEach(() => jest.restoreAllMocks());

const view = (props = {}) => (
  <PoseCamera
    facing="back"
    phase="framing"
    label="Camera"
    onPose={(pose) => poses.push(pose)}
    onStatus={({ state }) => statuses.push(state)}
    {...props}
  />
);

/** Sends a 64 × 48 frame, whose first channel is full in its upper half, through the latest worklet. */
async function deliver(fields) {
  const pixels = new Int32Array(64 * 48).fill(255, 0, 64 * 24);
  const frame = {
    ...{ width: 64, height: 48, bytesPerRow: 256, orientation: 'up', isMirrored: false },
    ...{ pixelFormat: 'rgb-bgra-8-bit', getPixelBuffer: () => pixels.buffer, dispose: jest.fn(), ...fields },
  };
  await act(async () => runtime.copy(useFrameOutput.mock.lastCall[0].onFrame)(frame));
  expect(frame.dispose).toHaveBeenCalledTimes(1);
}

/** The RGB that the person detector was last shown at a place in its input. */
function shownAt(x, y) {
  const input = new Float32Array(models.people.runSync.mock.lastCall[0][0]);
  return [...input.subarray(3 * (y * 224 + x), 3 * (y * 224 + x + 1))];
}

test('on iOS, BGRA frames stamped in seconds become poses, and the tracker outlives a new worklet', async () => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(5000);
  const { rerender, unmount } = await render(view());
  await deliver({ timestamp: 70 });
  expect(shownAt(112, 60)).toEqual([-1, -1, 1]);
  await rerender(view({ phase: 'set' }));
  clock.mockReturnValue(5090);
  await deliver({ timestamp: 70.04 });

  expect(poses.map(({ t }) => Math.round(t))).toEqual([5000, 5040]);
  expect([poses[1].width, poses[1].points[0], poses[1].points[1]]).toEqual(
    [64, 32, 24].map((n) => expect.closeTo(n)),
  );
  expect(models.people.runSync).toHaveBeenCalledTimes(1);
  expect(statuses).toEqual(['starting', 'running']);
  await unmount();
  for (const model of Object.values(models)) expect(model.dispose).toHaveBeenCalledTimes(1);
});

test("on Android, the front camera's RGBA frames are stood upright and left unmirrored", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const clock = jest.spyOn(performance, 'now').mockReturnValue(5000);
  await render(view({ facing: 'front' }));
  const android = { orientation: 'left', isMirrored: true, pixelFormat: 'rgb-rgba-8-bit' };
  await deliver({ ...android, timestamp: 7e10 });
  clock.mockReturnValue(5090);
  await deliver({ ...android, timestamp: 7.004e10 });

  expect(Camera.mock.lastCall[0].mirrorMode).toBe('on');
  expect([shownAt(60, 112), shownAt(160, 112)]).toEqual([
    [-1, -1, -1],
    [1, -1, -1],
  ]);
  expect(poses[1]).toMatchObject({ t: expect.closeTo(5040), width: 48, height: 64 });
});

test('a tap reaches the tracker once', async () => {
  await render(view());
  await deliver({ timestamp: 1 });
  const picture = screen.getByRole('img', { name: 'Camera' });
  await fireEvent(picture, 'layout', { nativeEvent: { layout: { width: 320, height: 480 } } });
  await act(async () =>
    picture.props.onResponderRelease({ nativeEvent: { locationX: 160, locationY: 240 } }),
  );
  await deliver({ timestamp: 1.03 });
  await deliver({ timestamp: 1.06 });
  expect(models.people.runSync).toHaveBeenCalledTimes(2);
});

test('on Android, a model that throws gives way to the GPU, and a GPU that throws to the lite model', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await render(view());
  for (const [i, name] of ['full', 'full android-gpu'].entries()) {
    models[name].runSync.mockImplementation(() => {
      throw new Error('TFLite: Failed to run TFLite Model!');
    });
    await deliver({ timestamp: i * 4e7 });
  }
  await deliver({ timestamp: 8e7 });
  expect(models.lite.runSync).toHaveBeenCalled();
  expect(poses).toHaveLength(1);
});

test.each([
  ['denied', () => (VisionCamera.cameraPermissionStatus = 'not-determined')],
  ['noCamera', () => getDefaultCameraDevice.mockResolvedValue(undefined)],
  ['modelFailed', () => loadTensorflowModel.mockRejectedValue(new Error('no file'))],
])('reports %s without turning the camera on', async (fault, arrange) => {
  arrange();
  await render(view());
  expect(statuses).toEqual(['starting', fault]);
  expect(Camera).not.toHaveBeenCalled();
});

test('an interruption is a lost camera', async () => {
  await render(view());
  await deliver({ timestamp: 1 });
  await act(async () =>
    Camera.mock.lastCall[0].onInterruptionStarted('video-device-in-use-by-another-client'),
  );
  expect(statuses.at(-1)).toBe('cameraLost');
});
