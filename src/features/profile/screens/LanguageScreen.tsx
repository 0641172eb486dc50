import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { repository } from '@/infrastructure/database';
import { useWrite } from '@/shared/hooks/useWrite';
import { Screen } from '@/shared/ui/Screen';

import { LanguageChoice } from '../components/LanguageChoice';
import { useProfile } from '../hooks/useProfile';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { write } = useWrite();
  return (
    <Screen back width="form" title={t('profile.language')} subtitle={t('profile.languageHint')}>
      <LanguageChoice
        onChange={(language) => void write(() => repository.profile.save({ ...profile, language }))}
      />
    </Screen>
  );
}
