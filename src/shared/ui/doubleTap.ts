import { DOUBLE_TAP, type Tap, type TapGuard } from './doubleTap.types';

let last: Tap | null = null;

export const tapGuard: TapGuard = {
  isEcho: ({ pageX, pageY, timestamp }) =>
    last !== null &&
    Math.abs(timestamp - last.timestamp) < DOUBLE_TAP.ms &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) <= DOUBLE_TAP.radius,
  note({ pageX, pageY, timestamp }) {
    last = pageX || pageY ? { pageX, pageY, timestamp } : null;
  },
};
