import Watch from 'lucide-react-native/icons/watch';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreference } from '@/infrastructure/preferences';
import { hasWatchApp } from '@/native/watch';
import { Button } from '@/shared/ui/Button';
import { Section } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';

import { StrapPanel } from '../components/StrapPanel';
import { useHeartRateHold } from '../hooks/useHeartRateHold';
import { chooseHeartRateSource, setStrap } from '../store/connection.store';
import { STRAPS } from '../store/devices.store';

export function HeartRateDevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const strap = usePreference(STRAPS.owner);
  useHeartRateHold();
  useEffect(() => chooseHeartRateSource('strap'), []);

  return (
    <Screen back width="form" title={t('devices.title')} subtitle={t('devices.subtitle')}>
      <Section title={t('devices.source.strap')}>
        <StrapPanel wearer="owner" />
        {strap && (
          <Button kind="quiet" label={t('devices.strap.forget')} onPress={() => setStrap('owner', null)} />
        )}
      </Section>
      <Section title={t('devices.source.watch')}>
        {hasWatchApp() && <Notice icon={Watch} title="Apple Watch" message={t('devices.watch.modes')} />}
        <Notice icon={Watch} message={t('devices.watch.elsewhere')} />
      </Section>
    </Screen>
  );
}
