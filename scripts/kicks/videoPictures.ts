import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { type Picture, rgbaPicture } from '@/engine';

export interface TimedPicture {
  picture: Picture;
  t: number;
}

/** The model sees 256 pixels a side, so more than this would only add aliasing. */
const MAX_SIDE = 960;
const FILTERS = [
  // Square pixels first, so that a leg is as long lying as standing.
  `scale=w='iw*sar*min(1,${MAX_SIDE}/max(iw*sar,ih))':h='ih*min(1,${MAX_SIDE}/max(iw*sar,ih))'`,
  'format=rgba',
  'settb=1/1000000',
  'showinfo=checksum=0',
].join(',');
const FRAME_LINE = /\bn: *\d+ +pts: *(-?\d+) .*\bs:(\d+)x(\d+)/;
const ERROR_LINE = /\[(?:error|fatal)\] (.*)/;

/**
 * Every frame of a video, turned upright, with its own timestamp: none is doubled or dropped to fit a nominal rate.
 * ffmpeg writes the pixels to stdout and describes each frame on stderr. The picture's buffer is reused.
 */
export async function* picturesOf(videoPath: string): AsyncGenerator<TimedPicture> {
  const input = ['-nostdin', '-nostats', '-loglevel', 'level+info', '-i', `file:${resolve(videoPath)}`];
  const output = ['-map', '0:V:0', '-vf', FILTERS, '-fps_mode', 'passthrough', '-f', 'rawvideo', '-'];
  const ffmpeg = spawn('ffmpeg', [...input, ...output], { stdio: ['ignore', 'pipe', 'pipe'] });
  await once(ffmpeg, 'spawn').catch((cause) => {
    throw new Error('Reading a video needs ffmpeg 5.1 or later on the PATH.', { cause });
  });
  const closed = once(ffmpeg, 'close');
  const chunks: AsyncIterator<Buffer> = ffmpeg.stdout[Symbol.asyncIterator]();
  let pending: Buffer = Buffer.alloc(0);

  async function fill(bytes: Uint8Array): Promise<boolean> {
    for (let filled = 0; filled < bytes.length;) {
      if (!pending.length) {
        const next = await chunks.next();
        if (next.done) return false;
        pending = next.value;
      }
      const copied = pending.copy(bytes, filled);
      filled += copied;
      pending = pending.subarray(copied);
    }
    return true;
  }

  let first: { pts: number; bytes: Uint8Array; picture: Picture } | undefined;
  let problem: string | undefined;
  try {
    for await (const line of createInterface({ input: ffmpeg.stderr })) {
      problem ??= ERROR_LINE.exec(line)?.[1];
      const match = line.includes('showinfo') && FRAME_LINE.exec(line);
      if (!match) continue;
      const [pts, width, height] = match.slice(1).map(Number);
      // ffmpeg keeps the first frame's size to the end.
      if (!first) {
        const bytes = new Uint8Array(width * height * 4);
        first = { pts, bytes, picture: rgbaPicture(bytes.buffer, width, height) };
      }
      if (await fill(first.bytes)) yield { picture: first.picture, t: (pts - first.pts) / 1000 };
    }
    const [exitCode] = await closed;
    if (exitCode !== 0 || !first) {
      throw new Error(`${videoPath} could not be read as a video: ${problem ?? 'it has no frames'}`);
    }
  } finally {
    ffmpeg.stdout.destroy();
    ffmpeg.kill();
  }
}
