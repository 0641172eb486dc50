import { repository } from '@/infrastructure/database';
import type { Athlete } from '@/shared/domain/person.types';
import { useWrite, type Writer } from '@/shared/hooks/useWrite';

export const useSaveAthlete = (): Writer<Athlete> => useWrite('athlete.save', repository.athletes.save);

export const useRemoveAthlete = (id: string): Writer =>
  useWrite('athlete.remove', () => repository.athletes.remove(id));
