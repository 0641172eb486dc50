import { repository } from '@/infrastructure/database';
import type { Session } from '@/shared/domain/session.types';
import { useWrite, type Writer } from '@/shared/hooks/useWrite';

export const useSaveSession = (): Writer<Session> => useWrite('session.save', repository.sessions.save);

export const useSaveFinished = (): Writer<Session[]> =>
  useWrite('session.finish', repository.sessions.saveDrafted);
