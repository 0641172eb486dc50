import * as fc from 'fast-check';

import { formatFor, i18n, showLanguage } from '@/i18n';
import { LANGUAGES } from '@/shared/domain/person.types';
import { builtKickTest, evenKicks, fallingPulse } from '@/test/builtKickTest';

import { describeResult } from './describeResult';

const NONE = { baseline: null, previous: null };
const poor = { trackedPct: 70, longestHoleMs: 9000, fps: 30 };
const ofCounts = (counts, given = {}) =>
  builtKickTest({ id: counts.join(), kicks: evenKicks(counts), ...given });

function described(test, references = NONE, language = 'en') {
  showLanguage(language);
  return describeResult(test, references, { t: i18n.t, format: formatFor(language) });
}
const blocksOf = (report, id) => report.sections.find((section) => section.id === id)?.blocks;
const remarks = (...given) =>
  blocksOf(described(...given), 'remarks')[0]
    .remarks.map(({ text }) => text)
    .join(' ');
const stat = (test, name) =>
  blocksOf(described(test), 'headline')
    .at(-1)
    .stats.find(({ label }) => label === name);

describe('comparison', () => {
  const baseline = ofCounts([70, 66, 64]);

  it.each([
    [[73, 69, 67], 'No clear change from your baseline'],
    [[74, 69, 67], 'up 5% on your baseline'],
    [[66, 63, 61], 'down 5% on your baseline'],
  ])('%j: %s', (counts, sentence) => {
    expect(remarks(ofCounts(counts), { baseline, previous: baseline })).toContain(sentence);
  });

  it('has a column for the previous test only when that is another one', () => {
    const head = (previous) =>
      blocksOf(described(ofCounts([60, 60, 60]), { baseline, previous }), 'comparison')[0].head;
    expect(head(baseline)).toEqual(['', 'This test', 'Baseline']);
    expect(head(ofCounts([50, 50, 50]))).toEqual(['', 'This test', 'Baseline', 'Previous']);
  });

  it('never compares the baseline with itself', () => {
    expect(blocksOf(described(baseline, { baseline, previous: null }), 'comparison')).toBeUndefined();
  });

  it('passes no verdict on a flagged test', () => {
    const text = remarks(ofCounts([70, 20, 64], { quality: [poor, poor, poor] }), {
      baseline,
      previous: null,
    });
    expect(text).toContain('out of sight');
    expect(text).not.toMatch(/baseline|best set/);
  });
});

it.each([
  [evenKicks([70, 68, 66]), /held your pace.*keep to your plan/],
  [evenKicks([72, 60, 54]), /lost 25%.*6 × 20 seconds/],
  [evenKicks([50, 56, 62]), /more to give.*all out/],
  [evenKicks([60, 60, 60], ({ leg }) => ({ velocityMs: leg === 'right' ? 6.8 : 8 })), /^(?!.*right leg)/],
  [
    evenKicks([60, 60, 60], ({ t }) => ({ tooLow: t % 75_000 > 36_000 })),
    /36 attempts were too low.*last 15 seconds were 60% slower.*hip height/,
  ],
  [
    evenKicks([60, 60, 60], (_, set) => (set ? {} : { leg: 'left' })),
    /right leg did less.*33%.*with the right leg/,
  ],
  [[], /No kicks were counted/],
])('speaks as a coach would, case %#', (kicks, expected) => {
  expect(remarks(builtKickTest({ kicks }))).toMatch(expected);
});

it('says why a figure is withheld', () => {
  const frontal = builtKickTest({
    kicks: evenKicks([20, 20, 20], () => ({ velocityMs: null, powerW: null, doubt: 'badAngle' })),
  });
  expect(stat(frontal, 'Velocity')).toMatchObject({ value: null, note: expect.stringContaining('side-on') });
  expect(stat(frontal, 'Impact height').value).toBe('110');
  expect(stat(frontal, 'Calories')).toMatchObject({ value: null, note: 'Needs a strap or a watch.' });
  const dropped = builtKickTest({ hrSamples: fallingPulse(180, 160).slice(0, 100) });
  expect(stat(dropped, 'Estimated VO₂').note).toContain('No pulse at the end');
});

it('labels power an estimate, with watts a kilogram', () => {
  expect(stat(builtKickTest(), 'Power')).toMatchObject({ value: '1,400', note: 'Estimate · 20.0 W/kg' });
});

it('prints no NaN, key or open placeholder, whatever the test and the language', () => {
  const counts = fc.array(fc.oneof(fc.constant(0), fc.nat(110)), { minLength: 3, maxLength: 3 });
  const change = fc.constantFrom(
    {},
    { tooLow: true },
    { leg: 'left' },
    { velocityMs: null, heightCm: null, powerW: null, doubt: 'lostFoot' },
  );
  const pulse = fc.constantFrom([], fallingPulse(180, 150), fallingPulse(170, 175), [{ t: 0, bpm: 0 }]);
  fc.assert(
    fc.property(
      counts,
      counts,
      change,
      pulse,
      fc.constantFrom(...LANGUAGES),
      (now, before, changed, hrSamples, language) => {
        const test = builtKickTest({ kicks: evenKicks(now, () => changed), hrSamples });
        const report = described(test, { baseline: ofCounts(before), previous: null }, language);
        const printed = JSON.stringify(report, (_, value) =>
          typeof value === 'function' ? value(300) : typeof value === 'number' ? String(value) : value,
        );
        expect(printed).not.toMatch(/NaN|Infinity|undefined|kickTest\.|{{/);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
