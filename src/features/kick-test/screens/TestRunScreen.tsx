import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { WithAthlete } from '@/features/club';
import { useProfile } from '@/features/profile';
import { useOwnerPhysiology } from '@/features/readiness';
import { resolvePhysiology } from '@/shared/domain/heartRate';
import type { Athlete } from '@/shared/domain/person.types';
import { MAIN_PROTOCOL, protocolOf, PROTOCOLS, type ProtocolId } from '@/shared/domain/protocol';

import { UnsavedResult } from '../components/result/UnsavedResult';
import { Aborted } from '../components/run/Aborted';
import { CameraStage, type CameraStageProps } from '../components/run/CameraStage';
import { useTestRunner } from '../hooks/useTestRunner';

export function TestRunScreen(): ReactElement {
  const { athleteId } = useLocalSearchParams<{ athleteId?: string }>();
  if (athleteId === undefined) return <OwnerRun />;
  return (
    <WithAthlete id={athleteId}>{(athlete) => <AthleteRun key={athlete.id} athlete={athlete} />}</WithAthlete>
  );
}

function OwnerRun(): ReactElement {
  const body = useProfile();
  const physiology = useOwnerPhysiology();
  return <Run subjectAt={physiology && (() => ({ athleteId: null, body, physiology }))} />;
}

/** Reads nothing of the owner's: the athlete's pulse limits are the assumed ones for their age. */
function AthleteRun({ athlete }: { athlete: Athlete }): ReactElement {
  return (
    <Run
      alias={athlete.alias}
      subjectAt={(now) => ({
        athleteId: athlete.id,
        body: athlete,
        physiology: resolvePhysiology(athlete, now),
      })}
    />
  );
}

function Run({ alias, subjectAt }: Omit<CameraStageProps, 'runner'>): ReactElement {
  const { protocol = MAIN_PROTOCOL.id } = useLocalSearchParams<{ protocol?: ProtocolId }>();
  const runner = useTestRunner(protocol in PROTOCOLS ? protocolOf(protocol) : MAIN_PROTOCOL);
  const stage = useStore(runner.store, (state) => state.stage);
  if (stage.name === 'result') return <UnsavedResult measured={stage.test} alias={alias} />;
  if (stage.name === 'aborted')
    return <Aborted protocol={runner.protocol} reason={stage.reason} alias={alias} onAgain={runner.reset} />;
  return <CameraStage runner={runner} alias={alias} subjectAt={subjectAt} />;
}
