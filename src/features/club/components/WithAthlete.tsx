import type { ReactElement, ReactNode } from 'react';

import { PremiumGate } from '@/features/premium';
import type { ClubAthlete } from '@/shared/domain/person.types';
import { LoadedRecord } from '@/shared/ui/Loaded';

import { useAthlete } from '../hooks/queries';

/** The way into a Club screen: Premium only, and never falling back to the owner when the athlete is gone. */
export function WithAthlete({
  id,
  children,
}: {
  id: string;
  children(athlete: ClubAthlete): ReactNode;
}): ReactElement {
  const athlete = useAthlete(id);
  return (
    <PremiumGate>
      <LoadedRecord query={athlete}>{children}</LoadedRecord>
    </PremiumGate>
  );
}
