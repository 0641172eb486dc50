import { MAIN_PROTOCOL, protocolOf } from '@/shared/domain/protocol';
import { createKicker } from '@/test/kicker';

import { flagOf } from './trackingQuality';
import { createRecorder } from './recorder';
import { COUNTDOWN_MS } from './timetable';

const kicker = createKicker({
  fps: 25,
  script: [
    { stand: COUNTDOWN_MS },
    ...[20, 18, 15].flatMap((kicks) => [{ kicks, overMs: 45_000 }, { stand: 30_000 }]),
  ],
});
const frames = kicker.frames();

/** `spoil` gets each frame with its time in the test, and may drop it by returning null. */
function run(spoil = (frame, _t) => frame) {
  const recorder = createRecorder(MAIN_PROTOCOL, kicker.body, 0);
  const cues = [];
  const lives = new Map();
  for (const frame of frames) {
    const t = frame.t - COUNTDOWN_MS;
    const given = spoil(frame, t);
    if (given) recorder.addFrame(given);
    const { cue, live } = recorder.advance(frame.t);
    if (cue) cues.push([t / 1000, cue]);
    lives.set(t, live);
  }
  return { cues, lives, end: recorder.advance(COUNTDOWN_MS + 225_000), ...recorder.finish() };
}

const absent = (from, to) => (frame, t) => (t >= from && t < to ? { ...frame, points: null } : frame);

it('runs sets of 45 s and rests of 30 s, and counts each set by itself', () => {
  const { cues, lives, end, quality } = run();
  expect(cues.filter(([, cue]) => /go|stop/.test(cue))).toEqual([
    [0, 'go'],
    [45, 'stop'],
    [75, 'go'],
    [120, 'stop'],
    [150, 'go'],
    [195, 'stopLast'],
  ]);
  expect([46_000, 75_000, 121_000, 196_000].map((t) => lives.get(t).kicks)).toEqual([20, 0, 18, 15]);
  expect(lives.get(195_000)).toMatchObject({ step: { kind: 'rest', set: 2 }, secondsLeft: 30 });
  expect(end).toEqual({ live: null, cue: 'done' });
  expect(quality).toEqual(Array(3).fill({ trackedPct: 100, longestHoleMs: 40, fps: 25, slowestFps: 25 }));
});

it('pauses coaching after 3 s without a body, and still sounds the stop', () => {
  const { cues, lives, quality } = run(absent(20_000, 50_000));
  expect([22_920, 23_000, 45_000].map((t) => lives.get(t).warning)).toEqual([null, 'stepIntoFrame', null]);
  expect(cues.filter(([second]) => second > 0 && second <= 45).map(([, cue]) => cue)).toEqual([
    'thirtyLeft',
    'stepIntoFrame',
    'stop',
  ]);
  expect(quality[0]).toMatchObject({ trackedPct: 44, longestHoleMs: 25_040 });
});

it('lets the athlete walk about in a rest', () => {
  const { cues, quality } = run(absent(46_000, 72_000));
  expect(cues.map(([, cue]) => cue)).not.toContain('stepIntoFrame');
  expect(quality.map(({ trackedPct }) => trackedPct)).toEqual([100, 100, 100]);
});

it('counts a stalled camera as a hole, and a crawling one as not tracking', () => {
  expect(run((frame, t) => (t > 80_000 && t < 84_000 ? null : frame)).quality[1].longestHoleMs).toBe(4000);
  expect(run((frame, t) => (t % 200 ? null : frame)).quality[0]).toMatchObject({ trackedPct: 75, fps: 5 });
});

it.each([
  ['a whole set', 150_000, 195_000],
  ['its first 4 s', 150_000, 154_000],
  ['4 s in the middle', 170_000, 174_000],
  ['its last 4 s', 191_000, 195_000],
])('flags a camera that drops to 8 frames a second for %s', (_, from, to) => {
  const { quality } = run((frame, t) => (t >= from && t < to && t % 120 ? null : frame));
  expect(quality[2].trackedPct).toBeGreaterThan(95);
  expect(quality.map(flagOf)).toEqual([null, null, 'slow']);
});

it('warns of a slow camera during the set, and forgives a short dip and a slow rest', () => {
  const slowed = (from, to) => run((frame, t) => (t >= from && t < to && t % 120 ? null : frame));
  const { lives } = slowed(10_000, 20_000);
  expect([9000, 16_000, 24_000].map((t) => lives.get(t).warning)).toEqual([null, 'slowCamera', null]);
  expect(slowed(10_000, 12_000).quality.map(flagOf)).toEqual([null, null, null]);
  expect(slowed(45_000, 75_000).quality.map(flagOf)).toEqual([null, null, null]);
});

it('stops a short test on time, and waits for the frames of its last kick', () => {
  const recorder = createRecorder(protocolOf('fskt-10'), kicker.body, 0);
  recorder.advance(COUNTDOWN_MS + 9990);
  expect(recorder.advance(COUNTDOWN_MS + 10_000)).toMatchObject({
    cue: 'stopDone',
    live: { secondsLeft: 0 },
  });
  expect(recorder.advance(COUNTDOWN_MS + 10_600)).toEqual({ cue: null, live: null });
});

it('gives no burst of late cues after a jump of the clock', () => {
  const recorder = createRecorder(MAIN_PROTOCOL, kicker.body, 0);
  recorder.advance(0);
  const { live, cue } = recorder.advance(COUNTDOWN_MS + 130_000);
  expect(live).toMatchObject({ step: { kind: 'rest', set: 1 }, secondsLeft: 20 });
  expect([cue, recorder.advance(COUNTDOWN_MS + 130_040).cue]).toEqual([null, null]);
});

it('calls for more height after a low attempt, and does not count it', () => {
  const low = createKicker({ script: [{ stand: COUNTDOWN_MS }, { kicks: 4, overMs: 8000, height: 0.65 }] });
  const recorder = createRecorder(MAIN_PROTOCOL, low.body, 0);
  const lives = low.frames().map((frame) => (recorder.addFrame(frame), recorder.advance(frame.t).live));
  expect(lives.some(({ warning }) => warning === 'higher')).toBe(true);
  expect(lives.at(-1).kicks).toBe(0);
});
