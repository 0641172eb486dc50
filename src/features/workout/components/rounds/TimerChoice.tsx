import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePreference } from '@/infrastructure/preferences';
import { LIMITS } from '@/shared/domain/limits';
import { parseDecimal, parseSeconds } from '@/shared/domain/typedNumber';
import { clockText } from '@/shared/presentation/clockText';
import { Choices } from '@/shared/ui/Choices';
import { FormNumber, FormSeconds } from '@/shared/ui/form/controls';
import { FormSheet } from '@/shared/ui/form/FormSheet';
import { VStack } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';

import type { RoundPlan } from '../../domain/roundClock';
import { chosenPlan, roundTimer } from '../../store/timers.store';

function PlanSheet({
  plan,
  onSubmit,
  onClose,
}: {
  plan: RoundPlan;
  onSubmit(plan: RoundPlan): void;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      rounds: String(plan.rounds),
      work: clockText(plan.workSec),
      rest: clockText(plan.restSec),
    },
  });
  const shared = { control: form.control, selectTextOnFocus: true };
  return (
    <FormSheet
      form={form}
      title={t('workout.rounds.timer')}
      submitLabel={t('common.done')}
      onSubmit={({ rounds, work, rest }) =>
        onSubmit({
          rounds: parseDecimal(rounds) ?? 0,
          workSec: parseSeconds(work) ?? 0,
          restSec: parseSeconds(rest) ?? 0,
        })
      }
      onClose={onClose}
    >
      <FormNumber {...shared} name="rounds" label={t('workout.rounds.count')} limit={LIMITS.rounds} />
      <FormSeconds {...shared} name="work" label={t('workout.rounds.length')} limit={LIMITS.roundSec} />
      <FormSeconds {...shared} name="rest" label={t('workout.rounds.rest')} limit={LIMITS.restSec} />
    </FormSheet>
  );
}

/** The round timer or the plain running clock. The choice is kept for the next session. */
export function TimerChoice({ onChange }: { onChange(plan: RoundPlan | null): void }): ReactElement {
  const { t } = useTranslation();
  const { isOn, plan } = usePreference(roundTimer);
  const [editing, setEditing] = useState(false);

  function choose(timer: { isOn: boolean; plan: RoundPlan }): void {
    roundTimer.set(timer);
    onChange(chosenPlan());
  }

  return (
    <VStack gap="sm">
      <Choices
        label={t('workout.rounds.clock')}
        options={[
          { value: 'timer', label: t('workout.rounds.timer') },
          { value: 'plain', label: t('workout.rounds.plain') },
        ]}
        value={isOn ? 'timer' : 'plain'}
        onChange={(value) => choose({ isOn: value === 'timer', plan })}
      />
      {isOn && (
        <Row
          title={t('workout.rounds.plan', {
            rounds: plan.rounds,
            work: clockText(plan.workSec),
            rest: clockText(plan.restSec),
          })}
          detail={t('workout.rounds.planHint')}
          onPress={() => setEditing(true)}
        />
      )}
      {editing && (
        <PlanSheet
          plan={plan}
          onSubmit={(changed) => choose({ isOn, plan: changed })}
          onClose={() => setEditing(false)}
        />
      )}
    </VStack>
  );
}
