import { watchBrowserLens } from './browserLens';

function setUp(facingMode, { handheld = true, orientation = 0 } = {}) {
  const page = new EventTarget();
  const requestPermission = jest.fn(async () => 'granted');
  Object.assign(globalThis, {
    window: { orientation },
    addEventListener: page.addEventListener.bind(page),
    matchMedia: () => ({ matches: handheld }),
    DeviceOrientationEvent: { requestPermission },
  });
  const lens = watchBrowserLens({ getSettings: () => ({ facingMode }) });
  const send = (type, fields) => page.dispatchEvent(Object.assign(new Event(type), fields));
  return { lens, send, requestPermission };
}

test.each([
  ['user', 0, { beta: 76, gamma: 0 }, 14],
  ['environment', 0, { beta: 76, gamma: 0 }, -14],
  ['user', 90, { beta: 0, gamma: -76 }, 14],
  ['user', -90, { beta: 0, gamma: 76 }, 14],
])(
  'the %s camera of a tablet that leans back, turned by %i degrees',
  (facing, orientation, angles, pitch) => {
    const { lens, send } = setUp(facing, { orientation });
    expect(lens.read()).toEqual({ pitchDeg: null, rollDeg: null, fovDeg: null });
    send('deviceorientation', angles);
    expect(lens.read()).toEqual({
      pitchDeg: expect.closeTo(pitch),
      rollDeg: expect.closeTo(0),
      fovDeg: null,
    });
  },
);

test('Safari is asked for its angles at the first tap, and only then', () => {
  const { send, requestPermission } = setUp('user');
  expect(requestPermission).not.toHaveBeenCalled();
  send('click');
  send('click');
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test.each([
  ['a plugged-in camera', undefined, true],
  ['a laptop', 'user', false],
])('%s has no lens', (_, facingMode, handheld) => {
  const { lens, send } = setUp(facingMode, { handheld });
  send('deviceorientation', { beta: 5, gamma: 0 });
  expect(lens.read()).toBeUndefined();
});
