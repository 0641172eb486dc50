import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import type { RecordCounts } from '@/infrastructure/database';
import { StatGrid } from '@/shared/ui/StatGrid';

const SHOWN = ['sessions', 'tests', 'athletes', 'checkIns', 'healthDays', 'importedWorkouts'] as const;

export function RecordTally({ counts }: { counts: RecordCounts }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <StatGrid
      stats={SHOWN.map((kind) => ({ label: t(`data.kind.${kind}`), value: format.number(counts[kind]) }))}
    />
  );
}
