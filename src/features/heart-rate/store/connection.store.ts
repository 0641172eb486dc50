import { create } from 'zustand';

import {
  keepConnected,
  strapRadio,
  watchSource,
  type BluetoothFault,
  type HeartRateSource,
  type Reading,
  type Strap,
} from '@/native/heart-rate';
import { hasWatchApp } from '@/native/watch';
import type { HrSource } from '@/shared/domain/heartRate.types';

import { ownerSource, STRAPS, type Wearer } from './devices.store';

/** Long enough for the next screen to take over the connection from the one that it replaces. */
const LINGER_MS = 2000;

interface Connection {
  wearer: Wearer | null;
  source: HrSource;
  status: 'off' | 'connecting' | 'live' | 'lost';
  bpm: number | null;
  fault: BluetoothFault | null;
}

const CLOSED: Connection = { wearer: null, source: 'none', status: 'off', bpm: null, fault: null };

export const useHeartRate = create<Connection>(() => CLOSED);
const { getState, setState } = useHeartRate;

const listeners = new Set<(reading: Reading) => void>();
let disconnect: (() => void) | undefined;
let holds = 0;
let linger: ReturnType<typeof setTimeout> | undefined;

const publish = (reading: Reading): void => listeners.forEach((listener) => listener(reading));

function markDisconnect(): void {
  if (getState().status === 'live') publish({ t: Date.now(), bpm: 0, rrMs: [] });
}

function deviceFor(wearer: Wearer | null, source: HrSource): HeartRateSource | null {
  if (source === 'watch') return hasWatchApp() ? watchSource : null;
  const strap = source === 'strap' && wearer && STRAPS[wearer].get();
  return strap ? strapRadio.source(strap.id) : null;
}

function switchTo(wearer: Wearer | null, source: HrSource): void {
  markDisconnect();
  disconnect?.();
  disconnect = undefined;
  const device = deviceFor(wearer, source);
  setState({ ...CLOSED, wearer, source, status: device ? 'connecting' : 'off' });
  if (!device) return;

  disconnect = keepConnected(device, {
    onReading(reading) {
      setState({ status: 'live', bpm: reading.bpm, fault: null });
      publish(reading);
    },
    onLost(cause) {
      // A marker after a silence would make the last sample count for the whole of it.
      if (cause !== 'silence') markDisconnect();
      const fault = cause === 'silence' || cause === 'disconnect' ? null : cause;
      setState({ status: 'lost', bpm: null, fault });
    },
  });
}

/** Keeps the connection until the result is called. */
export function holdHeartRate(): () => void {
  let isHeld = true;
  holds++;
  clearTimeout(linger);
  return () => {
    if (isHeld && --holds === 0) linger = setTimeout(() => switchTo(null, 'none'), LINGER_MS);
    isHeld = false;
  };
}

/** Starts from the wearer's default, unless the connection is already theirs. */
export function handTo(wearer: Wearer): void {
  const defaults = { owner: ownerSource.get(), ownerAtRest: 'strap', guest: 'none' } as const;
  if (getState().wearer !== wearer) switchTo(wearer, defaults[wearer]);
}

export function chooseHeartRateSource(source: HrSource, wearer: Wearer = 'owner'): void {
  if (getState().wearer !== wearer || getState().source !== source) switchTo(wearer, source);
}

/** Remembers a strap and connects to it, or with null forgets the one remembered. */
export function setStrap(wearer: Wearer, strap: Strap | null): void {
  STRAPS[wearer].set(strap);
  if (wearer === 'owner') ownerSource.set(strap ? 'strap' : 'none');
  switchTo(wearer, 'strap');
}

/** `none` also when a strap is chosen but none is paired. */
export const currentHeartRateSource = (): HrSource =>
  getState().status === 'off' ? 'none' : getState().source;

/** Hears every reading until the result is called. A disconnect comes once, as a `bpm` of 0. */
export function onHeartRate(listener: (reading: Reading) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
