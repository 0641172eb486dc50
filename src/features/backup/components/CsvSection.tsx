import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';

import { useTask } from '../hooks/useTask';
import { exportCsv } from '../services/exportCsv';
import { FailureNotice } from './FailureNotice';

const TABLES = [
  ['sessions', ListChecks],
  ['days', CalendarDays],
  ['tests', Timer],
] as const;

export function CsvSection(): ReactElement {
  const { t } = useTranslation();
  const { run, progress, failure } = useTask('csv.export');
  return (
    <Section title={t('data.csv.title')}>
      {TABLES.map(([table, icon]) => (
        <Row
          key={table}
          icon={icon}
          title={t(`data.csv.${table}.title`)}
          detail={t(`data.csv.${table}.detail`)}
          disabled={progress !== null}
          onPress={() => run(() => exportCsv(table))}
        />
      ))}
      <FailureNotice title={t('data.csv.failed')} failure={failure} />
    </Section>
  );
}
