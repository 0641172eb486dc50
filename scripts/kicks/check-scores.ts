import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { RECORDED, setbacks } from './scores';

const [dir = ''] = process.argv.slice(2);
const scorer = join(dir, 'score.mjs');

function faultsOf([cases, recorded]: [string, Record<string, number>]): string[] {
  const command = [scorer, join(dir, cases), '--', 'npm', 'run', '-s', 'kicks', '--'];
  const { stdout, status } = spawnSync(process.execPath, command, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.stdout.write(stdout);
  const faults = [...(status === 0 ? [] : ['a target is missed']), ...setbacks(stdout, recorded)];
  return faults.map((fault) => `${cases}: ${fault}`);
}

const faults = existsSync(scorer)
  ? Object.entries(RECORDED).flatMap(faultsOf)
  : ['Usage: tsx scripts/kicks/check-scores.ts DIR, where DIR holds score.mjs, sets/ and clips/.'];
for (const fault of faults) console.error(fault);
process.exitCode = faults.length ? 1 : 0;
