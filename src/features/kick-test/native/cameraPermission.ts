import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { CameraPermission } from '@/engine';

export async function getCameraPermission(): Promise<CameraPermission> {
  const status = VisionCamera.cameraPermissionStatus;
  return status === 'authorized' ? 'granted' : status === 'not-determined' ? 'undetermined' : 'denied';
}

export const openCameraSettings: (() => void) | null = () => void Linking.openSettings();
