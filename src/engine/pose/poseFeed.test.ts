import { createModelChoice } from './modelChoice';
import { startPoseFeed } from './poseFeed';

const CAMERA_CLOCK = 5e8;
const points = new Float32Array(132);
let now;

beforeEach(() => {
  now = 1000;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
});
afterEach(() => jest.restoreAllMocks());

/** Each setup takes `ms` for a frame, or fails to load. */
function setUpWith(options, ...setups) {
  const statuses = [];
  const times = [];
  const listener = {
    phase: 'framing',
    onPose: ({ t }) => times.push(t),
    onStatus: (status) => statuses.push(status),
  };
  let running;
  const backEnd = {
    setups,
    ...options,
    setFps: jest.fn(),
    onError: jest.fn(),
    release: jest.fn(),
    async load(setup) {
      if (!setup.ms) throw new Error('no such model');
      running = setup;
    },
  };
  const feed = startPoseFeed(backEnd, () => listener);
  async function film(ms, { cameraFps = 30, body = points } = {}) {
    for (const end = now + ms; now < end;) {
      await new Promise(setImmediate);
      now += Math.max(1000 / cameraFps, running?.ms ?? 0);
      if (running) feed.receive({ t: CAMERA_CLOCK + now, width: 640, height: 480, points: body }, running.ms);
    }
    return statuses.at(-1);
  }
  return { feed, film, listener, backEnd, statuses, times, running: () => running };
}

const setUp = (...setups) => setUpWith({}, ...setups);
const full = (ms) => ({ model: 'full', ms });
const lite = (ms) => ({ model: 'lite', ms });

test('keeps the full model when it keeps up', async () => {
  const status = await setUp(full(20), lite(10)).film(3000);
  expect(status).toEqual({ state: 'running', model: 'full', settled: true, fps: expect.closeTo(30) });
});

test('changes to the lite model when the full one is too slow', async () => {
  expect(await setUp(full(60), lite(25)).film(5000)).toMatchObject({ model: 'lite', settled: true });
});

test('does not blame the model for a slow camera', async () => {
  const status = await setUp(full(20), lite(10)).film(5000, { cameraFps: 15 });
  expect(status).toMatchObject({ model: 'full', settled: true });
});

test.each([
  [[[60]], 'a quick device', { ms: 12 }],
  [[[60]], 'a device with two lanes', { ms: 24, lanes: 2 }],
  [[], 'a device with no time to spare', { ms: 24 }],
  [[], 'a camera that is short of light', { ms: 12, cameraFps: 20 }],
])('asks for the rates %j on %s', async (rates, _, { ms, lanes, cameraFps }) => {
  const { film, backEnd } = setUpWith({ lanes }, full(ms), lite(5));
  await film(4000, { cameraFps });
  expect(backEnd.setFps.mock.calls).toEqual(rates);
});

test("a model's slow first frames do not keep the camera from its faster rate", async () => {
  const { film, backEnd } = setUp(full(12), lite(5));
  await film(700, { cameraFps: 5 });
  await film(2000);
  expect(backEnd.setFps.mock.calls).toEqual([[60]]);
});

test('a kept choice starts where it ended, and moves on if the device has slowed', async () => {
  const choice = createModelChoice(3);
  await setUpWith({ choice }, full(60), full(12), lite(10)).film(5000);
  const hot = setUpWith({ choice }, full(60), full(55), lite(25));
  await hot.film(200);
  expect(hot.running().ms).toBe(55);
  expect(await hot.film(5000)).toMatchObject({ model: 'lite', settled: true });
  expect(hot.backEnd.setFps.mock.calls).toEqual([[30]]);
});

test('a kept choice starts afresh after every setup has failed', async () => {
  const choice = createModelChoice(2);
  await setUpWith({ choice }, full(0), lite(0)).film(200);
  expect(await setUpWith({ choice }, full(60), lite(25)).film(5000)).toMatchObject({ model: 'lite' });
});

test('settles on the quickest when none keeps up', async () => {
  const { film, running } = setUp(full(120), lite(60), lite(90));
  expect(await film(8000)).toMatchObject({ settled: true });
  expect(running().ms).toBe(60);
});

test('judges nothing without a body, or once the test has begun', async () => {
  const { film, listener } = setUp(full(60), lite(25));
  expect(await film(5000, { body: null })).toMatchObject({ model: 'full', settled: false });
  listener.phase = 'set';
  expect(await film(5000)).toMatchObject({ model: 'full' });
});

test('passes over a setup that does not load or that throws later', async () => {
  const { film, feed } = setUp(full(0), full(20), lite(10));
  expect(await film(3000)).toMatchObject({ model: 'full', settled: true });
  feed.setupFailed();
  expect(await film(3000)).toMatchObject({ model: 'lite', settled: true });
});

test('says so and releases the camera when no setup loads', async () => {
  const { film, statuses, backEnd, feed } = setUp(full(0), lite(0));
  await film(200);
  feed.close();
  expect(statuses).toEqual([{ state: 'starting' }, { state: 'modelFailed' }]);
  expect(backEnd.onError.mock.calls.join()).toBe('Error: no such model,Error: no such model');
  expect(backEnd.release).toHaveBeenCalledTimes(1);
});

test("frames keep the camera's spacing on our clock, however late they arrive, and through a clock jump", () => {
  const { feed, times } = setUp(full(20));
  const arrivals = [
    [0, 1020],
    [33, 1400],
    [66, 1401],
    [-9000, 2020],
    [-8967, 2090],
  ];
  for (const [stamp, arrival] of arrivals) {
    now = arrival;
    feed.receive({ t: CAMERA_CLOCK + stamp, width: 640, height: 480, points }, 20);
  }
  expect(times).toEqual([1000, 1033, 1066, 2000, 2033]);
});
