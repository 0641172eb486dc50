import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { prepareModel } from './prepareModel.mjs';

const runtime = 'node_modules/@litertjs/core/wasm';
const web = 'public/pose';
const phone = 'assets/generated/pose';

const stock = (name) => readFileSync(`node_modules/@mediapipe/pose/${name}`);
/** Landmarks, body probability and heatmap. Dropping the segmentation mask saves a quarter of the time. */
const landmarks = (name) => ({ file: stock(`pose_landmark_${name}.tflite`), outputs: [0, 1, 3], black: 0 });

const models = {
  // The package's "packed assets" are the person detector's .tflite and nothing else.
  people: { file: stock('pose_solution_packed_assets.data'), outputs: [0, 1], black: -1 },
  full: landmarks('full'),
  lite: landmarks('lite'),
};

/** The order of a pixel's bytes, as each platform's camera delivers them. */
const orders = { [web]: 'rgba', [`${phone}/rgba`]: 'rgba', [`${phone}/bgra`]: 'bgra' };

for (const [folder, order] of Object.entries(orders)) {
  mkdirSync(folder, { recursive: true });
  for (const [name, model] of Object.entries(models))
    writeFileSync(`${folder}/${name}.tflite`, prepareModel(model, order));
}

for (const build of [
  'litert_wasm_internal',
  'litert_wasm_threaded_internal',
  'litert_wasm_compat_internal',
]) {
  for (const file of [`${build}.js`, `${build}.wasm`]) copyFileSync(`${runtime}/${file}`, `${web}/${file}`);
}

// Classic scripts of their own, so that they can load LiteRT's threads and none of it is in the app's bundle.
const camera = 'src/features/kick-test/native/browser';
buildSync({
  entryPoints: {
    worker: `${camera}/pose.worker.ts`,
    lane: `${camera}/lane.worker.ts`,
    video: 'src/features/video-test/native/video.worker.ts',
  },
  outdir: web,
  bundle: true,
  minify: true,
  target: 'es2020',
});
