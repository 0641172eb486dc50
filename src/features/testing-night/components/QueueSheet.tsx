import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SquadRow } from '@/features/squad';
import { Button } from '@/shared/ui/Button';
import { VStack } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';
import { Sheet } from '@/shared/ui/Sheet';

import type { Queue } from '../domain/queue';

export interface Night {
  /** Those who are here. A row's test is null unless it is tonight's. */
  rows: SquadRow[];
  queue: Queue;
  onQueue(queue: Queue): void;
}

interface Props extends Pick<Night, 'rows' | 'queue'> {
  onCall(id: string): void;
  onEnd?(): void;
  onClose(): void;
}

export function QueueSheet({ rows, queue, onCall, onEnd, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const stateOf = ({ athlete, test }: SquadRow): string =>
    test
      ? t('common.kicks', { count: test.totalKicks })
      : t(queue.waiting.includes(athlete.id) ? 'club.night.waiting' : 'club.night.skipped');
  return (
    <Sheet
      visible
      title={t('club.night.queue')}
      message={t('club.night.queueHint')}
      onClose={onClose}
      footer={
        <>
          {onEnd && <Button label={t('club.night.end')} onPress={onEnd} />}
          <Button kind="secondary" label={t('common.close')} onPress={onClose} />
        </>
      }
    >
      <VStack gap="sm">
        {rows.map((row) => (
          <Row
            key={row.athlete.id}
            title={row.athlete.alias}
            detail={stateOf(row)}
            onPress={() => {
              onClose();
              onCall(row.athlete.id);
            }}
          />
        ))}
      </VStack>
    </Sheet>
  );
}
