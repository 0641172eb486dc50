import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaveGuard } from '@/shared/hooks/useLeaveGuard';

import { ConfirmSheet } from '../Sheet';

/** The question that a form asks before typed text is lost. */
export function UnsavedSheet({
  guard,
}: {
  guard: Pick<LeaveGuard, 'asking' | 'stay' | 'leave'>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      visible={guard.asking}
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.unsaved.stay')}
      onConfirm={guard.leave}
      onCancel={guard.stay}
    />
  );
}
