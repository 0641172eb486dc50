import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePreference } from '@/infrastructure/preferences';
import { strapRadio, type Strap } from '@/native/heart-rate';
import { AppText } from '@/shared/ui/AppText';
import { Button, IconButton } from '@/shared/ui/Button';
import { VStack } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';
import { Sheet } from '@/shared/ui/Sheet';

import { useStrapScan } from '../hooks/useStrapScan';
import { useHeartRate } from '../store/connection.store';
import { STRAPS, type Wearer } from '../store/devices.store';
import { BluetoothNotice } from './BluetoothNotice';
import { DeviceRow } from './DeviceRow';

/** The wearer's strap and how it is doing, or the way to pair one. */
export function StrapPanel({ wearer }: { wearer: Wearer }): ReactElement {
  const { t } = useTranslation();
  const strap = usePreference(STRAPS[wearer]);
  const linkFault = useHeartRate((connection) => connection.fault);
  const scan = useStrapScan(wearer);
  const fault = scan.fault ?? linkFault;
  const nameOf = ({ name }: Strap): string => name ?? t('devices.source.strap');

  return (
    <VStack gap="sm">
      {strap && !linkFault ? (
        <DeviceRow
          source="strap"
          icon={HeartPulse}
          title={nameOf(strap)}
          trailing={
            <IconButton icon={BluetoothSearching} label={t('devices.strap.another')} onPress={scan.start} />
          }
        />
      ) : (
        <Button
          kind="secondary"
          icon={BluetoothSearching}
          label={t('devices.strap.find')}
          busy={scan.scanning}
          onPress={scan.start}
        />
      )}
      {fault && <BluetoothNotice fault={fault} />}
      {!strap && !fault && <AppText kind="caption">{t('devices.strap.howTo')}</AppText>}
      <Sheet
        visible={scan.scanning && !strapRadio.hasOwnList}
        title={t('devices.strap.nearby')}
        message={t('devices.strap.howTo')}
        onClose={scan.stop}
        footer={<Button kind="secondary" label={t('common.cancel')} onPress={scan.stop} />}
      >
        {scan.found.map((found) => (
          <Row key={found.id} icon={Bluetooth} title={nameOf(found)} onPress={() => scan.pair(found)} />
        ))}
        <ActivityIndicator aria-label={t('common.loading')} />
      </Sheet>
    </VStack>
  );
}
