// In the worker: a video file, through mediabunny and WebCodecs.
import {
  BlobSource,
  Input,
  MATROSKA,
  MP4,
  MPEG_TS,
  QTFF,
  UnsupportedInputFormatError,
  type VideoSample,
  VideoSampleSink,
  WEBM,
} from 'mediabunny';
import { type Picture, pictureOf } from '@/engine';
import { readPixels } from '@/native/pose/readPixels';
import { type Clip, type ClipFacts, type FileProblem, isTooLong } from '../domain/clip';

const PREVIEW_SIDE = 480;

type Named = Pick<Clip, 'id' | 'file'>;

let opened: { id: number; input: Input } | undefined;
let stored: Picture | undefined;
const canvas = new OffscreenCanvas(1, 1);

function inputOf({ id, file }: Named): Input {
  if (opened?.id !== id) {
    opened?.input.dispose();
    const formats = [MP4, QTFF, WEBM, MATROSKA, MPEG_TS];
    opened = { id, input: new Input({ source: new BlobSource(file), formats }) };
  }
  return opened.input;
}

export async function factsOf(clip: Named): Promise<ClipFacts | FileProblem> {
  const input = inputOf(clip);
  const track = await input.getPrimaryVideoTrack().catch((error) => {
    if (!(error instanceof UnsupportedInputFormatError)) throw error;
  });
  if (!track) return 'notVideo';
  // Frames before 0 have been trimmed away.
  const firstFrameMs = 1000 * Math.max(0, await track.getFirstTimestamp());
  const endsAt = (await track.getDurationFromMetadata()) ?? (await track.computeDuration());
  const playsMs = 1000 * endsAt - firstFrameMs;
  if (isTooLong(playsMs)) return 'tooLong';
  if (!(await track.canDecode())) return 'codec';
  const { date, creationTime } = await input.getMetadataTags();
  // A file that does not know its date says 1904 or 1970.
  const recordedAt = Number(date ?? creationTime);
  return { playsMs, firstFrameMs, recordedAt: recordedAt > 0 ? recordedAt : null };
}

/** The frames from the one that shows at `playedMs` on. Close each, and `return` when done with them. */
export async function samplesFrom(clip: Clip, playedMs: number): Promise<AsyncGenerator<VideoSample, void>> {
  const track = await inputOf(clip).getPrimaryVideoTrack();
  if (!track) throw new Error('The file has lost its video track.');
  return new VideoSampleSink(track).samples((clip.firstFrameMs + playedMs) / 1000);
}

/** Upright, as a player shows it. The picture is valid until the next call. */
export async function pictureIn(sample: VideoSample): Promise<Picture> {
  const image = sample.toVideoFrame();
  stored = await readPixels(image, stored).finally(() => image.close());
  const { pixels, width, height } = stored;
  const turned = { quarterTurns: sample.rotation / 90, mirrored: sample.flip };
  return pictureOf(pixels.buffer, { width, height, bytesPerRow: 4 * width, ...turned });
}

export function previewOf(sample: VideoSample): ImageBitmap {
  const scale = PREVIEW_SIDE / Math.max(sample.displayWidth, sample.displayHeight);
  Object.assign(canvas, { width: scale * sample.displayWidth, height: scale * sample.displayHeight });
  const context = canvas.getContext('2d');
  if (context) sample.drawWithFit(context, { fit: 'fill' });
  return canvas.transferToImageBitmap();
}
