import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { compileNetwork, type LiteRtFactory, type LiteRtWasm, type Network, type Networks } from '@/engine';

const ASSETS = join(__dirname, '../../public/pose');

let wasm: LiteRtWasm | undefined;

/** The browser's own runtime, in the build that needs neither threads nor relaxed SIMD. */
export async function loadNetwork(modelPath: string): Promise<Network> {
  const runtime = join(ASSETS, 'litert_wasm_compat_internal.js');
  if (!existsSync(runtime)) throw new Error('The pose model is not installed. Run `npm install` first.');
  const start: LiteRtFactory = createRequire(__filename)(runtime);
  wasm ??= await start({ printErr: () => {} });
  return compileNetwork(wasm, readFileSync(resolve(ASSETS, modelPath)), 1);
}

export async function loadNetworks(): Promise<Networks> {
  return { people: await loadNetwork('people.tflite'), landmarks: await loadNetwork('full.tflite') };
}
