import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/shared/ui/Button';
import { UnsavedSheet } from '@/shared/ui/form/UnsavedSheet';
import { HStack } from '@/shared/ui/layout';
import { Sheet } from '@/shared/ui/Sheet';

interface Props<Form extends FieldValues> {
  form: UseFormReturn<Form>;
  title: string;
  submitLabel: string;
  onSubmit(values: Form): void;
  onClose(): void;
  children: ReactNode;
}

/** A short form over the live screen. Cancel is deliberate, so only a stray tap outside asks first. */
export function FormSheet<Form extends FieldValues>(props: Props<Form>): ReactElement {
  const { form, title, submitLabel, onSubmit, onClose, children } = props;
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { isDirty } = useFormState({ control: form.control });
  const submit = form.handleSubmit((values) => {
    onSubmit(values);
    onClose();
  });
  return (
    <Sheet
      visible
      title={title}
      onClose={() => (isDirty ? setAsking(true) : onClose())}
      footer={
        <HStack>
          <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button label={submitLabel} onPress={submit} style={styles.submit} />
        </HStack>
      }
    >
      {children}
      <UnsavedSheet guard={{ asking, stay: () => setAsking(false), leave: onClose }} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ submit: { flex: 1 } });
