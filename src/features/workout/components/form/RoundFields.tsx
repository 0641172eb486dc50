import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/shared/domain/limits';
import { roundMs, roundsUntil, workMs } from '@/shared/domain/rounds';
import { parseDecimal } from '@/shared/domain/typedNumber';
import { clockText } from '@/shared/presentation/clockText';
import { IconButton } from '@/shared/ui/Button';
import { FormNumber, FormSeconds } from '@/shared/ui/form/controls';
import { VStack } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';

import { durationMsOf, type FormBasis, type SessionForm } from '../../domain/sessionForm';

/** The rounds that the clock took, each of which can be removed, and any that it did not. */
export function RoundFields({
  control,
  basis,
}: {
  control: Control<SessionForm>;
  basis: FormBasis;
}): ReactElement {
  const { t } = useTranslation();
  const { field: spans } = useController({ control, name: 'roundSpans' });
  const [minutes, rounds] = useWatch({ control, name: ['minutes', 'rounds'] });
  const durationMs = durationMsOf({ minutes }, basis);
  const timed = roundsUntil(spans.value, durationMs || Infinity);

  function checkFit(workSec: number, form: SessionForm): string | undefined {
    const typedMs = (parseDecimal(form.rounds) ?? 0) * workSec * 1000;
    return durationMs && workMs(timed) + typedMs > durationMs ? t('workout.past.tooManyRounds') : undefined;
  }

  return (
    <>
      {timed.length > 0 && (
        <VStack gap="sm">
          {timed.map((round, index) => (
            <Row
              key={round.start}
              title={`${t('workout.rounds.round', { n: index + 1 })} · ${clockText(Math.round(roundMs(round) / 1000))}`}
              trailing={
                <IconButton
                  icon={X}
                  label={t('workout.past.removeRound', { n: index + 1 })}
                  onPress={() => spans.onChange(spans.value.filter((_, place) => place !== index))}
                />
              }
            />
          ))}
        </VStack>
      )}
      <FormNumber
        control={control}
        name="rounds"
        label={t(timed.length ? 'workout.past.moreRounds' : 'workout.rounds.count')}
        limit={LIMITS.rounds}
        check={(_, form) => checkFit(LIMITS.roundSec.min, form)}
        optional
      />
      {rounds.trim() !== '' && (
        <FormSeconds
          control={control}
          name="roundLength"
          label={t('workout.rounds.length')}
          limit={LIMITS.roundSec}
          check={checkFit}
          optional
        />
      )}
    </>
  );
}
