import { definePreference } from '@/infrastructure/preferences';

import type { PersonForm } from '../domain/personForm';

export const STEPS = ['welcome', 'body', 'heartRate', 'health'] as const;

/** Lets onboarding resume where it was left. */
export const onboardingStep = definePreference<(typeof STEPS)[number]>('onboardingStep', 'welcome');
export const onboardingDraft = definePreference<PersonForm | null>('onboardingDraft', null);

export function forgetOnboarding(): void {
  if (onboardingStep.get() !== 'welcome') onboardingStep.set('welcome');
  if (onboardingDraft.get()) onboardingDraft.set(null);
}
