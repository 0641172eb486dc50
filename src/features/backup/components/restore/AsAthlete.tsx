import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAthletes } from '@/features/club';
import { usePremiumAction } from '@/features/premium';
import { TEXT_LIMITS } from '@/shared/domain/limits';
import type { Profile } from '@/shared/domain/person.types';
import { cleanText } from '@/shared/domain/typedText';
import { Button } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { FormText } from '@/shared/ui/form/controls';
import { Field } from '@/shared/ui/form/TextField';
import { Notice } from '@/shared/ui/Notice';

import type { RestoreState } from '../../hooks/useRestore';
import { RestoreFrame } from './RestoreFrame';

interface Props {
  state: RestoreState;
  /** The file's owner, and how many tests they have in it. */
  person: Profile;
  tests: number;
  children: ReactNode;
}

/** Someone else's backup gives its owner's tests to a Club athlete, and nothing to this device's owner. */
export function AsAthlete({ state, person, tests, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { premium, run } = usePremiumAction();
  const athletes = useAthletes().data ?? [];
  // An athlete who is made from a backup takes its profile's id, and so is found again by the next one.
  const [chosenId, setChosenId] = useState(person.id);
  const [createdAt] = useState(Date.now);
  const chosen = athletes.find(({ id }) => id === chosenId);
  const { control, handleSubmit } = useForm({ defaultValues: { alias: '' }, shouldUnregister: true });

  const options = athletes.map(({ id, alias, birthYear }) => ({
    value: id,
    label: `${alias} · ${birthYear}`,
  }));
  if (!options.some(({ value }) => value === person.id))
    options.unshift({ value: person.id, label: t('data.restore.club.new') });

  const take = handleSubmit(({ alias }) =>
    state.restore({ athlete: chosen ?? { ...person, alias: cleanText(alias) ?? '', createdAt } }),
  );

  return (
    <RestoreFrame
      state={state}
      action={
        tests > 0 && (
          <Button
            icon={premium ? undefined : Lock}
            label={t('data.restore.club.start')}
            onPress={() => run(take)}
          />
        )
      }
    >
      {children}
      <Notice
        message={tests ? t('data.restore.club.only', { count: tests }) : t('data.restore.club.noTests')}
      />
      {tests > 0 && options.length > 1 && (
        <Field label={t('data.restore.club.which')}>
          <Choices
            scroll
            label={t('data.restore.club.which')}
            options={options}
            value={chosenId}
            onChange={(id) => setChosenId(id)}
          />
        </Field>
      )}
      {tests > 0 && !chosen && (
        <FormText
          control={control}
          name="alias"
          label={t('data.restore.club.name')}
          max={TEXT_LIMITS.alias}
          autoCapitalize="words"
        />
      )}
    </RestoreFrame>
  );
}
