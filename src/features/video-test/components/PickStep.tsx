import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import Film from 'lucide-react-native/icons/film';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PROTOCOL_IDS } from '@/shared/domain/protocol';
import { Button } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { VStack } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';
import { LONGEST_CLIP_MIN } from '../domain/clip';
import { ProblemNotice } from './ProblemNotice';
import type { StepProps } from './step.types';

export function PickStep({ video, eyebrow }: StepProps): ReactElement {
  const { t } = useTranslation();
  const busy = useStore(video.store, (state) => state.busy);
  const { id, sets } = video.protocol;

  async function pick() {
    const { assets } = await getDocumentAsync({
      type: ['video/*', '.mkv'],
      multiple: sets > 1,
      base64: false,
    });
    for (const { uri } of assets ?? []) URL.revokeObjectURL(uri);
    if (assets?.length) video.choose(assets.flatMap(({ file }) => file ?? []));
  }

  return (
    <Screen
      back
      width="form"
      eyebrow={eyebrow}
      title={t('videoTest.entry')}
      footer={
        <Button
          label={t(busy ? 'videoTest.pick.opening' : 'videoTest.pick.choose')}
          busy={busy}
          onPress={pick}
        />
      }
    >
      <ProblemNotice video={video} />
      <Choices
        label={t('common.tabs.test')}
        options={PROTOCOL_IDS.map((value) => ({ value, label: t(`protocol.${value}`) }))}
        value={id}
        onChange={(protocol) => router.setParams({ protocol })}
      />
      <VStack gap="sm">
        <Row
          icon={Film}
          title={t(sets > 1 ? 'videoTest.pick.clips' : 'videoTest.pick.clip')}
          detail={t('videoTest.pick.formats', { minutes: LONGEST_CLIP_MIN })}
        />
        <Row icon={ScanLine} title={t('videoTest.pick.framing')} detail={t('videoTest.pick.framingDetail')} />
        <Row
          icon={ShieldCheck}
          title={t('videoTest.pick.private')}
          detail={t('videoTest.pick.privateDetail')}
        />
      </VStack>
    </Screen>
  );
}
