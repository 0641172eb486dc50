import { aSession } from '@/test/records';
import { sqlStorage } from '@/test/storedData';

const dayOf = (n) => `2026-03-${String(n).padStart(2, '0')}`;

async function holding(...given) {
  const { sessions } = sqlStorage().repository;
  await sessions.saveMany(
    given.map((each, place) => aSession({ id: `s${place + 1}`, day: dayOf(place + 1), ...each })),
  );
  return sessions;
}
const idsOf = (sessions) => sessions.map(({ id }) => id).sort();

it('finds the longest earlier runs, and the fastest that were as long', async () => {
  const run = (km, minutes) => ({ type: 'run_outdoor', distanceM: km * 1000, activeSec: minutes * 60 });
  const sessions = await holding(
    run(20, 140),
    run(19, 130),
    run(18, 120),
    run(5, 20),
    run(5, 22),
    run(5, 23),
    run(5, 30),
    run(1, 3),
    run(5, 25),
    run(30, 100),
  );
  expect(idsOf(await sessions.bestsBefore(await sessions.get('s9')))).toEqual([
    's1',
    's2',
    's3',
    's4',
    's5',
    's6',
  ]);
});

it('gives each earlier set once, and none from a session that is no longer strength', async () => {
  const [squat, plank] = [
    { exercise: 'Squat, "low"', reps: 5, kg: 80 },
    { exercise: 'Plank', reps: 1, kg: 0, holdSec: 45 },
  ];
  const sessions = await holding(
    { type: 'strength', strengthSets: [squat, squat, plank] },
    { strengthSets: [{ ...squat, kg: 90 }] },
  );
  expect(await sessions.distinctSets(Date.parse('2027'))).toEqual([squat, plank]);
  expect(await sessions.distinctSets(0)).toEqual([]);
});

it('knows when each form was last practised, and the words of each session', async () => {
  const poomsae = (...items) => ({ type: 'poomsae', practice: items.map((item) => ({ item, repeats: 2 })) });
  const lifted = { type: 'strength', strengthSets: [{ exercise: '런지', reps: 5, kg: 0 }] };
  const sessions = await holding(poomsae('koryo', 'jitae'), poomsae('koryo'), lifted, { notes: '["x"]' }, {});
  expect(await sessions.lastPractised('poomsae')).toEqual([
    { item: 'koryo', day: dayOf(2) },
    { item: 'jitae', day: dayOf(1) },
  ]);
  expect((await sessions.words()).map(({ notes, names }) => notes ?? names.join())).toEqual([
    'koryo,jitae',
    'koryo',
    '런지',
    '["x"]',
  ]);
});

it('lists an old session among the recent ones while its entry is recent', async () => {
  const sessions = await holding({ enteredOn: dayOf(20) }, { enteredOn: dayOf(3) }, {}, { day: dayOf(15) });
  expect(idsOf(await sessions.list({ touchedSince: dayOf(14) }))).toEqual(['s1', 's4']);
});
