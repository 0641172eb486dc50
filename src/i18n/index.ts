// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { create } from 'zustand';

import type { Language } from '@/shared/domain/person.types';
import type { UnitSystem } from '@/shared/domain/units';

import { createFormat, type Format } from './format';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';
import ko from './locales/ko';
import vi from './locales/vi';

export type { Format };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Behind functions, so that the bundler evaluates a language only when it is used.
const TEXT: Record<Language, () => object> = {
  en: () => en,
  es: () => es,
  ko: () => ko,
  fr: () => fr,
  vi: () => vi,
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React and the PDF template escape what they show.
  interpolation: { escapeValue: false },
});

export function showLanguage(language: Language): void {
  if (i18n.language === language) return;
  i18n.addResourceBundle(language, 'translation', TEXT[language]());
  void i18n.changeLanguage(language);
  // A browser's screen reader takes its voice from the page.
  globalThis.document?.documentElement.setAttribute('lang', language);
}

interface Conventions {
  /** The device's, such as GB. It decides how a language writes dates and numbers. */
  region: string | null;
  units: UnitSystem;
}

const useConventions = create<Conventions>(() => ({ region: null, units: 'metric' }));

export const showConventions = (conventions: Conventions): void => useConventions.setState(conventions);

const formats = new Map<string, Format>();

export function formatFor(language: string, { region, units } = useConventions.getState()): Format {
  const locale = region ? `${language}-${region}` : language;
  const format = formats.get(locale + units) ?? createFormat(locale, units, i18n.getFixedT(language));
  formats.set(locale + units, format);
  return format;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export const useFormat = (): Format => formatFor(useLanguage(), useConventions());
