import { repository } from '@/infrastructure/database';
import { useStored } from '@/shared/hooks/useStored';

export const useUnrated = () =>
  useStored(['unrated'], ['sessions'], () => repository.sessions.list({ unrated: true }));
