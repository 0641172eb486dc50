import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/shared/ui/Row';

import { useHeartRate } from '../store/connection.store';

interface Props {
  source: 'strap' | 'watch';
  title: string;
  icon: LucideIcon;
  trailing?: ReactNode;
}

/** A device with its pulse, or with what to do to get one. */
export function DeviceRow({ source, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const { status, bpm } = useHeartRate();
  const waiting =
    source === 'watch' ? 'watch.waiting' : status === 'lost' ? 'strap.notFound' : 'strap.connecting';
  return (
    <Row
      {...row}
      tone={bpm ? 'good' : 'info'}
      detail={bpm ? t('devices.connected', { bpm }) : t(`devices.${waiting}`)}
    />
  );
}
