import { readFileSync } from 'node:fs';

import { button, expect, field, shown, test } from '../support/app';
import { allowLocation, createMover } from '../support/location';
import { seed } from '../support/seed';
import { expectSoundScreen } from '../support/soundScreen';
import { figure, saveWorkout, startWorkout } from '../support/workout';

test.beforeEach(({ page }) => page.clock.install());

test('a run waits for a good fix, and can start without one', async ({ page, context }) => {
  await seed(page);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 37.5, longitude: 127, accuracy: 400 });
  await button(page, 'Start workout').click();
  await button(page, /^Outdoor run/).click();
  await expect(shown(page, 'Looking for GPS')).toBeVisible();
  await expectSoundScreen(page);
  await button(page, 'Start without GPS').click();
  await expect(shown(page, 'Looking for GPS. Find open sky.')).toBeVisible();
  await allowLocation(page);
  await expect(shown(page, 'GPS ready')).toBeVisible();
});

test('a pause and a gap are drawn and named, the distance is typed, and the run leaves as GPX', async ({
  page,
}) => {
  await seed(page);
  await allowLocation(page);
  await startWorkout(page, 'Outdoor run');
  const move = await createMover(page);
  await move(300, [4, 0]);
  await button(page, 'Pause').click();
  await move(60, [0, 2]);
  await button(page, 'Resume run').click();
  await move(100, [0, 4]);
  await move(200, [-2, 0], { isHeard: false });
  await expect(shown(page, 'GPS lost. Time keeps running.')).toBeVisible();
  await move(150, [0, -4]);
  await expect(shown(page, /^There was no GPS for 3 min/)).toBeVisible();
  await expect(figure(page, /^Pace: 4:[012]\d \/km Average 4:[01]\d/)).toBeVisible();
  await expectSoundScreen(page);

  await button(page, 'Finish').click();
  await expect(shown(page, /GPS measured 2\.5\d km/)).toBeVisible();
  await field(page, 'Distance').fill('3');
  await saveWorkout(page);
  await expect(figure(page, 'Distance: 3.00 km')).toBeVisible();
  await expect(figure(page, /^Moving time: 12:[23]\d/)).toBeVisible();
  await expect(shown(page, /There was no GPS for 3 min.*the one that was typed/)).toBeVisible();
  await expect(shown(page, 'Dashes mark a gap, a pause or a ride.')).toBeVisible();
  await expectSoundScreen(page);

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export GPX').click()]);
  expect(readFileSync(await download.path(), 'utf8').match(/<trkseg>/g)).toHaveLength(2);
});
