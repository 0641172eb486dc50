import * as z from 'zod/mini';

import { SAMPLE_HOLD_MS } from '@/shared/domain/heartRate';

/** targets/watch/PulseLink.swift is the other end. */
const mode = z.enum(['workout', 'pulseOnly']);

const watchMessage = z.discriminatedUnion('type', [
  /** The wearer tapped one of the two modes. */
  z.object({ type: z.literal('start'), mode }),
  /** `ageMs` is how long ago the watch measured it, so the two clocks need not agree. */
  z.object({
    type: z.literal('pulse'),
    bpm: z.number(),
    ageMs: z.number().check(z.gte(0), z.lte(SAMPLE_HOLD_MS)),
  }),
  z.object({ type: z.literal('stopped') }),
]);

export type WatchMessage = z.infer<typeof watchMessage>;

/** What the watch does next, and the line that it shows, already in the app's language. */
export type PhoneMessage = { stream: boolean; text: string };

/** Null for anything that this version does not know, and for a stale pulse. */
export const readWatchMessage = (raw: unknown): WatchMessage | null =>
  watchMessage.safeParse(raw).data ?? null;
