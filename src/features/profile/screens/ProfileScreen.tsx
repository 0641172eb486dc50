import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { FormChoice } from '@/shared/ui/form/controls';
import { FormScreen } from '@/shared/ui/form/FormScreen';

import { BodyFields, HeartRateFields } from '../components/personFields';
import { personForm, readDetails } from '../domain/personForm';
import { useSaveProfile } from '../hooks/mutations';
import { useProfile } from '../hooks/useProfile';
import { useRoleChoice } from '../hooks/useRoleChoice';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { write } = useSaveProfile();
  const roleChoice = useRoleChoice();
  const form = useForm({ defaultValues: personForm(profile, useFormat()) });
  return (
    <FormScreen
      form={form}
      title={t('profile.title')}
      subtitle={t('profile.editHint')}
      save={(values) => write({ ...profile, role: values.role, ...readDetails(values, profile) })}
    >
      <FormChoice control={form.control} name="role" hint={t('profile.role.hint')} {...roleChoice} />
      <BodyFields control={form.control} />
      <HeartRateFields control={form.control} />
    </FormScreen>
  );
}
