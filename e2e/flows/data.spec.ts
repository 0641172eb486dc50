import { aSession } from '../../src/test/records';
import { test } from '../support/app';
import { seed } from '../support/seed';

test('restores from onboarding', async ({ page }) => {
  await seed(page, { sessions: [aSession()] });
});
