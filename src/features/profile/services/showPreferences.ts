import { showPreferredLanguage } from '../store/language.store';
import { showPreferredUnits } from '../store/units.store';

/** Puts the chosen language and units in force, or else the device's. */
export function showPreferences(): void {
  showPreferredLanguage();
  showPreferredUnits();
}
