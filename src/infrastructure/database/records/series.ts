/**
 * Long numeric series as short text: each value is the change from what its column predicts, written as a
 * base64 VLQ, as in source maps. Text and not a blob, so that it moves between database and backup untouched.
 */
const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
/** A digit of this value or more says that another follows. */
const MORE = 32;
const DIGIT_VALUES = Int8Array.from({ length: 128 }, (_, code) => DIGITS.indexOf(String.fromCharCode(code)));

interface Column<Field> {
  field: Field;
  /** Values are rounded to 1 ÷ `scale`. */
  scale: number;
  /** Predict that the last step repeats, as a clock's or a runner's does. Otherwise, that the value stays. */
  advances: boolean;
}

function toDigits(change: number): string {
  if (!Number.isSafeInteger(change)) throw new RangeError(`A series cannot hold ${change}.`);
  // Plain arithmetic: a longitude outgrows the 32 bits that JavaScript's shifts work on.
  let rest = change < 0 ? 1 - 2 * change : 2 * change;
  let digits = '';
  for (; rest >= MORE; rest = Math.floor(rest / MORE)) digits += DIGITS[MORE + (rest % MORE)];
  return digits + DIGITS[rest];
}

export function seriesCodec<Field extends string>(columns: Column<Field>[]) {
  type Point = Record<Field, number>;
  const start = () => columns.map((column) => ({ ...column, last: 0, step: 0 }));

  return {
    pack(points: readonly Point[]): string {
      const cursors = start();
      const parts: string[] = [];
      for (const point of points) {
        for (const cursor of cursors) {
          const step = Math.round(point[cursor.field] * cursor.scale) - cursor.last;
          parts.push(toDigits(step - cursor.step));
          cursor.last += step;
          if (cursor.advances) cursor.step = step;
        }
      }
      return parts.join('');
    },

    unpack(text: string): Point[] {
      const cursors = start();
      const points: Point[] = [];
      for (let at = 0; at < text.length;) {
        const point = {} as Point;
        for (const cursor of cursors) {
          let coded = 0;
          for (let weight = 1, digit = MORE; digit >= MORE; weight *= MORE) {
            digit = DIGIT_VALUES[text.charCodeAt(at++)];
            coded += (digit % MORE) * weight;
          }
          const step = cursor.step + (coded % 2 ? (1 - coded) / 2 : coded / 2);
          cursor.last += step;
          if (cursor.advances) cursor.step = step;
          point[cursor.field] = cursor.last / cursor.scale;
        }
        points.push(point);
      }
      return points;
    },

    /** Whether the text holds whole points of exact numbers, found without building them. */
    isWhole(text: string): boolean {
      const LONGEST_NUMBER = 11;
      let numbers = 0;
      let unfinished = 0;
      for (let at = 0; at < text.length; at++) {
        const digit = DIGIT_VALUES[text.charCodeAt(at)];
        if (!(digit >= 0) || unfinished === LONGEST_NUMBER) return false;
        unfinished = digit < MORE ? 0 : unfinished + 1;
        if (digit < MORE) numbers++;
      }
      return unfinished === 0 && numbers % columns.length === 0;
    },
  };
}
