import type { CameraPermission } from '@/engine';
import { logError } from '@/infrastructure/errorLog';

export async function getCameraPermission(): Promise<CameraPermission> {
  try {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'prompt' ? 'undetermined' : state;
  } catch (error) {
    logError('camera.permission', error);
    // Not every browser will say.
    return 'undetermined';
  }
}

/** A page cannot open the browser's settings. */
export const openCameraSettings: (() => void) | null = null;
