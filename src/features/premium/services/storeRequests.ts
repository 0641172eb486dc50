import { logError } from '@/infrastructure/errorLog';
import type { Entitlement, Plan } from '@/shared/domain/person.types';

import { isPremium } from '../domain/access';
import { billing } from './billing';

export type StoreProblem = 'cancelled' | 'unreachable' | 'nothingToRestore';

export async function buy(plan: Plan): Promise<Entitlement | StoreProblem> {
  try {
    if ((await billing.purchase(plan)) === 'cancelled') return 'cancelled';
    return (await billing.getEntitlement()) ?? 'unreachable';
  } catch (error) {
    logError('billing.purchase', error);
    return 'unreachable';
  }
}

export async function restorePurchase(): Promise<Entitlement | StoreProblem> {
  try {
    const entitlement = await billing.restore();
    return entitlement && isPremium(entitlement, Date.now()) ? entitlement : 'nothingToRestore';
  } catch (error) {
    logError('billing.restore', error);
    return 'unreachable';
  }
}
