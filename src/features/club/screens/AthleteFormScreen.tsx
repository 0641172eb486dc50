import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PremiumGate } from '@/features/premium';
import { BodyFields, personForm, readBody } from '@/features/profile';
import { useFormat } from '@/i18n';
import { TEXT_LIMITS } from '@/shared/domain/limits';
import type { ClubAthlete } from '@/shared/domain/person.types';
import { cleanText } from '@/shared/domain/typedText';
import { FormText } from '@/shared/ui/form/controls';
import { FormScreen } from '@/shared/ui/form/FormScreen';
import { DeleteButton } from '@/shared/ui/RecordActions';

import { WithAthlete } from '../components/WithAthlete';
import { useRemoveAthlete, useSaveAthlete } from '../hooks/mutations';

function DeleteAthlete({
  athlete: { id, alias },
  onDeleted,
}: {
  athlete: ClubAthlete;
  onDeleted(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <DeleteButton
      deleteText={{
        label: t('club.delete.label'),
        title: t('club.delete.title', { alias }),
        message: t('club.delete.message'),
      }}
      remove={useRemoveAthlete(id)}
      onDeleted={onDeleted}
    />
  );
}

/** A new athlete's own page follows, unless the screen before only wanted them in its list. */
function AthleteForm({ athlete, returns }: { athlete?: ClubAthlete; returns?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { write } = useSaveAthlete();
  const form = useForm({
    defaultValues: personForm(athlete && { ...athlete, alias: athlete.typedAlias }, useFormat()),
  });
  const [{ id, createdAt }] = useState(() => athlete ?? { id: randomUUID(), createdAt: Date.now() });
  return (
    <FormScreen
      form={form}
      eyebrow={t('common.tabs.club')}
      title={t(athlete ? 'club.edit' : 'club.new')}
      save={(values) =>
        write({ id, createdAt, alias: cleanText(values.alias) ?? '', ...readBody(values, athlete) })
      }
      onSaved={athlete || returns ? undefined : () => router.replace(`/athlete/${id}`)}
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
      {athlete && <DeleteAthlete athlete={athlete} onDeleted={() => router.dismissTo('/club')} />}
    </FormScreen>
  );
}

export function AthleteFormScreen(): ReactElement {
  const { id, returns } = useLocalSearchParams<{ id?: string; returns?: string }>();
  if (id) return <WithAthlete id={id}>{(athlete) => <AthleteForm athlete={athlete} />}</WithAthlete>;
  return (
    <PremiumGate>
      <AthleteForm returns={Boolean(returns)} />
    </PremiumGate>
  );
}
