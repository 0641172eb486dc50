import { useTranslation } from 'react-i18next';

import { repository } from '@/infrastructure/database';
import type { Session } from '@/shared/domain/session.types';
import { useWrite, type Writer } from '@/shared/hooks/useWrite';
import { offerUndo } from '@/shared/ui/toast';

export const useSessionNotes = (id: string): Writer<string | null> =>
  useWrite('session.notes', (notes: string | null) => repository.sessions.setNotes(id, notes));

/** Deletes at once, and keeps the sessions in memory for as long as Undo is offered. */
export function useRemoveSessions(ids: string[]): Writer {
  const { t } = useTranslation();
  const restore = useWrite<Session[]>('session.restore', repository.sessions.saveMany);

  function offer(sessions: Session[]): void {
    offerUndo(
      t('report.delete.done'),
      () => void restore.write(sessions).then((isBack) => isBack || offer(sessions)),
    );
  }

  return useWrite('session.remove', async () => {
    const sessions = await Promise.all(ids.map(repository.sessions.get));
    await repository.sessions.remove(...ids);
    offer(sessions.flatMap((session) => (session ? { ...session, healthExported: false } : [])));
  });
}
