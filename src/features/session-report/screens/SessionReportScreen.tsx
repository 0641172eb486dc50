import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportPdfButton } from '@/features/pdf';
import { HistoryGate } from '@/features/premium';
import { useFormat } from '@/i18n';
import type { ReportSection } from '@/shared/presentation/report.types';
import { Button } from '@/shared/ui/Button';
import { Columns } from '@/shared/ui/layout';
import { LoadedRecord } from '@/shared/ui/Loaded';
import { RecordActions } from '@/shared/ui/RecordActions';
import { ReportCard } from '@/shared/ui/report/ReportCard';
import { Screen } from '@/shared/ui/Screen';

import { RouteCard } from '../components/RouteCard';
import { useRemoveSession, useSessionNotes } from '../hooks/mutations';
import type { SessionContext } from '../presentation/context.types';
import { describeSession } from '../presentation/describeSession';
import { useSessionContext } from '../hooks/useSessionContext';

const cards = (sections: ReportSection[]): ReactElement[] =>
  sections.map((section) => <ReportCard key={section.title ?? ''} section={section} />);

function SessionReport({ context, fresh }: { context: SessionContext; fresh: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const report = describeSession(context, { t, format });
  const { id, notes } = context.session;
  const saveNotes = useSessionNotes(id);
  const remove = useRemoveSession(id);

  return (
    <Screen
      back
      eyebrow={fresh ? t('report.saved') : report.eyebrow}
      title={report.title}
      subtitle={report.subtitle}
      footer={fresh && <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />}
    >
      <Columns
        first={cards(report.overview)}
        second={
          <>
            <RouteCard session={context.session} />
            {cards(report.details)}
            <ExportPdfButton report={report} notes={notes} />
            <RecordActions
              notes={notes}
              saveNotes={saveNotes}
              deleteText={{
                label: t('report.delete.label'),
                title: t('report.delete.title'),
                message: t('report.delete.message'),
              }}
              remove={remove}
            />
          </>
        }
      />
    </Screen>
  );
}

export function SessionReportScreen(): ReactElement {
  const { id, fresh } = useLocalSearchParams<{ id: string; fresh?: string }>();
  return (
    <LoadedRecord query={useSessionContext(id)}>
      {(context) => {
        const report = <SessionReport context={context} fresh={Boolean(fresh)} />;
        // A session that was just logged shows its report, however long ago it took place.
        return fresh ? report : <HistoryGate day={context.session.day}>{report}</HistoryGate>;
      }}
    </LoadedRecord>
  );
}
