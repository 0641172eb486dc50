import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '@/shared/domain/limits';
import { FormText } from '@/shared/ui/form/controls';

export function NotesField<Form extends { notes: string }>({
  control,
}: {
  control: Control<Form>;
}): ReactElement {
  const { t } = useTranslation();
  const name = 'notes' as FieldPath<Form>;
  return (
    <FormText {...{ control, name }} label={t('common.notes')} max={TEXT_LIMITS.notes} optional multiline />
  );
}
