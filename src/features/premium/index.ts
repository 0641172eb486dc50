export { HistoryGate, PremiumGate, PremiumOffer } from './components/gates';
export { useBillingSync } from './hooks/useBillingSync';
export { useEntitlementQuery, useHistoryStart, usePremium, usePremiumAction } from './hooks/usePremium';
export { PremiumScreen } from './screens/PremiumScreen';
