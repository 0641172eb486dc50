import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createKicker } from '@/test/kicker';
import { kicksIn } from '@/test/kicker/kicksIn';

import { readOptions } from './options';
import { kicksAsTable } from './print';
import { readTrace } from './trace';

const dir = mkdtempSync(join(tmpdir(), 'kicks-'));
afterAll(() => rmSync(dir, { recursive: true }));

function fileOf(name, content) {
  writeFileSync(join(dir, name), typeof content === 'string' ? content : JSON.stringify(content));
  return join(dir, name);
}

const kicker = createKicker({
  script: [
    { kicks: 4, overMs: 3200 },
    { kicks: 1, overMs: 800, height: 0.68 },
  ],
});
const frames = kicker.frames().map(({ t, points }) => ({
  t,
  points: Array.from({ length: 33 }, (_, i) => [...points.subarray(4 * i, 4 * i + 4)]),
}));
const trace = fileOf('set.pose.json', { width: 640, height: 480, frames });
const BODY = ['--height-cm', '175', '--weight-kg', '68'];

const run = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/kicks.ts', ...args], { encoding: 'utf8' });

test('--json lists the counted kicks and leaves the low attempt out', () => {
  const { kicks } = JSON.parse(run(trace, ...BODY, '--json').stdout);
  expect(kicks.map((kick) => kick.leg)).toEqual(['left', 'right', 'left', 'right']);
  expect(Object.keys(kicks[0])).toEqual(['t', 'leg', 'velocityMs', 'heightCm', 'powerW']);
  expect(Math.abs(kicks[0].t - kicker.kicks[0].t)).toBeLessThan(50);
});

test('a fault goes to stderr with a failing status', () => {
  expect(run(trace, '--height-cm', '175')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('--weight-kg is missing'),
  });
});

test('the table shows the low attempt and the totals', () => {
  const table = kicksAsTable(kicksIn(readTrace(trace), kicker.body));
  expect(table).toMatch(/left .* too low\n/);
  expect(table).toContain('Kicks: 4 (left 2, right 2). Too low: 1.');
});

test('a decimal comma reads like a point', () => {
  expect(readOptions([trace, ...BODY, '--leg-cm', '92,5']).body.legLengthCm).toBe(92.5);
});

test("the camera's tilt and field of view are optional", () => {
  const { lens } = readOptions([trace, ...BODY, '--pitch-deg=14', '--roll-deg=-3']);
  expect(lens).toEqual({ pitchDeg: 14, rollDeg: -3, fovDeg: null });
});

test.each([
  [[trace, ...BODY, '--pitch-deg=14'], 'both --pitch-deg and --roll-deg'],
  [[trace, ...BODY, '--fov-deg=1.2'], '--fov-deg must be a number from 30 to 125'],
  [[trace, '--height-cm', '1.75', '--weight-kg', '68'], '--height-cm must be a number from 80 to 240'],
  [[trace, '--height-cm', '120', '--weight-kg', '30', '--leg-cm', '125'], 'less than --height-cm'],
  [[join(dir, 'absent.mp4'), ...BODY], 'There is no file'],
  [BODY, 'Give one file'],
])('refuses bad options (%#)', (args, message) => {
  expect(() => readOptions(args)).toThrow(message);
});

test.each([
  ['{"width":', 'JSON'],
  [{ width: 640, height: 480, frames: [{ t: 0, points: [[1, 2, 3, 1]] }] }, 'frames.0.points'],
  [{ width: 640, height: 480, frames: [frames[1], frames[0]] }, 'frame 1 is earlier'],
])('refuses a bad trace (%#)', (content, message) => {
  expect(() => readTrace(fileOf('bad.pose.json', content))).toThrow(message);
});
