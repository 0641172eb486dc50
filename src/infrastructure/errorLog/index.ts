import { createStore } from 'zustand/vanilla';

import { describeError } from './describeError';

export interface LoggedError {
  /** The last time that it happened. */
  at: number;
  /** How often it happened. */
  times: number;
  /** What the app was doing, such as `strap.connect`. */
  place: string;
  cause: string;
}

const KEPT = 100;

/** The latest errors, oldest first. */
export const errorLog = createStore<LoggedError[]>(() => []);

/** A repeat takes the place of its earlier entry, so that a retry every few seconds pushes nothing out. */
export function addToLog(log: readonly LoggedError[], entry: LoggedError): LoggedError[] {
  const earlier = log.find(({ place, cause }) => place === entry.place && cause === entry.cause);
  const others = log.filter((other) => other !== earlier);
  return [...others, { ...entry, times: entry.times + (earlier?.times ?? 0) }].slice(-KEPT);
}

/** Keeps an error that the app goes on from. `place` is a fixed name, and never holds data. */
export function logError(place: string, error: unknown): void {
  const entry = { at: Date.now(), times: 1, place, cause: describeError(error) };
  errorLog.setState((log) => addToLog(log, entry), true);
}
