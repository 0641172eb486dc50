import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HistoryGate } from '@/features/premium';
import { useOwnerPhysiology } from '@/features/readiness';
import { useFormat } from '@/i18n';
import { isDayKey, type DayKey } from '@/shared/domain/day';
import { lastTouched } from '@/shared/domain/sessionList';
import { SESSION_TYPES, type Session, type SessionSummary } from '@/shared/domain/session.types';
import { useToday } from '@/shared/hooks/useNow';
import { sessionLine } from '@/shared/presentation/sessionLine';
import { FormChoice } from '@/shared/ui/form/controls';
import { FormScreen } from '@/shared/ui/form/FormScreen';
import { LoadedRecord } from '@/shared/ui/Loaded';
import { ConfirmSheet } from '@/shared/ui/Sheet';

import { EffortField } from '../components/effort/EffortField';
import { NotesField } from '../components/effort/NotesField';
import { TypeFields } from '../components/form/TypeFields';
import { WhenFields } from '../components/form/WhenFields';
import { mayRepeat } from '../domain/plausible';
import { blankForm, formOf, sessionOfForm, type SessionForm } from '../domain/sessionForm';
import { useSaveSession } from '../hooks/mutations';
import { nearSessions, useSession } from '../hooks/queries';

function SessionFormScreen({ was, day }: { was: Session | null; day: DayKey }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const physiology = useOwnerPhysiology();
  const { write } = useSaveSession();
  const [id] = useState(randomUUID);
  const basis = { was, distanceUnit: format.unit('distance') };
  const form = useForm({
    defaultValues: was ? formOf(was, basis.distanceUnit, format.typed) : blankForm(day),
  });
  const [question, setQuestion] = useState<{ twin: SessionSummary; answer(saves: boolean): void } | null>(
    null,
  );
  const { control } = form;

  /** Asks about a likeness that this save would bring about. */
  async function isWanted(session: Session): Promise<boolean> {
    const twin = (await nearSessions(session.day)).find(
      (other) => mayRepeat(session, other) && !(was && mayRepeat(was, other)),
    );
    if (!twin) return true;
    const saves = await new Promise<boolean>((answer) => setQuestion({ twin, answer }));
    setQuestion(null);
    return saves;
  }

  async function save(values: SessionForm): Promise<boolean> {
    if (!physiology) return false;
    const session = sessionOfForm(values, basis, { id, physiology }, Date.now());
    return (await isWanted(session)) && write(session);
  }

  return (
    <FormScreen
      form={form}
      title={t(was ? 'workout.past.edit' : 'workout.past.title')}
      save={save}
      onSaved={was ? undefined : () => router.replace(`/session/${id}?fresh=1`)}
    >
      <FormChoice
        control={control}
        name="type"
        label={t('workout.past.type')}
        options={SESSION_TYPES.map((value) => ({ value, label: t(`common.sessionType.${value}`) }))}
      />
      <WhenFields form={form} basis={basis} />
      <EffortField control={control} />
      <TypeFields form={form} basis={basis} />
      <NotesField control={control} />
      {question && (
        <ConfirmSheet
          visible
          title={t('workout.past.repeat.title')}
          message={t('workout.past.repeat.message', { session: sessionLine(question.twin, t, format) })}
          confirmLabel={t('workout.past.repeat.save')}
          onConfirm={() => question.answer(true)}
          onCancel={() => question.answer(false)}
        />
      )}
    </FormScreen>
  );
}

export function PastSessionScreen(): ReactElement {
  const today = useToday();
  const { day = '' } = useLocalSearchParams<{ day?: string }>();
  return <SessionFormScreen was={null} day={isDayKey(day) && day > '1971' && day < today ? day : today} />;
}

export function EditSessionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedRecord query={useSession(id)}>
      {(session) => (
        <HistoryGate day={lastTouched(session)}>
          <SessionFormScreen was={session} day={session.day} />
        </HistoryGate>
      )}
    </LoadedRecord>
  );
}
