import { getLocales } from 'expo-localization';

import { showConventions } from '@/i18n';
import { definePreference } from '@/infrastructure/preferences';
import { usualUnits, type UnitSystem } from '@/shared/domain/units';

const chosen = definePreference<UnitSystem | null>('units', null);

/** A phone says which units it is set to. A browser gives only its region. */
export function showPreferredUnits(): void {
  const [{ regionCode: region, measurementSystem }] = getLocales();
  const ofDevice = measurementSystem
    ? measurementSystem === 'us'
      ? 'imperial'
      : 'metric'
    : usualUnits(region);
  showConventions({ region, units: chosen.get() ?? ofDevice });
}

export function chooseUnits(units: UnitSystem): void {
  chosen.set(units);
  showPreferredUnits();
}
