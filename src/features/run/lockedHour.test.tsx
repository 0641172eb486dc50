// Whole sessions behind a locked screen, with only the phone's libraries replaced. As on a phone, no timer fires
// unless something keeps the app awake.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Text } from 'react-native';
import { create } from 'zustand';

import { setStrap } from '@/features/heart-rate/store/connection.store';
import { LiveSessionScreen, startWorkout } from '@/features/workout';
import { repository } from '@/infrastructure/database';
import { aProfile } from '@/test/records';
import { renderScreens } from '@/test/renderScreen';
import { laps, scattered } from '@/test/track';

const mockPhone = { os: 'ios', service: null, isLocating: false, players: [], heard: [], strap: null };

jest.unmock('@/native/bell');
jest.mock('@/native/bell/sounds', () => ({
  BELLS: { start: 'start', warning: 'warning', end: 'end' },
  SILENCE: 'silence',
}));
jest.mock('@/native/keep-alive/waker', () => ({
  get waker() {
    return jest.requireActual(`@/native/keep-alive/waker.${mockPhone.os}`).waker;
  },
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer(sound) {
    let isAtEnd = false;
    const player = {
      playing: false,
      seekTo: async () => void (isAtEnd = false),
      play() {
        if (player.loop) player.playing = true;
        else if (!isAtEnd) mockPhone.heard.push([sound, Date.now()]);
        isAtEnd = true;
      },
      pause: () => void (player.playing = false),
      remove() {},
    };
    mockPhone.players.push(player);
    return player;
  },
}));
jest.mock('expo-speech', () => ({
  stop: async () => {},
  speak: (text) => mockPhone.heard.push([text, Date.now()]),
}));
jest.mock('react-native-background-actions', () => ({
  start: async (_task, { foregroundServiceType }) => void (mockPhone.service = foregroundServiceType),
  stop: async () => void (mockPhone.service = null),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
  async startLocationUpdatesAsync(_task, { foregroundService }) {
    if (!foregroundService) throw new Error('Without a service, Android wants location in the background.');
    mockPhone.isLocating = true;
  },
  hasStartedLocationUpdatesAsync: async () => mockPhone.isLocating,
  stopLocationUpdatesAsync: async () => void (mockPhone.isLocating = false),
}));
jest.mock('react-native-ble-plx', () => ({
  State: jest.requireActual('react-native-ble-plx/src/TypeDefinition').State,
  BleManager: function BleManager() {
    return mockPhone.strap;
  },
}));

/** A dial stays pending until the strap is near, or until it is cancelled. */
function aStrap() {
  let [isNear, dial, onPacket, onGone] = [true];
  const device = {
    onDisconnected: (listener) => ((onGone = listener), { remove: () => (onGone = null) }),
    discoverAllServicesAndCharacteristics: async () => device,
    monitorCharacteristicForService: (_service, _characteristic, listener) => (
      (onPacket = listener),
      { remove: () => (onPacket = null) }
    ),
  };
  return {
    onStateChange: (listener) => (Promise.resolve('PoweredOn').then(listener), { remove() {} }),
    connectToDevice: () =>
      new Promise((resolve, reject) => (isNear ? resolve(device) : (dial = { resolve, reject }))),
    cancelDeviceConnection: async () => dial?.reject(new Error('Operation was cancelled')),
    beat(isInReach) {
      if (isNear && !isInReach) onGone?.();
      isNear = isInReach;
      if (!isNear) return;
      dial?.resolve(device);
      onPacket?.(null, { value: btoa('\x00\x96') });
    },
  };
}

const isAwake = () =>
  mockPhone.os === 'ios' ? mockPhone.players.some(({ playing }) => playing) : mockPhone.service !== null;
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const useLock = create(() => false);
/** A locked phone draws nothing. */
const Live = () => (useLock() ? null : <LiveSessionScreen />);

async function start(type, hrSource) {
  await renderScreens({ live: Live, 'session/[id]': () => <Text>Report</Text> }, { profile: aProfile() });
  await act(() => startWorkout(type, hrSource));
  await wait(0);
}

async function lockFor(seconds, eachSecond) {
  await act(() => useLock.setState(true));
  for (let second = 1; second <= seconds; second++) {
    if (isAwake()) jest.advanceTimersByTime(1000);
    else jest.setSystemTime(Date.now() + 1000);
    await jest.advanceTimersByTimeAsync(0);
    await eachSecond(second);
  }
  await act(() => useLock.setState(false));
  await wait(0);
}

async function expectAllStopped() {
  await wait(1500);
  expect([isAwake(), mockPhone.isLocating]).toEqual([false, false]);
}

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(async () => {
    Object.assign(mockPhone, { os, heard: [], strap: aStrap() });
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
    await repository.archive.wipe();
  });

  it('records an hour’s run from fixes in batches, and a strap that drops and returns', async () => {
    setStrap('owner', { id: 'mine', name: null });
    await start('run_outdoor', 'strap');
    const [[[, runTask]], startedAt] = [defineTask.mock.calls, Date.now()];
    const locations = scattered(laps(3600, 3, 5000), 3, 0.9).map(({ t, lat, lon }) => ({
      coords: { latitude: lat, longitude: lon, accuracy: 6, speed: 3 },
      timestamp: startedAt + t,
    }));
    await lockFor(3600, async (second) => {
      mockPhone.strap.beat(second < 1200 || second >= 1320);
      if (second % 40 === 0 && mockPhone.isLocating)
        await runTask({ data: { locations: locations.slice(second - 39, second + 1) }, error: null });
    });
    expect(mockPhone.heard.map(([text]) => text)).toEqual(
      Array.from({ length: 10 }, (_, km) =>
        expect.stringMatching(`^Kilometre ${km + 1}. 5 minutes [23]\\d seconds$`),
      ),
    );

    await press('Finish');
    await expectAllStopped();
    await press(/^6 /, 'radio');
    await press('Save session');
    await screen.findByText('Report');
    const [{ id, distanceM, zoneSec }] = await repository.sessions.list();
    expect(Math.abs(distanceM / 10_800 - 1)).toBeLessThan(0.02);
    expect(Math.abs(zoneSec[1] - 3480)).toBeLessThan(6);
    expect((await repository.sessions.get(id)).routeBreaks).toEqual([]);
  });

  it('rings three rounds on time, through unplugged headphones, and stops at Discard', async () => {
    PermissionsAndroid.check.mockResolvedValue(false);
    await start('kyorugi', 'none');
    if (os === 'android') expect(mockPhone.service).toEqual(['mediaPlayback']);
    await press('Start round 1');
    const startedAt = Date.now();
    await lockFor(600, async (second) => {
      if (second !== 60) return;
      // expo-audio pauses every player, and iOS allows a few seconds more.
      mockPhone.players.forEach((player) => player.pause());
      await jest.advanceTimersByTimeAsync(2000);
    });
    expect(
      mockPhone.heard.map(([bell, at]) => `${bell} ${Math.round((at - startedAt) / 1000)}`).join(', '),
    ).toBe('start 0, warning 110, end 120, start 180, warning 290, end 300, start 360, warning 470, end 480');

    await press('Back');
    await press('Discard');
    await expectAllStopped();
  });
});
