import { createFormat } from '@/i18n/format';
import { unitOf } from '@/shared/domain/units';
import { aPhysiology } from '@/test/records';
import { inTimeZone } from '@/test/timeZone';

import { ratedSessions } from '../domain/effortForm';
import { toggleClock } from '../domain/roundClock';
import { createSessionClock } from '../domain/sessionClock';
import { createTraining } from './training.store';

function started(type, startedAt = Date.parse('2026-03-10T00:30+09:00')) {
  let [now, setBy, parts] = [startedAt, 0, 0];
  let beat;
  const training = createTraining(type, {
    startedAt,
    clock: createSessionClock(
      () => now + setBy,
      () => now,
    ),
    newPart: () => ({ id: `part-${++parts}`, plan: null }),
    openSensors(_, elapsedMs) {
      const hrSamples = [];
      beat = (bpm) => hrSamples.push({ t: elapsedMs(), bpm });
      return { hrSource: 'strap', hrSamples, run: null, stop() {} };
    },
  });
  const wait = (seconds) => (now += seconds * 1000);
  return {
    training,
    wait,
    setClock: (hours) => (setBy += hours * 3_600_000),
    toggle: () => training.store.getState().workout.changeClock(toggleClock),
    pulse(bpm, seconds) {
      for (let second = 0; second < seconds; second++, wait(1)) beat(bpm);
    },
    /** Through a draft, as after a new launch. */
    saved(...rpes) {
      training.finish();
      const finished = JSON.parse(JSON.stringify(training.store.getState().finished));
      const form = {
        notes: 'Sharp',
        parts: Object.fromEntries(finished.map(({ id }, part) => [id, { rpe: String(rpes[part] ?? 6) }])),
      };
      return ratedSessions(finished, form, aPhysiology(), unitOf('distance', 'metric'));
    },
  };
}

it('ends when Finish is first tapped, however long the sheet stays open', () => {
  const { training, wait, pulse, saved } = started('poomsae');
  wait(3600);
  training.finish();
  wait(1);
  pulse(150, 300);
  expect(saved()).toMatchObject([
    { activeSec: 3600, load: 36, loadSource: 'rpe', hrSource: 'none', hrSamples: [], classId: null },
  ]);
});

it('goes on after Resume', () => {
  const { training, wait, saved } = started('kibon');
  wait(60);
  training.finish();
  wait(5);
  training.resume();
  wait(60);
  expect(saved()[0].activeSec).toBe(125);
});

it('takes its load from TRIMP with a pulse throughout', () => {
  const { pulse, saved } = started('kibon');
  pulse(150, 600);
  const [session] = saved();
  expect(session).toMatchObject({ zoneSec: [0, 600, 0, 0, 0], loadSource: 'trimp', hrSource: 'strap' });
  expect(session.load).toBeCloseTo(16.74, 2);
});

it('adds the effort load of the minutes without a pulse to the TRIMP', () => {
  const { pulse, wait, saved } = started('kyorugi');
  pulse(150, 3601);
  wait(1799);
  const [{ load, trimp, loadSource }] = saved(8);
  expect([loadSource, load - trimp]).toEqual(['mixed', expect.closeTo(24, 2)]);
});

it.each([-1, 3])('keeps its time and its pulse when the clock is set by %i hours', (hours) => {
  const { pulse, setClock, saved } = started('kibon');
  pulse(150, 600);
  setClock(hours);
  pulse(150, 300);
  expect(saved()).toMatchObject([{ activeSec: 900, zoneSec: [0, 900, 0, 0, 0] }]);
});

it('keeps a session of 00:30 in Seoul on its day, also when saved and seen in Los Angeles', () => {
  const { saved } = inTimeZone('Asia/Seoul', () => started('kibon'));
  inTimeZone('America/Los_Angeles', () => {
    const [[session], format] = [saved(), createFormat('en-GB', 'metric', String)];
    expect([session.day, format.day(session.day, 'short'), format.time(session)]).toEqual([
      '2026-03-10',
      '10 Mar',
      '0:30',
    ]);
  });
});

it('is timed rightly across the end of summer time', () =>
  inTimeZone('Europe/Berlin', () => {
    const { wait, saved } = started('kibon', Date.parse('2026-10-25T02:30+02:00'));
    wait(3600);
    expect(saved()).toMatchObject([{ activeSec: 3600, endedAt: Date.parse('2026-10-25T02:30+01:00') }]);
  }));

it('counts kyorugi’s work on the running clock, and its load over the whole session', () => {
  const { wait, toggle, saved } = started('kyorugi');
  for (const seconds of [300, 120, 60]) {
    wait(seconds);
    toggle();
  }
  wait(120);
  expect(saved()).toMatchObject([{ rounds: 2, activeSec: 240, load: 6 }]);
});

it('counts the whole of kyorugi if the clock was never started', () => {
  const { wait, saved } = started('kyorugi');
  wait(600);
  expect(saved()).toMatchObject([{ rounds: null, activeSec: 600 }]);
});

it('saves a class as one session a part, end to end, without a part that was a slip', () => {
  const { training, pulse, wait, saved } = started('kibon');
  pulse(150, 1800);
  training.nextPart('strength');
  wait(1);
  training.nextPart('poomsae');
  pulse(130, 1200);
  training.nextPart('kyorugi');
  wait(1800);
  const parts = saved(5, 4, 8);
  expect(parts).toMatchObject([
    { type: 'kibon', classId: 'part-1', rpe: 5, avgBpm: 150, loadSource: 'trimp', notes: 'Sharp' },
    { type: 'poomsae', classId: 'part-1', rpe: 4, avgBpm: 130, activeSec: 1200, notes: null },
    { type: 'kyorugi', classId: 'part-1', rpe: 8, load: 24, startedAt: parts[1].endedAt },
  ]);
});
