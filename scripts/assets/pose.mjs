import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { pruneModel } from './pruneModel.mjs';

const models = 'node_modules/@mediapipe/pose';
const runtime = 'node_modules/@litertjs/core/wasm';
const web = 'public/pose';
const phone = 'assets/generated/pose';

/** Landmarks, body probability and heatmap. Dropping the segmentation mask saves a quarter of the time. */
const LANDMARK_OUTPUTS = [0, 1, 3];
const landmarks = (name) =>
  pruneModel(readFileSync(`${models}/pose_landmark_${name}.tflite`), LANDMARK_OUTPUTS);

const files = {
  // The package's "packed assets" are the person detector's .tflite and nothing else.
  people: readFileSync(`${models}/pose_solution_packed_assets.data`),
  full: landmarks('full'),
  lite: landmarks('lite'),
};

for (const folder of [web, phone]) {
  mkdirSync(folder, { recursive: true });
  for (const [name, bytes] of Object.entries(files)) writeFileSync(`${folder}/${name}.tflite`, bytes);
}

for (const build of [
  'litert_wasm_internal',
  'litert_wasm_threaded_internal',
  'litert_wasm_compat_internal',
]) {
  for (const file of [`${build}.js`, `${build}.wasm`]) copyFileSync(`${runtime}/${file}`, `${web}/${file}`);
}

// A classic script of its own, so that it can load LiteRT's threads and none of it is in the app's bundle.
buildSync({
  entryPoints: ['src/features/kick-test/native/browser/pose.worker.ts'],
  outfile: `${web}/worker.js`,
  bundle: true,
  minify: true,
  target: 'es2020',
});
