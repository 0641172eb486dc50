import Download from 'lucide-react-native/icons/download';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';

import { useInstallOffer } from '../hooks/useInstallOffer';

/** For a browser that has not promised to keep the data. */
export function EvictionNotice({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const offer = useInstallOffer();
  return (
    <Notice icon={Download} message={t(offer ? 'data.evictable.notInstalled' : 'data.evictable.installed')}>
      {offer?.install && (
        <Button kind="secondary" label={t('data.evictable.install')} onPress={offer.install} />
      )}
      {offer && !offer.install && <AppText kind="caption">{t('data.evictable.how')}</AppText>}
      {children}
    </Notice>
  );
}
