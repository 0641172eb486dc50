import type { ReactElement } from 'react';

import type { DayKey } from '@/shared/domain/day';
import { AppText } from '@/shared/ui/AppText';
import { SessionRow } from '@/shared/ui/SessionRow';
import { TestRow } from '@/shared/ui/TestRow';

import type { Training } from '../hooks/useTraining';

/** One day's sessions and tests in the order they happened, or `empty` if there are none. */
export function TrainingRows({
  training,
  day,
  empty,
}: {
  training: Training;
  day: DayKey;
  empty: string;
}): ReactElement {
  const records = [...training.sessions, ...training.tests]
    .filter((record) => record.day === day)
    .sort((a, b) => a.startedAt - b.startedAt);
  if (!records.length) return <AppText kind="subtitle">{empty}</AppText>;
  return (
    <>
      {records.map((record) =>
        'type' in record ? (
          <SessionRow key={record.id} session={record} />
        ) : (
          <TestRow key={record.id} test={record} />
        ),
      )}
    </>
  );
}
