import { createRandom } from '@/test/kicker/random';

import { measureMorningPulse } from './morningPulse';

/** A minute of breathing-paced beats. */
const breathing = (meanMs, swingMs) =>
  Array.from(
    { length: Math.round(60_000 / meanMs) },
    (_, beat) => meanMs + swingMs * Math.sin((beat * 2 * Math.PI) / 5.3),
  );

const trueRmssd = (beats) =>
  Math.sqrt(beats.slice(1).reduce((total, rr, i) => total + (rr - beats[i]) ** 2, 0) / (beats.length - 1));

/** As a strap sends them: once a second, with the beats since the last packet. */
function packetsOf(beats, bpm = 60) {
  const packets = Array.from({ length: 62 }, (_, second) => ({ t: second * 1000, bpm, rrMs: [] }));
  let t = 0;
  for (const rr of beats) packets[Math.min(61, Math.ceil((t += rr) / 1000))].rrMs.push(rr);
  return packets;
}

const calm = breathing(1000, 50);
const expectNear = (result, beats) =>
  expect(Math.abs(result.hrvMs / trueRmssd(beats) - 1)).toBeLessThan(0.05);

it('measures resting heart rate and RMSSD', () => {
  expect(measureMorningPulse(packetsOf(calm))).toEqual({
    outcome: 'done',
    restingHr: 60,
    hrvMs: Math.round(trueRmssd(calm)),
  });
});

it("keeps the wide swings of a trained athlete's slow heart", () => {
  const slow = breathing(1450, 260);
  expect(measureMorningPulse(packetsOf(slow, 41)).hrvMs).toBe(Math.round(trueRmssd(slow)));
});

it.each([3, 4, 6, 9])(
  'keeps wide swings that come every %i beats, unevenly as a real heart’s do',
  (period) => {
    const { normal } = createRandom(period);
    const beats = Array.from(
      { length: 46 },
      (_, beat) => 1300 + 150 * Math.sin((beat * 2 * Math.PI) / period) + normal(30),
    );
    expectNear(measureMorningPulse(packetsOf(beats, 46)), beats);
  },
);

it.each([0.08, 0.15])('gives no HRV for beats with %f of random error', (error) => {
  const outcomes = Array.from({ length: 50 }, (_, seed) => {
    const { normal } = createRandom(seed);
    return measureMorningPulse(packetsOf(calm.map((rr) => rr * (1 + normal(error))))).outcome;
  });
  expect(outcomes.filter((outcome) => outcome === 'noisy').length).toBeGreaterThanOrEqual(48);
});

it('rejects a missed, a doubled and a premature beat', () => {
  const beats = [...calm];
  beats.splice(45, 2, 740, 1260);
  beats.splice(30, 1, 420, 580);
  beats.splice(10, 2, calm[10] + calm[11]);
  expect(trueRmssd(beats)).toBeGreaterThan(4 * trueRmssd(calm));
  expectNear(measureMorningPulse(packetsOf(beats)), calm);
});

it('is not moved by repeated packets or a short dropout', () => {
  expectNear(
    measureMorningPulse(packetsOf(calm).flatMap((packet) => [packet, { ...packet, t: packet.t + 3 }])),
    calm,
  );
  expectNear(measureMorningPulse(packetsOf(calm).filter(({ t }) => t < 20_000 || t > 27_000)), calm);
});

it('withholds what it cannot trust, and says why', () => {
  const noisy = calm.flatMap((rr, beat) => (beat % 5 ? [rr] : [rr * 0.4, rr * 0.6]));
  expect(measureMorningPulse(packetsOf(noisy))).toEqual({ outcome: 'noisy', restingHr: 60, hrvMs: null });
  expect(measureMorningPulse(packetsOf([]))).toEqual({ outcome: 'noBeats', restingHr: 60, hrvMs: null });
  expect(measureMorningPulse(packetsOf(calm).slice(0, 30))).toEqual({ outcome: 'tooShort' });
  expect(measureMorningPulse([])).toEqual({ outcome: 'tooShort' });
});
