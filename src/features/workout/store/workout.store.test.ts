import { createFormat } from '@/i18n/format';
import { datedAt } from '@/shared/domain/day';
import { aPhysiology } from '@/test/records';
import { inTimeZone } from '@/test/timeZone';

import { sessionOf } from '../domain/recording';
import { cueBetween, readClock } from '../domain/roundClock';
import { createWorkout } from './workout.store';

function started(type, startedAt = Date.parse('2026-03-10T00:30+09:00')) {
  let now = startedAt;
  const hrSamples = [];
  const workout = createWorkout({ id: 'id', type, ...datedAt(now), hrSource: 'strap', hrSamples }, () => now);
  const wait = (seconds) => (now += seconds * 1000);
  return {
    workout,
    wait,
    beat: (bpm) => hrSamples.push({ t: now - startedAt, bpm }),
    elapsed: () => workout.elapsedMs(now),
    clock: () => workout.store.getState().clock,
    each(seconds, act) {
      for (let second = 0; second < seconds; second++, wait(1)) act(second);
    },
    saved({ typedDistanceM = null, ...change } = {}) {
      workout.finish();
      return sessionOf(
        { ...workout.recording(), ...change },
        { rpe: 6, notes: null, typedDistanceM },
        aPhysiology(),
      );
    },
  };
}

it('ends when Finish is first tapped, however long the sheet stays open', () => {
  const { workout, wait, beat, saved } = started('poomsae');
  wait(3600);
  workout.finish();
  wait(300);
  beat(150);
  expect(saved()).toMatchObject({
    activeSec: 3600,
    load: 36,
    loadSource: 'rpe',
    hrSource: 'none',
    hrSamples: [],
  });
});

it('goes on after Resume', () => {
  const { workout, wait, saved } = started('kibon');
  wait(60);
  workout.finish();
  wait(5);
  workout.resume();
  wait(60);
  expect(saved().activeSec).toBe(125);
});

it('takes its load from TRIMP with a pulse throughout', () => {
  const { beat, each, saved } = started('kibon');
  each(600, () => beat(150));
  const session = saved();
  expect(session).toMatchObject({ zoneSec: [0, 600, 0, 0, 0], loadSource: 'trimp', hrSource: 'strap' });
  expect(session.load).toBeCloseTo(16.74, 2);
});

it('keeps its events in order when the device clock is set back', () => {
  const { workout, wait, saved } = started('kyorugi');
  wait(100);
  workout.toggleRound(null);
  wait(-3600);
  expect(saved()).toMatchObject({ activeSec: 0, roundSpans: [{ start: 100_000, end: 100_000 }] });
});

it('field case 10: 00:30 in Seoul is 10 March, also when saved and seen in Los Angeles', () => {
  const { saved } = inTimeZone('Asia/Seoul', () => started('kibon'));
  inTimeZone('America/Los_Angeles', () => {
    const [session, format] = [saved(), createFormat('en-GB', String)];
    expect([session.day, format.day(session.day, 'short'), format.time(session)]).toEqual([
      '2026-03-10',
      '10 Mar',
      '0:30',
    ]);
  });
});

it.each(['Europe/Berlin', 'America/Los_Angeles', 'Asia/Seoul'])(
  'is timed rightly across Berlin’s clock change in %s',
  (zone) =>
    inTimeZone(zone, () => {
      const { wait, saved } = started('kibon', Date.parse('2026-10-25T02:30+02:00'));
      wait(3600);
      expect(saved()).toMatchObject({ activeSec: 3600, endedAt: Date.parse('2026-10-25T02:30+01:00') });
    }),
);

describe('kyorugi', () => {
  it('counts work on the running clock, and load over the whole session', () => {
    const { workout, wait, clock, elapsed, saved } = started('kyorugi');
    for (const seconds of [300, 120, 60]) {
      wait(seconds);
      workout.toggleRound(null);
    }
    wait(120);
    expect(readClock(clock(), elapsed())).toMatchObject({
      running: true,
      rounds: 2,
      workMs: 240_000,
      restMs: 60_000,
    });
    expect(saved()).toMatchObject({ rounds: 2, activeSec: 240, load: 6 });
  });

  it('counts the whole session if the clock was never started', () => {
    const { wait, saved } = started('kyorugi');
    wait(600);
    expect(saved()).toMatchObject({ rounds: null, activeSec: 600 });
  });

  it('calls the last ten seconds and the end of a timed round, once each', () => {
    const { workout, clock } = started('kyorugi');
    workout.toggleRound(120);
    const ticks = Array.from({ length: 600 }, (_, tick) => [
      tick / 4,
      cueBetween(clock(), (tick - 1) * 250, tick * 250),
    ]);
    expect(ticks.filter(([, cue]) => cue).flat()).toEqual([110, 'warning', 120, 'time']);
  });

  it('field case 12: 300 s without a tick are 300 s, with no late cue', () => {
    const { workout, wait, clock, elapsed } = started('kyorugi');
    workout.toggleRound(120);
    wait(300);
    expect([elapsed(), cueBetween(clock(), 0, elapsed())]).toEqual([300_000, null]);
    expect(readClock(clock(), elapsed())).toMatchObject({
      running: false,
      workMs: 120_000,
      phaseMs: 180_000,
    });
    workout.toggleRound(120);
    expect(readClock(clock(), elapsed())).toMatchObject({ running: true, rounds: 2, leftMs: 120_000 });
  });

  it('applies a new length to the round under way, but never takes work away', () => {
    const { workout, wait, clock, elapsed } = started('kyorugi');
    workout.toggleRound(null);
    wait(100);
    workout.setRoundLength(120);
    expect(readClock(clock(), elapsed()).leftMs).toBe(20_000);
    workout.setRoundLength(90);
    expect(readClock(clock(), elapsed())).toMatchObject({ running: true, workMs: 100_000 });
  });
});
