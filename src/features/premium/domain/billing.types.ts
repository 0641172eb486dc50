import type { Entitlement, Plan } from '@/shared/domain/person.types';

export type PurchaseOutcome = 'purchased' | 'cancelled';

/** An app store's billing. Every call rejects when the store is unreachable or refuses. */
export interface Billing {
  /** Null when the store knows of no subscription. */
  getEntitlement(): Promise<Entitlement | null>;
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement | null>;
  /** Returns the function that unsubscribes. */
  onEntitlementChange(listener: (entitlement: Entitlement | null) => void): () => void;
}
