import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import type { NumberLimit } from '@/shared/domain/limits';
import { parseDecimal } from '@/shared/domain/typedNumber';
import { FormNumber } from '@/shared/ui/form/controls';

import { FormSheet } from './FormSheet';

interface Props {
  title: string;
  label: string;
  unit?: string;
  limit: NumberLimit;
  initial: number | null;
  onSubmit(value: number): void;
  onClose(): void;
}

/** Asks for one number that the presets lack. */
export function NumberSheet({ title, initial, onSubmit, onClose, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useForm({ defaultValues: { value: initial ? format.typed(initial) : '' } });
  return (
    <FormSheet
      form={form}
      title={title}
      submitLabel={t('common.done')}
      onSubmit={({ value }) => onSubmit(parseDecimal(value) ?? 0)}
      onClose={onClose}
    >
      <FormNumber control={form.control} name="value" {...field} autoFocus selectTextOnFocus />
    </FormSheet>
  );
}
