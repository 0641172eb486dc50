import type { StyleProp, ViewStyle } from 'react-native';
import type { CameraFacing, CameraPhase, CameraStatus, PoseFrame, Spot } from '@/engine';

export interface PoseCameraProps {
  facing: CameraFacing;
  phase: CameraPhase;
  /** Called for every analysed frame, outside React's rendering. */
  onPose: (frame: PoseFrame) => void;
  /** Called on every change of state, and about once a second while running. */
  onStatus: (status: CameraStatus) => void;
  /** What a screen reader calls the picture. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The platform's part of `PoseCamera`: the preview, and the frames. It is remounted when `facing` changes. */
export interface CameraFeedProps extends Omit<PoseCameraProps, 'label' | 'style'> {
  /** The latest tap on a person. */
  tap: (Spot & { id: number }) | null;
}
