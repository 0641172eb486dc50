import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';

import { Button } from '../Button';
import { goBack } from '../goBack';
import { Screen } from '../Screen';
import { UnsavedSheet } from './UnsavedSheet';

interface Props<Form extends FieldValues> {
  form: UseFormReturn<Form>;
  title: string;
  eyebrow?: string;
  subtitle?: string;
  /** Stores a form that passed its checks, and says whether it did. */
  save(values: Form): Promise<boolean>;
  /** Where to go once it is stored. Back by default. */
  onSaved?(): void;
  children: ReactNode;
}

/** A screen with Save at the bottom, which asks before typed text is lost. */
export function FormScreen<Form extends FieldValues>({
  form,
  save,
  onSaved = goBack,
  children,
  ...heading
}: Props<Form>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const guard = useLeaveGuard(isDirty);
  const submit = form.handleSubmit(async (values) => {
    if (await save(values)) guard.leave(onSaved);
  });
  return (
    <Screen
      back
      width="form"
      {...heading}
      footer={<Button label={t('common.save')} busy={isSubmitting} onPress={submit} />}
    >
      {children}
      <UnsavedSheet guard={guard} />
    </Screen>
  );
}
