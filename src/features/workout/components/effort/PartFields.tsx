import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDistanceHint } from '@/features/run';
import { useFormat } from '@/i18n';
import { MINUTE_MS } from '@/shared/domain/day';
import { LIMITS } from '@/shared/domain/limits';
import { isRun } from '@/shared/domain/runLegs';
import { fromUnit } from '@/shared/domain/units';
import { FormMeasure, FormNumber } from '@/shared/ui/form/controls';

import { correctedMs, type EffortForm } from '../../domain/effortForm';
import { isTooFast } from '../../domain/plausible';
import type { FinishedPart } from '../../domain/recording';
import { EffortField } from './EffortField';

/** From here on, the session may well have been left running, and its length can be corrected. */
const LEFT_RUNNING_MIN = 180;

interface Props {
  control: Control<EffortForm>;
  part: FinishedPart;
  /** Given for one part among several. */
  label?: string;
}

export function PartFields({ control, part, label }: Props): ReactElement {
  const { t } = useTranslation();
  const unit = useFormat().unit('distance');
  const distanceHint = useDistanceHint();
  const { id, type, hasClockLeapt, route = [], routeBreaks = [] } = part;
  const minutes = Math.floor(part.durationMs / MINUTE_MS);
  const { sessionMin } = LIMITS;

  const effort = <EffortField control={control} name={`parts.${id}.rpe`} part={label} />;
  return (
    <>
      {label && effort}
      {(hasClockLeapt || minutes >= LEFT_RUNNING_MIN) && (
        <FormNumber
          control={control}
          name={`parts.${id}.minutes`}
          label={t('workout.duration')}
          hint={t(hasClockLeapt ? 'workout.effort.clockLeapt' : 'workout.effort.leftRunning')}
          unit={t('workout.minutes')}
          limit={hasClockLeapt ? sessionMin : { ...sessionMin, max: Math.min(minutes, sessionMin.max) }}
          optional={minutes <= sessionMin.max}
        />
      )}
      {isRun(type) && (
        <FormMeasure
          control={control}
          name={`parts.${id}.distance`}
          label={t('workout.distance')}
          hint={distanceHint(type, { route, routeBreaks })}
          quantity="distance"
          limit={LIMITS.distanceM}
          check={(typed, form) =>
            isTooFast(fromUnit(typed, unit), correctedMs(part, form)) ? t('workout.past.tooFast') : undefined
          }
          optional
        />
      )}
      {!label && effort}
    </>
  );
}
