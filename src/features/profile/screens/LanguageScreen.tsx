import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/shared/ui/form/TextField';
import { Screen } from '@/shared/ui/Screen';

import { LanguageChoice } from '../components/LanguageChoice';
import { UnitsChoice } from '../components/UnitsChoice';
import { useSaveProfile } from '../hooks/mutations';
import { useProfile } from '../hooks/useProfile';
import { chooseUnits } from '../store/units.store';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { write } = useSaveProfile();
  return (
    <Screen back width="form" title={t('profile.languageAndUnits')}>
      <Field label={t('profile.language')} hint={t('profile.languageHint')}>
        <LanguageChoice onChange={(language) => void write({ ...profile, language })} />
      </Field>
      <Field label={t('profile.units.title')} hint={t('profile.units.hint')}>
        <UnitsChoice onChange={chooseUnits} />
      </Field>
    </Screen>
  );
}
