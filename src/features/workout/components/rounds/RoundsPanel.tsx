import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { buzz } from '@/native/cues';
import { clockText } from '@/shared/presentation/clockText';
import { Button } from '@/shared/ui/Button';
import { HStack } from '@/shared/ui/layout';
import { StatGrid } from '@/shared/ui/StatGrid';

import { changePlan, endRound, readClock, stopClock, toggleClock, undoRound } from '../../domain/roundClock';
import { useElapsed } from '../../hooks/useElapsed';
import type { Workout } from '../../store/workout.store';
import { RoundButton } from './RoundButton';
import { TimerChoice } from './TimerChoice';

function RunningClock({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const clock = useStore(workout.store, (state) => state.clock);
  const reading = readClock(clock, useElapsed(workout));
  const { phase, rounds, leftMs } = reading;

  function toggle(): void {
    buzz('signal');
    workout.changeClock(toggleClock);
  }

  return (
    <>
      <RoundButton reading={reading} onPress={toggle} />
      <StatGrid
        columns={3}
        stats={[
          { label: t('workout.rounds.count'), value: String(rounds) },
          { label: t('workout.rounds.work'), value: clockText(reading.workMs / 1000) },
          { label: t('workout.rounds.rest'), value: clockText(reading.restMs / 1000) },
        ]}
      />
      {rounds > 0 && phase !== 'work' && (
        <HStack style={styles.pair}>
          <Button
            kind="secondary"
            icon={Undo}
            label={t('workout.rounds.undo', { n: rounds })}
            onPress={() => workout.changeClock(undoRound)}
            style={styles.half}
          />
          {phase === 'paused' && (
            <Button
              kind="secondary"
              label={t('workout.rounds.end')}
              onPress={() => workout.changeClock(endRound)}
              style={styles.half}
            />
          )}
          {phase === 'rest' && leftMs !== null && (
            <Button
              kind="secondary"
              label={t('workout.rounds.hold')}
              onPress={() => workout.changeClock(stopClock)}
              style={styles.half}
            />
          )}
        </HStack>
      )}
    </>
  );
}

export function RoundsPanel({ workout }: { workout: Workout }): ReactElement {
  return (
    <>
      <RunningClock workout={workout} />
      <TimerChoice onChange={(plan) => workout.changeClock(changePlan(plan))} />
    </>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'stretch' }, half: { flex: 1 } });
