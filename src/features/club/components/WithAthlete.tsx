import type { ReactElement, ReactNode } from 'react';

import { PremiumGate } from '@/features/premium';
import { repository } from '@/infrastructure/database';
import type { Athlete } from '@/shared/domain/person.types';
import { useStored } from '@/shared/hooks/useStored';
import { LoadedRecord } from '@/shared/ui/Loaded';

/** The way into a Club screen: Premium only, and never falling back to the owner when the athlete is gone. */
export function WithAthlete({
  id,
  children,
}: {
  id: string;
  children(athlete: Athlete): ReactNode;
}): ReactElement {
  const athlete = useStored(['athlete', id], () => repository.athletes.get(id));
  return (
    <PremiumGate>
      <LoadedRecord query={athlete}>{children}</LoadedRecord>
    </PremiumGate>
  );
}
