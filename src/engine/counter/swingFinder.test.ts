import { legOf } from './swing';
import { SwingFinder } from './swingFinder';

const FRAME_MS = 33;
const DOWN = Array(6).fill(0.1);
const KICK = [0.3, 0.6, 0.95, 1.2, 1.1, 0.9, 0.6, 0.3];
const AFTER = Array(15).fill(0.1);

/** Each frame is a foot's height, null for no body, or a reading's own fields. */
function swingsIn(frames, { flush = true } = {}) {
  const [counted, ended] = [[], []];
  let frame = 0;
  const finder = new SwingFinder({
    onCounted: (swing) => counted.push({ ...swing, frame }),
    onEnded: (swing) => ended.push(swing),
  });
  for (; frame < frames.length; frame++) {
    const own = typeof frames[frame] === 'number' ? { foot: frames[frame] } : frames[frame];
    const usual = { state: 'clear', leg: 'left', seen: 1, knee: own?.foot, supportY: 400, legPx: 100 };
    finder.push(frame * FRAME_MS, own && { ...usual, ...own });
  }
  if (flush) finder.flush();
  return { counted, ended };
}

const rightLeg = (heights) => heights.map((foot) => ({ foot, leg: 'right' }));

test('a kick is announced once, as soon as the foot has dropped, and ends by itself', () => {
  const { counted, ended } = swingsIn([...DOWN, ...KICK, ...AFTER], { flush: false });
  expect(counted).toMatchObject([{ frame: 11, topT: 9 * FRAME_MS }]);
  expect(ended).toMatchObject([{ start: 7 * FRAME_MS, end: 12 * FRAME_MS, frames: 6 }]);
});

test('the top lies between the frames', () => {
  const [{ top }] = swingsIn([...DOWN, 0.4, 0.7, 1.1, 1.1, 0.7, 0.4]).ended;
  expect(top).toBeCloseTo(1.15);
});

test('a foot held at its top is announced without waiting for it to drop', () => {
  expect(swingsIn([...DOWN, 0.4, 0.8, ...Array(12).fill(1.1)], { flush: false }).counted).toHaveLength(1);
});

test('a low swing ends without being announced', () => {
  expect(swingsIn([...DOWN, 0.4, 0.6, 0.7, 0.6, ...AFTER])).toMatchObject({
    counted: [],
    ended: [{ frames: 3 }],
  });
});

test('a hop of the standing foot adds to the height', () => {
  const hopping = [0.8, 0.8, 0.8].map((foot) => ({ foot, supportY: 380 }));
  expect(swingsIn([...DOWN, 0.4, 0.6, ...hopping, 0.6]).counted).toHaveLength(1);
});

test.each([
  ['no body', Array(6).fill(null)],
  ['a hidden foot', Array(6).fill({ foot: 0.1, state: 'hidden' })],
  ['both legs drawn on one', Array(6).fill({ foot: 0.1, state: 'merged' })],
])('a kick split by %s is one kick', (_, fault) => {
  const { counted, ended } = swingsIn([...DOWN, 0.4, 0.8, 1.2, 1.1, ...fault, 1.1, 1.1, 0.8, 0.4]);
  expect([counted.length, ended.length]).toEqual([1, 1]);
});

test('a foot that was seen to land starts a new kick', () => {
  expect(swingsIn([...DOWN, ...KICK, ...DOWN, ...KICK]).counted).toHaveLength(2);
});

test('legs that pass each other above the knee make two kicks', () => {
  const { ended } = swingsIn([...DOWN, ...KICK.slice(0, -1), 0.6, ...rightLeg([0.6, 0.7, ...KICK.slice(2)])]);
  expect(ended.map(legOf)).toEqual(['left', 'right']);
});
