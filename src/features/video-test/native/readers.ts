import { startWorker } from '@/native/pose/workerCalls';
import type { Clip, ClipFacts, FileProblem } from '../domain/clip';
import type { ReaderRequest, Shown, SpanRequest, SpanResult } from './worker.types';

/** Each holds its own models and decoder. */
const MAX_READERS = 4;

export interface Reader {
  open(id: number, file: File): Promise<ClipFacts | FileProblem>;
  loadModels(): Promise<void>;
  sample(clip: Clip): Promise<Shown>;
  /** It is quickest when each span follows on from the last. */
  read(request: SpanRequest): Promise<SpanResult>;
  stop(): void;
}

function startReader(): Reader {
  const { ask, stop } = startWorker<ReaderRequest>('/pose/video.js');
  return {
    open: (id, file) => ask({ job: 'open', id, file }),
    loadModels: () => ask({ job: 'loadModels' }),
    sample: (clip) => ask({ job: 'sample', clip }),
    read: (request) => ask({ job: 'read', ...request }),
    stop,
  };
}

export const startReaders = (): Reader[] =>
  Array.from({ length: Math.min(MAX_READERS, navigator.hardwareConcurrency) }, startReader);
