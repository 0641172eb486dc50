import type { Page } from '@playwright/test';

import { placeAt } from '../../src/test/track';

const STEP_SEC = 5;

const moveTo = (page: Page, northM: number, eastM: number) => {
  const { lat, lon } = placeAt(northM, eastM);
  return page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: 5 });
};

export async function allowLocation(page: Page) {
  await page.context().grantPermissions(['geolocation']);
  await moveTo(page, 0, 0);
}

/** Playwright's clock does not move the receiver's, by which fixes are timed. */
const stampByPageClock = (page: Page) =>
  page.evaluate(
    () => void Object.defineProperty(GeolocationPosition.prototype, 'timestamp', { get: () => Date.now() }),
  );

/** Returns the way to go on from where the last leg ended, at so many m/s north and east. */
export async function createMover(page: Page) {
  await stampByPageClock(page);
  let [northM, eastM] = [0, 0];
  return async (seconds: number, [north, east]: [number, number], { isHeard = true } = {}) => {
    for (let second = 0; second < seconds; second += STEP_SEC) {
      [northM, eastM] = [northM + STEP_SEC * north, eastM + STEP_SEC * east];
      await page.clock.fastForward(STEP_SEC * 1000);
      if (isHeard) await moveTo(page, northM, eastM);
    }
  };
}

/** Runs a quarter circle through the browser's own geolocation. It needs Playwright's clock. */
export async function runOutdoors(page: Page, { metres, seconds }: { metres: number; seconds: number }) {
  await stampByPageClock(page);
  const radius = metres / (Math.PI / 2);
  for (let second = STEP_SEC; second <= seconds; second += STEP_SEC) {
    const angle = (Math.PI / 2) * (second / seconds);
    await page.clock.fastForward(STEP_SEC * 1000);
    await moveTo(page, radius * Math.sin(angle), radius * (1 - Math.cos(angle)));
  }
}
