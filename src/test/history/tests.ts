import { buildKickTest, type Subject } from '../../features/kick-test/domain/buildKickTest';
import { packReplay } from '../../features/kick-test/domain/replay';
import { isDuring, setsOf, testMs } from '../../features/kick-test/domain/timetable';
import { datedAt } from '../../shared/domain/day';
import { LEGS, type Kick, type KickTest } from '../../shared/domain/kickTest.types';
import { roundTo } from '../../shared/domain/numbers';
import { MAIN_PROTOCOL as protocol } from '../../shared/domain/protocol';
import { createKicker } from '../kicker';
import { createRandom } from '../kicker/random';
import { pulseTrace } from './pulse';

/** A left and a right kick to this share of hip height, which every sample kick of that kind replays. */
function replaysAt(height: number): (string | undefined)[] {
  const kicker = createKicker({
    script: [{ stand: 500 }, { kicks: 2, overMs: 1600, height }, { stand: 500 }],
  });
  const poses = kicker.frames().flatMap(({ t, points }) => (points ? { t, points } : []));
  return kicker.kicks.map(({ t }) => packReplay(poses, t) ?? undefined);
}

const REPLAYS = { counted: replaysAt(1.15), tooLow: replaysAt(0.72) };

/** The nth test. `form` runs from 0 for a subject's first test to 1 for the last. */
export function sampleTest(n: number, startedAt: number, form: number, subject: Subject): KickTest {
  const random = createRandom(-n - 2);
  const { heightCm, weightKg } = subject.body;
  const opening = 50 + heightCm / 12 + 9 * form + random.within(2);
  const fade = 0.1 - 0.04 * form + random.within(0.015);

  const kicks = setsOf(protocol).flatMap(({ set, start }) => {
    const count = Math.round(opening * (1 - fade * set));
    return Array.from({ length: count }, (_, index): Kick => {
      const through = (index + 0.5) / count;
      const leg = LEGS[index % 2];
      const tooLow = random.chance(0.02 * set);
      const speed = 8 + form - 0.4 * set - 0.6 * through - (leg === 'left' ? 0.3 : 0) + random.normal(0.3);
      return {
        t: Math.round(start + protocol.setMs * through ** 1.05),
        leg,
        tooLow,
        velocityMs: roundTo(speed, 2),
        heightCm: roundTo(heightCm * (tooLow ? 0.4 : 0.63 - 0.015 * set) + random.normal(3), 1),
        powerW: Math.round(0.29 * weightKg * speed ** 2),
        doubt: null,
        replay: REPLAYS[tooLow ? 'tooLow' : 'counted'][index % 2],
      };
    });
  });

  const effortAt = (t: number) =>
    setsOf(protocol).some((set) => isDuring(t, set)) ? 0.98 : 0.6 - 0.15 * form;
  return buildKickTest({
    id: `sample-test-${n}`,
    ...datedAt(startedAt),
    ...subject,
    protocol,
    source: 'camera',
    poseModel: 'full',
    kicks,
    quality: setsOf(protocol).map(() => ({ trackedPct: 99, longestHoleMs: 100, fps: 30 })),
    hrSamples: pulseTrace(random, subject.physiology, testMs(protocol), effortAt),
  });
}
