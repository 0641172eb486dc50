import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clockText } from '@/shared/domain/clockText';

import { useElapsed } from '../hooks/useElapsed';
import type { Workout } from '../store/workout.store';
import { Readout, type ReadoutSize } from './Readout';

export function Vitals({ workout, size }: { workout: Workout; size: ReadoutSize }): ReactElement {
  const { t } = useTranslation();
  return <Readout size={size} label={t('workout.elapsed')} value={clockText(useElapsed(workout) / 1000)} />;
}
