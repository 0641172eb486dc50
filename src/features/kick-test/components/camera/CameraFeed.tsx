import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { cameraThread } from '../../native/phone/cameraThread';
import { steerOpening } from '../../native/phone/cameraWorklets';
import { type PhoneCamera, startPhoneFeed } from '../../native/phone/phoneFeed';
import type { CameraFeedProps } from './poseCamera.types';

export function CameraFeed(props: CameraFeedProps) {
  const { facing, phase, tap } = props;
  const [camera, setCamera] = useState<PhoneCamera | null>(null);
  const latest = useEffectEvent(() => props);
  // A tap from before this opening was on another picture.
  const oldTap = useRef(tap);
  useEffect(() => startPhoneFeed(facing, () => latest(), setCamera), [facing]);
  useEffect(() => cameraThread().run(steerOpening, { phase }), [phase]);
  useEffect(() => {
    if (tap && tap !== oldTap.current) cameraThread().run(steerOpening, { tap });
  }, [tap]);
  if (!camera) return null;

  const { output } = cameraThread();
  return (
    <Camera
      isActive
      device={camera.device}
      outputs={[output]}
      constraints={[
        { fps: camera.fps },
        // The frames' format outranks the preview's, which would otherwise ask for the screen's size and shape.
        { resolutionBias: output },
        // Stabilisation crops and turns the picture, after which neither the lens nor gravity describes it.
        { videoStabilizationMode: 'off' },
        { previewStabilizationMode: 'off' },
      ]}
      mirrorMode={facing === 'front' ? 'on' : 'off'}
      orientationSource="interface"
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
      onError={camera.onError}
      onInterruptionStarted={(reason) => {
        // iOS resumes by itself on coming back from the background.
        if (reason !== 'video-device-not-available-in-background') camera.onError(reason);
      }}
    />
  );
}
