import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isUsableFix } from '@/shared/domain/gps/fixFilter';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';

import { refusalOf, type LocationAccess, type Position } from '../native/location.types';
import { followLocation } from '../services/followLocation';
import { LocationNotice } from './LocationNotice';

/** A receiver that has only just found the sky is vaguer than this, and its first fixes wander. */
const SETTLED_ACCURACY_M = 20;

const isSettled = (position: Position): boolean =>
  isUsableFix({ ...position, t: 0 }) && (position.accuracyM ?? 0) <= SETTLED_ACCURACY_M;

/** Wakes the receiver before an outdoor run, so that its first metres count. */
export function GpsWaitSheet({ onStart, onClose }: { onStart(): void; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [isReady, setReady] = useState(false);
  const [access, setAccess] = useState<LocationAccess>('granted');
  const refusal = refusalOf(access);
  useEffect(() => followLocation((batch) => setReady((was) => was || batch.some(isSettled)), setAccess), []);

  const state = isReady ? 'ready' : 'waiting';
  return (
    <Sheet
      visible
      icon={isReady ? LocateFixed : LocateOff}
      title={t(`run.start.${state}.title`)}
      message={t(`run.start.${state}.message`)}
      onClose={onClose}
      footer={
        <>
          <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
          <Button
            kind={isReady ? 'primary' : 'secondary'}
            label={t(`run.start.${state}.action`)}
            onPress={onStart}
          />
        </>
      }
    >
      {refusal && <LocationNotice refusal={refusal} />}
    </Sheet>
  );
}
