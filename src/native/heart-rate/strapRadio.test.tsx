import { PermissionsAndroid, Platform } from 'react-native';

import { strapRadio } from './strapRadio';

const mockBle = {};
jest.mock('react-native-ble-plx', () => ({
  State: jest.requireActual('react-native-ble-plx/src/TypeDefinition').State,
  BleManager: function BleManager() {
    return mockBle;
  },
}));

const settle = () => new Promise((resolve) => setTimeout(resolve));
const subscription = () => ({ remove: jest.fn() });
let device, states;

beforeEach(() => {
  jest.restoreAllMocks();
  states = ['Unknown', 'PoweredOn'];
  device = {
    onDisconnected: jest.fn(subscription),
    discoverAllServicesAndCharacteristics: jest.fn(async () => device),
    monitorCharacteristicForService: jest.fn(subscription),
  };
  Object.assign(mockBle, {
    onStateChange(listener) {
      Promise.resolve().then(() => states.forEach((state) => listener(state)));
      return subscription();
    },
    connectToDevice: jest.fn(async () => device),
    cancelDeviceConnection: jest.fn(async () => device),
    startDeviceScan: jest.fn(async (_services, _options, found) =>
      found(null, { id: 'a', name: 'A', localName: null }),
    ),
    stopDeviceScan: jest.fn(async () => {}),
    connectedDevices: async () => [{ id: 'b', name: null, localName: 'B' }],
  });
});

async function scan() {
  const listener = { onFound: jest.fn(), onEnd: jest.fn() };
  const stop = strapRadio.scan(listener);
  await settle();
  return { ...listener, stop };
}

it('lists straps that advertise and those that another app holds', async () => {
  const { onFound, stop } = await scan();
  expect(onFound.mock.calls.flat()).toEqual([
    { id: 'a', name: 'A' },
    { id: 'b', name: 'B' },
  ]);
  stop();
  expect(mockBle.stopDeviceScan).toHaveBeenCalled();
});

it.each([
  ['PoweredOff', 'off'],
  ['Unauthorized', 'refused'],
  ['Unsupported', 'unsupported'],
])('explains a radio that is %s', async (state, fault) => {
  states = ['Unknown', state];
  expect((await scan()).onEnd).toHaveBeenCalledWith(fault);
  expect(mockBle.startDeviceScan).not.toHaveBeenCalled();
});

it.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('asks Android %i for what a scan needs there', async (version, permissions) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const request = jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ [permissions[0]]: 'denied' });
  expect((await scan()).onEnd).toHaveBeenCalledWith('refused');
  expect(request).toHaveBeenCalledWith(permissions);
});

it('reads packets, reports a disconnect and lets go of everything', async () => {
  const emit = jest.fn();
  const close = strapRadio.source('a').open(emit);
  await settle();
  device.monitorCharacteristicForService.mock.calls[0][2](null, { value: btoa('\x16\x96\x00\x04') });
  device.onDisconnected.mock.calls[0][0]();
  expect(emit.mock.calls.flat()).toMatchObject([
    { type: 'connect' },
    { bpm: 150, rrMs: [1000] },
    { type: 'disconnect' },
  ]);

  close();
  expect(device.onDisconnected.mock.results[0].value.remove).toHaveBeenCalled();
  expect(device.monitorCharacteristicForService.mock.results[0].value.remove).toHaveBeenCalled();
  expect(mockBle.cancelDeviceConnection).toHaveBeenCalledWith('a');
});

it('never dials for an attempt that was closed at once', async () => {
  strapRadio.source('a').open(jest.fn())();
  await settle();
  expect(mockBle.connectToDevice).not.toHaveBeenCalled();
});
