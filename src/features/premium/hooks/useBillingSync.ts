import { useEffect } from 'react';

import { repository } from '@/infrastructure/database';
import { refreshStored } from '@/infrastructure/query';
import type { Entitlement } from '@/shared/domain/person.types';

import { billing } from '../services/billing';

async function keep(entitlement: Entitlement | null): Promise<void> {
  if (entitlement?.premiumUntil === (await repository.entitlement.get())?.premiumUntil) return;
  await repository.entitlement.save(entitlement);
  await refreshStored();
}

// Whatever fails here, the stored entitlement stands until it expires.
const ignore = (): void => undefined;

/** Follows renewals and refunds that the store reports. */
export function useBillingSync(): void {
  useEffect(() => {
    billing
      .getEntitlement()
      .then((entitlement) => entitlement && keep(entitlement))
      .catch(ignore);
    return billing.onEntitlementChange((entitlement) => void keep(entitlement).catch(ignore));
  }, []);
}
