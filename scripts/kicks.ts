import { createKickCounter } from '@/engine';

import { readOptions, USAGE } from './kicks/options';
import { kicksAsJson, kicksAsTable } from './kicks/print';
import { readTrace } from './kicks/trace';

async function framesOf(file: string) {
  if (/\.json$/i.test(file)) return readTrace(file);
  // Loaded on demand: the model's runtime takes longer to start than a trace takes to count.
  const { poseFramesOf } = await import('./kicks/video');
  return poseFramesOf(file);
}

async function main() {
  const options = readOptions(process.argv.slice(2));
  if (!options) return USAGE;

  const counter = createKickCounter(options.body);
  let bodyFound = false;
  for await (const frame of await framesOf(options.file)) {
    counter.push({ ...frame, lens: options.lens });
    bodyFound ||= frame.points !== null;
  }
  if (!bodyFound) console.error(`kicks: nobody was found in ${options.file}.`);
  return (options.json ? kicksAsJson : kicksAsTable)(counter.finish());
}

main().then(console.log, (error: Error) => {
  console.error(`kicks: ${error.message}`);
  process.exitCode = 1;
});
