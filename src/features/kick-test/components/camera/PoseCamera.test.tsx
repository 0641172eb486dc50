import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Camera, getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { phone, switchPhoneOn } from '@/test/pose/phoneLibraries';
import { PoseCamera } from './PoseCamera';

jest.mock('react-native-vision-camera', () => require('@/test/pose/phoneLibraries').visionCamera);
jest.mock('react-native-vision-camera-worklets', () => require('@/test/pose/phoneLibraries').cameraWorklets);
jest.mock('react-native-worklets', () => require('@/test/pose/phoneLibraries').worklets);
jest.mock('react-native-nitro-modules', () => require('@/test/pose/phoneLibraries').nitro);
jest.mock('expo-sensors', () => require('@/test/pose/phoneLibraries').sensors);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///${name}` }) }) },
}));
jest.mock('../../native/phone/modelFiles', () => ({
  MODEL_FILES: { people: 'people', full: 'full', lite: 'lite' },
}));
// Each test is a fresh launch of the app, with a camera thread of its own.
jest.mock('../../native/phone/cameraThread', () => ({ cameraThread: () => mockLaunch.cameraThread() }));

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

let mockLaunch, poses, statuses;

beforeEach(() => {
  jest.clearAllMocks();
  [poses, statuses] = [[], []];
  switchPhoneOn(outputsOf);
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 0.1));
  const libraries = require('@/test/pose/phoneLibraries');
  jest.doMock('@/test/pose/phoneLibraries', () => libraries);
  jest.isolateModules(() => void (mockLaunch = jest.requireActual('../../native/phone/cameraThread')));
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

/** Sends a 64 × 48 frame, whose first channel is full in its upper half, to the camera's thread. */
async function deliver(fields) {
  const pixels = new Int32Array(64 * 48).fill(255, 0, 64 * 24);
  const frame = {
    ...{ width: 64, height: 48, bytesPerRow: 256, orientation: 'up', isMirrored: false },
    ...{ pixelFormat: 'rgb-bgra-8-bit', getPixelBuffer: () => pixels.buffer, dispose: jest.fn(), ...fields },
  };
  await act(async () => phone.outputs[0].onFrame(frame));
  expect(frame.dispose).toHaveBeenCalledTimes(1);
}

/** The bytes that the person detector was last shown at a place in its input. */
function shownAt(x, y) {
  const input = new Uint8Array(phone.models.people.runSync.mock.lastCall[0][0]);
  return [...input.subarray(4 * (y * 224 + x), 4 * (y * 224 + x) + 3)];
}

test('on iOS, BGRA frames stamped in seconds become poses, and a change of phase keeps the athlete', async () => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(5000);
  const { rerender } = await render(view());
  await deliver({ timestamp: 70 });
  expect(shownAt(112, 60)).toEqual([255, 0, 0]);
  await rerender(view({ phase: 'set' }));
  clock.mockReturnValue(5090);
  await deliver({ timestamp: 70.04 });

  expect(poses.map(({ t }) => Math.round(t))).toEqual([5000, 5040]);
  expect([poses[1].width, poses[1].points[0], poses[1].points[1]]).toEqual(
    [64, 32, 24].map((n) => expect.closeTo(n)),
  );
  expect(phone.models.people.runSync).toHaveBeenCalledTimes(1);
  expect(statuses).toEqual(['starting', 'running']);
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
    [0, 0, 0],
    [255, 0, 0],
  ]);
  expect(poses[1]).toMatchObject({ t: expect.closeTo(5040), width: 48, height: 64 });
});

test('thirty openings share one frame output and one of each model, and leave no sensor on', async () => {
  for (let opening = 0; opening < 30; opening++) {
    const { unmount } = await render(view({ facing: opening % 2 ? 'front' : 'back' }));
    await deliver({ timestamp: opening });
    await unmount();
    await deliver({ timestamp: opening + 0.5 });
  }
  expect(poses.filter(({ points }) => points)).toHaveLength(30);
  expect([phone.outputs.length, phone.runtimes, phone.motion.size]).toEqual([1, 1, 0]);
  expect(phone.createModel).toHaveBeenCalledTimes(2);
  // Each opening looked for its own athlete.
  expect(phone.models.people.runSync).toHaveBeenCalledTimes(30);
});

test('a camera that is closed while its models load does not load them again', async () => {
  const { rerender } = await render(view());
  await rerender(view({ facing: 'front' }));
  await deliver({ timestamp: 1 });
  expect([phone.createModel.mock.calls.length, poses.length]).toEqual([2, 1]);
});

test.each([
  [60, 60],
  [30, 30],
])(
  'a quick phone whose camera has %i frames a second asks for %i, in its next test too',
  async (has, asks) => {
    phone.device.supportsFPS = (fps) => fps <= has;
    const clock = jest.spyOn(performance, 'now');
    const asked = () => Camera.mock.lastCall[0].constraints[0].fps;
    const { unmount } = await render(view());
    expect(asked()).toBe(30);
    for (let frame = 0; frame < 45; frame++) {
      clock.mockReturnValue((1000 * frame) / 30);
      await deliver({ timestamp: frame / 30 });
    }
    expect(asked()).toBe(asks);
    await unmount();
    await render(view());
    expect(asked()).toBe(asks);
  },
);

describe('the lens of a phone on its side, with its top to the left and raised a little, that leans back', () => {
  const down = { x: -9.49, y: -0.5, z: -2.37 };
  const tilt = (side) => ({ pitchDeg: expect.closeTo(-14 * side, 1), rollDeg: expect.closeTo(3 * side, 1) });

  test('on iOS comes from device motion and the frame', async () => {
    await render(view());
    await deliver({ timestamp: 1 });
    expect(poses[0].lens).toEqual({ pitchDeg: null, rollDeg: null, fovDeg: null });

    phone.outputs[0].outputOrientation = 'left';
    phone.hold(down);
    await deliver({ timestamp: 1.03, cameraIntrinsicMatrix: [48, 0, 0, 0, 48, 0, 32, 24, 1] });
    expect(poses[1].lens).toEqual({ ...tilt(1), fovDeg: expect.closeTo(67.4, 1) });
  });

  test.each([true, false])('on Android comes from the device, with a gyroscope: %s', async (gyroscope) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    Object.assign(phone, { gyroscope });
    phone.device.focalLength = 27;
    await render(view({ facing: 'front' }));
    phone.outputs[0].outputOrientation = 'right';
    phone.hold(down);
    await deliver({ timestamp: 1e9, isMirrored: true });
    expect(poses[0].lens).toEqual({ ...tilt(-1), fovDeg: expect.closeTo(67.4, 1) });
  });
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
  expect(phone.models.people.runSync).toHaveBeenCalledTimes(2);
});

test('on Android, a model that throws gives way to the GPU, and a GPU that throws to the lite model', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await render(view());
  for (const [i, name] of ['full', 'full android-gpu'].entries()) {
    phone.models[name].runSync.mockImplementation(() => {
      throw new Error('TFLite: Failed to run TFLite Model!');
    });
    await deliver({ timestamp: i * 4e7 });
  }
  await deliver({ timestamp: 8e7 });
  expect(phone.models.lite.runSync).toHaveBeenCalled();
  expect(poses).toHaveLength(1);
});

test.each([
  ['denied', () => (VisionCamera.cameraPermissionStatus = 'not-determined')],
  ['noCamera', () => getDefaultCameraDevice.mockResolvedValue(undefined)],
  [
    'modelFailed',
    () =>
      phone.createModel.mockImplementation(() => {
        throw new Error('Failed to create TFLite interpreter!');
      }),
  ],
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
