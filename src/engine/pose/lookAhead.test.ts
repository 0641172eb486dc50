import { createSighting } from './bodyFinder';
import { withLookAhead } from './lookAhead';

const crop = { x: 300, y: 240, upX: 0, upY: -200 };

function setUp(body = { ...createSighting(), x: 310 }) {
  const inspect = jest.fn(() => true);
  const finder = withLookAhead({ inspect });
  finder.expect({ crop, body });
  return { finder, inspect, into: createSighting() };
}

test('a run made ahead of time answers one inspection of much the same crop', () => {
  const { finder, inspect, into } = setUp();
  expect(finder.inspect(null, { ...crop, x: 315, upX: 25 }, into)).toBe(true);
  expect([into.x, inspect.mock.calls.length]).toEqual([310, 0]);
  finder.inspect(null, crop, into);
  expect(inspect).toHaveBeenCalledTimes(1);
});

test('a run that saw nobody says so', () => {
  const { finder, into } = setUp(null);
  expect(finder.inspect(null, crop, into)).toBe(false);
});

test.each([{ x: 420 }, { upY: -100 }, { upX: 140, upY: -140 }])(
  'the model runs again for a crop at %j',
  (other) => {
    const { finder, inspect, into } = setUp();
    finder.inspect(null, { ...crop, ...other }, into);
    expect([into.x, inspect.mock.calls.length]).toEqual([0, 1]);
  },
);
