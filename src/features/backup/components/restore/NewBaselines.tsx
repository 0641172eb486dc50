import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import { Notice } from '@/shared/ui/Notice';

export function NewBaselines({ tests }: { tests: readonly KickTestSummary[] }): ReactElement[] {
  const { t } = useTranslation();
  const format = useFormat();
  return tests.map(({ id, protocol, day, totalKicks }) => (
    <Notice
      key={id}
      title={t(`protocol.${protocol.id}`)}
      message={t('data.restore.newBaseline', {
        day: format.day(day, 'date'),
        kicks: t('common.kicks', { count: totalKicks }),
      })}
    />
  ));
}
