import * as fc from 'fast-check';
import { pictureX, pictureY } from './crop';
import { createInputTensor, fillInput } from './inputTensor';
import { pictureOf, pixelAt } from './picture';

const [WIDTH, HEIGHT, SIZE] = [60, 40, 16];
/** Red and green say where a pixel is in the upright picture. */
const colourAt = (x, y) => [x + 1, y + 1, 200];

/** The upright picture as a camera might store it: mirrored, turned back, padded and in either channel order. */
function stored({ quarterTurns, mirrored, blueFirst, padding }) {
  let rows = Array.from({ length: HEIGHT }, (_, y) =>
    Array.from({ length: WIDTH }, (_, x) => colourAt(x, y)),
  );
  if (mirrored) rows = rows.map((row) => row.reverse());
  for (let turn = 0; turn < quarterTurns; turn++) {
    const before = rows;
    rows = before[0].map((_, x) => before.map((row) => row[row.length - 1 - x]));
  }
  const bytes = rows.flatMap((row) => [
    ...row.flatMap(([r, g, b]) => (blueFirst ? [b, g, r, 255] : [r, g, b, 255])),
    ...Array(4 * padding).fill(99),
  ]);
  const [width, height] = [rows[0].length, rows.length];
  const layout = { width, height, bytesPerRow: 4 * (width + padding), quarterTurns, mirrored, blueFirst };
  return pictureOf(Uint8Array.from(bytes).buffer, layout);
}

const layouts = fc.record({
  quarterTurns: fc.nat(3),
  mirrored: fc.boolean(),
  blueFirst: fc.boolean(),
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
      expect([(pixel >> (layout.blueFirst ? 16 : 0)) & 255, (pixel >> 8) & 255]).toEqual([x + 1, y + 1]);
    }),
    { seed: 1 },
  );
});

test('each input pixel comes from where its landmark would be mapped back to, and is black outside', () => {
  fc.assert(
    fc.property(layouts, crops, fc.constantFrom(0, -1), (layout, crop, black) => {
      const tensor = createInputTensor(SIZE, black);
      tensor.values.fill(NaN);
      fillInput(tensor, stored(layout), crop);
      const step = (2 * Math.hypot(crop.upX, crop.upY)) / SIZE + 0.1;
      const wrong = [];
      for (let i = 0; i < SIZE * SIZE; i++) {
        const [across, down] = [i % SIZE, Math.floor(i / SIZE)].map((cell) => (2 * cell + 1) / SIZE - 1);
        const [x, y] = [pictureX(crop, across, down), pictureY(crop, across, down)];
        const [r, g, b] = tensor.values
          .slice(3 * i, 3 * i + 3)
          .map((v) => Math.round((255 * (v - black)) / (1 - black)));
        const sampled = b === 200 && Math.abs(r - 0.5 - x) < 0.51 && Math.abs(g - 0.5 - y) < 0.51;
        const atOrPastEdge = Math.min(x, y, WIDTH - x, HEIGHT - y) < step;
        if (!sampled && !(r + g + b === 0 && atOrPastEdge)) wrong.push({ x, y, r, g, b });
      }
      expect(wrong).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
