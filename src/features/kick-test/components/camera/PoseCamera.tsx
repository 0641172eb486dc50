import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { CameraStatus, PoseFrame } from '@/engine';
import { palettes } from '@/theme/palette';
import { CameraFeed } from './CameraFeed';
import type { CameraFeedProps, PoseCameraProps } from './poseCamera.types';
import { Skeleton, type SkeletonHandle } from './Skeleton';
import { spotInPicture, type Size } from './spotInPicture';

/** The whole camera picture with the athlete's skeleton. The camera and the model live as long as it is mounted. */
export function PoseCamera({ facing, phase, onPose, onStatus, label, style }: PoseCameraProps) {
  const skeleton = useRef<SkeletonHandle>(null);
  const box = useRef<Size>(null);
  const [picture, setPicture] = useState<Size | null>(null);
  const [tap, setTap] = useState<CameraFeedProps['tap']>(null);
  const mirrored = facing === 'front';

  function handlePose(frame: PoseFrame) {
    const { width, height } = frame;
    if (width !== picture?.width || height !== picture.height) setPicture({ width, height });
    skeleton.current?.draw(frame.points);
    onPose(frame);
  }

  function handleStatus(status: CameraStatus) {
    if (status.state !== 'running') setPicture(null);
    onStatus(status);
  }

  function handleTap({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    if (!picture || !box.current) return;
    setTap({
      ...spotInPicture(locationX, locationY, box.current, picture, mirrored),
      id: (tap?.id ?? 0) + 1,
    });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.stage, style]}
      onLayout={({ nativeEvent }) => void (box.current = nativeEvent.layout)}
      onStartShouldSetResponder={() => phase !== 'set'}
      onResponderRelease={handleTap}
    >
      <CameraFeed
        key={facing}
        facing={facing}
        phase={phase}
        tap={tap}
        onPose={handlePose}
        onStatus={handleStatus}
      />
      {picture && <Skeleton ref={skeleton} picture={picture} mirrored={mirrored} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { backgroundColor: palettes.light.stage, overflow: 'hidden', pointerEvents: 'box-only' },
});
