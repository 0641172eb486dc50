import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/shared/ui/Notice';

export function WarningBanner({ message }: { message: string | null }): ReactElement | null {
  const { t } = useTranslation();
  return message ? (
    <Notice tone="low" icon={TriangleAlert} title={t('readiness.warning.title')} message={message} />
  ) : null;
}
