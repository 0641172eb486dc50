import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeartRateBanner, HeartRatePicker, useHeartRate, useHeartRateHold } from '@/features/heart-rate';
import { buzz, useStayAwake } from '@/native/cues';
import { clockText, NO_VALUE } from '@/shared/presentation/clockText';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Ring } from '@/shared/ui/charts/Ring';
import { VStack } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { Sheet } from '@/shared/ui/Sheet';

import { MEASURE_MS, type MorningPulse } from '../domain/morningPulse';
import { useQuietMinute } from '../hooks/useQuietMinute';

const RING_SIZE = 168;

type OnEnd = (pulse: MorningPulse) => void;

export function StrapMeasurement({
  onMeasured,
}: {
  onMeasured(restingHr: number, hrvMs: number | null): void;
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [outcome, setOutcome] = useState<MorningPulse['outcome'] | null>(null);

  function finish(pulse: MorningPulse): void {
    // The athlete may have their eyes closed.
    buzz('done');
    setOpen(false);
    setOutcome(pulse.outcome);
    if (pulse.outcome !== 'tooShort') onMeasured(pulse.restingHr, pulse.hrvMs);
  }

  return (
    <>
      <Row
        icon={HeartPulse}
        title={t('readiness.measure.open')}
        detail={t('readiness.measure.openDetail')}
        onPress={() => setOpen(true)}
      />
      {outcome && !open && (
        <Notice tone={outcome === 'done' ? 'good' : 'fair'} message={t(`readiness.measure.${outcome}`)} />
      )}
      {open && <MeasureSheet onEnd={finish} onClose={() => setOpen(false)} />}
    </>
  );
}

function MeasureSheet({ onEnd, onClose }: { onEnd: OnEnd; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { source, status } = useHeartRate();
  const [started, setStarted] = useState(false);
  useHeartRateHold();
  useStayAwake();

  return (
    <Sheet
      visible
      title={t('readiness.measure.title')}
      message={t(started ? 'readiness.measure.still' : 'readiness.measure.guide')}
      onClose={onClose}
      footer={
        <>
          {!started && (
            <Button
              label={t('readiness.measure.start')}
              disabled={source !== 'strap' || status !== 'live'}
              onPress={() => setStarted(true)}
            />
          )}
          <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      {started ? <Countdown onEnd={onEnd} /> : <HeartRatePicker wearer="ownerAtRest" />}
    </Sheet>
  );
}

function Countdown({ onEnd }: { onEnd: OnEnd }): ReactElement {
  const secondsLeft = useQuietMinute(onEnd);
  const { bpm } = useHeartRate();
  return (
    <>
      <VStack accessible role="timer" style={styles.centre}>
        <Ring fraction={1 - (secondsLeft * 1000) / MEASURE_MS} color="info" size={RING_SIZE}>
          <AppText kind="figure">{clockText(secondsLeft)}</AppText>
          <AppText kind="subtitle">{`${bpm ?? NO_VALUE} bpm`}</AppText>
        </Ring>
      </VStack>
      <HeartRateBanner />
    </>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center' } });
