/** The top of the parabola through three evenly spaced values, if the middle one is the highest. Else that value. */
export function vertex(before: number, at: number, after: number): number {
  const bend = 2 * at - before - after;
  return at >= Math.max(before, after) && bend > 0 ? at + (before - after) ** 2 / (8 * bend) : at;
}
