import type { HeartRateEvent } from './heartRateSource.types';

export const HEART_RATE_SERVICE = '0000180d-0000-1000-8000-00805f9b34fb';
export const HEART_RATE_MEASUREMENT = '00002a37-0000-1000-8000-00805f9b34fb';

const FLAG = { wideBpm: 0x01, onSkin: 0x02, sensesSkin: 0x04, energy: 0x08, intervals: 0x10 };
const INTERVAL_UNIT_MS = 1000 / 1024;

/** Devices send 0 or 255 while they have no pulse. */
export const isPulse = (bpm: number): boolean => bpm >= 20 && bpm <= 250;

/** Reads a Bluetooth Heart Rate Measurement. One that is cut short or taken off the skin gives null. */
export function readPacket(packet: DataView, t: number): HeartRateEvent | null {
  if (packet.byteLength < 2) return null;
  const flags = packet.getUint8(0);
  const bpmEnd = flags & FLAG.wideBpm ? 3 : 2;
  if (packet.byteLength < bpmEnd || (flags & FLAG.sensesSkin && !(flags & FLAG.onSkin))) return null;

  const bpm = flags & FLAG.wideBpm ? packet.getUint16(1, true) : packet.getUint8(1);
  if (!isPulse(bpm)) return null;

  const rrMs: number[] = [];
  if (flags & FLAG.intervals)
    for (let at = bpmEnd + (flags & FLAG.energy ? 2 : 0); at + 2 <= packet.byteLength; at += 2)
      rrMs.push(packet.getUint16(at, true) * INTERVAL_UNIT_MS);
  return { type: 'sample', t, bpm, rrMs };
}
