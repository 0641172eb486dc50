import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '@/infrastructure/errorLog';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => logError('screen', error), [error]);
  const goToToday = (): void => void retry().then(() => router.dismissTo('/'));
  return (
    <Screen width="form" title={t('common.crashed.title')} subtitle={t('common.crashed.message')}>
      <Notice tone="low" message={error.message} />
      <Button label={t('common.toToday')} onPress={goToToday} />
      <Button kind="secondary" label={t('common.retry')} onPress={retry} />
    </Screen>
  );
}
