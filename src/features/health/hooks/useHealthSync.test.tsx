import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { repository } from '@/infrastructure/database';
import { clearPreferences } from '@/infrastructure/preferences';
import { storedReads } from '@/infrastructure/query';
import { healthStore as store } from '@/native/health-store';
import { DAY_MS, MINUTE_MS } from '@/shared/domain/day';
import { aProfile, aSession } from '@/test/records';

import { exportChanges } from '../services/exportChanges';
import { importHealth } from '../services/importHealth';
import { healthConnected, lastSync } from '../store/health.store';
import { useHealthSync } from './useHealthSync';

jest.mock('@/native/health-store', () => ({
  ...jest.requireActual('@/native/health-store/healthStore.types'),
  healthStore: { hrvKind: 'rmssd' },
}));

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
  Object.assign(store, {
    read: jest.fn(async () => []),
    deletedAmong: jest.fn(async () => []),
    writeWorkout: jest.fn(async () => {}),
    deleteWorkout: jest.fn(async () => {}),
  });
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
  await waitFor(() => expect(lastSync.get()?.latest).toEqual({}));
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

  store.writeWorkout.mockReset().mockResolvedValue();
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

it('drops the only workout once the store says that it was deleted', async () => {
  holding({ workouts: [halfHour('only', 2)] });
  await importHealth(store);
  holding({});
  await importHealth(store);
  expect((await stored()).importedWorkouts).toHaveLength(1);

  store.deletedAmong.mockImplementation(async (missing) => missing.map(({ id }) => id));
  await importHealth(store);
  expect((await stored()).importedWorkouts).toEqual([]);
});

it('reads the rest when one kind fails and another hangs, and names both', async () => {
  jest.useFakeTimers();
  store.read.mockImplementation(async (metric) => {
    if (metric === 'hrv') throw new Error('refused');
    return metric === 'vo2' ? new Promise(() => {}) : metric === 'restingHr' ? [halfHour('r', 1)] : [];
  });
  await Promise.all([importHealth(store), jest.advanceTimersByTimeAsync(21_000)]);
  jest.useRealTimers();
  expect((await stored()).healthDays).toMatchObject([{ restingHr: 52 }]);
  expect(lastSync.get().failed).toEqual(['hrv', 'vo2']);
});

it('remembers a reading that is older than the days it reads again', async () => {
  const vo2 = halfHour('v', 20);
  store.read.mockImplementation(async (metric, { start }) =>
    metric === 'vo2' && start < vo2.start ? [vo2] : [],
  );
  await importHealth(store);
  await importHealth(store);
  expect(store.read.mock.lastCall[1].start).toBeGreaterThan(vo2.end);
  expect(lastSync.get().latest).toEqual({ vo2: vo2.end });
});

describe("the store's copy of a session", () => {
  const copies = new Map();
  const after = async (write) => (
    await write,
    await exportChanges(store),
    [...copies.values()].map(({ type }) => type)
  );
  beforeEach(() => {
    copies.clear();
    store.writeWorkout.mockImplementation(async (session) => void copies.set(session.id, session));
    store.deleteWorkout.mockImplementation(async (id) => void copies.delete(id));
  });

  it('follows an edit, a deletion and its undoing', async () => {
    const session = aSession({ type: 'kibon' });
    expect(await after(repository.sessions.save(session))).toEqual(['kibon']);
    expect(await after(repository.sessions.save({ ...session, type: 'poomsae' }))).toEqual(['poomsae']);
    const deleted = await repository.sessions.get(session.id);
    expect(await after(repository.sessions.remove(session.id))).toEqual([]);
    expect(await after(repository.sessions.save(deleted))).toEqual(['poomsae']);
    expect(await after()).toEqual(['poomsae']);
    expect(store.deleteWorkout).toHaveBeenCalledTimes(1);
  });

  it('follows an edit that is saved while the older version is being written', async () => {
    const session = aSession({ type: 'kibon' });
    store.writeWorkout.mockImplementationOnce(() =>
      repository.sessions.save({ ...session, type: 'poomsae' }),
    );
    await after(repository.sessions.save(session));
    expect(await after()).toEqual(['poomsae']);
  });

  it("is never made for another app's workout, even after an edit", async () => {
    expect(await after(repository.sessions.save(aSession({ id: 'rated-1' })))).toEqual([]);
    expect(await queued()).toEqual([]);
  });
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
