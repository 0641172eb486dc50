import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { compileNetwork, type LiteRtFactory } from '@/features/kick-test/pose/liteRtNetwork';
import type { Networks } from '@/features/kick-test/pose/tracking.types';

const ASSETS = join(__dirname, '../../public/pose');

/** The browser's own models and runtime, in the build that needs neither threads nor relaxed SIMD. */
export async function loadNetworks(): Promise<Networks> {
  const runtime = join(ASSETS, 'litert_wasm_compat_internal.js');
  if (!existsSync(runtime)) throw new Error('The pose model is not installed. Run `npm install` first.');
  const start: LiteRtFactory = createRequire(__filename)(runtime);
  const wasm = await start({ printErr: () => {} });
  const compile = (name: string) => compileNetwork(wasm, readFileSync(join(ASSETS, `${name}.tflite`)), 1);
  return { people: await compile('people'), landmarks: await compile('full') };
}
