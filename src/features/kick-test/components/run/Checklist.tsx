import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { HeartRatePicker } from '@/features/heart-rate';
import { joined } from '@/shared/presentation/joined';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Field } from '@/shared/ui/form/TextField';
import { VStack } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';

import type { TestRunner } from '../../services/testRunner';
import { CameraFaultNotice } from '../CameraFaultNotice';

interface Props {
  runner: TestRunner;
  alias?: string;
  queue?: ReactNode;
  warmedUp: boolean;
  onWarmedUp(warmedUp: boolean): void;
  onRetry(): void;
  /** Null until the subject's figures are read. */
  onStart: (() => void) | null;
}

export function Checklist({
  runner,
  alias,
  queue,
  warmedUp,
  onWarmedUp,
  onRetry,
  onStart,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { protocol } = runner;
  const camera = useStore(runner.store, (state) => state.camera);
  const fault = camera === 'starting' || camera === 'running' ? null : camera;
  return (
    <Screen
      width="form"
      eyebrow={joined([alias !== undefined && t('kickTest.checklist.club'), t(`protocol.${protocol.id}`)])}
      title={alias ?? t('kickTest.checklist.title')}
      subtitle={protocol.id === '3x45' ? undefined : t(`kickTest.home.about.${protocol.id}`)}
      footer={
        !fault && (
          <>
            <Button
              label={t('kickTest.checklist.start')}
              disabled={!warmedUp || camera !== 'running' || !onStart}
              onPress={() => onStart?.()}
            />
            <AppText kind="caption" centered>
              {t(warmedUp ? 'kickTest.checklist.handsFree' : 'kickTest.checklist.needsWarmUp')}
            </AppText>
          </>
        )
      }
    >
      {queue}
      <VStack gap="sm">
        {fault ? <CameraFaultNotice fault={fault} onRetry={onRetry} /> : <FramingRow runner={runner} />}
        <Row
          checkbox
          icon={Flame}
          title={t('kickTest.checklist.warmUp')}
          detail={t('kickTest.checklist.warmUpDetail')}
          selected={warmedUp}
          onPress={() => onWarmedUp(!warmedUp)}
        />
      </VStack>
      <Field
        label={t('devices.source.label')}
        hint={protocol.recoveryMs ? t('kickTest.checklist.pulse') : undefined}
      >
        <HeartRatePicker wearer={alias === undefined ? 'owner' : 'guest'} />
      </Field>
      <AppText kind="caption">{t('kickTest.checklist.otherPerson')}</AppText>
    </Screen>
  );
}

function FramingRow({ runner }: { runner: TestRunner }): ReactElement {
  const { t } = useTranslation();
  const starting = useStore(runner.store, ({ camera }) => camera === 'starting');
  // Moving about matters only once the test is about to start.
  const guidance = useStore(runner.store, (state) =>
    state.guidance === 'notSteady' ? 'holdStill' : state.guidance,
  );
  const framed = !starting && guidance === 'holdStill';
  const advice = starting ? t('kickTest.camera.starting') : t(`measuring.guidance.${guidance}`);
  return (
    <Row
      icon={framed ? CircleCheck : ScanLine}
      tone={framed ? 'good' : 'fair'}
      title={t('kickTest.checklist.framing')}
      detail={framed ? t('kickTest.checklist.framed') : advice}
    />
  );
}
