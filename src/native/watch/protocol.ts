import { z } from 'zod';

import { SAMPLE_HOLD_MS } from '@/shared/domain/heartRate';

/** Epoch ms. A watch takes its time from its phone. */
const at = z.number();

/** targets/watch/PulseLink.swift is the other end. */
const watchMessage = z.discriminatedUnion('type', [
  /** The wearer tapped one of the two modes. Repeated until the phone answers. */
  z.object({ type: z.literal('start'), at, mode: z.enum(['workout', 'pulseOnly']) }),
  z.object({ type: z.literal('pulse'), at, bpm: z.number() }),
  z.object({ type: z.literal('stopped'), at }),
]);

export type WatchMessage = z.infer<typeof watchMessage>;

/** Whether the watch goes on streaming, and the line that it shows, already in the app's language. */
export type PhoneMessage = { stream: boolean; text: string };

/**
 * Null for what this version does not know, and for what is stale: messages pile up while the app is closed,
 * and an old tap must not start a session.
 */
export function readWatchMessage(raw: unknown, now: number): WatchMessage | null {
  const message = watchMessage.safeParse(raw).data;
  return message && Math.abs(now - message.at) <= SAMPLE_HOLD_MS ? message : null;
}
