import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import type { BluetoothFault } from '@/native/heart-rate';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';

export function BluetoothNotice({ fault }: { fault: BluetoothFault }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="fair" icon={BluetoothOff} message={t(`devices.bluetooth.${fault}`)}>
      {fault === 'refused' && Platform.OS !== 'web' && (
        <Button kind="secondary" label={t('common.openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </Notice>
  );
}
