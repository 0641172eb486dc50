import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportPdfButton } from '@/features/pdf';
import { PremiumOffer, useHistoryStart } from '@/features/premium';
import type { SessionSummary } from '@/shared/domain/session.types';
import { lastTouched } from '@/shared/domain/sessionList';
import type { ReportSection } from '@/shared/presentation/report.types';
import { Button } from '@/shared/ui/Button';
import { Columns } from '@/shared/ui/layout';
import { DeleteButton, RecordActions } from '@/shared/ui/RecordActions';
import { ReportCard } from '@/shared/ui/report/ReportCard';
import { Screen } from '@/shared/ui/Screen';
import { Staged } from '@/shared/ui/Staged';

import { useRemoveSessions, useSessionNotes } from '../hooks/mutations';
import type { SessionReport } from '../presentation/describeSession';

const cards = (sections: ReportSection[]): ReactElement[] =>
  sections.map((section, index) => <ReportCard key={index} section={section} />);

interface Props {
  report: SessionReport;
  /** One session, or the parts of a class. The notes are the first one's. */
  sessions: SessionSummary[];
  /** Beside the title. */
  action?: ReactNode;
  /** Before the details. */
  children?: ReactNode;
}

export function ReportScreen({ report, sessions, action, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { fresh } = useLocalSearchParams<{ fresh?: string }>();
  const freeFrom = useHistoryStart();
  const [first] = sessions;
  const saveNotes = useSessionNotes(first.id);
  const remove = useRemoveSessions(sessions.map(({ id }) => id));
  const words = sessions.length > 1 ? 'report.class.delete' : 'report.delete';
  const deleteText = {
    label: t(`${words}.label`),
    title: t(`${words}.title`),
    message: t('report.delete.message'),
  };

  // A session that was just logged shows its report, however long ago it took place. Deleting is always free.
  if (!fresh && freeFrom && lastTouched(first) < freeFrom) {
    return (
      <Screen back title={t('common.tabs.history')} subtitle={`${report.title} · ${report.subtitle}`}>
        <PremiumOffer locked="history" />
        <DeleteButton deleteText={deleteText} remove={remove} />
      </Screen>
    );
  }
  return (
    <Screen
      back
      eyebrow={fresh ? t(sessions.length > 1 ? 'report.class.saved' : 'report.saved') : report.eyebrow}
      title={report.title}
      subtitle={report.subtitle}
      action={action}
      footer={fresh && <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />}
    >
      <Columns
        first={cards(report.overview)}
        second={
          <>
            <Staged>
              <>{children}</>
              {cards(report.details)}
            </Staged>
            <ExportPdfButton report={report} notes={first.notes} />
            <RecordActions
              notes={first.notes}
              saveNotes={saveNotes}
              deleteText={deleteText}
              remove={remove}
            />
          </>
        }
      />
    </Screen>
  );
}
