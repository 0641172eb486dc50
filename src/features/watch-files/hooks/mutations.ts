import { repository } from '@/infrastructure/database';
import { withFigures } from '@/shared/domain/sessionFigures';
import { useWrite, type Writer } from '@/shared/hooks/useWrite';

export const useRate = (): Writer<{ id: string; rpe: number }> =>
  useWrite('session.rate', async ({ id, rpe }: { id: string; rpe: number }) => {
    const session = await repository.sessions.get(id);
    if (session) await repository.sessions.save(withFigures({ ...session, rpe }));
  });
