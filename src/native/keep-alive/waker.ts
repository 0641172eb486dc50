import type { Waker } from './keepAlive.types';

/** A browser has no way to keep a hidden page running. */
export const waker: Waker | null = null;
