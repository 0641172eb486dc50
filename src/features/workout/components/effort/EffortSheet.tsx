import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOwnerPhysiology } from '@/features/readiness';
import { useFormat } from '@/i18n';
import type { LeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { joined } from '@/shared/presentation/joined';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';

import { ratedSessions, type EffortForm } from '../../domain/effortForm';
import type { FinishedPart } from '../../domain/recording';
import { useSaveFinished } from '../../hooks/mutations';
import { closeWorkout } from '../../services/liveWorkout';
import { DiscardSheet } from '../live/DiscardSheet';
import { NotesField } from './NotesField';
import { PartFields } from './PartFields';

interface Props {
  /** Null until Finish. */
  parts: FinishedPart[] | null;
  guard: LeaveGuard;
  /** A session from an earlier launch cannot go on. */
  onResume?(): void;
}

/** Shows once the session is finished. It stays mounted, so that Resume loses nothing that was typed. */
export function EffortSheet({ parts, guard, onResume }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const physiology = useOwnerPhysiology();
  const { write, writing } = useSaveFinished();
  const { control, handleSubmit } = useForm<EffortForm>({ defaultValues: { parts: {}, notes: '' } });
  if (!parts) return <DiscardSheet guard={guard} />;

  const isClass = parts.length > 1;
  const [first] = parts;
  const nameOf = ({ type, durationMs }: FinishedPart): string =>
    `${t(`common.sessionType.${type}`)} · ${format.duration(durationMs / 1000)}`;

  const save = handleSubmit(async (form) => {
    if (!physiology || !(await write(ratedSessions(parts, form, physiology, format.unit('distance')))))
      return;
    closeWorkout();
    guard.leave(() => router.replace(`/${isClass ? 'class' : 'session'}/${first.id}?fresh=1`));
  });

  return (
    <Sheet
      visible
      title={t(isClass ? 'workout.effort.classTitle' : 'workout.effort.title')}
      message={joined([
        !isClass && nameOf(first),
        !onResume && format.day(first.day),
        !onResume && format.time(first),
      ])}
      onClose={() => writing || guard.ask()}
      footer={
        <>
          <Button
            kind="quiet"
            label={t(onResume ? 'workout.effort.resume' : 'common.discard')}
            disabled={writing}
            onPress={onResume ?? guard.ask}
          />
          <Button
            label={t(isClass ? 'workout.effort.saveClass' : 'workout.effort.save')}
            busy={writing || !physiology}
            onPress={save}
          />
        </>
      }
    >
      {parts.map((part) => (
        <PartFields key={part.id} control={control} part={part} label={isClass ? nameOf(part) : undefined} />
      ))}
      <NotesField control={control} />
      <DiscardSheet guard={guard} />
    </Sheet>
  );
}
