const MOST_TERMS = 12;

export interface LeastSquares {
  term(unknown: number, factor: number): void;
  /** Closes the equation whose terms were just given. `weight` is one over the square of its error. */
  equals(value: number, weight: number): void;
  /** An equation of one unknown alone. */
  expect(unknown: number, value: number, error: number): void;
  /** Once only. */
  solve(): Float64Array;
  /** After `solve`: the weighted sum of the squared misses that remain. */
  misfit(): number;
}

/**
 * Weighted linear least squares, by Cholesky's method on the normal equations. The work grows with how far apart an
 * equation's unknowns are, so those that appear everywhere should come last.
 */
export function createLeastSquares(size: number): LeastSquares {
  const normal = new Float64Array(size * size);
  const target = new Float64Array(size);
  const firstColumn = new Int32Array(size).map((_, row) => row);
  const unknowns = new Int32Array(MOST_TERMS);
  const factors = new Float64Array(MOST_TERMS);
  let terms = 0;
  let misfit = 0;

  function term(unknown: number, factor: number) {
    unknowns[terms] = unknown;
    factors[terms++] = factor;
  }

  function equals(value: number, weight: number) {
    for (let i = 0; i < terms; i++) {
      const row = unknowns[i];
      const weighted = weight * factors[i];
      target[row] += weighted * value;
      for (let j = 0; j < terms; j++) {
        const column = unknowns[j];
        if (column > row) continue;
        normal[row * size + column] += weighted * factors[j];
        if (column < firstColumn[row]) firstColumn[row] = column;
      }
    }
    terms = 0;
    misfit += weight * value * value;
  }

  function solve() {
    for (let row = 0; row < size; row++) {
      const here = row * size;
      const first = firstColumn[row];
      for (let column = first; column <= row; column++) {
        const there = column * size;
        let rest = normal[here + column];
        for (let k = first > firstColumn[column] ? first : firstColumn[column]; k < column; k++)
          rest -= normal[here + k] * normal[there + k];
        normal[here + column] = column < row ? rest / normal[there + column] : Math.sqrt(rest);
      }
      for (let k = first; k < row; k++) target[row] -= normal[here + k] * target[k];
      target[row] /= normal[here + row];
      misfit -= target[row] ** 2;
    }
    for (let row = size - 1; row >= 0; row--) {
      target[row] /= normal[row * size + row];
      for (let k = firstColumn[row]; k < row; k++) target[k] -= normal[row * size + k] * target[row];
    }
    return target;
  }

  return {
    term,
    equals,
    expect(unknown, value, error) {
      term(unknown, 1);
      equals(value, 1 / (error * error));
    },
    solve,
    misfit: () => misfit,
  };
}

/** The share of its weight that a reading keeps, by the square of its miss in tolerances (Cauchy's loss). */
export const trust = (missSquared: number): number => 1 / (1 + missSquared);
