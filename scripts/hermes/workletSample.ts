import { toByteArray } from 'base64-js';

import { createBodyFinder, createTracker, pictureOf } from '@/engine';
import { createWorkletRuntime } from '@/test/pose/workletRuntime';

import type { PoseRecording } from './recordPose';

declare const poseRecording: PoseRecording;

type Frame = Omit<PoseRecording['frames'][number], 'pixels'> & { buffer: ArrayBufferLike };

/** The joints found in each frame, and a checksum of each crop that a model was given. */
function track(frames: Frame[], outputs: Float32Array[][]): { crops: number[]; joints: number[][] } {
  'worklet';
  const crops: number[] = [];
  const replay = (input: Int32Array): Float32Array[] => {
    let total = 0;
    for (let i = 0; i < input.length; i++) total += input[i] * (1 + (i % 7));
    return outputs[crops.push(total) - 1];
  };
  const tracker = createTracker(createBodyFinder({ people: replay, landmarks: replay }));
  const joints = frames.map(({ t, width, height, buffer }) => {
    const layout = { width, height, bytesPerRow: 4 * width, quarterTurns: 0, mirrored: false };
    return Array.from(tracker.detect(pictureOf(buffer, layout), t, 'set', null).points ?? []);
  });
  return { crops, joints };
}

/** In Hermes the tracker is rebuilt from the code that Babel stored for the camera's thread, with nothing else in reach. */
export function workletSample(): unknown {
  const onCameraThread =
    'HermesInternal' in globalThis
      ? (createWorkletRuntime(ArrayBuffer.isView).copy(track) as typeof track)
      : track;
  const result = onCameraThread(
    poseRecording.frames.map(({ pixels, ...frame }) => ({ ...frame, buffer: toByteArray(pixels).buffer })),
    poseRecording.outputs.map((run) => run.map((output) => new Float32Array(toByteArray(output).buffer))),
  );
  if (result.joints.some((points) => !points.length)) throw new Error('The tracker lost the athlete.');
  return result;
}
