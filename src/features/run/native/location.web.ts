// expo-location's web side never asks for high accuracy, reports no errors, and goes silent when its watch ids
// drift from the browser's. So a browser uses the Geolocation API directly.
import { logError } from '@/infrastructure/errorLog';

import { positionOf, type LocationAccess, type LocationSource } from './location.types';

/** Counted from the answer to the prompt. Waiting for a first fix is the start sheet's job. */
const REQUEST_TIMEOUT_MS = 500;

const HANDOVER_MS = 10_000;

const isRefusal = (error: GeolocationPositionError): boolean => error.code === error.PERMISSION_DENIED;

async function check(): Promise<LocationAccess> {
  if (!isSecureContext || !navigator.geolocation) return 'unsupported';
  const permission = await navigator.permissions
    ?.query({ name: 'geolocation' })
    .catch((error: unknown) => logError('location.check', error));
  return !permission || permission.state === 'prompt' ? 'undetermined' : permission.state;
}

export const locationSource: LocationSource = {
  check,
  async request() {
    const access = await check();
    if (access !== 'undetermined') return access;
    return new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(isRefusal(error) ? 'denied' : 'granted'),
        { maximumAge: Infinity, timeout: REQUEST_TIMEOUT_MS },
      ),
    );
  },
  watch(onPositions, onFault) {
    const id = navigator.geolocation.watchPosition(
      (report) => onPositions([positionOf(report)]),
      // After any other error the browser keeps trying by itself.
      (error) => isRefusal(error) && onFault(),
      // A watch that takes over from another would otherwise hear nothing until the position changes.
      { enableHighAccuracy: true, maximumAge: HANDOVER_MS },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
  worksLocked: false,
  openSettings: null,
};
