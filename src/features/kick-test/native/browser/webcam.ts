import { CAMERA_FORMAT, type CameraFacing, type CameraFault } from '@/engine';
import { logError } from '@/infrastructure/errorLog';

const FAULTS: Record<string, CameraFault> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'noCamera',
  NotSupportedError: 'noCamera',
  OverconstrainedError: 'noCamera',
};

/** Left free to resize, a browser cuts an upright camera's picture down to the shape asked for. */
const formatAt = (fps: number) => ({
  width: CAMERA_FORMAT.longSide,
  height: CAMERA_FORMAT.shortSide,
  frameRate: fps,
  resizeMode: { exact: 'none' },
});

export async function openWebcam(facing: CameraFacing): Promise<MediaStream | CameraFault> {
  // A page that is served neither over HTTPS nor from this computer has no camera API.
  if (!navigator.mediaDevices) return 'noCamera';
  const facingMode = facing === 'front' ? 'user' : 'environment';
  try {
    return await navigator.mediaDevices.getUserMedia({
      video: { facingMode, ...formatAt(CAMERA_FORMAT.fps) },
    });
  } catch (error) {
    logError('camera.open', error);
    return FAULTS[(error as Error).name] ?? 'cameraBusy';
  }
}

/** A camera that lacks the rate stays as it is. */
export function setWebcamFps(track: MediaStreamTrack, fps: number): void {
  if ((track.getCapabilities?.().frameRate?.max ?? 0) < fps - 1) return;
  track.applyConstraints(formatAt(fps)).catch((error) => logError('camera.rate', error));
}

export function closeWebcam(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
