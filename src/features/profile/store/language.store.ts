import { getLocales } from 'expo-localization';

import { showLanguage } from '@/i18n';
import { definePreference } from '@/infrastructure/preferences';
import { LANGUAGES, type Language } from '@/shared/domain/person.types';

// Kept beside the profile's copy, for the screens that show before the database opens.
const chosen = definePreference<Language | null>('language', null);

function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return spoken[0] ?? 'en';
}

export const showPreferredLanguage = (): void => showLanguage(chosen.get() ?? deviceLanguage());

export function chooseLanguage(language: Language): void {
  if (chosen.get() !== language) chosen.set(language);
  showLanguage(language);
}
