import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PremiumGate } from '@/features/premium';
import { useSquad, type SquadRow } from '@/features/squad';
import { usePreference } from '@/infrastructure/preferences';
import { MAIN_PROTOCOL, PROTOCOL_IDS, type ProtocolId } from '@/shared/domain/protocol';
import { useToday } from '@/shared/hooks/useNow';
import { LoadedRecord } from '@/shared/ui/Loaded';

import { NightResults } from '../components/NightResults';
import { NightRun } from '../components/NightRun';
import { WeighIn } from '../components/WeighIn';
import { WhoIsHere } from '../components/WhoIsHere';
import { startQueue, type Queue } from '../domain/queue';
import { ticked } from '../store/present.store';

interface Props {
  rows: SquadRow[];
  protocol: ProtocolId;
  onProtocol(protocol: ProtocolId): void;
}

/** Who is here, their weights, the queue, and the results. */
function Night({ rows: squad, protocol, onProtocol }: Props): ReactElement {
  // A night may run past midnight.
  const [day] = useState(useToday());
  const [weighing, setWeighing] = useState(false);
  const [queue, setQueue] = useState<Queue | null>(null);
  const ticks = usePreference(ticked);

  const isDone = ({ test }: SquadRow): boolean => test !== null && test.day >= day;
  const here = new Set(ticks?.day === day ? ticks.ids : []);
  const rows = squad
    .filter(({ athlete }) => here.has(athlete.id))
    .map((row) => (isDone(row) ? row : { ...row, test: null }));
  const present = rows.map(({ athlete }) => athlete.id);
  const rowOf = (id: string) => rows.find(({ athlete }) => athlete.id === id);

  if (queue) {
    const night = { rows, queue, protocol, onQueue: setQueue };
    const up = rowOf(queue.waiting[0]);
    return up ? <NightRun {...night} athlete={up.athlete} /> : <NightResults {...night} />;
  }
  if (weighing)
    return (
      <WeighIn
        athletes={rows.map(({ athlete }) => athlete)}
        onBack={() => setWeighing(false)}
        onNext={() => setQueue(startQueue(present, (id) => Boolean(rowOf(id)?.test)))}
      />
    );
  return (
    <WhoIsHere
      rows={squad}
      protocol={protocol}
      onProtocol={onProtocol}
      present={present}
      onPresent={(ids) => ticked.set({ day, ids })}
      isDone={isDone}
      onNext={() => setWeighing(true)}
    />
  );
}

export function TestingNightScreen(): ReactElement {
  const params = useLocalSearchParams<{ protocol?: string }>();
  const [protocol, setProtocol] = useState(
    PROTOCOL_IDS.find((id) => id === params.protocol) ?? MAIN_PROTOCOL.id,
  );
  const squad = useSquad(protocol);
  return (
    <PremiumGate>
      <LoadedRecord query={squad}>{(read) => <Night {...read} onProtocol={setProtocol} />}</LoadedRecord>
    </PremiumGate>
  );
}
