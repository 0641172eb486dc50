import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { shiftDay } from '@/shared/domain/day';
import { TEXT_LIMITS } from '@/shared/domain/limits';
import { cleanText } from '@/shared/domain/typedText';
import type { Competition } from '@/shared/domain/wellness.types';
import { useToday } from '@/shared/hooks/useNow';
import { Button } from '@/shared/ui/Button';
import { DayPicker } from '@/shared/ui/DayPicker';
import { FormText } from '@/shared/ui/form/controls';
import { FormScreen } from '@/shared/ui/form/FormScreen';
import { Field } from '@/shared/ui/form/TextField';
import { goBack } from '@/shared/ui/goBack';
import { LoadedRecord, MissingScreen } from '@/shared/ui/Loaded';
import { ConfirmSheet } from '@/shared/ui/Sheet';

import { useRemoveCompetition, useSaveCompetition } from '../hooks/mutations';
import { useCompetitions } from '../hooks/useCompetitions';

const DAYS_AHEAD = 731;

/** Adds a competition, or edits the one in the address. */
export function CompetitionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <LoadedRecord query={useCompetitions()}>{(all) => <Opened id={id} all={all} />}</LoadedRecord>;
}

function Opened({ id, all }: { id?: string; all: readonly Competition[] }): ReactElement {
  // As it was on opening, so that the form outlasts its own deletion.
  const [stored] = useState(all.find((competition) => competition.id === id));
  return id && !stored ? <MissingScreen /> : <CompetitionForm stored={stored} />;
}

function CompetitionForm({ stored }: { stored?: Competition }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [id] = useState(() => stored?.id ?? randomUUID());
  const [asking, setAsking] = useState(false);
  const saving = useSaveCompetition();
  const removal = useRemoveCompetition();
  const form = useForm({ defaultValues: { name: stored?.name ?? '', day: stored?.day ?? '' } });
  const dayLabel = t('common.calendar.day');
  const {
    field: { ref, value: day, onChange },
    fieldState: { error },
  } = useController({
    control: form.control,
    name: 'day',
    rules: { required: t('common.field.choose', { field: dayLabel }) },
  });

  return (
    <FormScreen
      form={form}
      title={t(stored ? 'readiness.weeks.mark.competition' : 'readiness.weeks.add')}
      save={(values) => saving.write({ id, day: values.day, name: cleanText(values.name) ?? '' })}
    >
      <FormText
        control={form.control}
        name="name"
        label={t('readiness.weeks.name')}
        max={TEXT_LIMITS.alias}
      />
      <Field ref={ref} label={dayLabel} hint={day && format.day(day, 'full')} error={error?.message}>
        <DayPicker value={day || null} min={today} max={shiftDay(today, DAYS_AHEAD)} onChange={onChange} />
      </Field>
      {stored && (
        <Button kind="danger" icon={Trash} label={t('common.delete')} onPress={() => setAsking(true)} />
      )}
      <ConfirmSheet
        visible={asking}
        title={t('readiness.weeks.remove')}
        message={stored?.name}
        confirmLabel={t('common.delete')}
        busy={removal.writing}
        onConfirm={async () => {
          form.reset();
          if (await removal.write(id)) goBack();
        }}
        onCancel={() => setAsking(false)}
      />
    </FormScreen>
  );
}
