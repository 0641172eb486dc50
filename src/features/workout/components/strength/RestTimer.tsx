import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { usePreference } from '@/infrastructure/preferences';
import { clockText, NO_VALUE } from '@/shared/presentation/clockText';
import { Choices } from '@/shared/ui/Choices';
import { Card } from '@/shared/ui/layout';
import { Readout } from '@/shared/ui/Readout';

import { useElapsed } from '../../hooks/useElapsed';
import { setRest } from '../../store/timers.store';
import type { Workout } from '../../store/workout.store';

const LENGTHS_SEC = [0, 60, 90, 120, 180];

function RestLeft({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const restUntil = useStore(workout.store, (state) => state.restUntil);
  const leftMs = (restUntil ?? 0) - useElapsed(workout);
  const value = restUntil === null ? NO_VALUE : clockText(Math.ceil(Math.max(0, leftMs) / 1000));
  return <Readout label={t('workout.strength.restLeft')} value={value} />;
}

/** Counts down from each set to a bell. Choosing a length starts it afresh. */
export function RestTimer({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const length = usePreference(setRest);

  function choose(seconds: number): void {
    setRest.set(seconds);
    workout.startRest(seconds || null);
  }

  return (
    <Card>
      {length > 0 && <RestLeft workout={workout} />}
      <Choices
        scroll
        label={t('workout.strength.restTimer')}
        options={LENGTHS_SEC.map((value) => ({
          value,
          label: value ? clockText(value) : t('workout.strength.noRest'),
        }))}
        value={length}
        onChange={choose}
      />
    </Card>
  );
}
