import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/i18n';
import { LANGUAGES, type Language } from '@/shared/domain/person.types';
import { Choices } from '@/shared/ui/Choices';

/** Each language in its own words, so that its speakers find it whatever is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  ko: '한국어',
  fr: 'Français',
  vi: 'Tiếng Việt',
};

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

export function LanguageChoice({ onChange }: { onChange(language: Language): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Choices label={t('profile.language')} options={OPTIONS} value={useLanguage()} onChange={onChange} />
  );
}
