/** A second tap this soon and this near is part of the first, whatever has come to lie under the finger. */
export const DOUBLE_TAP = { ms: 350, radius: 24 };

export interface Tap {
  pageX: number;
  pageY: number;
  timestamp: number;
}

export interface TapGuard {
  /** A tap from a keyboard or a screen reader has no place, and never is one. */
  isEcho(tap: Tap): boolean;
  /** Notes a tap that acted. */
  note(tap: Tap): void;
}
