import { createStarter } from './starter';

const READY = { problem: null, hint: null, progress: 1, ready: true } as const;

/** What comes of 20 s of frames, up to the start. */
function outcome(framingAt, settledFrom = 0) {
  const starter = createStarter(0);
  const events = [];
  for (let now = 0; now <= 20_000 && events.at(-1)?.[1] !== 'start'; now += 100) {
    const next = starter(now, framingAt(now), now >= settledFrom);
    if (next) events.push([now, next]);
  }
  return events;
}

it('talks the athlete into place without cutting itself off, and starts with no touch', () => {
  const walking = (now) =>
    now < 17_000 ? { ...READY, ready: false, problem: now < 4000 ? 'tooNear' : 'offCentre' } : READY;
  expect(outcome(walking)).toEqual([
    [3000, 'tooNear'],
    [6000, 'offCentre'],
    [16_000, 'offCentre'],
    [17_000, 'start'],
  ]);
});

it('waits until the model is chosen', () => {
  expect(outcome(() => READY, 2000)).toEqual([[2000, 'start']]);
});

it('gives time to turn side-on, and starts either way', () => {
  const facing = { ...READY, hint: 'turnSideOn' };
  expect(outcome(() => facing)).toEqual([
    [3000, 'turnSideOn'],
    [9000, 'start'],
  ]);
  expect(outcome((now) => (now < 5000 ? facing : READY)).at(-1)).toEqual([5000, 'start']);
});
