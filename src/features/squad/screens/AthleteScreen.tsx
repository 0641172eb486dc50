import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WithAthlete } from '@/features/club';
import { PROTOCOL_IDS } from '@/shared/domain/protocol';

import { AthleteFile } from '../components/AthleteFile';

export function AthleteScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; protocol?: string }>();
  const protocol = PROTOCOL_IDS.find((id) => id === params.protocol);
  return (
    <WithAthlete id={params.id}>
      {(athlete) => <AthleteFile athlete={athlete} protocol={protocol} />}
    </WithAthlete>
  );
}
