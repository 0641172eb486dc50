import { type ReactElement, useState } from 'react';

import { useAthletes } from '@/features/club';
import type { KickTest } from '@/shared/domain/kickTest.types';
import { LoadedRecord } from '@/shared/ui/Loaded';

import { UnsavedResult } from '../components/result/UnsavedResult';
import { useDraftTest } from '../hooks/queries';

/** The result that the app was killed on. It has no Premium gate, so that it can always be discarded. */
export function DraftTestScreen(): ReactElement {
  const draft = useDraftTest();
  const athletes = useAthletes().data;
  // Held, because the stored draft goes as soon as the result is saved or discarded.
  const [test, setTest] = useState<KickTest | null>(null);
  if (!test && draft.data) setTest(draft.data);
  if (!test) return <LoadedRecord query={draft}>{() => null}</LoadedRecord>;
  return (
    <UnsavedResult
      reopened
      measured={test}
      alias={athletes?.find(({ id }) => id === test.athleteId)?.alias}
    />
  );
}
