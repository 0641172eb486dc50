import {
  aCheckIn,
  aHealthDay,
  aKickTest,
  anAthlete,
  anImportedWorkout,
  aProfile,
  aSession,
  aTestSet,
  steadyHeartRate,
} from '@/test/records';
import { saveRecords, sqlStorage } from '@/test/storedData';

import { RECORD_KINDS } from './records';

const ids = (records) => records.map((record) => record.id);

describe('the repository', () => {
  let repository;
  beforeEach(() => void (repository = sqlStorage().repository));
  const saveAll = (shelf, records) => Promise.all(records.map(repository[shelf].save));

  it('keeps one profile and one entitlement', async () => {
    expect(await repository.profile.get()).toBeNull();
    await saveAll('profile', [aProfile(), aProfile({ id: 'other', weightKg: 72.5 })]);
    expect(await repository.profile.get()).toEqual(aProfile({ id: 'other', weightKg: 72.5 }));

    await repository.entitlement.save({ plan: 'annual', premiumUntil: 1_800_000_000_000 });
    expect(await repository.entitlement.get()).toEqual({ plan: 'annual', premiumUntil: 1_800_000_000_000 });
    await repository.entitlement.save(null);
    expect(await repository.entitlement.get()).toBeNull();
  });

  it('returns a session whole, and lists it without samples or route', async () => {
    const session = aSession({
      notes: `'); DROP TABLE sessions; -- 겨루기 Đỗ 🥋\n=1+1`,
      hrSamples: steadyHeartRate(150, 60),
      route: [{ t: 0, lat: -33.8688197, lon: 151.2092955 }],
      roundSpans: [{ start: 0, end: 120_000 }],
    });
    await repository.sessions.save(session);
    expect(await repository.sessions.get(session.id)).toEqual(session);
    const {
      physiology,
      hrSamples,
      route,
      routeBreaks,
      roundSpans,
      typedRounds,
      speedEntries,
      strengthSets,
      ...summary
    } = session;
    expect(await repository.sessions.list()).toEqual([summary]);
    expect(await repository.sessions.get('unknown')).toBeNull();
  });

  it('filters sessions, newest first', async () => {
    const sets = [{ exercise: 'Squat', reps: 5, kg: 82.5 }];
    const middle = aSession({ id: 'b', day: '2026-03-02', type: 'strength', strengthSets: sets });
    await saveAll('sessions', [
      middle,
      aSession({ id: 'c', day: '2026-03-03' }),
      aSession({ id: 'a', day: '2026-03-01' }),
    ]);
    const list = async (query) => ids(await repository.sessions.list(query)).join('');
    expect(await list({})).toBe('cba');
    expect(await list({ from: '2026-03-02' })).toBe('cb');
    expect(await list({ to: '2026-03-02' })).toBe('ba');
    expect(await list({ until: middle.startedAt, limit: 1 })).toBe('b');
    expect(await list({ type: 'kibon' })).toBe('ca');
    expect(await repository.sessions.strengthSets()).toEqual([{ sessionId: 'b', day: middle.day, sets }]);
  });

  it('saves once when Finish is tapped twice during a health sync, and keeps the sync', async () => {
    const session = aSession();
    const days = [aHealthDay({ sleepMin: 450 })];
    await Promise.all([
      repository.sessions.save(session),
      repository.health.merge({ days, workouts: [] }),
      repository.sessions.save(session),
    ]);
    expect(ids(await repository.sessions.list())).toEqual([session.id]);
    expect((await repository.readiness.inputs()).healthDays).toEqual(days);
  });

  it.each([{ rpe: 11 }, { load: NaN }, { day: '2026-02-30' }, { hrSamples: [{ t: NaN, bpm: 1 }] }])(
    'refuses a session with %j and stays usable',
    async (fault) => {
      await expect(repository.sessions.save({ ...aSession(), ...fault })).rejects.toThrow();
      await repository.sessions.save(aSession({ id: 'good' }));
      expect(ids(await repository.sessions.list())).toEqual(['good']);
    },
  );

  it('edits notes and removes records', async () => {
    await repository.sessions.save(aSession({ id: 'x' }));
    await repository.tests.save(aKickTest({ id: 'x' }));
    for (const shelf of [repository.sessions, repository.tests]) {
      await shelf.setNotes('x', 'Sore hip');
      expect((await shelf.get('x')).notes).toBe('Sore hip');
      await shelf.remove('x');
      expect(await shelf.get('x')).toBeNull();
    }
  });

  it('queues a session for the health store until it is exported or removed', async () => {
    await saveAll(
      'sessions',
      ['a', 'b', 'c', 'd'].map((id) => aSession({ id, healthExported: id === 'd' })),
    );
    await repository.health.markExported('a');
    await repository.sessions.remove('b');
    expect(ids(await repository.health.pendingExports())).toEqual(['c']);
    expect((await repository.sessions.get('a')).healthExported).toBe(true);
  });

  it("keeps an athlete's tests through an edit, apart from the owner's, and removes them with the athlete", async () => {
    const athlete = anAthlete();
    const kicks = [
      { t: 410, leg: 'left', tooLow: false, velocityMs: 8.1, heightCm: null, powerW: 900, doubt: null },
    ];
    const own = aKickTest({ day: '2026-01-05', kicks, hrSamples: steadyHeartRate(180, 5) });
    await repository.athletes.save(athlete);
    const theirs = ['2026-02-01', '2026-03-01'].map((day) => aKickTest({ athleteId: athlete.id, day }));
    await saveAll('tests', [own, ...theirs]);
    await repository.tests.chooseBaseline(theirs[1].id);
    await repository.athletes.save({ ...athlete, alias: 'B2' });

    expect(await repository.athletes.list()).toEqual([
      { ...athlete, alias: 'B2', testCount: 2, lastTestDay: '2026-03-01' },
    ]);
    expect(ids(await repository.tests.list(null))).toEqual([own.id]);
    expect((await repository.readiness.inputs()).ownerTests).toEqual([
      { day: own.day, load: own.load, setsRetest: true },
    ]);

    await repository.athletes.remove(athlete.id);
    expect((await repository.archive.usage()).counts).toMatchObject({ athletes: 0, tests: 1, baselines: 0 });
    expect(await repository.tests.get(own.id)).toEqual(own);
    await expect(repository.tests.save(theirs[0])).rejects.toThrow();
  });

  it('takes the earliest unflagged test as the baseline until another is chosen', async () => {
    await saveAll(
      'tests',
      [1, 2, 3, 4].map((n) => aKickTest({ id: `${n}`, day: `2026-01-0${n}`, flagged: n === 1 })),
    );
    const baseline = async () => (await repository.tests.baseline(null, '3x45')).id;
    expect(await baseline()).toBe('2');
    await expect(repository.tests.chooseBaseline('1')).rejects.toThrow('unflagged');
    for (const id of ['3', '4', '4']) await repository.tests.chooseBaseline(id);
    expect(await baseline()).toBe('4');
    await repository.tests.remove('4');
    expect(await baseline()).toBe('2');
    expect(await repository.tests.baseline('nobody', '3x45')).toBeNull();
  });

  it('lets neither a flagged test nor one with an empty set be the baseline or move the retest', async () => {
    const sets = [60, 55, 0].map((kicks) => aTestSet({ kicks }));
    await saveAll('tests', [aKickTest({ id: 'empty', sets }), aKickTest({ flagged: true })]);
    expect(await repository.tests.baseline(null, '3x45')).toBeNull();
    await expect(repository.tests.chooseBaseline('empty')).rejects.toThrow('every set');
    expect((await repository.readiness.inputs()).ownerTests).toMatchObject([
      { setsRetest: false },
      { setsRetest: false },
    ]);
  });

  it('keeps one check-in a day', async () => {
    const later = aCheckIn({ hrvMs: 70, unwell: true });
    await saveAll('checkIns', [aCheckIn({ sleepMin: 400 }), later]);
    expect(await repository.checkIns.get(later.day)).toEqual(later);
    await repository.checkIns.remove(later.day);
    expect(await repository.checkIns.get(later.day)).toBeNull();
  });

  it('lets no sync erase a reading or an exclusion', async () => {
    const [old, kept, gone] = ['01', '10', '11'].map((day) => anImportedWorkout({ day: `2026-03-${day}` }));
    const first = aHealthDay({ sleepMin: 450, hrvMs: 55, hrvKind: 'sdnn' });
    await repository.health.merge({ days: [first], workouts: [old, kept, gone] });
    await repository.health.setExcluded(kept.id, true);
    await repository.health.merge({
      days: [aHealthDay({ restingHr: 51, hrvKind: 'rmssd' })],
      workouts: [{ ...kept, sourceName: 'Renamed' }],
      replaceWorkouts: { from: '2026-03-05' },
    });
    expect(await repository.readiness.inputs()).toMatchObject({
      healthDays: [{ ...first, restingHr: 51 }],
      importedWorkouts: [old, { ...kept, sourceName: 'Renamed', excluded: true }],
    });
  });

  it("narrows readiness inputs to a range, except the owner's tests", async () => {
    const days = ['2026-03-02', '2025-01-01', '2026-03-01'];
    await saveAll(
      'sessions',
      days.map((day) => aSession({ day })),
    );
    await saveAll(
      'checkIns',
      days.map((day) => aCheckIn({ day })),
    );
    await repository.tests.save(aKickTest({ day: '2025-01-01' }));
    const recent = [{ day: '2026-03-01' }, { day: '2026-03-02' }];
    expect(await repository.readiness.inputs({ from: '2026-01-01' })).toMatchObject({
      sessions: recent,
      checkIns: recent,
      ownerTests: [{ day: '2025-01-01' }],
    });
  });

  it('reads again only the days and the kind of record that a write touched', async () => {
    const { files, repository } = sqlStorage();
    await repository.sessions.save(aSession({ day: '2026-03-01' }));
    await repository.checkIns.save(aCheckIn());
    const before = await repository.readiness.inputs();
    await repository.sessions.save(aSession({ day: '2026-03-05' }));
    files.before = jest.fn();
    const after = await repository.readiness.inputs();
    expect(files.before).toHaveBeenCalledTimes(1);
    expect(after.sessions.map(({ day }) => day)).toEqual(['2026-03-01', '2026-03-05']);
    expect(after.sessions[0]).toBe(before.sessions[0]);
    expect(after.checkIns).toBe(before.checkIns);
  });

  it('knows when each record last changed', async () => {
    const now = jest.spyOn(Date, 'now');
    const sync = { days: [aHealthDay({ sleepMin: 400 })], workouts: [anImportedWorkout({ id: 'w' })] };
    const stamps = async () => {
      const found = {};
      await repository.archive.read(({ kind, records: [{ changedAt }] }) => void (found[kind] = changedAt));
      return found;
    };
    now.mockReturnValue(1000);
    await saveRecords(repository, {
      athletes: [anAthlete()],
      sessions: [aSession({ id: 's', startedAt: 0 })],
      tests: [aKickTest({ id: 't', startedAt: 0 })],
      checkIns: [aCheckIn()],
      healthDays: sync.days,
      importedWorkouts: sync.workouts,
    });
    await repository.competitions.save({ id: 'c', day: '2026-05-01', name: 'Open' });
    const first = await stamps();
    expect(first).toEqual(Object.fromEntries(RECORD_KINDS.map((kind) => [kind, 1000])));

    now.mockReturnValue(2000);
    await repository.health.merge(sync);
    await repository.health.markExported('s');
    expect(await stamps()).toEqual(first);
    await repository.tests.setNotes('t', 'Edited');
    await repository.health.setExcluded('w', true);
    expect(await stamps()).toEqual({ ...first, tests: 2000, importedWorkouts: 2000 });
    now.mockRestore();
  });

  it('keeps one draft of each kind, outside the log and the backup', async () => {
    await repository.drafts.save('session', { id: 'a' });
    await repository.drafts.save('session', { id: 'b' });
    expect([await repository.drafts.get('session'), await repository.drafts.get('test')]).toEqual([
      { id: 'b' },
      null,
    ]);
    expect(Object.values((await repository.archive.usage()).counts).filter(Boolean)).toEqual([]);
    await repository.drafts.save('session', null);
    expect(await repository.drafts.get('session')).toBeNull();
  });

  it('remembers the last backup, and when its reminder was put off', async () => {
    await repository.archive.setBackupState({ lastBackupAt: 2000 });
    await repository.archive.setBackupState({ reminderDismissedAt: 4000 });
    expect(await repository.archive.backupState()).toMatchObject({
      lastBackupAt: 2000,
      reminderDismissedAt: 4000,
    });
  });

  it('is empty and usable after a wipe', async () => {
    await repository.profile.save(aProfile());
    await repository.entitlement.save({ plan: 'monthly', premiumUntil: 1 });
    await repository.sessions.save(aSession());
    await repository.archive.wipe();
    expect(await repository.profile.get()).toBeNull();
    expect(await repository.entitlement.get()).toBeNull();
    expect(await repository.health.pendingExports()).toEqual([]);
    await repository.sessions.save(aSession());
    expect(await repository.sessions.list()).toHaveLength(1);
  });
});
