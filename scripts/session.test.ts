import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { steadyHeartRate } from '@/test/records';
import { track } from '@/test/track';
import { fitFile } from '@/test/watchFiles';

const folder = mkdtempSync(join(tmpdir(), 'session-'));
afterAll(() => rmSync(folder, { recursive: true }));

function session(content, sex = 'female') {
  const isBytes = ArrayBuffer.isView(content);
  const file = join(folder, isBytes ? 'run.fit' : 'recording.json');
  writeFileSync(file, isBytes ? content : JSON.stringify(content));
  const options = ['--sex', sex, '--hr-rest', '60', '--hr-max', '190', '--json'];
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/session.ts', file, ...options], {
    encoding: 'utf8',
  });
}

it('replays a recording', () => {
  const { stdout } = session({ route: track(600, (s) => [3 * s]), hr: steadyHeartRate(150, 600) });
  expect(JSON.parse(stdout)).toEqual({ distanceM: 1800, zoneSec: [0, 600, 0, 0, 0], trimp: 18.92 });
});

it('reads a watch file with the app’s importer, and names a damaged one', () => {
  const file = fitFile({
    startedAt: Date.UTC(2026, 2, 9),
    points: steadyHeartRate(150, 601),
    distanceM: 2000,
  });
  expect(JSON.parse(session(file).stdout)).toMatchObject({
    type: 'run_treadmill',
    start: '2026-03-09T00:00:00Z',
    seconds: 600,
    distanceM: 2000,
    meanBpm: 150,
    trimp: 18.92,
  });
  expect(session(file.slice(0, 900))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('run.fit: damaged'),
  });
});

it('names what is wrong with its input', () => {
  expect(session({ hr: [{ t: 0, bpm: 'high' }] })).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('hr.0.bpm'),
  });
  expect(session({ hr: [] }, 'x').stderr).toContain('--sex must be male or female');
});
