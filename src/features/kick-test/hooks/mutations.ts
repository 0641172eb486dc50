import { repository } from '@/infrastructure/database';
import type { KickTest } from '@/shared/domain/kickTest.types';
import { useWrite, type Writer } from '@/shared/hooks/useWrite';

export const useSaveTest = (): Writer<KickTest> => useWrite('test.save', repository.tests.save);

export const useTestNotes = (id: string): Writer<string | null> =>
  useWrite('test.notes', (notes: string | null) => repository.tests.setNotes(id, notes));

export const useRemoveTest = (id: string): Writer =>
  useWrite('test.remove', () => repository.tests.remove(id));

export const useChooseBaseline = (id: string): Writer =>
  useWrite('test.baseline', () => repository.tests.chooseBaseline(id));
