import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { Section } from '@/shared/ui/layout';
import { LoadedRecord } from '@/shared/ui/Loaded';
import { SessionRow } from '@/shared/ui/SessionRow';

import { ReportScreen } from '../components/ReportScreen';
import { useReportContexts } from '../hooks/queries';
import { describeClass } from '../presentation/describeClass';

export function ClassReportScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedRecord query={useReportContexts('class', id)}>
      {(parts) => (
        <ReportScreen
          report={describeClass(parts, { t, format })}
          sessions={parts.map(({ session }) => session)}
        >
          <Section title={t('report.class.parts')}>
            {parts.map(({ session }) => (
              <SessionRow key={session.id} session={session} />
            ))}
          </Section>
        </ReportScreen>
      )}
    </LoadedRecord>
  );
}
