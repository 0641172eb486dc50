import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createBodyFinder, createTracker } from '@/engine';
import { createKicker } from '@/test/kicker';
import { kickerPictures } from '@/test/kicker/video';
import { pictureFromRgb } from '@/test/pose/rgbPicture';
import { poseFramesOf } from './video';
import { loadNetworks } from './videoNetworks';

const scene = { script: [{ stand: 400 }], fps: 10, camera: { width: 320, height: 240 }, bystander: true };
const HIPS_TO_ANKLES = [23, 24, 25, 26, 27, 28];

/** Mean distance in pixels between the legs that were found and those that were drawn. */
function legError(points) {
  const truth = createKicker(scene).frames()[0].points;
  const errors = HIPS_TO_ANKLES.map((i) =>
    Math.hypot(points[4 * i] - truth[4 * i], points[4 * i + 1] - truth[4 * i + 1]),
  );
  return errors.reduce((a, b) => a + b) / errors.length;
}

test('the real models find the legs of the athlete, not those of the pad holder', async () => {
  const tracker = createTracker(createBodyFinder(await loadNetworks()));
  const errors = Array.from(kickerPictures(scene), (drawn) =>
    legError(tracker.detect(pictureFromRgb(drawn), drawn.t, 'framing', null).points),
  );
  expect(Math.max(...errors)).toBeLessThan(10);
});

const withFfmpeg = spawnSync('ffmpeg', ['-version']).error ? describe.skip : describe;

withFfmpeg('a video file', () => {
  let folder;
  beforeAll(() => void (folder = mkdtempSync(join(tmpdir(), 'video-'))));
  afterAll(() => rmSync(folder, { recursive: true }));

  async function read(path) {
    const frames = [];
    for await (const frame of poseFramesOf(path)) frames.push({ ...frame, points: frame.points?.slice() });
    return frames;
  }

  test('keeps its own uneven timestamps', async () => {
    const path = join(folder, 'an athlete: 1.mkv');
    const input = Buffer.concat(Array.from(kickerPictures(scene), ({ rgb }) => Buffer.from(rgb)));
    const options =
      '-v error -f rawvideo -pix_fmt rgb24 -s 320x240 -r 10 -i - -vf setpts=N*N+5 -fps_mode vfr -c ffv1';
    execFileSync('ffmpeg', [...options.split(' '), path], { input });

    const frames = await read(path);
    expect(frames.map(({ t }) => t)).toEqual([0, 100, 400, 900]);
    expect(legError(frames[3].points)).toBeLessThan(10);
  });

  test('that is not one is refused by name', async () => {
    const path = join(folder, 'notes.mp4');
    writeFileSync(path, 'three sets');
    await expect(read(path)).rejects.toThrow('notes.mp4 could not be read as a video');
  });
});
