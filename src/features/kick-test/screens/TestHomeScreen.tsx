import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAIN_PROTOCOL } from '@/shared/domain/protocol';
import { Button } from '@/shared/ui/Button';
import { Columns } from '@/shared/ui/layout';
import { Screen } from '@/shared/ui/Screen';
import { Staged } from '@/shared/ui/Staged';

import { CameraFaultNotice } from '../components/CameraFaultNotice';
import { OtherTests } from '../components/home/OtherTests';
import { OwnResults } from '../components/home/OwnResults';
import { PlacementGuide, ProtocolStrip } from '../components/home/TestGuide';
import { useCameraRefusal } from '../hooks/useCameraRefusal';

export function TestHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { refused, recheck } = useCameraRefusal();
  return (
    <Screen
      eyebrow={t('kickTest.home.eyebrow')}
      title={t(`protocol.${MAIN_PROTOCOL.id}`)}
      subtitle={t('kickTest.home.subtitle')}
      footer={
        <Button
          label={t('kickTest.home.start')}
          disabled={refused}
          onPress={() => router.push('/test-run')}
        />
      }
    >
      {refused && <CameraFaultNotice fault="denied" onRetry={recheck} />}
      <Columns
        first={
          <>
            <ProtocolStrip protocol={MAIN_PROTOCOL} />
            <OwnResults />
          </>
        }
        second={
          <Staged>
            <OtherTests />
            <PlacementGuide />
          </Staged>
        }
      />
    </Screen>
  );
}
