import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '@/shared/ui/Button';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Screen } from '@/shared/ui/Screen';
import { FrameView } from './FrameView';
import type { StepProps } from './step.types';

export function ReadingStep({ video, eyebrow }: StepProps): ReactElement {
  const { t } = useTranslation();
  const preview = useStore(video.store, ({ reading, clips }) => reading?.preview ?? clips[0].still);
  // In whole per cent, so that a render is not spent on every report.
  const percent = useStore(video.store, ({ reading }) => Math.floor(100 * (reading?.share ?? 0)));
  return (
    <Screen
      width="form"
      eyebrow={eyebrow}
      title={t('videoTest.reading.title')}
      subtitle={t('videoTest.reading.subtitle')}
      footer={<Button kind="secondary" label={t('common.cancel')} onPress={video.cancel} />}
    >
      <FrameView preview={preview} label={t('videoTest.picture')} />
      <ProgressBar label={t('videoTest.reading.progress')} fraction={percent / 100} />
    </Screen>
  );
}
