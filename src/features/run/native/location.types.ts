import type { Fix } from '@/shared/domain/gps/gps.types';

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
  /** Returns the way to stop. On a phone it goes on behind a locked screen. After `onFault`, no more may come. */
  watch(onPositions: (batch: Position[]) => void, onFault: () => void): () => void;
  /** False in a browser, where a run must stay on the screen. */
  worksLocked: boolean;
  /** Null in a browser, which has no way to open its settings. */
  openSettings: (() => void) | null;
}

export const refusalOf = (access: LocationAccess): LocationRefusal | null =>
  access === 'granted' || access === 'undetermined' ? null : access;

export const positionOf = (report: {
  coords: { latitude: number; longitude: number; accuracy: number | null; speed: number | null };
  timestamp: number;
}): Position => ({
  lat: report.coords.latitude,
  lon: report.coords.longitude,
  accuracyM: report.coords.accuracy,
  speedMs: report.coords.speed,
  measuredAt: report.timestamp,
});
