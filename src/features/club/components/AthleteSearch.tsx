import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/shared/ui/form/TextField';

export function AthleteSearch({
  value,
  onChange,
}: {
  value: string;
  onChange(text: string): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('club.search')}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
    />
  );
}
