import type { LaunchOptions, Page } from '@playwright/test';

import { chromiumOptions } from '../../scripts/lib/chromium';
import { COUNTDOWN_MS, testMs } from '../../src/features/kick-test/domain/timetable';
import { MAIN_PROTOCOL } from '../../src/shared/domain/protocol';
import { createKicker } from '../../src/test/kicker';
import { kickerVideo, type VideoOptions } from '../../src/test/kicker/video';
import { button, expect } from './app';
import { installReplay, type ReplayWindow } from './cameraReplay';

/** Launch options for a Chromium whose camera films the drawn kicker. The app's real model tracks it. */
export const fakeCamera = (video?: VideoOptions): LaunchOptions =>
  chromiumOptions([
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-video-capture=${kickerVideo(video)}`,
  ]);

export const timer = (page: Page) => page.getByRole('timer');

export const stepHeading = (page: Page, name: string) => page.getByRole('heading', { name });

/** From the checklist, hands-free into the countdown. */
export async function startTest(page: Page) {
  await page.getByRole('checkbox', { name: 'Warm-up done' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click({ timeout: 60_000 });
  await expect(timer(page)).toBeVisible({ timeout: 90_000 });
}

/** Waits for the unsaved result. By default, for as long as the protocol takes. */
export const expectResult = (page: Page, timeout = COUNTDOWN_MS + testMs(MAIN_PROTOCOL) + 15_000) =>
  expect(button(page, 'Correct the count')).toBeVisible({ timeout });

/** With the real model, where the count does not matter: the monotonic clock jumps past the end of the test. */
export async function skipToResult(page: Page) {
  await page.evaluate(
    (jump) => {
      const now = performance.now.bind(performance);
      performance.now = () => now() + jump;
    },
    COUNTDOWN_MS + testMs(MAIN_PROTOCOL),
  );
  await expectResult(page, 15_000);
}

/** A row of the result's first table that has it, such as Kicks: one figure a set, then the total. */
export async function tableRow(page: Page, name: string) {
  const row = page.getByRole('row').filter({ has: page.getByRole('cell', { name, exact: true }) });
  return (await row.first().getByRole('cell').allInnerTexts()).slice(1);
}

/**
 * Replaces the camera and the pose worker with a kicker who makes these kicks in each set. Call it before the
 * first `goto`. From the countdown on, time moves only through `playTo`.
 */
export async function replayKicks(page: Page, sets: number[], protocol = MAIN_PROTOCOL) {
  const script = [
    { stand: COUNTDOWN_MS },
    ...sets.flatMap((kicks) => [{ kicks, overMs: protocol.setMs }, { stand: protocol.restMs }]),
  ];
  const fps = 25;
  const frames = createKicker({ script, fps }).frames();
  const body = Buffer.concat(frames.map(({ points }) => Buffer.from(points!.buffer)));
  const { width, height, points } = frames[0];
  const url = '/replayed-keypoints';
  await page.context().grantPermissions(['camera']);
  await page.route(url, (route) => route.fulfill({ body }));
  await page.addInitScript(installReplay, {
    url,
    width,
    height,
    frameMs: 1000 / fps,
    floats: points!.length,
  });
}

/** Replays up to this many ms from the start of set 1. With `away`, nobody is in the picture meanwhile. */
export const playTo = (page: Page, ms: number, { away = false } = {}) =>
  page.evaluate(([to, empty]) => (window as ReplayWindow).replay!.playTo(to, empty), [
    COUNTDOWN_MS + ms,
    away,
  ] as const);

/** With `replayKicks`: from the checklist to the unsaved result. */
export async function replayTest(page: Page) {
  await startTest(page);
  await playTo(page, testMs(MAIN_PROTOCOL));
  await expectResult(page, 15_000);
}

/** With `replayKicks`: all that the app has said aloud. */
export const spoken = (page: Page) => page.evaluate(() => (window as ReplayWindow).replay!.spoken);

export const unplugCamera = (page: Page) => page.evaluate(() => (window as ReplayWindow).replay!.unplug());

export const isCameraOn = (page: Page) => page.evaluate(() => (window as ReplayWindow).replay!.isOn());
