import * as logic from './logicSamples';
import { workletSample } from './workletSample';

const SAMPLES: Record<string, () => unknown> = { worklets: workletSample, ...logic };

async function runAll(): Promise<void> {
  const results: Record<string, unknown> = {};
  for (const [name, sample] of Object.entries(SAMPLES)) results[name] = await sample();
  console.log(JSON.stringify(results));
}

// Hermes says nothing of a rejection that nobody handles.
runAll().catch((error: unknown) =>
  setTimeout(() => {
    throw error;
  }),
);
