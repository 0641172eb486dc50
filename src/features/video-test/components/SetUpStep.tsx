import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useToday } from '@/shared/hooks/useNow';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { FormDay } from '@/shared/ui/form/FormDay';
import { Field } from '@/shared/ui/form/TextField';
import { Columns, HStack, VStack } from '@/shared/ui/layout';
import { Screen } from '@/shared/ui/Screen';
import { SLOWDOWNS } from '../domain/clip';
import type { Answers } from '../store/videoTest.store';
import { FrameView } from './FrameView';
import { ProblemNotice } from './ProblemNotice';
import type { StepProps } from './step.types';

export function SetUpStep({
  video,
  eyebrow,
  onAnalyse,
}: StepProps & { onAnalyse: ((answers: Answers) => void) | null }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { clips, answers, busy } = useStore(video.store);
  const { control, getValues } = useForm({ defaultValues: answers });
  const { field: slowdown } = useController({ control, name: 'slowdown' });

  const stills = clips.map(({ clip, still }, index) => (
    <VStack key={clip.id} gap="xs">
      <FrameView
        preview={still}
        label={t('videoTest.picture')}
        onTap={(spot) => video.pointOut(index, spot)}
      />
      <HStack>
        <AppText kind="caption" numberOfLines={1} style={{ flex: 1 }}>
          {clips.length > 1 ? `${t('videoTest.set', { n: index + 1 })} · ${clip.file.name}` : clip.file.name}
        </AppText>
        <Button
          kind="quiet"
          label={t('videoTest.setUp.another')}
          onPress={() => video.pointOut(index, null)}
        />
      </HStack>
    </VStack>
  ));

  const speed = t('videoTest.setUp.speed');
  const questions = (
    <>
      <Field label={speed} hint={t('videoTest.setUp.speedHint')}>
        <Choices
          label={speed}
          value={slowdown.value}
          onChange={slowdown.onChange}
          options={SLOWDOWNS.map((value) => ({
            value,
            label: value === 1 ? t('videoTest.setUp.normal') : `${value}×`,
          }))}
        />
      </Field>
      <FormDay control={control} name="day" today={today} />
    </>
  );

  return (
    <Screen
      back={() => video.store.setState({ step: { name: 'pick' }, problem: null })}
      eyebrow={eyebrow}
      title={t('videoTest.setUp.title')}
      subtitle={t('videoTest.setUp.subtitle')}
      footer={
        <Button
          label={t('videoTest.setUp.analyse')}
          busy={busy || !onAnalyse}
          onPress={() => onAnalyse?.(getValues())}
        />
      }
    >
      <ProblemNotice video={video} />
      <Columns first={stills} second={questions} />
    </Screen>
  );
}
