// scripts/assets/pose.mjs bundles this into public/pose/, beside the models and LiteRT's wasm.
import { supportsFeature } from '@litertjs/core';
import {
  compileNetwork,
  createBodyFinder,
  createTracker,
  type LiteRtFactory,
  type LiteRtWasm,
  type Network,
  type Networks,
  type PoseDetector,
} from '@/engine';
import { readPixels } from './readPixels';
import type { BrowserSetup, FrameRequest, WorkerReply, WorkerRequest } from './worker.types';

declare const importScripts: (url: string) => void;
declare const ModuleFactory: LiteRtFactory;

let runtime: Promise<LiteRtWasm> | undefined;
const compiled = new Map<string, Network>();
let engine: { networks: Networks; tracker: PoseDetector } | undefined;

async function startRuntime(threaded: boolean): Promise<LiteRtWasm> {
  const build = !(await supportsFeature('relaxedSimd')) ? '_compat' : threaded ? '_threaded' : '';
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

async function networkOf(starting: Promise<LiteRtWasm>, name: string, threads: number): Promise<Network> {
  const key = `${name} ${threads}`;
  const network =
    compiled.get(key) ?? (await compileNetwork(...(await Promise.all([starting, download(name)])), threads));
  compiled.set(key, network);
  return network;
}

async function load({ model, threads }: BrowserSetup): Promise<WorkerReply> {
  const usable = (await supportsFeature('relaxedSimd')) ? threads : 1;
  runtime ??= startRuntime(usable > 1);
  // The person detector seldom runs, and threads of its own would spin against the landmark model's.
  const [people, landmarks] = await Promise.all([
    networkOf(runtime, 'people', 1),
    networkOf(runtime, model, usable),
  ]);
  if (engine) {
    engine.networks.landmarks = landmarks;
  } else {
    const networks = { people, landmarks };
    engine = { networks, tracker: createTracker(createBodyFinder(networks)) };
  }
  return {};
}

async function analyse({ image, t, phase, tap }: FrameRequest): Promise<WorkerReply> {
  const startedAt = performance.now();
  const picture = await readPixels(image).finally(() => image.close());
  return { frame: engine?.tracker.detect(picture, t, phase, tap), busyMs: performance.now() - startedAt };
}

let turn = Promise.resolve();
self.onmessage = ({ data }: MessageEvent<WorkerRequest>) => {
  turn = turn
    .then(() => ('image' in data ? analyse(data) : load(data)))
    .catch((error): WorkerReply => ({ error: String(error) }))
    .then((reply) => self.postMessage(reply));
};
