import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { usePreference } from '@/infrastructure/preferences';
import { clockText } from '@/shared/presentation/clockText';
import { Choices } from '@/shared/ui/Choices';
import { Field } from '@/shared/ui/form/TextField';
import { Readout } from '@/shared/ui/Readout';

import { useElapsed } from '../../hooks/useElapsed';
import { setRest } from '../../store/timers.store';
import type { Workout } from '../../store/workout.store';

const LENGTHS_SEC = [0, 60, 90, 120, 180];

/** It stands above the buttons, so that it stays in view however long the list of sets is. */
export function RestLeft({ workout }: { workout: Workout }): ReactElement | null {
  const { t } = useTranslation();
  const restUntil = useStore(workout.store, (state) => state.restUntil);
  const leftMs = (restUntil ?? 0) - useElapsed(workout);
  if (restUntil === null) return null;
  const value = clockText(Math.ceil(Math.max(0, leftMs) / 1000));
  return <Readout label={t('workout.strength.restLeft')} value={value} size="small" style={styles.left} />;
}

/** How long it is from each set to the bell. Choosing a length starts it afresh. */
export function RestLength({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const length = usePreference(setRest);

  function choose(seconds: number): void {
    setRest.set(seconds);
    workout.startRest(seconds || null);
  }

  return (
    <Field label={t('workout.strength.restTimer')}>
      <Choices
        label={t('workout.strength.restTimer')}
        options={LENGTHS_SEC.map((value) => ({
          value,
          label: value ? clockText(value) : t('workout.strength.noRest'),
        }))}
        value={length}
        onChange={choose}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  left: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
