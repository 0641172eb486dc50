import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { byExercise, topSet } from '@/shared/domain/strength';
import { setText } from '@/shared/presentation/setText';
import { Button } from '@/shared/ui/Button';
import { Section } from '@/shared/ui/layout';
import { LoadedRecord } from '@/shared/ui/Loaded';
import { openExercise } from '@/shared/ui/openExercise';
import { Row } from '@/shared/ui/Row';
import { ClassRow } from '@/shared/ui/SessionRow';

import { ReportScreen } from '../components/ReportScreen';
import { RouteCard } from '../components/RouteCard';
import { useClassParts, useReportContexts } from '../hooks/queries';
import type { SessionContext } from '../presentation/context.types';
import { describeSession } from '../presentation/describeSession';

function ItsClass({ classId }: { classId: string }): ReactElement | null {
  const { t } = useTranslation();
  const parts = useClassParts(classId);
  return parts && parts.length > 1 ? (
    <Section title={t('report.class.partOf')}>
      <ClassRow parts={parts} />
    </Section>
  ) : null;
}

function SessionReport({ context }: { context: SessionContext }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { session } = context;
  const exercises = byExercise(session.strengthSets);
  return (
    <ReportScreen
      report={describeSession(context, { t, format })}
      sessions={[session]}
      action={
        <Button
          kind="quiet"
          icon={Pencil}
          label={t(session.rpe === null ? 'report.rate' : 'common.edit')}
          onPress={() => router.push(`/edit-session/${session.id}`)}
        />
      }
    >
      {session.classId && <ItsClass classId={session.classId} />}
      <RouteCard session={session} />
      {exercises.length > 0 && (
        <Section title={t('report.exercises')}>
          {exercises.map(({ name, sets }) => (
            <Row
              key={name}
              title={name}
              detail={t('report.topSet', { set: setText(topSet(sets), t, format) })}
              onPress={() => openExercise(name)}
            />
          ))}
        </Section>
      )}
    </ReportScreen>
  );
}

export function SessionReportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedRecord query={useReportContexts('session', id)}>
      {([context]) => <SessionReport context={context} />}
    </LoadedRecord>
  );
}
