import type { Fix } from '../domain/gps/gps.types';

/** Why an outdoor run cannot be tracked. */
export type LocationRefusal = 'denied' | 'approximate' | 'servicesOff' | 'unsupported';

export type LocationAccess = 'granted' | 'undetermined' | LocationRefusal;

export interface Position extends Omit<Fix, 't'> {
  /** On the receiver's own clock, in ms. */
  measuredAt: number;
}

/** Nothing here rejects. */
export interface LocationSource {
  /** Never shows a prompt. */
  check(): Promise<LocationAccess>;
  request(): Promise<LocationAccess>;
  /** Returns the way to stop. After `onFault`, no more positions may come. */
  watch(onPosition: (position: Position) => void, onFault: () => void): () => void;
  /** Null in a browser, which has no way to open its settings. */
  openSettings: (() => void) | null;
}

export const refusalOf = (access: LocationAccess): LocationRefusal | null =>
  access === 'granted' || access === 'undetermined' ? null : access;

export const positionOf = (report: {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}): Position => ({
  lat: report.coords.latitude,
  lon: report.coords.longitude,
  accuracyM: report.coords.accuracy,
  measuredAt: report.timestamp,
});
