import { analyseHeartRate } from '@/shared/domain/heartRate';
import { aPhysiology } from '@/test/records';

import {
  chooseHeartRateSource,
  handTo,
  holdHeartRate,
  setStrap,
  useHeartRate,
} from '../store/connection.store';
import { ownerSource, STRAPS } from '../store/devices.store';
import { recordHeartRate } from './recordHeartRate';

const mockAttempts = [];
jest.mock('@/native/heart-rate/strapRadio', () => ({
  strapRadio: {
    source: (id) => ({
      open(emit) {
        const attempt = { id, emit, at: Date.now(), open: true };
        mockAttempts.push(attempt);
        return () => (attempt.open = false);
      },
    }),
  },
}));
jest.mock('@react-native-async-storage/async-storage', () => ({ setItem: async () => {} }));

const physiology = aPhysiology({ sex: 'male', hrRest: 60, hrMax: 190 });
const wait = (seconds) => jest.advanceTimersByTime(seconds * 1000);
const emit = (event) => mockAttempts.at(-1).emit(event);
const beat = () => emit({ type: 'sample', t: Date.now(), bpm: 150, rrMs: [] });
const openStraps = () => mockAttempts.filter(({ open }) => open).map(({ id }) => id);
let recording;

/** A sample now, and one after each of these seconds. */
function beatFor(seconds, copies = 1) {
  for (let second = 0; second <= seconds; second++) {
    if (second) wait(1);
    for (let copy = 0; copy < copies; copy++) beat();
  }
}

function finish() {
  const { zoneSec, trimp } = analyseHeartRate(recording.stop(), Date.now(), physiology);
  return { inZones: zoneSec.reduce((a, b) => a + b), trimp: trimp.toFixed(2) };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  mockAttempts.length = 0;
  setStrap('owner', { id: 'mine', name: null });
  recording = recordHeartRate(0);
});

afterEach(() => {
  recording.stop();
  wait(60);
});

it('counts nothing after a strap dies silently, warns at 15 s and retries every 5 s', () => {
  beatFor(120);
  wait(14);
  expect(useHeartRate.getState().status).toBe('live');
  wait(1);
  expect(useHeartRate.getState()).toMatchObject({ status: 'lost', bpm: null });
  wait(465);
  expect(mockAttempts.slice(1, 4).map(({ at }) => at / 1000)).toEqual([140, 145, 150]);
  expect(openStraps()).toHaveLength(1);
  expect(finish()).toEqual({ inZones: 120, trimp: '3.35' });
});

it('counts a notification once, however often it is delivered', () => {
  beatFor(60, 3);
  expect(recording.samples).toHaveLength(61);
  expect(finish().inZones).toBe(60);
});

it('counts from when a late strap joins', () => {
  wait(60);
  beatFor(540);
  expect(finish()).toEqual({ inZones: 540, trimp: '15.07' });
});

it('marks a disconnect once, and leaves even a short one out of the zones', () => {
  beatFor(10);
  emit({ type: 'disconnect' });
  wait(5);
  emit({ type: 'disconnect', fault: 'off' });
  expect(useHeartRate.getState()).toMatchObject({ status: 'lost', fault: 'off' });
  wait(5);
  beatFor(10);
  expect(useHeartRate.getState()).toMatchObject({ status: 'live', bpm: 150, fault: null });
  expect(recording.samples.filter(({ bpm }) => !bpm)).toEqual([{ t: 10_000, bpm: 0 }]);
  expect(finish().inZones).toBe(20);
});

it('dials a dropped strap again and again while a locked phone runs no timers', () => {
  const sleep = (seconds) => jest.setSystemTime(Date.now() + seconds * 1000);
  beatFor(10);
  emit({ type: 'disconnect' });
  // Android gives a dial up after half a minute.
  sleep(30);
  emit({ type: 'disconnect' });
  sleep(8);
  beat();
  expect(mockAttempts.map(({ at }) => at / 1000)).toEqual([0, 10, 40]);
  expect(useHeartRate.getState()).toMatchObject({ status: 'live', bpm: 150 });
});

it('waits its 5 s after a dial that fails at once', () => {
  beatFor(10);
  emit({ type: 'disconnect' });
  emit({ type: 'disconnect', fault: 'off' });
  wait(5);
  expect(mockAttempts.map(({ at }) => at / 1000)).toEqual([0, 10, 15]);
});

it('gives a strap that has just reconnected time to find a pulse, and ignores the old link', () => {
  emit({ type: 'disconnect' });
  wait(5);
  emit({ type: 'connect' });
  mockAttempts[0].emit({ type: 'disconnect' });
  wait(14);
  expect(mockAttempts).toHaveLength(2);
});

it('starts from the pulse already showing, on the clock that it is given', () => {
  beat();
  const other = recordHeartRate(5000, () => Date.now() + 5000);
  wait(1);
  beat();
  expect(other.stop()).toEqual([
    { t: 0, bpm: 150 },
    { t: 1000, bpm: 150 },
  ]);
});

it('keeps the link from one screen to the next, and closes it after the last', () => {
  recording.stop();
  wait(1);
  const release = holdHeartRate();
  chooseHeartRateSource('strap');
  beatFor(10);
  expect(mockAttempts).toHaveLength(1);
  release();
  wait(60);
  expect(openStraps()).toEqual([]);
  expect(useHeartRate.getState().status).toBe('off');
});

it('never gives a Club athlete the owner’s strap, nor the owner theirs', () => {
  handTo('guest');
  expect(useHeartRate.getState().source).toBe('none');
  chooseHeartRateSource('strap', 'guest');
  expect(openStraps()).toEqual([]);

  setStrap('guest', { id: 'club', name: null });
  expect(openStraps()).toEqual(['club']);
  handTo('owner');
  expect(openStraps()).toEqual(['mine']);
  expect([ownerSource.get(), STRAPS.owner.get().id]).toEqual(['strap', 'mine']);
});
