import { Redirect } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RunPanel } from '@/features/run';
import { buzz, useStayAwake } from '@/native/cues';
import type { SessionType } from '@/shared/domain/session.types';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { Button } from '@/shared/ui/Button';
import { Screen } from '@/shared/ui/Screen';

import { EffortSheet } from '../components/EffortSheet';
import { RoundsPanel } from '../components/RoundsPanel';
import { StrengthPanel } from '../components/StrengthPanel';
import { Elapsed, Pulse } from '../components/vitals';
import { liveWorkout } from '../services/liveWorkout';
import type { Workout } from '../store/workout.store';

const Run = ({ workout: { run } }: { workout: Workout }): ReactElement | null =>
  run && <RunPanel run={run} />;

/** Poomsae and kibon have none: time and pulse fill their screen. */
const PANELS: Partial<Record<SessionType, ComponentType<{ workout: Workout }>>> = {
  kyorugi: RoundsPanel,
  strength: StrengthPanel,
  run_outdoor: Run,
  run_treadmill: Run,
};

function LiveSession({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation();
  const guard = useLeaveGuard(true);
  useStayAwake();
  const { type } = workout;
  const Panel = PANELS[type];

  function finish(): void {
    buzz('done');
    workout.finish();
  }

  return (
    <Screen
      back={guard.ask}
      title={t(`common.sessionType.${type}`)}
      action={Panel && <Elapsed workout={workout} />}
      footer={
        <Button
          kind={type === 'kyorugi' || type === 'strength' ? 'secondary' : 'primary'}
          icon={Flag}
          label={t('workout.finish')}
          onPress={finish}
        />
      }
    >
      {!Panel && <Elapsed workout={workout} alone />}
      <Pulse explainAbsence={!Panel} />
      {Panel && <Panel workout={workout} />}
      <EffortSheet workout={workout} guard={guard} />
    </Screen>
  );
}

export function LiveSessionScreen(): ReactElement {
  // Held here, so that the screen stays drawn while it slides away after a save.
  const [workout] = useState(liveWorkout);
  // After a reload there is no session: an unfinished one is never kept.
  return workout ? <LiveSession workout={workout} /> : <Redirect href="/workout" />;
}
