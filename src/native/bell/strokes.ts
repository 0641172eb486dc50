export const RATE = 22_050;

/** Each partial is a pitch in Hz, a loudness and the seconds in which it fades to a third. */
type Partial = [hz: number, gain: number, fadeSec: number];

/** A ring gong's overtones are no multiples of its pitch. They lie where a phone's speaker and the ear are keenest. */
const GONG: Partial[] = [
  [1040, 1, 0.55],
  [1047, 0.5, 0.5],
  [2410, 0.8, 0.35],
  [3170, 0.5, 0.25],
  [4380, 0.35, 0.12],
];
const CLAPPER: Partial[] = [
  [1250, 1, 0.025],
  [2050, 0.9, 0.02],
  [3300, 0.6, 0.012],
];

function struck(partials: Partial[], strikesSec: number[], seconds: number): Float32Array<ArrayBuffer> {
  return Float32Array.from({ length: seconds * RATE }, (_, index) => {
    const t = index / RATE;
    let level = 0;
    for (const age of strikesSec.map((at) => t - at).filter((since) => since >= 0))
      for (const [hz, gain, fadeSec] of partials)
        level += gain * Math.exp(-age / fadeSec) * Math.sin(2 * Math.PI * hz * age);
    // Soft clipping makes it louder, and the last tenth of a second fades out.
    return 0.98 * Math.tanh(level) * Math.min(1, 10 * (seconds - t));
  });
}

/** The samples of each bell: one stroke, three claps, and three strokes. */
export const STROKES = {
  start: () => struck(GONG, [0], 1.4),
  warning: () => struck(CLAPPER, [0, 0.18, 0.36], 0.6),
  end: () => struck(GONG, [0, 0.3, 0.6], 2),
};

export type Bell = keyof typeof STROKES;
