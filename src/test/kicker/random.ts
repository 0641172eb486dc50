export type Random = ReturnType<typeof createRandom>;

/** Park and Miller's generator: the same seed gives the same kicker on every machine. */
export function createRandom(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = (Math.abs(Math.imul(seed + 1, 0x9e3779b1)) % (MODULUS - 1)) + 1;
  const next = () => (state = (state * 48271) % MODULUS) / MODULUS;
  return {
    chance: (probability: number) => next() < probability,
    /** Evenly within ± `spread`. */
    within: (spread: number) => (2 * next() - 1) * spread,
    between: (min: number, max: number) => min + next() * (max - min),
    pick: <Item>(items: readonly Item[]) => items[Math.floor(next() * items.length)],
    normal: (deviation: number) =>
      deviation * Math.sqrt(-2 * Math.log(next())) * Math.cos(2 * Math.PI * next()),
  };
}
