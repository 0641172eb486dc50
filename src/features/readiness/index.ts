export { NextTest } from './components/NextTest';
export { findDay } from './domain/calculateReadiness';
export type { Advice, FormBand, Readiness, ReadinessDay, RecoveryBand } from './domain/readiness.types';
export { ADVICE_TONES, FORM_TONES } from './domain/tones';
export { adviceSentence } from './domain/wording';
export { useReadiness } from './hooks/useReadiness';

// Placeholders, replaced by the feature.
export const TodayScreen = (): null => null;
export const StatusScreen = (): null => null;
export const DayDetailScreen = (): null => null;
export const CheckInScreen = (): null => null;
export const RecoveryScreen = (): null => null;
