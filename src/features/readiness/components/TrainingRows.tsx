import type { ReactElement } from 'react';

import type { DayKey } from '@/shared/domain/day';
import { groupByClass } from '@/shared/domain/sessionList';
import { AppText } from '@/shared/ui/AppText';
import { ClassRow } from '@/shared/ui/SessionRow';
import { TestRow } from '@/shared/ui/TestRow';

import type { CountedImport } from '../domain/readiness.types';
import type { Training } from '../hooks/useTraining';
import { ImportRow } from './ImportRow';

interface Props {
  training: Training;
  imports: readonly CountedImport[];
  day: DayKey;
  /** Shown when the day has nothing. */
  empty: string;
}

/** One day's sessions, tests and other apps' workouts. */
export function TrainingRows({ training, imports, day, empty }: Props): ReactElement {
  const ofDay = <Item extends { day: DayKey; startedAt: number }>(records: readonly Item[]): Item[] =>
    records.filter((record) => record.day === day).sort((a, b) => a.startedAt - b.startedAt);
  const [sessions, tests, workouts] = [ofDay(training.sessions), ofDay(training.tests), ofDay(imports)];
  if (!sessions.length && !tests.length && !workouts.length)
    return <AppText kind="subtitle">{empty}</AppText>;
  return (
    <>
      {groupByClass(sessions).map((parts) => (
        <ClassRow key={parts[0].id} parts={parts} />
      ))}
      {tests.map((test) => (
        <TestRow key={test.id} test={test} />
      ))}
      {workouts.map((workout) => (
        <ImportRow key={workout.id} workout={workout} others={workouts} />
      ))}
    </>
  );
}
