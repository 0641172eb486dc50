import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import type { RecordCounts } from '@/infrastructure/database';
import { AppText } from '@/shared/ui/AppText';
import { StatGrid } from '@/shared/ui/StatGrid';

const COUNTED = [
  'sessions',
  'tests',
  'athletes',
  'checkIns',
  'competitions',
  'healthDays',
  'importedWorkouts',
] as const;

/** Each kind that there is any of, or else the words for `none`. */
export function RecordTally({ counts, none }: { counts: RecordCounts; none: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const kinds = COUNTED.filter((kind) => counts[kind] > 0);
  if (!kinds.length) return <AppText kind="subtitle">{none}</AppText>;
  return (
    <StatGrid
      stats={kinds.map((kind) => ({ label: t(`data.kind.${kind}`), value: format.number(counts[kind]) }))}
    />
  );
}
