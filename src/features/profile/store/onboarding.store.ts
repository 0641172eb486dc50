import { definePreference } from '@/infrastructure/preferences';
import type { AppRole } from '@/shared/domain/person.types';

import type { PersonForm } from '../domain/personForm';

const STEPS = ['welcome', 'body', 'heartRate', 'health'] as const;
type Step = (typeof STEPS)[number];

/** Someone who only coaches is not asked for their pulse or their health data. */
export const stepsFor = (role: AppRole): readonly Step[] => (role === 'coach' ? STEPS.slice(0, 2) : STEPS);

/** Lets onboarding resume where it was left. */
export const onboardingStep = definePreference<Step>('onboardingStep', 'welcome');
export const onboardingRole = definePreference<AppRole>('onboardingRole', 'athlete');
export const onboardingDraft = definePreference<PersonForm | null>('onboardingDraft', null);

export function forgetOnboarding(): void {
  if (onboardingStep.get() !== 'welcome') onboardingStep.set('welcome');
  if (onboardingRole.get() !== 'athlete') onboardingRole.set('athlete');
  if (onboardingDraft.get()) onboardingDraft.set(null);
}
