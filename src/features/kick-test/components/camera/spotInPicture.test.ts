import { spotInPicture } from './spotInPicture';

const picture = { width: 640, height: 480 };

test('a touch is measured against the picture, not the bars beside it', () => {
  expect(spotInPicture(80, 180, { width: 320, height: 600 }, picture, false)).toEqual({ x: 0.25, y: 0 });
  expect(spotInPicture(340, 120, { width: 1000, height: 240 }, picture, false)).toEqual({ x: 0, y: 0.5 });
});

test('a touch on a mirrored preview means the other side of the picture', () => {
  expect(spotInPicture(80, 120, { width: 320, height: 240 }, picture, true)).toEqual({ x: 0.75, y: 0.5 });
});
