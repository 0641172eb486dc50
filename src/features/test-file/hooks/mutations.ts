import type { KickTest } from '@/shared/domain/kickTest.types';
import type { Athlete } from '@/shared/domain/person.types';
import { useWrite, type Writer } from '@/shared/hooks/useWrite';

import { receiveTest, shareTest } from '../services/transfer';

export const useShareTest = (): Writer<KickTest> => useWrite('testFile.share', shareTest);

export const useReceiveTest = (): Writer<{ test: KickTest; athlete: Athlete }> =>
  useWrite('testFile.receive', receiveTest);
