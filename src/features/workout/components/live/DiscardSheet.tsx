import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { ConfirmSheet } from '@/shared/ui/Sheet';

import { discardWorkout } from '../../services/liveWorkout';

export function DiscardSheet({ guard }: { guard: LeaveGuard }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      visible={guard.asking}
      title={t('workout.discard.title')}
      message={t('workout.discard.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('workout.discard.keep')}
      onConfirm={() => {
        discardWorkout();
        guard.leave();
      }}
      onCancel={guard.stay}
    />
  );
}
