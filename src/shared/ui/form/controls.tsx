import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import type { NumberLimit } from '@/shared/domain/limits';
import { numberProblem, parseDecimal, parseSeconds, thousandsReading } from '@/shared/domain/typedNumber';
import { cleanText } from '@/shared/domain/typedText';
import { limitIn, type Quantity } from '@/shared/domain/units';
import { clockText } from '@/shared/presentation/clockText';

import { Choices, type ChoicesProps } from '../Choices';
import { Field, TextField, type TextFieldProps } from './TextField';

// Inputs for react-hook-form. A form holds text exactly as typed, and reads it on submit with `parseDecimal`
// or `cleanText`. A failed submit names the field under it and scrolls there.

interface Bound<Form extends FieldValues> {
  control: Control<Form>;
  name: FieldPath<Form>;
}

type InputProps<Form extends FieldValues> = Bound<Form> & Omit<TextFieldProps, 'value' | 'error' | 'ref'>;

/** `check` gets text that is not empty, and returns a message or nothing. */
export function FormInput<Form extends FieldValues>({
  control,
  name,
  check,
  ...props
}: InputProps<Form> & { check(text: string, form: Form): string | undefined }): ReactElement {
  const { t } = useTranslation();
  const validate = (text: string | undefined, form: Form): string | undefined => {
    if (text?.trim()) return check(text, form);
    return props.optional ? undefined : t('common.field.required', { field: props.label });
  };
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}

export function FormText<Form extends FieldValues>({
  max,
  ...props
}: InputProps<Form> & { max: number }): ReactElement {
  const { t } = useTranslation();
  const check = (text: string): string | undefined => {
    const { length } = [...(cleanText(text) ?? '')];
    return length > max ? t('common.field.tooLong', { field: props.label, max, length }) : undefined;
  };
  return <FormInput {...props} check={check} />;
}

type NumberProps<Form extends FieldValues> = InputProps<Form> & {
  limit: NumberLimit;
  /** A rule of the form's own, for a number that is within the limit. */
  check?(value: number, form: Form): string | undefined;
};

export function FormNumber<Form extends FieldValues>({
  limit,
  check,
  ...props
}: NumberProps<Form>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const checkText = (text: string, form: Form): string | undefined => {
    const value = parseDecimal(text);
    const large = thousandsReading(text, limit);
    if (value !== null && large !== null)
      return t('common.field.ambiguous', {
        field: props.label,
        small: format.typed(value),
        large: format.typed(large),
      });
    const problem = numberProblem(value, limit);
    if (!problem) return value === null ? undefined : check?.(value, form);
    const max = [format.typed(limit.max), props.unit].filter(Boolean).join(' ');
    return t(`common.field.${problem}`, { field: props.label, min: format.typed(limit.min), max });
  };
  return <FormInput inputMode={limit.whole ? 'numeric' : 'decimal'} {...props} check={checkText} />;
}

/** A number in the user's unit, against a limit in the stored one. Read it with `fromUnit`. */
export function FormMeasure<Form extends FieldValues>({
  quantity,
  limit,
  ...props
}: NumberProps<Form> & { quantity: Quantity }): ReactElement {
  const unit = useFormat().unit(quantity);
  return <FormNumber {...props} unit={unit.symbol} limit={limitIn(limit, unit)} />;
}

/** A short time, in seconds or as minutes and seconds. Read it with `parseSeconds`. */
export function FormSeconds<Form extends FieldValues>({
  limit,
  check,
  ...props
}: NumberProps<Form>): ReactElement {
  const { t } = useTranslation();
  const checkText = (text: string, form: Form): string | undefined => {
    const seconds = parseSeconds(text);
    if (seconds === null) return t('common.field.notSeconds', { field: props.label });
    if (!numberProblem(seconds, limit)) return check?.(seconds, form);
    return t('common.field.outOfRange', {
      field: props.label,
      min: clockText(limit.min),
      max: clockText(limit.max),
    });
  };
  return <FormInput inputMode="decimal" hint={t('common.field.secondsHint')} {...props} check={checkText} />;
}

export function FormChoice<Form extends FieldValues>({
  control,
  name,
  hint,
  ...choices
}: Bound<Form> & Pick<ChoicesProps<string>, 'label' | 'options'> & { hint?: string }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: { required: t('common.field.choose', { field: choices.label }) },
  });
  return (
    <Field label={choices.label} hint={hint} ref={ref} error={error?.message}>
      <Choices {...choices} value={value} onChange={onChange} />
    </Field>
  );
}
