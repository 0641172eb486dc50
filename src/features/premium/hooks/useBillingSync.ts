import { useEffect } from 'react';

import { repository } from '@/infrastructure/database';
import { logError } from '@/infrastructure/errorLog';
import type { Entitlement } from '@/shared/domain/person.types';

import { billing } from '../services/billing';

async function keep(entitlement: Entitlement | null): Promise<void> {
  if (entitlement?.premiumUntil === (await repository.entitlement.get())?.premiumUntil) return;
  await repository.entitlement.save(entitlement);
}

// Whatever fails here, the stored entitlement stands until it expires.
const note = (error: unknown): void => logError('billing.sync', error);

/** Follows renewals and refunds that the store reports. */
export function useBillingSync(): void {
  useEffect(() => {
    billing
      .getEntitlement()
      .then((entitlement) => entitlement && keep(entitlement))
      .catch(note);
    return billing.onEntitlementChange((entitlement) => void keep(entitlement).catch(note));
  }, []);
}
