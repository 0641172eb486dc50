import type { CameraPermission } from '@/engine';

export async function getCameraPermission(): Promise<CameraPermission> {
  try {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'prompt' ? 'undetermined' : state;
  } catch {
    // Not every browser will say.
    return 'undetermined';
  }
}

/** A page cannot open the browser's settings. */
export const openCameraSettings: (() => void) | null = null;
