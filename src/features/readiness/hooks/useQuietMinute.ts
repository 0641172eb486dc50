import { useEffect, useEffectEvent, useState } from 'react';

import { onHeartRate } from '@/features/heart-rate';

import { MEASURE_MS, measureMorningPulse, type MorningPulse, type PulsePacket } from '../domain/morningPulse';

const TICK_MS = 250;

/** Listens to the strap for a minute from mounting, and returns the whole seconds left. */
export function useQuietMinute(onEnd: (pulse: MorningPulse) => void): number {
  const [secondsLeft, setSecondsLeft] = useState(MEASURE_MS / 1000);
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    const endsAt = Date.now() + MEASURE_MS;
    const packets: PulsePacket[] = [];
    const stopListening = onHeartRate((packet) => {
      if (packet.t <= endsAt) packets.push(packet);
    });
    const timer = setInterval(() => {
      const leftMs = endsAt - Date.now();
      if (leftMs > 0) return setSecondsLeft(Math.ceil(leftMs / 1000));
      clearInterval(timer);
      end(measureMorningPulse(packets));
    }, TICK_MS);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, []);

  return secondsLeft;
}
