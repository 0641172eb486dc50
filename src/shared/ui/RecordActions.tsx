import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Writer } from '@/shared/hooks/useWrite';
import { TEXT_LIMITS } from '@/shared/domain/limits';
import { cleanText } from '@/shared/domain/typedText';

import { AppText } from './AppText';
import { Button } from './Button';
import { FormText } from './form/controls';
import { UnsavedSheet } from './form/UnsavedSheet';
import { goBack } from './goBack';
import { Card } from './layout';
import { ConfirmSheet, Sheet } from './Sheet';

interface NotesProps {
  notes: string | null;
  saveNotes: Writer<string | null>;
}

interface DeleteProps {
  /** The button, the question, and what else the deletion changes. */
  deleteText: { label: string; title: string; message: string };
  remove: Writer;
  /** Back by default. */
  onDeleted?(): void;
}

/** The end of a saved session or test: its notes, and Delete. */
export function RecordActions({ notes, saveNotes, ...deletion }: NotesProps & DeleteProps): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Card title={t('common.notes')}>
        {notes ? <AppText selectable>{notes}</AppText> : null}
        <Button
          kind="secondary"
          icon={Pencil}
          label={t(notes ? 'common.editNotes' : 'common.addNotes')}
          onPress={() => setEditing(true)}
        />
      </Card>
      {editing && <NotesSheet notes={notes} saveNotes={saveNotes} onClose={() => setEditing(false)} />}
      <DeleteButton {...deletion} />
    </>
  );
}

/** Asks, deletes, and leaves the screen. */
export function DeleteButton({
  deleteText: { label, title, message },
  remove,
  onDeleted = goBack,
}: DeleteProps): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);

  async function confirm(): Promise<void> {
    if (!(await remove.write())) return;
    setAsking(false);
    onDeleted();
  }

  return (
    <>
      <Button kind="quiet" icon={Trash} label={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title={title}
        message={message}
        confirmLabel={t('common.delete')}
        busy={remove.writing}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

function NotesSheet({ notes, saveNotes, onClose }: NotesProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: { notes: notes ?? '' } });
  const { isDirty } = useFormState({ control });
  const save = handleSubmit(async (form) => {
    if (await saveNotes.write(cleanText(form.notes))) onClose();
  });
  const close = (): void => (isDirty ? setAsking(true) : onClose());

  return (
    <Sheet
      visible
      title={t(notes ? 'common.editNotes' : 'common.addNotes')}
      onClose={close}
      footer={
        <>
          <Button label={t('common.save')} busy={saveNotes.writing} onPress={save} />
          <Button kind="secondary" label={t('common.cancel')} onPress={close} />
        </>
      }
    >
      <FormText
        control={control}
        name="notes"
        label={t('common.notes')}
        max={TEXT_LIMITS.notes}
        optional
        multiline
        autoFocus
      />
      <UnsavedSheet guard={{ asking, stay: () => setAsking(false), leave: onClose }} />
    </Sheet>
  );
}
