import { execFileSync, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Protocol } from '../../shared/domain/protocol';
import { kickerVideo, type VideoOptions } from '../kicker/video';

export const hasFfmpeg = !spawnSync('ffmpeg', ['-version']).error;

/** As a phone encodes: H.264 at up to 8 Mbit/s, with a key frame each second, and a sensor's noise to decode. */
const PHONE =
  '-vf noise=alls=7:allf=t -c:v libx264 -preset veryfast -crf 20 -maxrate 8M -bufsize 8M -force_key_frames expr:gte(t,n_forced)';
const STAND_MS = 5000;
/** A set is this many repeats of one drawn piece. */
const PIECES_A_SET = 5;

/** What ffmpeg makes of a file, kept beside it. The options go before and after the input. */
export function converted(source: string, before: string, after: string): string {
  const hash = createHash('sha256').update([source, before, after].join()).digest('hex');
  const path = join(dirname(source), `${hash.slice(0, 16)}.mp4`);
  if (existsSync(path)) return path;
  const words = (options: string) => options.split(' ').filter(Boolean);
  const partial = `${path}.${process.pid}.mp4`;
  execFileSync('ffmpeg', ['-v', 'error', ...words(before), '-i', source, ...words(after), partial]);
  renameSync(partial, path);
  return path;
}

export const kickerFile = (options: VideoOptions): string => converted(kickerVideo(options), '', PHONE);

/** A whole test in one file, with `kicks` in each set, a multiple of five. It stands for `waitMs` before set 1. */
export function filmedTest(
  { setMs, restMs, recoveryMs }: Protocol,
  kicks: readonly number[],
  { waitMs = STAND_MS, ...scene }: Omit<VideoOptions, 'script'> & { waitMs?: number },
): string {
  const standing = (ms: number) =>
    Array(ms / STAND_MS).fill(kickerFile({ ...scene, script: [{ stand: STAND_MS }] }));
  const kicking = (count: number) =>
    Array(PIECES_A_SET).fill(
      kickerFile({ ...scene, script: [{ kicks: count / PIECES_A_SET, overMs: setMs / PIECES_A_SET }] }),
    );
  const pieces: string[] = [
    ...kicks.flatMap((count, set) => [...standing(set ? restMs : waitMs), ...kicking(count)]),
    ...standing(recoveryMs || STAND_MS),
  ];
  const text = pieces.map((piece) => `file '${piece}'\n`).join('');
  const list = join(
    dirname(pieces[0]),
    `${createHash('sha256').update(text).digest('hex').slice(0, 16)}.txt`,
  );
  writeFileSync(list, text);
  return converted(list, '-f concat -safe 0', '-c copy');
}
