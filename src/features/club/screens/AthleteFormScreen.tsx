import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PremiumGate } from '@/features/premium';
import { BodyFields, personForm, readBody } from '@/features/profile';
import { useFormat } from '@/i18n';
import { TEXT_LIMITS } from '@/shared/domain/limits';
import type { Athlete } from '@/shared/domain/person.types';
import { cleanText } from '@/shared/domain/typedText';
import { FormText } from '@/shared/ui/form/controls';
import { FormScreen } from '@/shared/ui/form/FormScreen';

import { WithAthlete } from '../components/WithAthlete';
import { useSaveAthlete } from '../hooks/mutations';

function AthleteForm({ athlete }: { athlete?: Athlete }): ReactElement {
  const { t } = useTranslation();
  const { write } = useSaveAthlete();
  const form = useForm({ defaultValues: personForm(athlete, useFormat()) });
  const [{ id, createdAt }] = useState(() => athlete ?? { id: randomUUID(), createdAt: Date.now() });
  return (
    <FormScreen
      form={form}
      eyebrow={t('common.tabs.club')}
      title={t(athlete ? 'club.edit' : 'club.new')}
      save={(values) =>
        write({ id, createdAt, alias: cleanText(values.alias) ?? '', ...readBody(values, athlete) })
      }
      onSaved={athlete ? undefined : () => router.replace(`/athlete/${id}`)}
    >
      <FormText
        control={form.control}
        name="alias"
        label={t('club.alias')}
        hint={t('club.aliasHint')}
        max={TEXT_LIMITS.alias}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BodyFields control={form.control} />
    </FormScreen>
  );
}

export function AthleteFormScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (id) return <WithAthlete id={id}>{(athlete) => <AthleteForm athlete={athlete} />}</WithAthlete>;
  return (
    <PremiumGate>
      <AthleteForm />
    </PremiumGate>
  );
}
