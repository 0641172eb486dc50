import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { FormScreen } from '@/shared/ui/form/FormScreen';

import { BodyFields, HeartRateFields } from '../components/personFields';
import { personForm, readDetails } from '../domain/personForm';
import { useSaveProfile } from '../hooks/mutations';
import { useProfile } from '../hooks/useProfile';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { write } = useSaveProfile();
  const form = useForm({ defaultValues: personForm(profile, useFormat()) });
  return (
    <FormScreen
      form={form}
      title={t('profile.title')}
      subtitle={t('profile.editHint')}
      save={(values) => write({ ...profile, ...readDetails(values, profile) })}
    >
      <BodyFields control={form.control} />
      <HeartRateFields control={form.control} />
    </FormScreen>
  );
}
