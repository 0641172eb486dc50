import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Row';

import { useUnrated } from '../hooks/queries';

const open = (): void => router.push('/watch-files');

export function WatchFilesButton(): ReactElement {
  const { t } = useTranslation();
  return <Button kind="quiet" icon={Watch} label={t('watchFiles.open')} onPress={open} />;
}

/** Shows only while imported sessions wait for an effort. */
export function UnratedRow(): ReactElement | null {
  const { t } = useTranslation();
  const count = useUnrated().data?.length;
  return count ? (
    <Row icon={Gauge} tone="fair" title={t('watchFiles.unrated.count', { count })} onPress={open} />
  ) : null;
}
