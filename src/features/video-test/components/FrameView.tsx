import { type ReactElement, useEffect, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import type { Spot } from '@/engine';
import { Skeleton, type SkeletonHandle, spotInPicture } from '@/features/kick-test';
import { radius } from '@/theme/metrics';
import { palettes } from '@/theme/palette';
import type { Preview } from '../native/worker.types';

interface Props {
  preview: Preview;
  label: string;
  onTap?(spot: Spot): void;
}

export const STAGE = {
  width: '100%',
  aspectRatio: 4 / 3,
  borderRadius: radius.card,
  backgroundColor: palettes.light.stage,
} as const;

/** A frame of a clip, with the athlete's skeleton. */
export function FrameView({ preview: { image, frame }, label, onTap }: Props): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const skeleton = useRef<SkeletonHandle>(null);
  useEffect(() => {
    canvas.current?.getContext('2d')?.drawImage(image, 0, 0);
    skeleton.current?.draw(frame.points);
  }, [image, frame]);

  function tap({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const box = canvas.current?.getBoundingClientRect();
    if (box) onTap?.(spotInPicture(locationX, locationY, box, frame, false));
  }

  return (
    <View
      role="img"
      aria-label={label}
      style={styles.stage}
      onStartShouldSetResponder={() => Boolean(onTap)}
      onResponderRelease={tap}
    >
      <canvas
        ref={canvas}
        width={image.width}
        height={image.height}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
      />
      <Skeleton ref={skeleton} picture={frame} mirrored={false} />
    </View>
  );
}

const styles = StyleSheet.create({ stage: { ...STAGE, overflow: 'hidden', pointerEvents: 'box-only' } });
