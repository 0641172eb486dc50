import * as Location from 'expo-location';

import { followLocation } from '../services/followLocation';
import { locationSource } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

it.each([
  [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: 'denied' }, 'denied'],
  [{ status: 'undetermined' }, 'undetermined'],
])('reads the permission %j as %s', async (permission, access) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  expect(await locationSource.check()).toBe(access);
});

it('ends a watch that was stopped before it had started', async () => {
  const remove = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove });
  locationSource.watch(jest.fn(), jest.fn())();
  await jest.advanceTimersByTimeAsync(0);
  expect(remove).toHaveBeenCalledTimes(1);
});

it('says why a run lost its location, and follows again once it is back', async () => {
  const [remove, addFix, onAccess] = [jest.fn(), jest.fn(), jest.fn()];
  const watches = Location.watchPositionAsync.mockResolvedValue({ remove }).mock.calls;
  const stop = followLocation({ addFix }, onAccess);

  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  watches[0][2]('Location services are disabled');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(onAccess.mock.calls.flat()).toEqual(['servicesOff', 'granted']);

  watches[1][1]({ coords: { latitude: 37, longitude: 127, accuracy: 4 }, timestamp: Date.now() });
  expect(addFix).toHaveBeenCalledWith({ lat: 37, lon: 127, accuracyM: 4 });
  stop();
  await jest.advanceTimersByTimeAsync(10_000);
  expect([watches.length, remove.mock.calls.length]).toEqual([2, 2]);
});
