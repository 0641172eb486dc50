import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { buzz } from '@/native/cues';
import { clockText } from '@/shared/presentation/clockText';
import { useWide } from '@/shared/hooks/useWide';
import { AppText } from '@/shared/ui/AppText';
import { Icon } from '@/shared/ui/Icon';
import { HStack } from '@/shared/ui/layout';
import { StatGrid } from '@/shared/ui/StatGrid';
import { Tappable } from '@/shared/ui/Tappable';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { readClock, type RoundReading } from '../domain/roundClock';
import { useElapsed } from '../hooks/useElapsed';
import { useRoundCues } from '../hooks/useRoundCues';
import type { Workout } from '../store/workout.store';
import { RoundLength, roundLength } from './RoundLength';

function RoundButton({ reading, onPress }: { reading: RoundReading; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const wide = useWide();
  const { running, rounds, phaseMs, leftMs } = reading;
  const color = running ? 'onFill' : 'accent';
  const phase = running
    ? t('workout.rounds.round', { n: rounds })
    : t(rounds ? 'workout.rounds.rest' : 'workout.rounds.ready');
  const action = running ? t('workout.rounds.stop') : t('workout.rounds.start', { n: rounds + 1 });
  return (
    <Tappable
      aria-label={action}
      onPress={onPress}
      style={[
        styles.button,
        {
          backgroundColor: palette[running ? 'accentFill' : 'accentTint'],
          borderColor: palette[running ? 'accentFill' : 'accent'],
        },
      ]}
    >
      <AppText kind="eyebrow" color={color} style={styles.phase}>
        {phase}
      </AppText>
      <AppText kind="display" color={running ? color : 'ink'} style={wide ? styles.wideClock : styles.clock}>
        {clockText(leftMs === null ? phaseMs / 1000 : Math.ceil(leftMs / 1000))}
      </AppText>
      <HStack>
        <Icon icon={running ? Pause : Play} color={color} size={28} />
        <AppText kind="figure" color={color} style={styles.action}>
          {action}
        </AppText>
      </HStack>
    </Tappable>
  );
}

function RunningClock({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const clock = useStore(workout.store, (state) => state.clock);
  const elapsedMs = useElapsed(workout);
  useRoundCues(clock, elapsedMs);
  const reading = readClock(clock, elapsedMs);

  function toggle(): void {
    buzz('signal');
    workout.toggleRound(roundLength.get());
  }

  return (
    <>
      <RoundButton reading={reading} onPress={toggle} />
      <StatGrid
        columns={3}
        stats={[
          { label: t('workout.rounds.count'), value: String(reading.rounds) },
          { label: t('workout.rounds.work'), value: clockText(reading.workMs / 1000) },
          { label: t('workout.rounds.rest'), value: clockText(reading.restMs / 1000) },
        ]}
      />
    </>
  );
}

export function RoundsPanel({ workout }: { workout: Workout }): ReactElement {
  return (
    <>
      <RunningClock workout={workout} />
      <RoundLength onChange={workout.setRoundLength} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 232,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  phase: { fontSize: 20, lineHeight: 26 },
  clock: { fontSize: 76, lineHeight: 88 },
  wideClock: { fontSize: 150, lineHeight: 170 },
  action: { flexShrink: 1 },
});
