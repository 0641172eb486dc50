import { MAIN_PROTOCOL } from '@/shared/domain/protocol';
import { createKicker } from '@/test/kicker';
import { measureClips } from './measureClips';

jest.mock('@/features/kick-test', () => ({
  ...require('@/features/kick-test/domain/recorder'),
  ...require('@/features/kick-test/domain/timetable'),
}));

const set = (kicks) => ({ kicks, overMs: 45_000 });
const REST = { stand: 30_000 };
const WHOLE_TEST = [{ stand: 7000 }, set(70), REST, set(55), REST, set(20), REST];

/** Four readers that hand out a kicker's keypoints as the worker hands out a file's. */
function setUp(scripts, { onRead = () => {} } = {}) {
  const kickers = scripts.map((script, seed) => createKicker({ script, seed, faults: { noisePx: 0.5 } }));
  const films = kickers.map((kicker) => kicker.frames());
  const work = [0, 0, 0, 0];
  const readers = work.map((_, index) => ({
    async read({ clip, from, to, whole }) {
      onRead();
      const frames = films[clip.id].filter(({ t }) => t >= from && t < to).slice(0, whole ? undefined : 1);
      work[index] += frames.length;
      for (let frame = 0; frame < frames.length; frame++) await null;
      return { frames };
    },
  }));
  const clips = kickers.map(({ durationMs }, id) => ({ id, playsMs: durationMs }));
  const measurement = measureClips(readers, clips, {
    protocol: MAIN_PROTOCOL,
    body: kickers[0].body,
    slowdown: 1,
  });
  const control = new AbortController();
  const shares = [];
  const watcher = { signal: control.signal, onProgress: (share) => shares.push(share) };
  return { measurement, watcher, control, work, shares };
}

const countsOf = ({ kicks }) =>
  [0, 75_000, 150_000].map((start) => kicks.filter(({ t }) => t >= start && t < start + 45_000).length);

test('a whole test is counted by readers that share the sets and skip the rests', async () => {
  const { measurement, watcher, work, shares } = setUp([WHOLE_TEST]);
  const starts = await measurement.findSets(watcher);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
  const recording = await measurement.record(starts, watcher);

  starts.forEach(({ at }, i) => expect(Math.abs(at - 7000 - 75_000 * i)).toBeLessThan(1200));
  expect(countsOf(recording)).toEqual([70, 55, 20]);
  expect(recording.quality.map(({ trackedPct, fps }) => [trackedPct, fps])).toEqual(Array(3).fill([100, 30]));
  const framesInSets = 3 * 45 * 30;
  expect(Math.max(...work)).toBeLessThan((1.25 * framesInSets) / 4);
});

test('a start that is moved into a rest has that part read too', async () => {
  const { measurement, watcher } = setUp([WHOLE_TEST]);
  const [first, ...later] = await measurement.findSets(watcher);
  const recording = await measurement.record([{ ...first, at: 7000 + 22_500 }, ...later], watcher);
  expect(Math.abs(countsOf(recording)[0] - 35)).toBeLessThanOrEqual(1);
  expect(recording.quality[0]).toMatchObject({ trackedPct: 100, fps: 30 });
});

test('each set may have a clip of its own', async () => {
  const { measurement, watcher } = setUp(
    [60, 50, 40].map((kicks, i) => [{ stand: 1000 + 4000 * i }, set(kicks), { stand: 1000 }]),
  );
  const recording = await measurement.record(await measurement.findSets(watcher), watcher);
  expect(countsOf(recording)).toEqual([60, 50, 40]);
  expect(recording.quality.map(({ trackedPct }) => trackedPct)).toEqual([100, 100, 100]);
});

test('a clip without a kick has no sets, and is only glanced at', async () => {
  const { measurement, watcher, work } = setUp([[{ stand: 200_000 }]]);
  expect(await measurement.findSets(watcher)).toEqual([]);
  expect(Math.max(...work)).toBeLessThan(250);
});

test('cancelling stops every reader', async () => {
  let reads = 0;
  const { measurement, watcher, control } = setUp([WHOLE_TEST], {
    onRead: () => ++reads === 20 && control.abort(),
  });
  await expect(measurement.findSets(watcher)).rejects.toBeDefined();
  expect(reads).toBe(20);
});
