import type { Framing, FramingHint, FramingProblem } from '@/engine';

export type Guidance = FramingProblem | FramingHint | 'holdStill';

/** Long enough for one sentence, so that the next does not cut it off. */
const SPEECH_GAP_MS = 3000;
const REPEAT_AFTER_MS = 10_000;
/** Time to hear a hint and to act on it. After it the test starts either way. */
const ADVICE_MS = 6000;

export const guidanceOf = ({ problem, hint }: Framing): Guidance => problem ?? hint ?? 'holdStill';

export type Starter = (now: number, framing: Framing, cameraSettled: boolean) => Guidance | 'start' | null;

/** Talks the athlete into place, from the tap on Start. For each frame it gives what to say, or that the test starts. */
export function createStarter(armedAt: number): Starter {
  let said: Guidance | null = null;
  let saidAt = armedAt;
  let advisedAt = Infinity;

  return (now, framing, cameraSettled) => {
    const guidance = guidanceOf(framing);
    const mayAdjust = guidance === framing.hint && now < advisedAt + ADVICE_MS;
    if (framing.ready && cameraSettled && !mayAdjust) return 'start';
    if (now - saidAt < (guidance === said ? REPEAT_AFTER_MS : SPEECH_GAP_MS)) return null;
    if (guidance === framing.hint) advisedAt = Math.min(advisedAt, now);
    said = guidance;
    saidAt = now;
    return guidance;
  };
}
