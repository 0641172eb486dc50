import type { ReactElement } from 'react';

import { Columns } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';

import type { Readiness } from '../../domain/readiness.types';
import { trainingWeeks } from '../../domain/weeks';
import { useCompetitions } from '../../hooks/useCompetitions';
import { Competitions } from './Competitions';
import { ProjectionCard } from './ProjectionCard';
import { WeeksCard } from './WeeksCard';

export function WeeksAhead({ readiness }: { readiness: Readiness }): ReactElement {
  return (
    <Loaded query={useCompetitions()}>
      {(competitions) => {
        const next = competitions.find(({ day }) => day > readiness.today.day);
        const weeks = <WeeksCard weeks={trainingWeeks(readiness, competitions)} />;
        return next ? (
          <>
            <Columns first={<ProjectionCard days={readiness.days} competition={next} />} second={weeks} />
            <Competitions />
          </>
        ) : (
          <Columns first={weeks} second={<Competitions />} />
        );
      }}
    </Loaded>
  );
}
