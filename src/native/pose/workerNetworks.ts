// For workers that scripts/assets/pose.mjs bundles into public/pose/, beside the models and LiteRT's wasm.
import { supportsFeature } from '@litertjs/core';
import { compileNetwork, type LiteRtFactory, type LiteRtWasm, type Network } from '@/engine';
import type { PoseModel } from '@/shared/domain/kickTest.types';

declare const importScripts: (url: string) => void;
declare const ModuleFactory: LiteRtFactory;

let runtime: Promise<LiteRtWasm> | undefined;
const compiled = new Map<string, Network>();

async function startRuntime(build: string): Promise<LiteRtWasm> {
  const script = `litert_wasm${build}_internal.js`;
  importScripts(script);
  // LiteRT prints its routine notes as errors. Its real failures throw.
  return ModuleFactory({ mainScriptUrlOrBlob: script, printErr: () => {} });
}

async function download(name: string): Promise<Uint8Array> {
  const response = await fetch(`${name}.tflite`);
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

/** A worker's first call decides whether it has threads at all. */
export async function networkOf(name: PoseModel | 'people', threads = 1): Promise<Network> {
  const modern = await supportsFeature('relaxedSimd');
  const usable = modern ? threads : 1;
  runtime ??= startRuntime(!modern ? '_compat' : usable > 1 ? '_threaded' : '');
  const key = `${name} ${usable}`;
  const network =
    compiled.get(key) ?? (await compileNetwork(...(await Promise.all([runtime, download(name)])), usable));
  compiled.set(key, network);
  return network;
}
