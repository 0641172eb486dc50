import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Camera, useFrameOutput } from 'react-native-vision-camera';
import { CAMERA_FORMAT } from '@/engine';
import { createFrameWorklet } from '../../native/phone/frameWorklet';
import { startPhoneFeed, type PhoneCamera } from '../../native/phone/phoneFeed';
import type { CameraFeedProps } from './poseCamera.types';

// VisionCamera makes a new output, and with it a new thread, whenever this object changes.
const RESOLUTION = { width: CAMERA_FORMAT.shortSide, height: CAMERA_FORMAT.longSide };
const ignore = () => {};

export function CameraFeed(props: CameraFeedProps) {
  const { facing, phase, tap } = props;
  const [camera, setCamera] = useState<PhoneCamera | null>(null);
  const latest = useEffectEvent(() => props);
  useEffect(() => startPhoneFeed(facing, () => latest(), setCamera), [facing]);

  return camera && <LiveCamera camera={camera} mirrored={facing === 'front'} phase={phase} tap={tap} />;
}

type LiveCameraProps = Pick<CameraFeedProps, 'phase' | 'tap'> & { camera: PhoneCamera; mirrored: boolean };

function LiveCamera({ camera, mirrored, phase, tap }: LiveCameraProps) {
  const output = useFrameOutput({
    targetResolution: RESOLUTION,
    pixelFormat: 'rgb',
    // iOS turns frames in hardware. Android would copy each one, so there the crop reads them turned.
    enablePhysicalBufferRotation: Platform.OS === 'ios',
    dropFramesWhileBusy: true,
    onFrame: createFrameWorklet(camera, mirrored, phase, tap),
    onFrameDropped: ignore,
  });

  return (
    <Camera
      isActive
      device={camera.device}
      outputs={[output]}
      // The frames' format outranks the preview's, which would otherwise ask for the screen's size and shape.
      constraints={[{ fps: CAMERA_FORMAT.fps }, { resolutionBias: output }]}
      mirrorMode={mirrored ? 'on' : 'off'}
      orientationSource="interface"
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
      onError={camera.onCameraError}
      onInterruptionStarted={(reason) => {
        // iOS resumes by itself on coming back from the background.
        if (reason !== 'video-device-not-available-in-background') camera.onCameraError();
      }}
    />
  );
}
