import { repository } from '@/infrastructure/database';
import { useWrite, type Writer } from '@/shared/hooks/useWrite';

export const useSessionNotes = (id: string): Writer<string | null> =>
  useWrite('session.notes', (notes: string | null) => repository.sessions.setNotes(id, notes));

export const useRemoveSession = (id: string): Writer =>
  useWrite('session.remove', () => repository.sessions.remove(id));
