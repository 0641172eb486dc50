/** `npm run test:fuzz -- [CASES [FIRST_SEED]]`: damaged files through each reader, with no crash, hang or partial write. */
import assert from 'node:assert/strict';
import { Worker } from 'node:worker_threads';

import { createRandom } from '../kicker/random';
import { mutate } from './mutate';
import { READERS } from './readers';

const [cases = 500, firstSeed = 1] = process.argv.slice(2).map(Number);
const MOST_MB = 512;

// On a thread of its own, since a reader that hangs would hold up any timer on this one.
const watchdog = new Worker(
  `let timer;
  require('node:worker_threads').parentPort.on('message', (name) => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      require('node:fs').writeSync(2, name + ' hangs\\n');
      process.kill(process.pid, 'SIGKILL');
    }, 20_000);
  });`,
  { eval: true, execArgv: [] },
);

async function main() {
  let failed = 0;
  for (const [name, { files, read }] of Object.entries(READERS)) {
    for (const file of files) assert(await read(file((bytes) => bytes)), `${name} refuses a sound file`);
    let taken = 0;
    for (let seed = firstSeed; seed < firstSeed + cases; seed++) {
      const random = createRandom(seed);
      const bytes = files[seed % files.length]((original) =>
        mutate(original, (limit) => Math.floor(random.between(0, limit))),
      );
      watchdog.postMessage(`${name}, seed ${seed},`);
      try {
        taken += Number(await read(bytes));
      } catch (error) {
        failed++;
        console.error(`${name}, seed ${seed}:`, error);
      }
    }
    console.log(`${name}: ${taken} of ${cases} damaged files read, the rest refused`);
  }
  const peakMb = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(`Peak memory: ${peakMb} MB of ${MOST_MB}`);
  console.log(`${Object.keys(READERS).length * cases - failed} passed, ${failed} failed`);
  if (failed || peakMb > MOST_MB) process.exitCode = 1;
}

main().finally(() => watchdog.terminate());
