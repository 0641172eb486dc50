import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeartRateBanner, LivePulse, useHeartRate } from '@/features/heart-rate';
import { useOwnerPhysiology } from '@/features/readiness';
import { clockText } from '@/shared/presentation/clockText';
import { useWide } from '@/shared/hooks/useWide';
import { AppText } from '@/shared/ui/AppText';
import { space } from '@/theme/metrics';

import { useElapsed } from '../../hooks/useElapsed';
import type { Workout } from '../../store/workout.store';
import { Readout } from '@/shared/ui/Readout';

/** Beside the title, or `alone` as the screen's main figure. */
export function Elapsed({ workout, alone }: { workout: Workout; alone?: boolean }): ReactElement {
  const { t } = useTranslation();
  const aloneSize = useWide() ? 'huge' : 'large';
  return (
    <Readout
      label={t('workout.elapsed')}
      value={clockText(useElapsed(workout) / 1000)}
      size={alone ? aloneSize : 'small'}
      style={alone ? styles.alone : styles.beside}
    />
  );
}

export function Pulse({ explainAbsence }: { explainAbsence: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const physiology = useOwnerPhysiology();
  const absent = useHeartRate(({ status }) => status === 'off');
  if (absent)
    return explainAbsence ? (
      <AppText kind="subtitle" centered>
        {t('workout.noPulse')}
      </AppText>
    ) : null;
  return (
    <>
      <HeartRateBanner />
      {physiology && <LivePulse physiology={physiology} />}
    </>
  );
}

const styles = StyleSheet.create({
  alone: { alignItems: 'center', paddingVertical: space.md },
  beside: { alignItems: 'flex-end' },
});
