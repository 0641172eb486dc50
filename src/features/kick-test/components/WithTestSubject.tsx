import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { WithAthlete } from '@/features/club';
import { useProfile } from '@/features/profile';
import { useOwnerPhysiology } from '@/features/readiness';
import { MAIN_PROTOCOL, type Protocol, PROTOCOL_IDS, protocolOf } from '@/shared/domain/protocol';

import { athleteSubject, type Subject } from '../domain/buildKickTest';

export interface TestOrder {
  protocol: Protocol;
  /** Null for the owner. */
  athleteId: string | null;
  /** Names a Club athlete. */
  alias?: string;
  /** Null while the subject's figures are being read. */
  subjectAt: ((testedAt: number) => Subject) | null;
}

interface Props {
  children(order: TestOrder): ReactNode;
}

/** Null while the owner's figures are being read. */
export function useOwnerSubject(): Subject | null {
  const body = useProfile();
  const physiology = useOwnerPhysiology();
  return physiology && { athleteId: null, body, physiology };
}

function Owner({ protocol, children }: Props & { protocol: Protocol }): ReactNode {
  const owner = useOwnerSubject();
  return children({ protocol, athleteId: null, subjectAt: owner && (() => owner) });
}

/** Who is tested and in what, from the route's `athleteId` and `protocol`. Without them it is the owner's 3×45. */
export function WithTestSubject({ children }: Props): ReactNode {
  const params = useLocalSearchParams<{ athleteId?: string; protocol?: string }>();
  const protocol = protocolOf(PROTOCOL_IDS.find((id) => id === params.protocol) ?? MAIN_PROTOCOL.id);
  if (params.athleteId === undefined) return <Owner protocol={protocol}>{children}</Owner>;
  return (
    <WithAthlete id={params.athleteId}>
      {(athlete) => (
        <Fragment key={athlete.id}>
          {children({
            protocol,
            athleteId: athlete.id,
            alias: athlete.alias,
            subjectAt: (testedAt) => athleteSubject(athlete, testedAt),
          })}
        </Fragment>
      )}
    </WithAthlete>
  );
}
