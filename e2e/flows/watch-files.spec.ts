import type { Page } from '@playwright/test';
import { zipSync } from 'fflate';

import { aSession, steadyHeartRate } from '../../src/test/records';
import { laps } from '../../src/test/track';
import { FIT_SPORTS, fitFile, gpxText } from '../../src/test/watchFiles';
import { button, expect, openTab, shown, test } from '../support/app';
import { seed } from '../support/seed';
import { expectSoundScreen } from '../support/soundScreen';
import { choice, effort, figure } from '../support/workout';

const daysAgo = (days: number) => 1000 * Math.floor(Date.now() / 1000 - days * 86_400);
const inTheHall = (startedAt: number) =>
  fitFile({ startedAt, points: steadyHeartRate(155, 3600) }, FIT_SPORTS.martialArts);

async function choose(page: Page, files: Record<string, string | Uint8Array>) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^Choose (other )?files/).click(),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({ name, mimeType: '', buffer: Buffer.from(content) })),
  );
}

test('files are shown, typed, rated and imported once, and a damaged one is named', async ({ page }) => {
  const loggedAt = daysAgo(1);
  const files = {
    'logged.fit': inTheHall(loggedAt),
    'export.zip': zipSync({
      'class.fit': inTheHall(daysAgo(2)),
      'broken.fit': inTheHall(daysAgo(3)).slice(0, 999),
    }),
    'run.gpx': gpxText({ startedAt: daysAgo(4), points: laps(1500, 3.2, 2000) }),
  };
  await seed(page, { sessions: [aSession({ startedAt: loggedAt })] });
  await openTab(page, 'History');
  await button(page, 'Import').click();
  await expectSoundScreen(page);
  await choose(page, files);
  await expect(shown(page, /broken\.fit: damaged/)).toBeVisible();
  await expect(shown(page, 'Adds pulse to a logged session')).toBeVisible();
  await expectSoundScreen(page);

  await button(page, /^Choose a type/).click();
  await choice(page, 'Kyorugi').click();
  await effort(page, 8).click();
  await expectSoundScreen(page);
  await button(page, 'Done').click();
  await button(page, 'Import 3 activities').click();
  await expect(
    shown(page, '2 sessions were added to your log. 1 logged session got its pulse.'),
  ).toBeVisible();

  await expect(shown(page, 'Waiting for an effort')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, /^Outdoor run/).click();
  await effort(page, 4).click();
  await expect(shown(page, 'Waiting for an effort')).toBeHidden();

  await choose(page, files);
  await expect(shown(page, 'Already there')).toHaveCount(3);
  await expect(button(page, /^Import \d/)).toBeHidden();
  await button(page, 'Back').click();
  await button(page, /^Outdoor run/).click();
  await expect(figure(page, 'Distance: 4.80 km')).toBeVisible();
  await expect(figure(page, 'Load: 10')).toBeVisible();
});
