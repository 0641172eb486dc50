import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { changeText, QueuedRun, useWording } from '@/features/kick-test';
import type { KickTest } from '@/shared/domain/kickTest.types';
import type { ClubAthlete } from '@/shared/domain/person.types';
import { protocolOf, type ProtocolId } from '@/shared/domain/protocol';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { joined } from '@/shared/presentation/joined';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { UnsavedSheet } from '@/shared/ui/form/UnsavedSheet';
import { HStack, VStack } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';

import { callUp, finish, skip } from '../domain/queue';
import { useSaveResult } from '../hooks/mutations';
import { useNameCall } from '../hooks/useNameCall';
import { QueueSheet, type Night } from './QueueSheet';

type Props = Night & { athlete: ClubAthlete };

/** The test that a redo replaces. One that was since moved to someone else is no longer this athlete's. */
function replacedId({ rows, queue, athlete }: Omit<Props, 'onQueue'>): string | undefined {
  const id = queue.taken[athlete.id];
  return rows.some(({ test }) => test?.id === id && test?.athleteId === athlete.id) ? id : undefined;
}

/** Between two tests: the last result, who follows, and the ways out of turn. */
function Between({ rows, queue, onQueue, athlete }: Props): ReactElement {
  const words = useWording();
  const { t } = words;
  const [listing, setListing] = useState(false);
  const rowOf = (id: string | null) => rows.find((row) => row.athlete.id === id);
  const [last, next] = [rowOf(queue.last), rowOf(queue.waiting[1])];
  const done = rows.filter(({ test }) => test).length;
  useNameCall(athlete.id, athlete.typedAlias);

  return (
    <VStack gap="sm">
      <AppText kind="subtitle">
        {joined([
          t('club.night.progress', { done, all: rows.length }),
          next && t('club.night.then', { name: next.athlete.alias }),
        ])}
      </AppText>
      {last?.test && (
        <Row
          title={joined([last.athlete.alias, t('common.kicks', { count: last.test.totalKicks })])}
          detail={joined([
            t('common.saved'),
            last.change && changeText(last.change, words),
            last.test.flagged && t('common.flagged'),
          ])}
          trailing={
            last.athlete.id !== athlete.id && (
              <Button
                kind="quiet"
                label={t('club.night.redo')}
                onPress={() => onQueue(callUp(queue, last.athlete.id))}
              />
            )
          }
        />
      )}
      {replacedId({ rows, queue, athlete }) && <Notice message={t('club.night.replaces')} />}
      <HStack>
        <Button
          kind="secondary"
          label={t('club.night.skip')}
          style={styles.half}
          onPress={() => onQueue(skip(queue, athlete.id))}
        />
        <Button
          kind="secondary"
          label={t('club.night.queue')}
          style={styles.half}
          onPress={() => setListing(true)}
        />
      </HStack>
      {listing && (
        <QueueSheet
          rows={rows}
          queue={queue}
          onCall={(id) => onQueue(callUp(queue, id))}
          onEnd={() => onQueue({ ...queue, waiting: [] })}
          onClose={() => setListing(false)}
        />
      )}
    </VStack>
  );
}

/** Saves each result as it comes, and moves on only once it is stored. */
export function NightRun({ protocol, ...night }: Props & { protocol: ProtocolId }): ReactElement {
  const { t } = useTranslation();
  const { queue, onQueue, athlete } = night;
  const { write, writing } = useSaveResult();
  const [unsaved, setUnsaved] = useState<KickTest | null>(null);
  const guard = useLeaveGuard(unsaved !== null);

  async function save(result: KickTest): Promise<void> {
    const test = { ...result, id: replacedId(night) ?? result.id };
    const stored = await write(test);
    setUnsaved(stored ? null : test);
    if (stored) onQueue(finish(queue, athlete.id, test.id));
  }

  return (
    <>
      <QueuedRun protocol={protocolOf(protocol)} athlete={athlete} onResult={save}>
        {unsaved ? (
          <Notice
            tone="low"
            title={t('common.kicks', { count: unsaved.totalKicks })}
            message={t('common.writeFailed')}
          >
            <Button kind="secondary" label={t('common.retry')} busy={writing} onPress={() => save(unsaved)} />
          </Notice>
        ) : (
          !writing && <Between {...night} />
        )}
      </QueuedRun>
      <UnsavedSheet guard={guard} />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
