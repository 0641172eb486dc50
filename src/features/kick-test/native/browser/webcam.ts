import { CAMERA_FORMAT, type CameraFacing, type CameraFault } from '@/engine';

const FAULTS: Record<string, CameraFault> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'noCamera',
  NotSupportedError: 'noCamera',
  OverconstrainedError: 'noCamera',
};

export async function openWebcam(facing: CameraFacing): Promise<MediaStream | CameraFault> {
  // A page that is served neither over HTTPS nor from this computer has no camera API.
  if (!navigator.mediaDevices) return 'noCamera';
  const { longSide, shortSide, fps } = CAMERA_FORMAT;
  const facingMode = facing === 'front' ? 'user' : 'environment';
  try {
    return await navigator.mediaDevices.getUserMedia({
      video: { facingMode, width: longSide, height: shortSide, frameRate: fps },
    });
  } catch (error) {
    return FAULTS[(error as Error).name] ?? 'cameraBusy';
  }
}

export function closeWebcam(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
