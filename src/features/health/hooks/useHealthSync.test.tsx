import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { repository } from '@/infrastructure/database';
import { clearPreferences } from '@/infrastructure/preferences';
import { storedReads } from '@/infrastructure/query';
import { healthStore as store } from '@/native/health-store';
import { DAY_MS, MINUTE_MS } from '@/shared/domain/day';
import { aProfile, aSession } from '@/test/records';

import { importHealth } from '../services/healthSync';
import { healthConnected, lastSync } from '../store/health.store';
import { useHealthSync } from './useHealthSync';

jest.mock('@/native/health-store', () => ({ healthStore: { hrvKind: 'rmssd' } }));

const wrapper = ({ children }) => <QueryClientProvider client={storedReads}>{children}</QueryClientProvider>;
const launch = () => (storedReads.clear(), renderHook(useHealthSync, { wrapper }));
const stored = () => repository.readiness.inputs();
const queued = async () => (await repository.health.pendingExports()).map(({ id }) => id);
const holding = (records) => store.read.mockImplementation(async (metric) => records[metric] ?? []);

function halfHour(id, daysAgo, isOwn = false) {
  const start = Date.now() - daysAgo * DAY_MS;
  return { id, start, end: start + 30 * MINUTE_MS, value: 52, source: { name: 'Other', isOwn } };
}

beforeEach(async () => {
  storedReads.setQueryDefaults([], { gcTime: Infinity });
  Object.assign(store, { read: jest.fn(async () => []), writeWorkout: jest.fn(async () => {}) });
  await clearPreferences();
  await repository.archive.wipe();
  await repository.profile.save(aProfile());
  healthConnected.set(true);
});

it('touches the store only once the owner has connected', async () => {
  healthConnected.set(false);
  await repository.sessions.save(aSession());
  await launch();
  expect([store.read.mock.calls, store.writeWorkout.mock.calls]).toEqual([[], []]);

  await act(async () => healthConnected.set(true));
  await waitFor(async () => expect(await queued()).toEqual([]));
  expect(store.read).toHaveBeenCalled();
});

it('stores nothing after a silent refusal, and reads again on return to the foreground', async () => {
  await launch();
  await waitFor(() => expect(lastSync.get()?.found).toEqual([]));
  expect((await stored()).healthDays).toEqual([]);

  holding({ restingHr: [halfHour('r', 40)] });
  await act(async () => AppState.addEventListener.mock.calls.at(-1)[1]('active'));
  await waitFor(async () =>
    expect((await stored()).healthDays).toMatchObject([{ restingHr: 52, sleepMin: null }]),
  );
});

it('writes a session after its save, and one that failed at the next launch', async () => {
  const first = await launch();
  await waitFor(() => expect(lastSync.get()).not.toBeNull());
  store.writeWorkout.mockRejectedValue(new Error('refused'));
  await act(() => repository.sessions.save(aSession({ id: 's1' })));
  await waitFor(() => expect(store.writeWorkout).toHaveBeenCalled());
  await first.unmount();
  expect(await queued()).toEqual(['s1']);

  store.writeWorkout.mockReset();
  await launch();
  await waitFor(async () => expect(await queued()).toEqual([]));
  expect(store.writeWorkout.mock.calls).toMatchObject([[{ id: 's1' }]]);
});

it('drops a workout deleted in the store, but none because of a refused or shortened read', async () => {
  const after = async (workouts) => {
    holding({ workouts });
    await importHealth(store, { full: true });
    return (await stored()).importedWorkouts.map(({ id }) => id);
  };
  const [old, kept, deleted] = [halfHour('old', 50), halfHour('kept', 9), halfHour('deleted', 3)];
  expect(await after([old, kept, deleted])).toEqual(['old', 'kept', 'deleted']);
  expect(await after([halfHour('ours', 60, true)])).toEqual(['old', 'kept', 'deleted']);
  expect(await after([kept])).toEqual(['old', 'kept']);
});

it('leaves nothing behind when the data is deleted during a read', async () => {
  store.read.mockImplementation(async () => {
    await repository.archive.wipe();
    return [halfHour('late', 1)];
  });
  await importHealth(store);
  expect(await stored()).toMatchObject({ healthDays: [], importedWorkouts: [] });
  expect(lastSync.get()).toBeNull();
});

it('keeps no note of a read when the data is deleted while it is being stored', async () => {
  holding({ restingHr: [halfHour('r', 1)] });
  const { merge } = repository.health;
  jest.spyOn(repository.health, 'merge').mockImplementationOnce(async (read) => {
    await Promise.all([merge(read), clearPreferences().then(repository.archive.wipe)]);
  });
  await importHealth(store);
  expect((await stored()).healthDays).toEqual([]);
  expect(lastSync.get()).toBeNull();
});
