import { packTest } from '@/infrastructure/database/records/kickTest';
import { protocolOf } from '@/shared/domain/protocol';
import { builtKickTest, evenKicks, fallingPulse, TESTED_BODY } from '@/test/builtKickTest';
import { createKicker } from '@/test/kicker';

import { withCounts } from './buildKickTest';
import { cameraCount } from './metrics';
import { createRecorder } from './recorder';
import { REPLAY_SPAN, unpackReplay } from './replay';
import { attemptsOf, missedAfter, withRuling, withSubject } from './review';
import { COUNTDOWN_MS } from './timetable';

describe('a ruling', () => {
  const kicks = evenKicks([20, 18, 16], ({ t }) => (t > 192_000 ? { tooLow: true, heightCm: 62 } : {}));
  kicks[0].velocityMs = 28;
  const test = builtKickTest({ kicks });
  const [first, low] = [attemptsOf(test)[0], attemptsOf(test).at(-1)];

  it('takes a rejected kick out of every figure, and leaves the camera’s count', () => {
    const ruled = withRuling(test, { ...first, counts: false });
    expect(ruled.sets[0]).toMatchObject({ kicks: 19, leftKicks: 9, tooLow: 0, avgVelocityMs: 8 });
    expect([ruled.totalKicks, ruled.fatigueIndexPct.toFixed(1)]).toEqual([52, '21.1']);
    expect(ruled.sets.map(cameraCount)).toEqual([20, 18, 15]);
    expect(ruled.kicks).toEqual(test.kicks);
  });

  it('counts an accepted low kick, with its height', () => {
    expect(withRuling(test, { ...low, counts: true }).sets[2]).toMatchObject({
      kicks: 16,
      tooLow: 0,
      impactHeightCm: 107,
    });
  });

  it('moves a kick to the other leg', () => {
    const ruled = withRuling(test, { ...first, leg: 'right' });
    expect(ruled.sets[0]).toMatchObject({ kicks: 20, leftKicks: 9, rightKicks: 11 });
    expect(withRuling(test, { ...low, leg: 'left' }).sets[2]).toMatchObject({ kicks: 15, tooLow: 1 });
  });

  it('adds a missed kick inside the set, without thinning the means', () => {
    const added = missedAfter(test, low);
    const ruled = withRuling(test, added);
    expect(attemptsOf(ruled).at(-1)).toMatchObject({ set: 2, leg: 'left', counts: true, camera: null });
    expect(ruled.sets[2]).toMatchObject({ kicks: 16, avgVelocityMs: 8 });
    expect(withRuling(ruled, { ...added, counts: false })).toMatchObject({ rulings: [], totalKicks: 53 });
  });

  it('can be taken back', () => {
    expect(withRuling(withRuling(test, { ...first, counts: false }), first)).toMatchObject(test);
  });

  it('moves a typed count by one kick, and does not throw it away', () => {
    expect(withRuling(withCounts(test, [25, 18, 15]), { ...first, counts: false }).sets[0].kicks).toBe(24);
  });
});

it('measures a moved test by the new athlete’s body', () => {
  const test = builtKickTest({ hrSamples: fallingPulse(185, 160) });
  const body = { ...TESTED_BODY, birthYear: 2014, heightCm: 140, weightKg: 35 };
  const moved = withSubject(test, {
    athleteId: 'a1',
    body,
    physiology: { ...test.physiology, weightKg: 35 },
  });
  expect(moved).toMatchObject({ athleteId: 'a1', body, totalKicks: 53, vo2Est: null, kcal: test.kcal / 2 });
  expect(moved.sets[0]).toMatchObject({ avgVelocityMs: 6.4, impactHeightCm: 88, avgPowerW: 448 });
  expect(moved.kicks[0]).toMatchObject({ velocityMs: 6.4, heightCm: 88, powerW: 448 });
});

describe('a replay', () => {
  function filmed(height) {
    const script = [{ stand: COUNTDOWN_MS }, { kicks: 8, overMs: 10_000, height }, { stand: 1000 }];
    const kicker = createKicker({ script });
    const recorder = createRecorder(protocolOf('fskt-10'), kicker.body, 0);
    kicker.frames().forEach(recorder.addFrame);
    const { kicks } = recorder.finish();
    expect(kicks.length).toBeGreaterThan(3);
    return kicks;
  }

  it.each([0.65, 1.2])('shows a foot that rises to %d of hip height, over a standing one', (height) => {
    for (const { replay } of filmed(height)) {
      const figureAt = unpackReplay(replay);
      expect(Math.abs(figureAt(0).foot[1] - height)).toBeLessThan(0.15);
      expect(figureAt(REPLAY_SPAN.from).foot[1]).toBeLessThan(height / 2);
      expect(figureAt(0).otherFoot[1]).toBeLessThan(0.2);
      expect(figureAt(0).head[1]).toBeGreaterThan(1.3);
    }
  });

  it('is refused when it is cut short or garbled', () => {
    const [{ replay }] = filmed(1.2);
    expect([replay.slice(1), `${replay}A`, `!${replay.slice(1)}`, ''].map(unpackReplay)).toEqual(
      Array(4).fill(null),
    );
  });

  it('leaves a saved test of 200 kicks under 30 KB', () => {
    const [{ replay }] = filmed(1.2);
    const figures = { replay, leg: 'right', velocityMs: 10.25, heightCm: 110.5, powerW: 1432.5 };
    const kicks = evenKicks([70, 66, 64], () => figures);
    const hrSamples = fallingPulse(185, 160).map(({ t, bpm }) => ({ t: t + ((t / 1000) % 3) * 40, bpm }));
    expect(JSON.stringify(packTest(builtKickTest({ kicks, hrSamples }))).length).toBeLessThan(30_000);
  });
});
