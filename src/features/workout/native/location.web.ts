// expo-location's web side never asks for high accuracy, reports no errors, and goes silent when its watch ids
// drift from the browser's. So a browser uses the Geolocation API directly.
import { positionOf, type LocationAccess, type LocationSource } from './location.types';

/** Counted from the answer to the prompt. The run starts without waiting for a first fix. */
const REQUEST_TIMEOUT_MS = 500;

const isRefusal = (error: GeolocationPositionError): boolean => error.code === error.PERMISSION_DENIED;

async function check(): Promise<LocationAccess> {
  if (!isSecureContext || !navigator.geolocation) return 'unsupported';
  const permission = await navigator.permissions?.query({ name: 'geolocation' }).catch(() => undefined);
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
  watch(onPosition, onFault) {
    const id = navigator.geolocation.watchPosition(
      (report) => onPosition(positionOf(report)),
      // After any other error the browser keeps trying by itself.
      (error) => isRefusal(error) && onFault(),
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
  openSettings: null,
};
