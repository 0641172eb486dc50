import { createKicker } from '@/test/kicker';
import { during, eachLandmark, mirrored } from '@/test/kicker/edits';
import { collapseLegs, swapLegs } from '@/test/kicker/faults';
import { LEFT } from '@/test/kicker/figure';
import { trial } from '@/test/kicker/kicksIn';

import { createKickCounter } from '.';

const legsOf = (kicks) => kicks.map((kick) => kick.leg);
const set = (more = {}) => ({ script: [{ kicks: 12, overMs: 8000, ...more }, { stand: 300 }] });
/** One left kick whose top is within 30 ms of 1000. */
const single = (more = {}) => ({
  script: [{ stand: 500 }, { kicks: 1, overMs: 1000, ...more }, { stand: 500 }],
});

function expectEveryKick(options, edit?) {
  const { truth, all, legs } = trial(options, edit);
  expect(legs).toEqual(legsOf(truth));
  truth.forEach((kick, i) => expect(Math.abs(all[i].t - kick.t)).toBeLessThan(120));
}

/** A standing figure whose left ankle takes these heights (hip = 1), one a frame. */
function withAnkleAt(heights, seen) {
  const options = { script: [{ stand: 2000 }], camera: { azimuthDeg: 0, distanceM: 3.2 } };
  const { camera, legM } = createKicker(options);
  const edit = eachLandmark((landmark, index, { t }) => {
    const height = heights[Math.round((t * 30) / 1000) - 30];
    if (index !== LEFT.ankle || height === undefined) return landmark;
    const [x, y] = camera.project([0.7 * height * legM, height * legM, 0]);
    return [x, y, 0, seen];
  });
  return trial(options, edit);
}

describe('field cases', () => {
  test('21: an ankle that crosses hip height at confidence 0.1 is no kick', () => {
    const heights = [0.2, 0.6, 1.1, 1.2, 1.1, 0.6, 0.2];
    expect(withAnkleAt(heights, 0.1).all).toEqual([]);
    expect(withAnkleAt(heights, 0.9).legs).toEqual(['left']);
  });

  test('22: jitter at the threshold is one kick', () => {
    expect(withAnkleAt([0.2, 1.02, 0.8, 1.03, 0.2], 0.9).legs).toEqual(['left']);
  });

  test('23: 12 left and 8 right kicks stay so in a mirrored picture', () => {
    const { legs } = trial(
      set({ kicks: 20, overMs: 14000, legs: ['left', 'right', 'left', 'right', 'left'] }),
      mirrored,
    );
    expect(legs.filter((leg) => leg === 'left')).toHaveLength(12);
    expect(legs.filter((leg) => leg === 'right')).toHaveLength(8);
  });
});

describe('what counts', () => {
  test.each([0, 45, 90])('every kick from azimuth %i', (azimuthDeg) =>
    expectEveryKick({ ...set(), camera: { azimuthDeg } }),
  );
  test('2.5 kicks a second', () => expectEveryKick(set({ overMs: 4800 })));
  test('one leg rising while the other still falls', () =>
    expectEveryKick(set({ overMs: 4800, kickMs: 640 })));
  test('one leg again and again', () => expectEveryKick(set({ overMs: 6000, legs: ['right'] })));
  test('a kick that just reaches the hip', () => expectEveryKick(set({ height: 1 })));
  test('head-high front kicks', () => expectEveryKick(set({ height: 1.7, rollDeg: 0 })));
  test('a kick in slow motion', () => expectEveryKick(single({ overMs: 3000, kickMs: 2800 })));
  test('an athlete who creeps toward the camera', () =>
    expectEveryKick({ ...set({ towardCameraM: 1.2 }), camera: { distanceM: 4.2 } }));
  test.each([-15, 15])('a phone tilted by %i degrees', (rollDeg) =>
    expectEveryKick({ ...set({ height: 1 }), camera: { rollDeg } }),
  );

  test('a kick under three quarters of the hip is too low', () => {
    const { all, counted } = trial(set({ height: 0.74 }));
    expect(counted).toEqual([]);
    expect(all).toHaveLength(12);
  });

  test.each(['kneeRaises', 'heelFlicks', 'lunges', 'bounces'])(
    '%s count nothing and are no attempt',
    (drill) => {
      expect(trial({ script: [{ drill, times: 10, overMs: 6000 }], faults: { noisePx: 1 } }).all).toEqual([]);
    },
  );

  test('a foot that flashes up for one frame is no kick', () => {
    expect(withAnkleAt([1.3], 0.9).all).toEqual([]);
  });
});

describe('faults of the model', () => {
  test('labels that swap at the top', () => expectEveryKick(single(), during(960, 1030, swapLegs)));

  test('both ankles on the standing foot in mid-kick', () => {
    const { legs } = trial(
      single({ overMs: 2000, kickMs: 1900, height: 1.5 }),
      during(1400, 1600, collapseLegs),
    );
    expect(legs).toEqual(['left']);
  });

  test('two collapses around a top whose labels are half swapped', () => {
    const edits = [
      during(1200, 1390, collapseLegs),
      during(1390, 1520, swapLegs),
      during(1620, 1800, collapseLegs),
    ];
    const { legs } = trial(single({ overMs: 2000, kickMs: 2400, height: 1.6 }), (frames) =>
      edits.reduce((edited, edit) => edit(edited), frames),
    );
    expect(legs).toEqual(['left']);
  });

  test('a wildly large skeleton just before a kick', () =>
    expectEveryKick(
      single({ height: 1.05 }),
      during(600, 630, (points) => points.set(points.map((value) => 5 * value))),
    ));

  test('a far leg that is never seen well', () =>
    expectEveryKick(
      set({ overMs: 5200 }),
      eachLandmark(([x, y, z, seen], index) => [x, y, z, index === LEFT.ankle ? 0.4 : seen]),
    ));

  test('all of them at once, on uneven frames', () =>
    expectEveryKick({
      ...set({ kicks: 60, overMs: 40000 }),
      faults: { noisePx: 2, jitterMs: 8, dropped: 0.08, lost: 0.03, swapped: 0.05, collapsed: 0.03 },
    }));

  test('a repeated or late frame changes nothing', () => {
    const stuttering = (frames) => frames.flatMap((frame, i) => [frame, frame, frames[Math.max(0, i - 9)]]);
    expect(trial(set(), stuttering).all).toEqual(trial(set()).all);
  });
});

describe('live', () => {
  const kicker = createKicker({
    script: [...set().script, { kicks: 2, overMs: 1600, height: 0.7 }, { stand: 600 }],
  });

  test('reports each kick once, within 300 ms of its top, from a reused buffer', () => {
    const counter = createKickCounter(kicker.body);
    const points = new Float32Array(132);
    const reports = kicker.frames().flatMap((frame) => {
      points.set(frame.points);
      const kick = counter.push({ ...frame, points });
      return kick ? { ...kick, lateMs: frame.t - kick.t } : [];
    });
    const essence = (kicks) => kicks.map(({ t, leg, tooLow }) => ({ t, leg, tooLow }));
    expect(reports).toHaveLength(14);
    expect(essence(reports)).toEqual(essence(counter.finish()));
    expect(Math.max(...reports.filter((kick) => !kick.tooLow).map((kick) => kick.lateMs))).toBeLessThan(300);
  });

  test('a kick still in the air at the end is counted', () => {
    expect(trial(single(), (frames) => frames.filter(({ t }) => t < 1050)).legs).toEqual(['left']);
  });
});
