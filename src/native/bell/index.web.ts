// A browser makes the sound itself, so that it needs no file when it is offline.
import { logError } from '@/infrastructure/errorLog';

import { RATE, STROKES, type Bell } from './strokes';

export type { Bell };

let context: AudioContext | undefined;
const buffers: Partial<Record<Bell, AudioBuffer>> = {};
const report = (error: unknown): void => logError('cues.bell', error);

async function awake(): Promise<AudioContext> {
  context ??= new AudioContext();
  await context.resume();
  return context;
}

function bufferOf(bell: Bell): AudioBuffer {
  const samples = STROKES[bell]();
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: RATE });
  buffer.copyToChannel(samples, 0);
  return buffer;
}

/** A page may sound only after it has asked from a tap. */
export const prepareBell = (): void => void awake().catch(report);

export function ringBell(bell: Bell): void {
  awake()
    .then((audio) => {
      const source = new AudioBufferSourceNode(audio, { buffer: (buffers[bell] ??= bufferOf(bell)) });
      source.connect(audio.destination);
      source.start();
    })
    .catch(report);
}
