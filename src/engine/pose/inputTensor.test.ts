import * as fc from 'fast-check';
import { pictureX, pictureY } from './crop';
import { createInputTensor, fillInput } from './inputTensor';
import { pictureOf, pixelAt } from './picture';

const [WIDTH, HEIGHT, SIZE] = [60, 40, 16];
/** Red and green say where a pixel is in the upright picture. */
const colourAt = (x, y) => [x + 1, y + 1, 200];

/** The upright picture as a camera might store it: mirrored, turned back and padded. */
function stored({ quarterTurns, mirrored, padding }) {
  let rows = Array.from({ length: HEIGHT }, (_, y) =>
    Array.from({ length: WIDTH }, (_, x) => colourAt(x, y)),
  );
  if (mirrored) rows = rows.map((row) => row.reverse());
  for (let turn = 0; turn < quarterTurns; turn++) {
    const before = rows;
    rows = before[0].map((_, x) => before.map((row) => row[row.length - 1 - x]));
  }
  const bytes = rows.flatMap((row) => [
    ...row.flatMap((rgb) => [...rgb, 255]),
    ...Array(4 * padding).fill(99),
  ]);
  const [width, height] = [rows[0].length, rows.length];
  const layout = { width, height, bytesPerRow: 4 * (width + padding), quarterTurns, mirrored };
  return pictureOf(Uint8Array.from(bytes).buffer, layout);
}

const layouts = fc.record({
  quarterTurns: fc.nat(3),
  mirrored: fc.boolean(),
  padding: fc.nat(3),
});
const within = (min, max) => fc.oneof(fc.integer({ min, max }), fc.double({ min, max, noNaN: true }));
const crops = fc.record({
  x: within(-20, 80),
  y: within(-20, 60),
  upX: within(-30, 30),
  upY: within(-30, 30),
});

test('a picture reads upright and unmirrored however it is stored', () => {
  fc.assert(
    fc.property(layouts, fc.nat(WIDTH - 1), fc.nat(HEIGHT - 1), (layout, x, y) => {
      const picture = stored(layout);
      const pixel = pixelAt(picture, x + 0.5, y + 0.5);
      expect([picture.width, picture.height]).toEqual([WIDTH, HEIGHT]);
      expect([pixel & 255, (pixel >> 8) & 255]).toEqual([x + 1, y + 1]);
    }),
    { seed: 1 },
  );
});

test('each input pixel comes from where its landmark would be mapped back to, and is black outside', () => {
  fc.assert(
    fc.property(layouts, crops, (layout, asked) => {
      const crop = { ...asked };
      const tensor = createInputTensor(SIZE);
      tensor.values.fill(-1);
      fillInput(tensor, stored(layout), crop);
      for (const side of ['x', 'y', 'upX', 'upY'])
        expect(Math.abs(crop[side] - asked[side])).toBeLessThan(2.001);
      const step = (2 * Math.hypot(crop.upX, crop.upY)) / SIZE + 0.1;
      const wrong = [];
      for (let i = 0; i < SIZE * SIZE; i++) {
        const [across, down] = [i % SIZE, Math.floor(i / SIZE)].map((cell) => (2 * cell + 1) / SIZE - 1);
        const [x, y] = [pictureX(crop, across, down), pictureY(crop, across, down)];
        const [r, g, b] = new Uint8Array(tensor.values.buffer, 4 * i, 3);
        const sampled = b === 200 && Math.abs(r - 0.5 - x) < 0.51 && Math.abs(g - 0.5 - y) < 0.51;
        const atOrPastEdge = Math.min(x, y, WIDTH - x, HEIGHT - y) < step;
        if (!sampled && !(r + g + b === 0 && atOrPastEdge)) wrong.push({ x, y, r, g, b });
      }
      expect(wrong).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
