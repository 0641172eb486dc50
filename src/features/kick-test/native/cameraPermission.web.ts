import type { CameraPermission } from '../domain/pose.types';
import { closeWebcam, openWebcam } from './browser/webcam';

export async function getCameraPermission(): Promise<CameraPermission> {
  try {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'prompt' ? 'undetermined' : state;
  } catch {
    // Not every browser will say.
    return 'undetermined';
  }
}

/** A browser asks only when a camera is opened. */
export async function requestCameraPermission(): Promise<CameraPermission> {
  const opened = await openWebcam('back');
  if (typeof opened === 'string') return opened === 'denied' ? 'denied' : 'undetermined';
  closeWebcam(opened);
  return 'granted';
}

/** A page cannot open the browser's settings. */
export const openCameraSettings: (() => void) | null = null;
