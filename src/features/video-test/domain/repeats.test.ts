import { kickerPictures } from '@/test/kicker/video';
import { pictureFromRgb } from '@/test/pose/rgbPicture';
import { createRepeatCheck } from './repeats';

/** The frames a second that are kept of one step of a script, when each picture is stored so many times. */
function rateKept(step, fps, copies) {
  const isRepeat = createRepeatCheck();
  let kept = 0;
  for (const drawn of kickerPictures({ script: [step], fps, camera: { width: 480, height: 360 } })) {
    const picture = pictureFromRgb(drawn);
    for (let copy = 0; copy < copies; copy++)
      if (!isRepeat(picture, drawn.t + (1000 * copy) / fps / copies)) kept++;
  }
  return (1000 * kept) / (step.overMs ?? step.stand);
}

test('a slow camera does not pass for a quick one by repeating its frames', () => {
  expect(rateKept({ kicks: 10, overMs: 6000 }, 7, 4)).toBeLessThan(10);
});

test('true frames are kept, of kicking and of standing still', () => {
  expect(rateKept({ kicks: 5, overMs: 3000 }, 30, 1)).toBe(30);
  expect(rateKept({ kicks: 3, overMs: 3000 }, 15, 1)).toBe(15);
  expect(rateKept({ stand: 3000 }, 30, 1)).toBe(30);
});
