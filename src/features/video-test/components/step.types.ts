import type { VideoTest } from '../services/videoTest';

export interface StepProps {
  video: VideoTest;
  /** Which test it is, and whose. */
  eyebrow: string;
}
