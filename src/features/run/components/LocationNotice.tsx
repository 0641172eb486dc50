import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { HStack } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';

import { locationSource } from '../native/location';
import type { LocationRefusal } from '../native/location.types';

/** Why there is no location, and the way to change that. */
export function LocationNotice({
  refusal,
  onRetry,
}: {
  refusal: LocationRefusal;
  onRetry?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = locationSource;
  const reason = refusal === 'denied' && !openSettings ? 'deniedInBrowser' : refusal;
  return (
    <Notice tone="fair" icon={MapPinOff} message={t(`run.location.${reason}`)}>
      {refusal !== 'unsupported' && (
        <HStack wrap>
          {openSettings && (
            <Button kind="secondary" label={t('common.openSettings')} onPress={openSettings} />
          )}
          {onRetry && <Button kind="secondary" label={t('common.retry')} onPress={onRetry} />}
        </HStack>
      )}
    </Notice>
  );
}
