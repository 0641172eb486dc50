import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraFault } from '@/engine';
import { Button } from '@/shared/ui/Button';
import { VStack } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';
import { Sheet } from '@/shared/ui/Sheet';

import { openCameraSettings } from '../native/cameraPermission';

export function CameraFaultNotice({ fault, onRetry }: { fault: CameraFault; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  // A page cannot open the browser's settings, so there the button shows the way to them.
  const [showingWay, setShowingWay] = useState(false);
  const done = () => {
    setShowingWay(false);
    onRetry();
  };
  return (
    <VStack gap="sm">
      <Notice
        tone="fair"
        icon={CameraOff}
        title={t(`kickTest.camera.${fault}.title`)}
        message={t(`kickTest.camera.${fault}.message`)}
      />
      {fault === 'denied' && (
        <Button
          label={t('common.openSettings')}
          onPress={openCameraSettings ?? (() => setShowingWay(true))}
        />
      )}
      <Button kind="secondary" label={t('common.retry')} onPress={onRetry} />
      <Sheet
        visible={showingWay}
        title={t('kickTest.camera.browserSettings.title')}
        message={t('kickTest.camera.browserSettings.message')}
        onClose={done}
        footer={<Button label={t('common.done')} onPress={done} />}
      />
    </VStack>
  );
}
