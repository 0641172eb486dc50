import { fireEvent, screen } from '@testing-library/react-native';

import { repository } from '@/infrastructure/database';
import { DAY_MS } from '@/shared/domain/day';
import { renderScreens } from '@/test/renderScreen';

import { useBillingSync } from '../hooks/useBillingSync';
import { billing } from '../services/billing';
import { PremiumScreen } from './PremiumScreen';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function Synced() {
  useBillingSync();
  return <PremiumScreen />;
}

async function open() {
  await renderScreens({ index: Synced });
  await screen.findByText(/takes no payment/);
}

beforeEach(async () => {
  billing.answer = 'accept';
  billing.setEntitlement(null);
  await repository.archive.wipe();
});

it.each([
  ['fail', /store did not answer/],
  ['cancel', /purchase was cancelled/],
])('stays free when the store answers "%s", and a retry works', async (answer, message) => {
  await open();
  billing.answer = answer;
  await press('Start Premium');
  await screen.findByText(message);
  expect(await repository.entitlement.get()).toBeNull();

  billing.answer = 'accept';
  await fireEvent.press(screen.getByRole('radio', { name: 'Monthly' }));
  await press('Start Premium');
  const { plan, premiumUntil } = await repository.entitlement.get();
  expect(plan).toBe('monthly');
  expect((premiumUntil - Date.now()) / DAY_MS).toBeCloseTo(29.5, -0.7);
});

it('says so when there is nothing to restore', async () => {
  await open();
  await press('Restore purchase');
  await screen.findByText(/no running subscription/);
  expect(await repository.entitlement.get()).toBeNull();
});

it('restores a purchase once the store can be reached', async () => {
  const entitlement = { plan: 'annual', premiumUntil: Date.now() + DAY_MS };
  billing.setEntitlement(entitlement);
  billing.answer = 'fail';
  await open();
  billing.answer = 'accept';
  await press('Restore purchase');
  expect(await repository.entitlement.get()).toEqual(entitlement);
});

it('honours the stored entitlement while the store is unreachable', async () => {
  await repository.entitlement.save({ plan: 'annual', premiumUntil: Date.now() + DAY_MS });
  billing.answer = 'fail';
  await open();
  expect(await screen.findByText(/^Annual, until/)).toBeOnTheScreen();
});
