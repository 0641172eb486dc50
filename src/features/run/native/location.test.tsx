import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { followLocation } from '../services/followLocation';
import { locationSource } from './location';

let mockIsStarted = false;
jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  startLocationUpdatesAsync: jest.fn(async () => void (mockIsStarted = true)),
  hasStartedLocationUpdatesAsync: async () => mockIsStarted,
  stopLocationUpdatesAsync: jest.fn(async () => {
    if (!mockIsStarted) throw new Error('The library throws for a task that it does not have.');
    mockIsStarted = false;
  }),
}));

const [[, runTask]] = defineTask.mock.calls;
const report = { coords: { latitude: 37, longitude: 127, accuracy: 4, speed: 3 }, timestamp: 5 };
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it.each([
  [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: 'denied' }, 'denied'],
  [{ status: 'undetermined' }, 'undetermined'],
])('reads the permission %j as %s', async (permission, access) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(permission);
  expect(await locationSource.check()).toBe(access);
});

it('never starts a watch that was stopped at once', async () => {
  locationSource.watch(jest.fn(), jest.fn())();
  await wait();
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

it('hands the receiver from the wait for GPS to the run without stopping it', async () => {
  const [waiting, running] = [jest.fn(), jest.fn()];
  const stopWaiting = locationSource.watch(waiting, jest.fn());
  await wait();
  const stopRunning = locationSource.watch(running, jest.fn());
  stopWaiting();
  await wait();
  await runTask({ data: { locations: [report] }, error: null });
  expect([waiting.mock.calls, Location.stopLocationUpdatesAsync.mock.calls]).toEqual([[], []]);
  expect(running).toHaveBeenCalledWith([{ lat: 37, lon: 127, accuracyM: 4, speedMs: 3, measuredAt: 5 }]);
  stopRunning();
  await wait();
  expect(mockIsStarted).toBe(false);
});

it('stops the task that the system restores after the app was killed in a run', async () => {
  mockIsStarted = true;
  await runTask({ data: { locations: [report] }, error: null });
  await wait();
  expect(mockIsStarted).toBe(false);
});

it('says why a run lost its location, and follows again once it is back', async () => {
  const onAccess = jest.fn();
  const stop = followLocation(jest.fn(), onAccess);
  await runTask({ data: null, error: { code: 0, message: 'No position yet' } });
  await wait(10_000);
  expect(onAccess).not.toHaveBeenCalled();

  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await runTask({ data: null, error: { code: 1, message: 'Denied' } });
  await wait(10_000);
  expect(onAccess.mock.calls.flat()).toEqual(['servicesOff', 'granted']);
  expect([Location.startLocationUpdatesAsync.mock.calls.length, mockIsStarted]).toEqual([2, true]);
  stop();
  await wait(10_000);
  expect(mockIsStarted).toBe(false);
});
