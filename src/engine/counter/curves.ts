/**
 * The values that best trade closeness to the measured ones (each within its `errors`) against acceleration
 * (of about `usualAcceleration`, in units a second squared). It is a discrete smoothing spline on uneven times.
 */
export function smooth(
  seconds: number[],
  values: number[],
  errors: number[],
  usualAcceleration: number,
): number[] {
  const n = values.length;
  // Row i holds the normal equations' entries for columns i, i + 1 and i + 2.
  const band = errors.map((error) => [1 / error ** 2, 0, 0]);
  const solution = values.map((value, i) => value * band[i][0]);

  for (let i = 0; i + 2 < n; i++) {
    const [before, after] = [seconds[i + 1] - seconds[i], seconds[i + 2] - seconds[i + 1]];
    const scale = 2 / (before + after) / usualAcceleration;
    const bend = [scale / before, -scale / before - scale / after, scale / after];
    for (let row = 0; row < 3; row++) {
      for (let column = row; column < 3; column++) band[i + row][column - row] += bend[row] * bend[column];
    }
  }

  for (let i = 0; i < n; i++) {
    for (let k = 1; k < 3 && i + k < n; k++) {
      const factor = band[i][k] / band[i][0];
      for (let column = k; column < 3; column++) band[i + k][column - k] -= factor * band[i][column];
      solution[i + k] -= factor * solution[i];
    }
  }
  for (let i = n - 1; i >= 0; i--) {
    const known = band[i][1] * (solution[i + 1] ?? 0) + band[i][2] * (solution[i + 2] ?? 0);
    solution[i] = (solution[i] - known) / band[i][0];
  }
  return solution;
}

/** The top of the parabola through three evenly spaced values, if the middle one is the highest. Else that value. */
export function vertex(before: number, at: number, after: number): number {
  const bend = 2 * at - before - after;
  return at >= Math.max(before, after) && bend > 0 ? at + (before - after) ** 2 / (8 * bend) : at;
}
