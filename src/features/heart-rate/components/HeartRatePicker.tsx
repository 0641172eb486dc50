import Watch from 'lucide-react-native/icons/watch';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasWatchApp } from '@/native/watch';
import { HR_SOURCES, type HrSource } from '@/shared/domain/heartRate.types';
import { Choices } from '@/shared/ui/Choices';
import { VStack } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';

import { useHeartRateHold } from '../hooks/useHeartRateHold';
import { chooseHeartRateSource, handTo, useHeartRate } from '../store/connection.store';
import { ownerSource, type Wearer } from '../store/devices.store';
import { DeviceRow } from './DeviceRow';
import { StrapPanel } from './StrapPanel';

/** Chooses where the pulse comes from, and connects. Only the owner's choice is remembered. */
export function HeartRatePicker({ wearer = 'owner' }: { wearer?: Wearer }): ReactElement {
  const { t } = useTranslation();
  const source = useHeartRate((connection) => (connection.wearer === wearer ? connection.source : null));
  useHeartRateHold();
  useEffect(() => handTo(wearer), [wearer]);

  if (wearer === 'ownerAtRest') return <StrapPanel wearer={wearer} />;

  function choose(chosen: HrSource): void {
    if (wearer === 'owner' && (chosen !== 'watch' || hasWatchApp())) ownerSource.set(chosen);
    chooseHeartRateSource(chosen, wearer);
  }

  const offered = HR_SOURCES.filter((option) => option !== 'watch' || wearer === 'owner');
  return (
    <VStack gap="sm">
      <Choices
        label={t('devices.source.label')}
        options={offered.map((value) => ({ value, label: t(`devices.source.${value}`) }))}
        value={source}
        onChange={choose}
      />
      {source === 'strap' && <StrapPanel wearer={wearer} />}
      {source === 'watch' &&
        (hasWatchApp() ? (
          <DeviceRow source="watch" icon={Watch} title="Apple Watch" />
        ) : (
          <Notice icon={Watch} message={t('devices.watch.elsewhere')} />
        ))}
    </VStack>
  );
}
