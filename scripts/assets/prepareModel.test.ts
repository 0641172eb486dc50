import { resolve } from 'node:path';
import { loadNetwork } from '../kicks/videoNetworks';

const STOCK = [
  { name: 'people', file: 'pose_solution_packed_assets.data', size: 224, black: -1, outputs: [0, 1] },
  { name: 'full', file: 'pose_landmark_full.tflite', size: 256, black: 0, outputs: [0, 1, 3] },
  { name: 'lite', file: 'pose_landmark_lite.tflite', size: 256, black: 0, outputs: [0, 1, 3] },
];

test.each(STOCK)("the $name model gives Google's own outputs from RGBA and BGRA pixels", async (stock) => {
  const { name, size, black } = stock;
  const colours = Array.from({ length: size * size }, (_, i) => ({
    r: i % size,
    g: Math.floor(i / size),
    b: i % 97,
    a: i % 251,
  }));
  const floats = colours.flatMap(({ r, g, b }) =>
    [r, g, b].map((byte) => black + ((1 - black) * byte) / 255),
  );
  const original = await loadNetwork(require.resolve(`@mediapipe/pose/${stock.file}`));
  const all = original(new Int32Array(Float32Array.from(floats).buffer));
  const expected = stock.outputs.map((position) => all[position].slice());

  for (const order of ['rgba', 'bgra']) {
    const bytes = Uint8Array.from(colours.flatMap((colour) => [...order].map((channel) => colour[channel])));
    const prepared = await loadNetwork(resolve(`assets/generated/pose/${order}/${name}.tflite`));
    const outputs = prepared(new Int32Array(bytes.buffer));
    expect(outputs.map(({ length }) => length)).toEqual(expected.map(({ length }) => length));
    const errors = outputs.map((output, i) =>
      output.reduce((worst, value, at) => Math.max(worst, Math.abs(value - expected[i][at])), 0),
    );
    // In input pixels or logits. It is the rounding of the floats that go in.
    expect(Math.max(...errors)).toBeLessThan(0.01);
  }
});
