import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useFormat } from '@/i18n';
import { buzz } from '@/native/cues';
import { LIMITS } from '@/shared/domain/limits';
import { KM, treadmillDistance } from '@/shared/domain/route';
import { AppText } from '@/shared/ui/AppText';
import { Choices } from '@/shared/ui/Choices';
import { Icon } from '@/shared/ui/Icon';
import { Card, HStack } from '@/shared/ui/layout';
import { Tappable } from '@/shared/ui/Tappable';
import { radius } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { useElapsed } from '../hooks/useElapsed';
import type { Workout } from '../store/workout.store';
import { NumberSheet } from './NumberSheet';
import { Readout } from './Readout';
import { RunFigures } from './RunFigures';

const STEP_KMH = 0.5;
const PRESETS_KMH = [0, 5, 8, 10, 12, 14, 16];
const HOUR_SEC = 3600;

function BeltFigures({ workout }: { workout: Workout }): ReactElement {
  const entries = useStore(workout.store, (state) => state.speedEntries);
  const last = entries.at(-1);
  // Only the last entry is worked out again on each tick.
  const banked = treadmillDistance(entries, last?.t ?? 0);
  const elapsedMs = useElapsed(workout);
  const metres = banked + treadmillDistance(entries.slice(-1), elapsedMs);
  return (
    <RunFigures
      whole={{ metres, seconds: elapsedMs / 1000 }}
      current={{ metres: (last?.kmh ?? 0) * KM, seconds: HOUR_SEC }}
    />
  );
}

function StepButton(props: { icon: LucideIcon; label: string; onPress(): void }): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      aria-label={props.label}
      onPress={props.onPress}
      style={[styles.step, { backgroundColor: palette.accentTint }]}
    >
      <Icon icon={props.icon} color="accent" size={32} />
    </Tappable>
  );
}

export function TreadmillPanel({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const kmh = useStore(workout.store, (state) => state.speedEntries.at(-1)?.kmh ?? 0);
  const [typing, setTyping] = useState(false);
  const label = t('workout.treadmill.speed');

  function setSpeed(speed: number): void {
    buzz('tick');
    workout.setSpeed(speed);
  }

  return (
    <>
      <BeltFigures workout={workout} />
      <Card>
        <HStack style={styles.stepper}>
          <StepButton
            icon={Minus}
            label={t('workout.treadmill.slower')}
            onPress={() => setSpeed(kmh - STEP_KMH)}
          />
          <Readout style={styles.speed} label={`${label} (km/h)`} value={format.number(kmh, 1)} />
          <StepButton
            icon={Plus}
            label={t('workout.treadmill.faster')}
            onPress={() => setSpeed(kmh + STEP_KMH)}
          />
        </HStack>
        <Choices<number | 'other'>
          label={label}
          options={[
            ...PRESETS_KMH.map((value) => ({ value, label: format.number(value, 1) })),
            { value: 'other', label: t('workout.other') },
          ]}
          value={PRESETS_KMH.includes(kmh) ? kmh : 'other'}
          onChange={(value) => (value === 'other' ? setTyping(true) : setSpeed(value))}
        />
      </Card>
      <AppText kind="caption">{t('workout.treadmill.hint')}</AppText>
      {typing && (
        <NumberSheet
          title={t('workout.treadmill.otherSpeed')}
          label={label}
          unit="km/h"
          limit={LIMITS.treadmillKmh}
          initial={kmh}
          onSubmit={setSpeed}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'space-between' },
  speed: { alignItems: 'center' },
  step: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
