import { createBodyFinder, createTracker, type Network } from '@/engine';
import { kickerPictures } from '@/test/kicker/video';
import { pictureFromRgb } from '@/test/pose/rgbPicture';

import { loadNetworks } from '../kicks/videoNetworks';

/** Bytes are in base64. */
export interface PoseRecording {
  frames: { t: number; width: number; height: number; pixels: string }[];
  /** What the models returned, in the order that they ran. */
  outputs: string[][];
}

const SCENE = { script: [{ stand: 100 }, { kicks: 1, overMs: 500 }], camera: { width: 320, height: 240 } };

const base64 = ({ buffer, byteOffset, byteLength }: ArrayBufferView): string =>
  Buffer.from(buffer, byteOffset, byteLength).toString('base64');

/** Hermes has no WebAssembly, so the real models run here, on a drawn kick, and their outputs are replayed there. */
export async function recordPose(): Promise<PoseRecording> {
  const outputs: string[][] = [];
  const recorded =
    (network: Network): Network =>
    (input) => {
      const result = network(input);
      outputs.push(result.map(base64));
      return result;
    };
  const { people, landmarks } = await loadNetworks();
  const tracker = createTracker(
    createBodyFinder({ people: recorded(people), landmarks: recorded(landmarks) }),
  );
  const frames = Array.from(kickerPictures(SCENE), (drawn) => {
    const picture = pictureFromRgb(drawn);
    tracker.detect(picture, drawn.t, 'set', null);
    return { t: drawn.t, width: drawn.width, height: drawn.height, pixels: base64(picture.pixels) };
  });
  return { frames, outputs };
}
