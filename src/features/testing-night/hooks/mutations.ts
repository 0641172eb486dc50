import { repository } from '@/infrastructure/database';
import type { KickTest } from '@/shared/domain/kickTest.types';
import type { Athlete } from '@/shared/domain/person.types';
import { useWrite, type Writer } from '@/shared/hooks/useWrite';

export const useSaveWeights = (): Writer<Pick<Athlete, 'id' | 'weightKg'>[]> =>
  useWrite('night.weights', repository.athletes.setWeights);

export const useSaveResult = (): Writer<KickTest> => useWrite('night.test', repository.tests.save);
