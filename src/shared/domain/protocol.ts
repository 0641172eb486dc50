import { LIMITS, type NumberLimit } from './limits';

/** The timing of a kick test. Each test stores the one that it ran. */
export interface Protocol {
  id: ProtocolId;
  sets: number;
  setMs: number;
  /** Between two sets. */
  restMs: number;
  /** After the last set, to measure how the pulse falls. 0 where a protocol does not. */
  recoveryMs: number;
}

/** A new protocol needs a line here, and its name under `protocol` in each language. */
export const PROTOCOLS = {
  '3x45': { sets: 3, setMs: 45_000, restMs: 30_000, recoveryMs: 30_000 },
  'fskt-10': { sets: 1, setMs: 10_000, restMs: 0, recoveryMs: 0 },
  'fskt-mult': { sets: 5, setMs: 10_000, restMs: 10_000, recoveryMs: 0 },
} satisfies Record<string, Omit<Protocol, 'id'>>;

export type ProtocolId = keyof typeof PROTOCOLS;

export const PROTOCOL_IDS = Object.keys(PROTOCOLS) as ProtocolId[];

export const protocolOf = (id: ProtocolId): Protocol => ({ id, ...PROTOCOLS[id] });

/** The test that the retest date and the VO₂ estimate belong to. */
export const MAIN_PROTOCOL = protocolOf('3x45');

/** What can be typed as one set's count. */
export const countLimit = ({ setMs }: Protocol): NumberLimit => ({
  ...LIMITS.setKicks,
  max: Math.ceil((LIMITS.setKicks.max * setMs) / MAIN_PROTOCOL.setMs),
});
