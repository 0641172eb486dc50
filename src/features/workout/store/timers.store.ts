import { definePreference } from '@/infrastructure/preferences';

import type { RoundPlan } from '../domain/roundClock';

/** The plan is kept while the plain running clock is in use. */
export const roundTimer = definePreference<{ isOn: boolean; plan: RoundPlan }>('roundTimer', {
  isOn: true,
  plan: { rounds: 3, workSec: 120, restSec: 60 },
});

export function chosenPlan(): RoundPlan | null {
  const { isOn, plan } = roundTimer.get();
  return isOn ? plan : null;
}

/** Seconds after each set. 0 is no timer. */
export const setRest = definePreference('setRest', 90);
