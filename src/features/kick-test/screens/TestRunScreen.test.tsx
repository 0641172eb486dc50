// The test on a phone, from the screens down to stand-ins for the camera's and Bluetooth's libraries.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { exportCsv } from '@/features/backup/services/exportCsv';
import { STRAPS, ownerSource } from '@/features/heart-rate/store/devices.store';
import { repository } from '@/infrastructure/database';
import { files } from '@/infrastructure/files';
import { speak } from '@/native/cues';
import { PROTOCOLS } from '@/shared/domain/protocol';
import { createKicker } from '@/test/kicker';
import { switchPhoneOn } from '@/test/pose/phoneLibraries';
import { aProfile } from '@/test/records';
import { renderScreens } from '@/test/renderScreen';

import { SavedTestScreen } from './SavedTestScreen';
import { TestHomeScreen } from './TestHomeScreen';
import { TestRunScreen } from './TestRunScreen';

jest.mock('react-native-vision-camera', () => require('@/test/pose/phoneLibraries').visionCamera);
jest.mock('react-native-vision-camera-worklets', () => require('@/test/pose/phoneLibraries').cameraWorklets);
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  ...require('@/test/pose/phoneLibraries').worklets,
}));
jest.mock('react-native-nitro-modules', () => require('@/test/pose/phoneLibraries').nitro);
jest.mock('expo-sensors', () => require('@/test/pose/phoneLibraries').sensors);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///${name}` }) }) },
}));
jest.mock('../native/phone/modelFiles', () => ({
  MODEL_FILES: { people: 'people', full: 'full', lite: 'lite' },
}));
jest.mock('@/native/cues');
jest.mock('@/infrastructure/files', () => ({ files: { exportText: jest.fn() } }));

// The real camera opens, but no model runs here, so a generated kicker's keypoints go in beside it.
let mockCamera;
jest.mock('../components/camera/PoseCamera', () => {
  const { PoseCamera } = jest.requireActual('../components/camera/PoseCamera');
  return { PoseCamera: (props) => PoseCamera((mockCamera = props)) };
});

/** As ble-plx does, a dial waits until the strap is in range, and a drop ends the monitor with an error. */
const mockStrap = { bpm: 180, inRange: true, answer: () => {}, drop: () => {} };
jest.mock('react-native-ble-plx', () => {
  const device = {
    onDisconnected: (listener) => ((device.gone = listener), { remove: () => (device.gone = null) }),
    discoverAllServicesAndCharacteristics: async () => device,
    monitorCharacteristicForService(_service, _characteristic, listener) {
      const beat = setInterval(
        () => listener(null, { value: btoa(String.fromCharCode(0, mockStrap.bpm)) }),
        1000,
      );
      mockStrap.drop = () => {
        clearInterval(beat);
        listener(new Error('Device was disconnected'), null);
        device.gone?.(null, device);
      };
      return { remove: () => clearInterval(beat) };
    },
  };
  const manager = {
    onStateChange: (listener) => (Promise.resolve('PoweredOn').then(listener), { remove() {} }),
    connectToDevice: () =>
      new Promise((resolve) =>
        mockStrap.inRange ? resolve(device) : (mockStrap.answer = () => resolve(device)),
      ),
    cancelDeviceConnection: async () => device,
  };
  return {
    State: jest.requireActual('react-native-ble-plx/src/TypeDefinition').State,
    BleManager: function BleManager() {
      return manager;
    },
  };
});

/** Takes the place of a system event's source, and returns its listeners, the newest first. */
function listenersOf(source) {
  const listeners = [];
  source.addEventListener = (_event, listener) => {
    listeners.unshift(listener);
    return { remove: () => listeners.includes(listener) && listeners.splice(listeners.indexOf(listener), 1) };
  };
  return listeners;
}
const [appListeners, backListeners] = [AppState, BackHandler].map(listenersOf);
const appGoes = (state) => act(async () => [...appListeners].forEach((listener) => listener(state)));
const pressBackKey = () => act(async () => void backListeners.some((listener) => listener()));

const button = (name) => screen.getByRole('button', { name });
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

const film = (script, until = () => false) =>
  act(() => {
    for (const frame of createKicker({ script, fps: 20 }).frames()) {
      if (until()) return;
      jest.advanceTimersByTime(50);
      mockCamera.onPose({ ...frame, t: performance.now() });
    }
  });

async function openTestTab() {
  const screens = { index: TestHomeScreen, 'test-run': TestRunScreen, 'result/[id]': SavedTestScreen };
  await renderScreens(screens, { profile: aProfile() });
  await screen.findByText('Other tests');
}

/** From the checklist into the countdown. */
async function start() {
  await press(/Warm-up done/, 'checkbox');
  await wait(100);
  await act(() => mockCamera.onStatus({ state: 'running', fps: 20, model: 'full', settled: true }));
  await waitFor(() => expect(button('Start')).toBeEnabled());
  speak.mockClear();
  await press('Start');
  await film([{ stand: 15_000 }], () => speak.mock.calls.some(([text]) => text === 'Get ready'));
}

async function startMainTest() {
  await openTestTab();
  await press('Start test');
  await start();
  await film([{ stand: 5000 }, { kicks: 4, overMs: 4000 }]);
  expect(screen.getByText('Set 1 of 3')).toBeVisible();
}

beforeAll(() => switchPhoneOn(() => []));

it('explains a refused camera, opens Settings, and starts once it is allowed there', async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockImplementation(async () => {
    VisionCamera.cameraPermissionStatus = 'denied';
    return false;
  });
  await openTestTab();
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  await press('Start test');
  await screen.findByText('The test needs the camera');
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();

  await pressBackKey();
  await waitFor(() => expect(button('Start test')).toBeDisabled());
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await appGoes('background');
  VisionCamera.cameraPermissionStatus = 'authorized';
  await appGoes('active');
  await press('Start test');
  await start();
  expect(screen.getByRole('timer')).toBeVisible();
  expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(1);
});

it('opens the camera by itself on coming back from Settings to the checklist', async () => {
  await openTestTab();
  VisionCamera.cameraPermissionStatus = 'denied';
  await press('Start test');
  await screen.findByText('The test needs the camera');
  await appGoes('background');
  VisionCamera.cameraPermissionStatus = 'authorized';
  await appGoes('active');
  expect(await screen.findByText('Framing')).toBeVisible();
});

it('goes on under a banner, and aborts in the background with nothing kept', async () => {
  await startMainTest();
  await appGoes('inactive');
  await appGoes('active');
  expect(screen.getByText('Set 1 of 3')).toBeVisible();

  await appGoes('background');
  await wait(300_000);
  await appGoes('active');
  expect(screen.getByText(/^The app left the screen/)).toBeVisible();
  expect(speak).toHaveBeenLastCalledWith('Test aborted', 'en');
  expect([await repository.tests.list(null), await repository.drafts.get('test')]).toEqual([[], null]);
});

it('asks before the Back key aborts, and keeps the clock running meanwhile', async () => {
  await startMainTest();
  await pressBackKey();
  await screen.findByText('Abort the test?');
  await wait(42_000);
  await press('Keep going');
  expect(screen.getByText('Rest 1 of 3')).toBeVisible();

  await pressBackKey();
  await wait(200_000);
  // The question was overtaken by the end of the test, and the key now guards the result.
  expect(screen.queryByText('Abort the test?')).toBeNull();
  await pressBackKey();
  await press('Discard');
  await waitFor(() => expect(screen.queryByText('Test result')).toBeNull());
});

describe('a strap that is lost in a test', () => {
  async function loseStrap() {
    Object.assign(mockStrap, { bpm: 180, inRange: true });
    STRAPS.owner.set({ id: 'strap', name: 'Strap' });
    ownerSource.set('strap');
    await startMainTest();
    expect(screen.getByText('180 bpm')).toBeVisible();
    mockStrap.inRange = false;
    await act(async () => mockStrap.drop());
    await wait(20_000);
    expect(screen.getByText('Strap disconnected')).toBeVisible();
    expect(screen.getByText('Set 1 of 3')).toBeVisible();
  }

  afterEach(async () => {
    ownerSource.set('none');
    await screen.unmount();
    await wait(5000);
  });

  it('gives the recovery once it is back', async () => {
    await loseStrap();
    mockStrap.inRange = true;
    mockStrap.answer();
    await wait(180_000);
    expect(screen.queryByText('Strap disconnected')).toBeNull();
    mockStrap.bpm = 156;
    await wait(25_000);
    expect(await screen.findByText('180 to 156 in 30 s')).toBeVisible();
  });

  it('costs only the recovery if it stays away', async () => {
    await loseStrap();
    await wait(205_000);
    expect(await screen.findByText(/^Heart-rate recovery.*No pulse at the end/)).toBeVisible();
    expect(screen.getByLabelText('Total kicks: 4')).toBeVisible();
  });
});

it('guides, shows, saves and exports a short test by its own protocol', async () => {
  const { setMs, restMs } = PROTOCOLS['fskt-mult'];
  await repository.entitlement.save({ plan: 'annual', premiumUntil: Date.now() + 86_400_000 });
  await openTestTab();
  await press(/^FSKT-mult/);
  await start();

  await film([{ stand: 5000 }, { kicks: 10, overMs: setMs }, { stand: restMs + 100 }]);
  expect(screen.getByText('Set 2 of 5')).toBeVisible();
  expect(screen.getByText('To beat: 10')).toBeVisible();
  await film([9, 9, 8, 8].flatMap((kicks) => [{ kicks, overMs: setMs - 100 }, { stand: restMs + 100 }]));
  expect(await screen.findByText('12.0%')).toBeVisible();
  const spoken = speak.mock.calls.map(([text]) => text);
  expect(spoken.filter((text) => /Go!|Stop|complete|Thirty/.test(text))).toEqual([
    ...Array(4).fill(['Go!', 'Stop. Rest']).flat(),
    'Go!',
    'Stop. Test complete',
  ]);

  await screen.findByText('Coach’s notes');
  await press('Save');
  await screen.findByText('This test is the baseline.');
  expect(await repository.tests.baseline(null, '3x45')).toBeNull();
  expect((await repository.readiness.inputs()).ownerTests).toMatchObject([{ setsRetest: false }]);

  let csv = '';
  files.exportText.mockImplementation(async (_name, _type, produce) => produce((text) => (csv += text)));
  await exportCsv('tests');
  const [head, row] = csv.split('\r\n').map((line) => line.split(','));
  expect(['protocol', 'set1_kicks', 'set5_kicks'].map((name) => row[head.indexOf(name)])).toEqual([
    'fskt-mult',
    '10',
    '8',
  ]);
});
