import { type CameraFacing, type Gravity, gravityFromAngles, type Lens, tiltOf } from '@/engine';
import { logError } from '@/infrastructure/errorLog';

const FACINGS: Record<string, CameraFacing | undefined> = { user: 'front', environment: 'back' };

/** Safari gives no angles until it is asked from a tap. */
function askForAngles(): void {
  const event = globalThis.DeviceOrientationEvent as
    { requestPermission?: () => Promise<string> } | undefined;
  event?.requestPermission?.().catch((error) => logError('camera.tilt', error));
}

/**
 * The tilt of a phone's or a tablet's own camera. A laptop's sensor may lie in its base, and a plugged-in camera does
 * not say which way it faces, so neither has one. No browser gives a field of view.
 */
export function watchBrowserLens(track: MediaStreamTrack): { read(): Lens | undefined; stop(): void } {
  const facing = FACINGS[track.getSettings().facingMode ?? ''];
  if (!facing || !matchMedia('(pointer: coarse)').matches) return { read: () => undefined, stop() {} };

  const watching = new AbortController();
  const { signal } = watching;
  let down: Gravity | null = null;
  // Not `devicemotion`, whose gravity points up in Chrome and down in Safari.
  addEventListener(
    'deviceorientation',
    ({ beta, gamma }) =>
      void (down = beta === null || gamma === null ? null : gravityFromAngles(beta, gamma)),
    { signal },
  );
  addEventListener('click', askForAngles, { capture: true, once: true, signal });

  return {
    // An iPad counts `screen.orientation` from lying on its side, but its sensor and `orientation` from upright.
    read: () => ({ ...tiltOf(down, facing, window.orientation ?? screen.orientation.angle), fovDeg: null }),
    stop: () => watching.abort(),
  };
}
