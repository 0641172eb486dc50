import type { ReactElement, ReactNode } from 'react';

import { LoadedRecord, MissingScreen } from '@/shared/ui/Loaded';

import { blankDay } from '../domain/calculateReadiness';
import { findDay } from '../domain/calendar';
import type { Readiness, ReadinessDay } from '../domain/readiness.types';
import { useDayParam } from '../hooks/useDayParam';
import { useReadiness } from '../hooks/useReadiness';

/** For a screen about the day in the address: `children` draws the whole screen once that day is known. */
export function WithDay({
  children,
}: {
  children(day: ReadinessDay, readiness: Readiness): ReactNode;
}): ReactElement {
  const day = useDayParam();
  const query = useReadiness();
  if (!day) return <MissingScreen />;
  return (
    <LoadedRecord query={query}>
      {(readiness) => children(findDay(readiness.days, day) ?? blankDay(day), readiness)}
    </LoadedRecord>
  );
}
