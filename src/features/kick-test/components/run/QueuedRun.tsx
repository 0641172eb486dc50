import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { chooseHeartRateSource } from '@/features/heart-rate';
import type { KickTest } from '@/shared/domain/kickTest.types';
import type { Athlete } from '@/shared/domain/person.types';
import type { Protocol } from '@/shared/domain/protocol';
import { showToast } from '@/shared/ui/toast';

import { athleteSubject } from '../../domain/buildKickTest';
import { useTestRunner } from '../../hooks/useTestRunner';
import type { Stage } from '../../store/testRun.store';
import { CameraStage } from './CameraStage';

interface Props {
  protocol: Protocol;
  athlete: Athlete;
  /** The test is not stored, not even as a draft. */
  onResult(test: KickTest): void;
  /** The queue, which heads the checklist. */
  children: ReactNode;
}

/** One athlete after another, with the camera staying on. */
export function QueuedRun({ protocol, athlete, onResult, children }: Props): ReactElement {
  const { t } = useTranslation();
  const runner = useTestRunner(protocol);
  const stage = useStore(runner.store, (state) => state.stage);
  const settle = useEffectEvent((reached: Stage) => {
    if (reached.name === 'result') onResult(reached.test);
    else if (reached.name === 'aborted') showToast(t(`kickTest.abort.${reached.reason}`), 'fair');
    else return;
    runner.standBy();
  });
  useEffect(() => settle(stage), [stage]);
  // The strap may still be on the athlete before.
  useEffect(() => void chooseHeartRateSource('none', 'guest'), [athlete.id]);
  return (
    <CameraStage
      runner={runner}
      athleteId={athlete.id}
      alias={athlete.alias}
      subjectAt={(testedAt) => athleteSubject(athlete, testedAt)}
      queue={children}
    />
  );
}
