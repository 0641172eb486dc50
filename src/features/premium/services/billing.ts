import { definePreference } from '@/infrastructure/preferences';
import type { Entitlement } from '@/shared/domain/person.types';

import { createLocalBilling } from './localBilling';

export const billing = createLocalBilling(definePreference<Entitlement | null>('localPurchase', null), () =>
  Date.now(),
);
