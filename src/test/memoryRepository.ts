import { packSession, packTest, unpackSession, unpackTest } from '@/infrastructure/database/records/packing';
import { notesSchema, RECORD_SCHEMAS } from '@/infrastructure/database/records/schemas';
import {
  RECORD_KINDS,
  type Archive,
  type ArchiveRecords,
  type BackupState,
  type DerivedReadiness,
  type ListQuery,
  type RecordCounts,
  type RecordKind,
  type Repository,
} from '@/infrastructure/database/repository.types';
import type { Entitlement } from '@/shared/domain/person.types';

type Shelves = { [Kind in RecordKind]: Map<string, ArchiveRecords[Kind]> };
type Listed = { id: string; day: string; startedAt: number };

const copy = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value ?? null));
const compare = (a: string, b: string) => Number(a > b) - Number(a < b);
const inRange = ({ day }: { day: string }, { from = day, to = day }: ListQuery) => day >= from && day <= to;
const byDay = (a: { day: string; startedAt?: number }, b: typeof a) =>
  compare(a.day, b.day) || (a.startedAt ?? 0) - (b.startedAt ?? 0);

const newest = <Item extends Listed>(items: Item[], query: ListQuery = {}) =>
  items
    .filter((item) => inRange(item, query) && item.startedAt <= (query.until ?? Infinity))
    .sort((a, b) => b.startedAt - a.startedAt || compare(b.id, a.id))
    .slice(0, query.limit);

const oldest = <Item extends { day: string }>(items: Item[], range: ListQuery) =>
  items.filter((item) => inRange(item, range)).sort(byDay);

const emptyState = () => ({
  shelves: Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()])) as Shelves,
  entitlement: null as Entitlement | null,
  derived: { days: [], baseline: { restingHr: null, hrvMs: null }, schedule: null } as DerivedReadiness,
  backup: { lastBackupAt: null, reminderDismissedAt: null } as BackupState,
});

/** The stand-in for the database. `archive.wipe()` resets it, and `jest.spyOn` makes a method fail. */
export function createMemoryRepository(): Repository {
  let state = emptyState();

  const all = <Kind extends RecordKind>(kind: Kind): ArchiveRecords[Kind][] =>
    copy([...state.shelves[kind].values()]);
  const one = <Kind extends RecordKind>(kind: Kind, key: string) =>
    copy(state.shelves[kind].get(key) ?? null);
  const counts = () =>
    Object.fromEntries(RECORD_KINDS.map((kind) => [kind, state.shelves[kind].size])) as RecordCounts;

  function keyOf(kind: RecordKind, record: ArchiveRecords[RecordKind]): string {
    if ('testId' in record) return one('tests', record.testId)?.athleteId ?? '';
    return kind === 'profile' ? '' : 'id' in record ? record.id : record.day;
  }

  function put<Kind extends RecordKind>(kind: Kind, record: ArchiveRecords[Kind]) {
    if ('athleteId' in record && record.athleteId && !one('athletes', record.athleteId)) {
      throw new Error('FOREIGN KEY constraint failed');
    }
    state.shelves[kind].set(keyOf(kind, record), RECORD_SCHEMAS[kind].parse(record));
  }

  function change<Kind extends RecordKind>(kind: Kind, key: string, fields: Partial<ArchiveRecords[Kind]>) {
    const record = one(kind, key);
    if (record) put(kind, { ...record, ...fields });
  }

  function atomically<Result>(job: () => Result): Result {
    const before = Object.fromEntries(
      RECORD_KINDS.map((kind) => [kind, new Map<string, object>(state.shelves[kind])]),
    );
    try {
      return job();
    } catch (error) {
      state.shelves = before as Shelves;
      throw error;
    }
  }

  function removeTest(id: string) {
    state.shelves.tests.delete(id);
    state.shelves.baselines.forEach(({ testId }, key, chosen) => testId === id && chosen.delete(key));
  }

  const canBeBaseline = (testId: string) => one('tests', testId)?.flagged === false;
  const sessions = () =>
    all('sessions').map(
      ({ physiology, hrSamples, route, roundSpans, speedEntries, strengthSets, ...rest }) => rest,
    );
  const testsOf = (athleteId: string | null) =>
    all('tests')
      .filter((test) => test.athleteId === athleteId)
      .map(({ kicks, hrSamples, body, physiology, counterVersion, poseModel, ...rest }) => rest);

  return {
    profile: { get: async () => one('profile', ''), save: async (profile) => put('profile', profile) },
    entitlement: {
      get: async () => copy(state.entitlement),
      save: async (entitlement) => void (state.entitlement = copy(entitlement)),
    },
    sessions: {
      list: async (query) =>
        newest(
          sessions().filter(({ type }) => type === (query?.type ?? type)),
          query,
        ),
      async get(id) {
        const packed = one('sessions', id);
        return packed && unpackSession(packed);
      },
      save: async (session) => put('sessions', packSession(session)),
      setNotes: async (id, notes) => change('sessions', id, { notes: notesSchema.parse(notes) }),
      remove: async (id) => void state.shelves.sessions.delete(id),
      strengthSets: async (query) =>
        newest(
          all('sessions').filter(({ type }) => type === 'strength'),
          query,
        ).map(({ id, strengthSets }) => ({
          sessionId: id,
          sets: strengthSets,
        })),
    },
    tests: {
      list: async (athleteId, query) => newest(testsOf(athleteId), query),
      async get(id) {
        const packed = one('tests', id);
        return packed && unpackTest(packed);
      },
      save: async (test) => put('tests', packTest(test)),
      setNotes: async (id, notes) => change('tests', id, { notes: notesSchema.parse(notes) }),
      remove: async (id) => removeTest(id),
      async baseline(athleteId) {
        const sound = newest(testsOf(athleteId)).filter(({ flagged }) => !flagged);
        return (
          sound.find(({ id }) => id === one('baselines', athleteId ?? '')?.testId) ?? sound.pop() ?? null
        );
      },
      async chooseBaseline(testId) {
        if (!canBeBaseline(testId)) throw new Error('Only a saved, unflagged test can be the baseline.');
        put('baselines', { testId });
      },
    },
    athletes: {
      list: async () =>
        all('athletes')
          .sort((a, b) => b.createdAt - a.createdAt || compare(b.id, a.id))
          .map((athlete) => {
            const tests = testsOf(athlete.id).sort(byDay);
            return { ...athlete, testCount: tests.length, lastTestDay: tests.pop()?.day ?? null };
          }),
      get: async (id) => one('athletes', id),
      save: async (athlete) => put('athletes', athlete),
      async remove(id) {
        testsOf(id).forEach((test) => removeTest(test.id));
        state.shelves.athletes.delete(id);
      },
    },
    checkIns: {
      get: async (day) => one('checkIns', day),
      save: async (checkIn) => put('checkIns', checkIn),
      remove: async (day) => void state.shelves.checkIns.delete(day),
    },
    health: {
      merge: async ({ days, workouts, replaceWorkouts }) =>
        atomically(() => {
          for (const read of days) {
            const old = one('healthDays', read.day) ?? read;
            const readings = Object.fromEntries(Object.entries(read).filter(([, value]) => value !== null));
            put('healthDays', { ...old, ...readings, hrvKind: (read.hrvMs === null ? old : read).hrvKind });
          }
          for (const read of workouts) {
            put('importedWorkouts', {
              ...read,
              excluded: (one('importedWorkouts', read.id) ?? read).excluded,
            });
          }
          for (const old of replaceWorkouts ? newest(all('importedWorkouts'), replaceWorkouts) : []) {
            if (!workouts.some(({ id }) => id === old.id)) state.shelves.importedWorkouts.delete(old.id);
          }
        }),
      setExcluded: async (id, excluded) => change('importedWorkouts', id, { excluded }),
      pendingExports: async () => newest(sessions().filter(({ healthExported }) => !healthExported)),
      markExported: async (id) => change('sessions', id, { healthExported: true }),
    },
    readiness: {
      inputs: async (range = {}) => ({
        sessions: oldest(sessions(), range).map(({ day, startedAt, endedAt, load }) => ({
          day,
          startedAt,
          endedAt,
          load,
        })),
        ownerTests: newest(testsOf(null))
          .reverse()
          .map(({ day, load }) => ({ day, load })),
        checkIns: oldest(all('checkIns'), range),
        healthDays: oldest(all('healthDays'), range),
        importedWorkouts: oldest(all('importedWorkouts'), range),
      }),
      stored: async (range = {}) =>
        copy({ ...state.derived, days: state.derived.days.filter((metric) => inRange(metric, range)) }),
      store: async (derived) => void (state.derived = copy(derived)),
    },
    archive: {
      usage: async () => ({ counts: counts(), bytes: JSON.stringify(RECORD_KINDS.map(all)).length }),
      async read(take) {
        for (const [kind, records] of RECORD_KINDS.map((kind) => [kind, all(kind)] as const)) {
          if (records.length) await take(kind, records);
        }
      },
      merge: async (archive: Archive, onBatch) =>
        atomically(() => {
          const added = counts();
          for (const kind of RECORD_KINDS) {
            for (const record of archive[kind]) {
              if ('testId' in record && !canBeBaseline(record.testId)) continue;
              if (!one(kind, keyOf(kind, record))) put(kind, record);
            }
            added[kind] = state.shelves[kind].size - added[kind];
            onBatch?.(kind, archive[kind].length);
          }
          return added;
        }),
      backupState: async () => copy(state.backup),
      setBackupState: async (fields) => void Object.assign(state.backup, fields),
      async activitySince(instant) {
        const starts = [...all('sessions'), ...all('tests')]
          .map((item) => item.startedAt)
          .filter((at) => at > instant);
        return { count: starts.length, firstAt: starts.length ? Math.min(...starts) : null };
      },
      wipe: async () => void (state = emptyState()),
    },
  };
}
