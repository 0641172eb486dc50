import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { MAIN_PROTOCOL } from '../../src/shared/domain/protocol';
import { converted, filmedTest, hasFfmpeg, kickerFile } from '../../src/test/pose/videoFile';
import { button, buyPremium, expect, onboard, openTab, shown, test } from '../support/app';
import { expectResult, tableRow } from '../support/camera';
import { openDetails } from '../support/result';
import { analyseVideo, chooseVideo } from '../support/videoTest';

test.skip(!hasFfmpeg, 'The clips are made with ffmpeg.');

/** Half a camera's rate, which halves the wait. */
const SCENE = { fps: 15, camera: { width: 480, height: 360 } };

const poseWorkers = (page: Page) => page.workers().filter((worker) => worker.url().includes('/pose/'));

test('a filmed test goes from a file to a saved result, on the day given', async ({ page }) => {
  test.setTimeout(900_000);
  // As a phone stores a picture: on its side, with a note to turn it.
  const onItsSide = converted(
    filmedTest(MAIN_PROTOCOL, [50, 45, 40], SCENE),
    '',
    '-vf transpose=2 -preset veryfast -g 15',
  );
  const file = converted(onItsSide, '', '-c copy -metadata:s:v rotate=270');
  await onboard(page);
  await buyPremium(page);
  await openTab(page, 'Test');
  await button(page, 'From a video').click();
  await expect(button(page, 'Choose video')).toBeVisible();
  expect(poseWorkers(page)).toEqual([]);
  await chooseVideo(page, file);

  const yesterday = page.getByRole('radio', { name: 'Yesterday' });
  await yesterday.click({ timeout: 60_000 });
  await button(page, 'Analyse').click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/, { timeout: 60_000 });
  await expect(page.locator('canvas ~ div path').first()).toHaveAttribute('d', /L/);
  await button(page, 'Cancel').click();
  await expect(yesterday).toBeChecked();
  expect(await analyseVideo(page)).toEqual([50, 45, 40]);

  // Set 2 is put inside set 1, and then back where it was.
  await page.getByRole('radio', { name: /^Set 2/ }).click();
  const player = page.locator('video');
  const proposed = await player.evaluate((video: HTMLVideoElement) => video.currentTime);
  expect(Math.abs(proposed - 80)).toBeLessThan(0.5);
  for (const time of [30, proposed]) {
    await player.evaluate((video: HTMLVideoElement, to) => void (video.currentTime = to), time);
    await button(page, 'Start here').click();
    await expect(button(page, 'See the result')).toBeEnabled({ enabled: time === proposed });
  }

  await button(page, 'See the result').click();
  await expectResult(page, 60_000);
  await expect.poll(() => poseWorkers(page)).toEqual([]);
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/result/);
  await page.reload();
  await openDetails(page);
  expect(await tableRow(page, 'Kicks')).toEqual(['50', '45', '40', '135']);
  const day = await page.evaluate(() =>
    new Date(Date.now() - 86_400_000).toLocaleDateString('en', { dateStyle: 'medium' }),
  );
  await expect(shown(page, day).first()).toBeVisible();
});

test('slow motion is taken out, and a tap says who the athlete is', async ({ page }) => {
  test.setTimeout(400_000);
  const script = [{ stand: 2000 }, { kicks: 12, overMs: 10_000 }, { stand: 1000 }];
  const filmed = kickerFile({ ...SCENE, fps: 30, script, bystander: true });
  // With the picture widened to the right, the pad holder is the one in the middle.
  const file = converted(
    filmed,
    '-itsscale 4',
    '-vf pad=800:360:0:0:gray -fps_mode passthrough -preset veryfast -g 30',
  );
  await onboard(page);
  await page.goto('/test-video?protocol=fskt-10');
  await chooseVideo(page, file);
  await page.getByRole('radio', { name: '4×' }).click({ timeout: 60_000 });
  await button(page, 'Analyse').click();
  await expect(shown(page, 'No kicks were found')).toBeVisible({ timeout: 200_000 });

  const still = page.getByRole('img', { name: /skeleton/ });
  const { width, height } = (await still.boundingBox())!;
  await still.click({ position: { x: 0.28 * width, y: 0.5 * height } });
  await expect(button(page, 'Analyse')).not.toHaveAttribute('aria-busy', 'true');
  expect(await analyseVideo(page)).toEqual([12]);
});

test('a file that cannot be a test is refused, with the reason', async ({ page }) => {
  test.setTimeout(300_000);
  const standing = kickerFile({ ...SCENE, script: [{ stand: 5000 }] });
  const blank = (seconds: number) =>
    converted(standing, '', `-vf scale=64:48,drawbox=t=fill,fps=1,tpad=stop_duration=${seconds}`);
  const made = (name: string, buffer: Buffer) => ({ name, mimeType: 'video/mp4', buffer });
  const refusals: [Parameters<typeof chooseVideo>[1], string][] = [
    [made('notes.mp4', Buffer.from('three sets')), 'notes.mp4 is not a video'],
    [converted(standing, '', '-c:v mpeg4'), 'This browser cannot decode'],
    [blank(21 * 60), 'is over 20 minutes long'],
    [standing, 'is too short'],
    [[standing, blank(200)], 'or 3 clips at once'],
    [made('half.mp4', readFileSync(standing).subarray(0, 2000)), 'half.mp4 could not be read to its end'],
    [blank(200), 'Nobody was found'],
  ];
  await onboard(page);
  await page.goto('/test-video');
  for (const [files, reason] of refusals) {
    await chooseVideo(page, files);
    await expect(page.getByRole('alert')).toContainText(reason, { timeout: 60_000 });
  }
});
