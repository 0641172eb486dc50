import { useImperativeHandle, useRef, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { palettes } from '@/theme/palette';
import { jointsPath, limbsPath } from './skeletonPath';
import type { Size } from './spotInPicture';

export interface SkeletonHandle {
  draw(points: Float32Array | null): void;
}

interface Props {
  ref: Ref<SkeletonHandle>;
  picture: Size;
  mirrored: boolean;
}

const NOTHING = 'M0 0';
const { stageGood, stageScrim, onStage } = palettes.light;

/** In a browser, react-native-svg looks for the new props under `style`. */
function setShape(path: Path | null, d: string) {
  const props: object = Platform.OS === 'web' ? { style: { d } } : { d };
  path?.setNativeProps(props);
}

/** Drawn through its handle, so that a frame costs no React render. */
export function Skeleton({ ref, picture: { width, height }, mirrored }: Props) {
  const outline = useRef<Path>(null);
  const limbs = useRef<Path>(null);
  const joints = useRef<Path>(null);
  useImperativeHandle(ref, () => ({
    draw(points) {
      const d = points ? limbsPath(points) : NOTHING;
      setShape(outline.current, d);
      setShape(limbs.current, d);
      setShape(joints.current, points ? jointsPath(points) : NOTHING);
    },
  }));

  const line = Math.max(width, height) / 180;
  return (
    <View style={[StyleSheet.absoluteFill, mirrored && styles.mirrored]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path ref={outline} d={NOTHING} stroke={stageScrim} strokeWidth={line * 1.7} />
          <Path ref={limbs} d={NOTHING} stroke={stageGood} strokeWidth={line} />
          <Path ref={joints} d={NOTHING} stroke={onStage} strokeWidth={line * 1.9} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
