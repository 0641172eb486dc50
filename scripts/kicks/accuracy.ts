import { parseArgs } from 'node:util';

import { caseOf, seedsFor } from './cases/cases';
import { errorsOf, summaryOf } from './cases/errors';
import { exactFrames, trackedFrames } from './cases/frames';

const USAGE = `Usage: npx tsx scripts/kicks/accuracy.ts CLONE [--tuning] [--exact]
CLONE is a clone of PaulMeinheit/Bachelor_Muay_Thai. The held-out cases are measured, or with --tuning those that the
constants were fitted on. --exact gives the counter the true keypoints in place of the model's.`;

async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { tuning: { type: 'boolean' }, exact: { type: 'boolean' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);

  const [withSensors, without] = [[], []] as ReturnType<typeof errorsOf>[][];
  for (const seed of seedsFor(Boolean(values.tuning))) {
    const scene = caseOf(seed, positionals[0]);
    const frames = values.exact ? exactFrames(scene) : await trackedFrames(scene);
    withSensors.push(errorsOf(scene, frames, scene.lens));
    without.push(errorsOf(scene, frames));
  }
  console.table(withSensors);
  console.table({ 'with sensors': summaryOf(withSensors), without: summaryOf(without) });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
