import * as fc from 'fast-check';

import { formatFor, i18n, showLanguage } from '@/i18n';
import { datedAt, DAY_MS } from '@/shared/domain/day';
import { LANGUAGES } from '@/shared/domain/person.types';
import { MAIN_PROTOCOL, PROTOCOL_IDS, protocolOf } from '@/shared/domain/protocol';
import { builtKickTest, evenKicks, fallingPulse, TESTED_BODY } from '@/test/builtKickTest';

import { buildHandTest } from '../domain/buildKickTest';
import { canBeBaseline } from '../domain/comparison';
import { describeResult } from './describeResult';
import { progressReport } from './progressReport';

const good = { trackedPct: 100, longestHoleMs: 33, fps: 30 };
const poor = { trackedPct: 70, longestHoleMs: 9000, fps: 30 };

let made = 0;
/** Each is a day later than the one made before it. */
const ofCounts = (counts, { change = undefined, protocol = MAIN_PROTOCOL, ...given } = {}) =>
  builtKickTest({
    id: `test-${++made}`,
    ...datedAt(Date.UTC(2026, 0, 1, 12) + (made % 300) * DAY_MS),
    kicks: evenKicks(counts, change, protocol),
    protocol,
    ...given,
  });
const fileOf = (tests = [], baseline = tests.find(canBeBaseline) ?? null) => ({ tests, baseline });

function wording(language = 'en') {
  showLanguage(language);
  return { t: i18n.t, format: formatFor(language) };
}
const blocksOf = (id, test, file = fileOf()) =>
  describeResult(test, file, wording()).sections.find((section) => section.id === id)?.blocks ?? [];
const verdict = (...given) => blocksOf('verdict', ...given)[0];
const printed = (report) =>
  JSON.stringify(report, (_, value) =>
    typeof value === 'function' ? value(300) : typeof value === 'number' ? String(value) : value,
  );
/** The findings, then the next step. */
const remarks = (...given) =>
  [...blocksOf('remarks', ...given), blocksOf('verdict', ...given)[1]]
    .flatMap((block) => block.remarks.map(({ text }) => text))
    .join(' ');
const stat = (test, name) => blocksOf('figures', test)[0].stats.find(({ label }) => label === name);
const withheld = (test) => blocksOf('figures', test).flatMap(({ text }) => text ?? []);
const comparisonRow = (name, ...given) =>
  blocksOf('comparison', ...given)[0].rows.find(([first]) => first === name);

describe('the verdict', () => {
  it.each([
    [[70, 66, 63], 'Holding steady', 'No clear change against the baseline (200)'],
    [[73, 69, 67], 'Personal best', 'No clear change against the baseline (200)'],
    [[74, 69, 67], 'Personal best', '+5.0% against the baseline (200)'],
    [[66, 63, 61], 'Below the baseline', '−5.0% against the baseline (200)'],
  ])('on %j is %s: %s', (counts, title, line) => {
    const file = fileOf([ofCounts([70, 66, 64])]);
    expect(verdict(ofCounts(counts), file)).toMatchObject({ title, lines: [line] });
  });

  it('never prints 5.0% for a change that is under it', () => {
    const file = fileOf([ofCounts([41, 40, 40])]);
    expect(printed(describeResult(ofCounts([43, 42, 42]), file, wording()))).not.toContain('5.0%');
  });

  it('calls one kick no change, however short the test', () => {
    const protocol = protocolOf('fskt-10');
    const file = fileOf([ofCounts([18], { protocol })]);
    expect(verdict(ofCounts([17], { protocol }), file).title).toBe('Holding steady');
    expect(verdict(ofCounts([16], { protocol }), file).title).toBe('Below the baseline');
  });

  it('holds no test against a later one, even when that is the baseline', () => {
    const [january, february] = [ofCounts([20, 18, 15]), ofCounts([22, 20, 19])];
    const file = fileOf([january, february], february);
    expect(verdict(january, file)).toMatchObject({
      title: 'The mark to beat',
      lines: [expect.stringContaining('later')],
    });
    expect(printed(describeResult(january, file, wording()))).not.toMatch(/light days|−13|Comparison/);
    expect(verdict(february, file).lines).toEqual([
      '+15.1% against the previous test (53)',
      'This test is the baseline.',
    ]);
  });

  it('does not cheer an old gain over a fresh fall, nor prescribe rest to one who is coming back', () => {
    const [first, peak, fall, low, rising] = [50, 70, 60, 40, 45].map((count) =>
      ofCounts([count, count, count]),
    );
    const file = fileOf([first, peak, fall, low, rising]);
    expect([fall, rising].map((test) => verdict(test, file).title)).toEqual([
      'Below the previous test',
      'Below the baseline',
    ]);
    expect([fall, rising].map((test) => remarks(test, file).includes('tiredness'))).toEqual([true, false]);
  });

  it('says when a personal best has been beaten since', () => {
    const tests = [50, 60, 70].map((count) => ofCounts([count, count, count]));
    expect(tests.map((test) => verdict(test, fileOf(tests)).title)).toEqual([
      'The mark to beat',
      'Personal best at the time',
      'Personal best',
    ]);
  });

  it.each([
    ['No kicks counted', [0, 0, 0], {}],
    ['Incomplete test', [60, 55, 0], {}],
    ['Poor tracking', [70, 20, 64], { quality: [good, poor, good] }],
  ])('%s sets no mark, and the next test is not held against it', (title, counts, given) => {
    const first = ofCounts(counts, given);
    const second = ofCounts([50, 50, 50]);
    const file = fileOf([first, second]);
    expect(verdict(first, file).title).toBe(title);
    expect(verdict(first, file).lines.at(-1)).toMatch(
      /cannot be the baseline, and does not move your next test/,
    );
    expect(remarks(first, file)).not.toMatch(/best set|three weeks/);
    expect(verdict(second, file)).toMatchObject({
      title: 'The mark to beat',
      lines: ['This test is the baseline.'],
    });
  });

  it('names the set in which the camera slowed, and gives no fatigue index', () => {
    const test = ofCounts([91, 91, 47], {
      quality: [good, good, { ...good, trackedPct: 96, fps: 7, slowestFps: 7 }],
    });
    expect(verdict(test).lines[0]).toMatch(/^Set 3: the camera slowed to 7 frames a second/);
    expect(withheld(test)[0]).toBe('Fatigue index, Asymmetry: no data. Tracking was too poor.');
  });
});

describe('comparison', () => {
  const faster = (velocityMs) => ({ change: () => ({ velocityMs }) });
  const changes = (...given) => blocksOf('figures', ...given)[0].stats.filter(({ color }) => color);

  it('has a column for the previous test only when that is another one', () => {
    const [first, second, third] = [60, 50, 55].map((count) => ofCounts([count, count, count]));
    const head = (test) => blocksOf('comparison', test, fileOf([first, second, third]))[0]?.head;
    expect([first, second, third].map(head)).toEqual([
      undefined,
      ['', 'This test', 'Baseline'],
      ['', 'This test', 'Baseline', 'Previous'],
    ]);
  });

  it('calls a change in speed only beyond what the camera resolves', () => {
    const file = fileOf([ofCounts([60, 60, 60])]);
    expect(changes(ofCounts([60, 60, 60], faster(8.2)), file)).toEqual([]);
    expect(changes(ofCounts([60, 60, 60], faster(10)), file)).toMatchObject([
      { label: 'Velocity', note: expect.stringContaining('+25.0% against the baseline') },
    ]);
  });

  it('compares the counts of another counter version, and not its speed', () => {
    const file = fileOf([{ ...ofCounts([50, 50, 50]), counterVersion: 0 }]);
    const test = ofCounts([60, 60, 60], faster(10));
    expect(changes(test, file)).toEqual([]);
    expect(comparisonRow('Velocity (m/s)', test, file).slice(1)).toEqual([
      '10.0',
      expect.not.stringMatching(/\d/),
    ]);
    expect([file.tests[0], test].map((some) => /earlier version/.test(withheld(some)[0]))).toEqual([
      true,
      false,
    ]);
    expect(comparisonRow('Total kicks', test, file).slice(1)).toEqual(['180', '150']);
    const speeds = progressReport(fileOf([...file.tests, test]), wording()).sections.find(
      ({ title }) => title === 'Velocity (m/s)',
    );
    expect(speeds.blocks).toMatchObject([
      { label: expect.stringMatching(/: 10.0$/) },
      { text: expect.stringContaining('another version') },
    ]);
  });

  it('never crosses protocols', () => {
    const file = fileOf([ofCounts([60, 60, 60])]);
    expect(blocksOf('comparison', ofCounts([20], { protocol: protocolOf('fskt-10') }), file)).toEqual([]);
  });

  it('marks a count by hand wherever it shows', () => {
    const byHand = buildHandTest(ofCounts([]), [70, 70, 70]);
    const test = ofCounts([60, 60, 60]);
    const file = fileOf([byHand, test]);
    expect(verdict(byHand, file).tags).toEqual(['Counted by hand']);
    expect(verdict(test, file).lines[0]).toContain('Counted by hand');
    expect(comparisonRow('Source', test, file)).toEqual(['Source', 'Camera', 'Counted by hand']);
    expect(progressReport(file, wording()).sections[0].blocks[0].stats[0]).toMatchObject({
      value: '210',
      note: expect.stringContaining('Counted by hand'),
    });
  });
});

describe('the coach', () => {
  it.each([
    [evenKicks([70, 68, 66]), /held your pace.*keep to your plan/],
    [evenKicks([72, 60, 54]), /lost 25.0%.*6 × 20 seconds/],
    [evenKicks([50, 56, 62]), /more to give.*all out/],
    [evenKicks([60, 60, 60], ({ leg }) => ({ velocityMs: leg === 'right' ? 6.8 : 8 })), /^(?!.*right leg)/],
    [
      evenKicks([60, 60, 60], ({ t }) => ({ tooLow: t % 75_000 > 36_000 })),
      /36 attempts were too low.*last 15 seconds were 60.0% slower.*hip height/,
    ],
    [
      evenKicks([60, 60, 60], (_, set) => (set ? {} : { leg: 'left' })),
      /right leg did less.*33.3%.*with the right leg/,
    ],
    [
      evenKicks([8, 7, 7], () => ({ tooLow: true })),
      /22 attempts were too low.*Next: practise on a pad held at hip height/,
    ],
    [[], /No kicks were counted.*check the camera/],
  ])('speaks to what happened, case %#', (kicks, expected) => {
    expect(remarks(builtKickTest({ kicks }))).toMatch(expected);
  });

  it('blames tiredness for a fall only when low kicks do not explain it', () => {
    const file = fileOf([ofCounts([60, 60, 60])]);
    const low = (share) => ({ change: ({ t }) => ({ tooLow: t % 75_000 < 45_000 * share }) });
    expect(remarks(ofCounts([55, 55, 55]), file)).toContain('tiredness');
    expect(remarks(ofCounts([60, 60, 60], low(0.07)), file)).toMatch(/12 attempts were too low.*hip height/);
    expect(remarks(ofCounts([60, 60, 60], low(0.6)), file)).toMatch(/Next: practise on a pad/);
  });

  it('sets a child no conditioning, and does not talk of rounds or pulse', () => {
    const child = { body: { ...TESTED_BODY, birthYear: 2017 }, hrSamples: fallingPulse(190, 188) };
    const file = fileOf([ofCounts([60, 60, 60], child)]);
    for (const counts of [
      [72, 60, 54],
      [50, 56, 62],
      [40, 40, 40],
      [60, 60, 60],
    ]) {
      expect(remarks(ofCounts(counts, child), file)).not.toMatch(/×|round|all out|pulse|runs|plan|%/);
    }
    expect(remarks(ofCounts([72, 60, 54], child))).toMatch(/normal at your age.*kicking games/);
  });
});

describe('figures', () => {
  it('gives one line for all that is withheld for one cause', () => {
    const frontal = ofCounts([20, 20, 20], {
      change: () => ({ velocityMs: null, powerW: null, doubt: 'badAngle' }),
    });
    expect(withheld(frontal)).toEqual([
      expect.stringMatching(/^Velocity, Power: no data.*side-on/),
      'Heart-rate recovery, Estimated VO₂, Calories: no data. Needs a strap or a watch.',
    ]);
    expect(stat(frontal, 'Impact height').value).toBe('110');
    const dropped = builtKickTest({ hrSamples: fallingPulse(180, 160).slice(0, 100) });
    expect(withheld(dropped)).toEqual([expect.stringContaining('No pulse at the end')]);
  });

  it('labels power an estimate, with watts a kilogram', () => {
    expect(stat(builtKickTest(), 'Power')).toMatchObject({ value: '1,400', note: 'Estimate · 20.0 W/kg' });
  });

  it('reads the same whichever leg the camera made faster', () => {
    const reportWith = (fast) => {
      const kicks = evenKicks([20, 20, 20], ({ leg }) =>
        leg === fast ? { velocityMs: 11, powerW: 2200 } : {},
      );
      return printed(describeResult(builtKickTest({ kicks }), fileOf(), wording()));
    };
    expect(reportWith('left')).toBe(reportWith('right'));
  });
});

describe('the short tests', () => {
  const band = (id, counts, body = {}) =>
    verdict(ofCounts(counts, { protocol: protocolOf(id), body: { ...TESTED_BODY, ...body } })).tags.join();
  const woman = { sex: 'female' };

  it('bands FSKT-10 at the published edges', () => {
    const levels = ['Excellent', 'Good', 'Good', 'Regular', 'Regular', 'Poor', 'Very poor'].map(
      (name) => `Level: ${name}`,
    );
    expect([24, 23, 22, 21, 18, 17, 16].map((kicks) => band('fskt-10', [kicks]))).toEqual(levels);
    expect([22, 21, 21, 20, 17, 16, 15].map((kicks) => band('fskt-10', [kicks], woman))).toEqual(levels);
  });

  it('gives FSKT-mult its decrement, and a band only where a table applies', () => {
    const counts = [22, 21, 19, 18, 17];
    const test = ofCounts(counts, { protocol: protocolOf('fskt-mult'), hrSamples: fallingPulse(180, 150) });
    expect(stat(test, 'Decrement').value).toBe('11.8%');
    expect(printed(describeResult(test, fileOf(), wording()))).not.toMatch(/Fatigue index|recovery|VO₂/);
    expect([{}, woman, { birthYear: 2011 }].map((body) => band('fskt-mult', counts, body))).toEqual([
      'Level: Good',
      '',
      '',
    ]);
  });
});

it('prints no NaN, key or open placeholder, whatever the test and the language', () => {
  const counts = fc.array(fc.oneof(fc.constant(0), fc.nat(110), fc.nat(60)), { minLength: 5, maxLength: 5 });
  const given = fc.record({
    protocol: fc.constantFrom(...PROTOCOL_IDS.map(protocolOf)),
    change: fc
      .constantFrom(
        {},
        { tooLow: true },
        { leg: 'left' },
        { velocityMs: null, heightCm: null, powerW: null, doubt: 'lostFoot' },
      )
      .map((changed) => () => changed),
    hrSamples: fc.constantFrom([], fallingPulse(180, 150), fallingPulse(170, 175), [{ t: 0, bpm: 0 }]),
    body: fc.constantFrom(TESTED_BODY, { ...TESTED_BODY, birthYear: 2017 }),
  });
  fc.assert(
    fc.property(
      counts,
      counts,
      given,
      fc.boolean(),
      fc.constantFrom(...LANGUAGES),
      (before, now, how, byHand, language) => {
        const { protocol } = how;
        const earlier = ofCounts(before.slice(0, protocol.sets), { protocol });
        const filmed = ofCounts(now.slice(0, protocol.sets), how);
        const test = byHand ? buildHandTest(filmed, now.slice(0, protocol.sets)) : filmed;
        const [file, words] = [fileOf([earlier, test]), wording(language)];
        expect(printed([describeResult(test, file, words), progressReport(file, words)])).not.toMatch(
          /NaN|Infinity|undefined|kickTest\.|{{/,
        );
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});
