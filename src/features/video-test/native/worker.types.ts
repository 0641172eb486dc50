import type { PoseFrame } from '@/engine';
import type { Clip } from '../domain/clip';
import type { Span } from '../domain/footage';

/** A small copy of a frame, with the athlete as found in it. */
export interface Preview {
  image: ImageBitmap;
  frame: PoseFrame;
}

export interface Shown {
  preview: Preview;
}

export interface SpanRequest extends Span {
  clip: Clip;
  slowdown: number;
  /** Else only the span's first frame is looked at. */
  whole: boolean;
  withPreview: boolean;
}

export interface SpanResult extends Partial<Shown> {
  frames: PoseFrame[];
}

export type ReaderRequest =
  | { job: 'open'; id: number; file: File }
  | { job: 'loadModels' }
  | { job: 'sample'; clip: Clip }
  | ({ job: 'read' } & SpanRequest);
