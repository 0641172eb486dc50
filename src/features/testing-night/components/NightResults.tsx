import { router } from 'expo-router';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { arrange, ExportSheet, FIRST_VIEW, SquadTable, type SquadView } from '@/features/squad';
import type { ProtocolId } from '@/shared/domain/protocol';
import { useToday } from '@/shared/hooks/useNow';
import { useWide } from '@/shared/hooks/useWide';
import { Button } from '@/shared/ui/Button';
import { goBack } from '@/shared/ui/goBack';
import { HStack } from '@/shared/ui/layout';
import { Screen } from '@/shared/ui/Screen';

import { callUp } from '../domain/queue';
import { QueueSheet, type Night } from './QueueSheet';

export function NightResults({
  rows: present,
  queue,
  onQueue,
  protocol,
}: Night & { protocol: ProtocolId }): ReactElement {
  const { t } = useTranslation();
  const wide = useWide();
  const [view, setView] = useState<SquadView>({ ...FIRST_VIEW, sort: 'total' });
  const [sheet, setSheet] = useState<'queue' | 'export' | null>(null);
  const close = () => setSheet(null);
  const rows = arrange(
    present.filter(({ test }) => test),
    view,
    useToday(),
  );

  return (
    <Screen
      back
      scroll={false}
      eyebrow={t(`protocol.${protocol}`)}
      title={t('club.night.results')}
      subtitle={t('club.night.progress', { done: rows.length, all: present.length })}
      footer={
        <>
          <Button
            icon={Upload}
            label={t('club.export.title')}
            disabled={!rows.length}
            onPress={() => setSheet('export')}
          />
          <HStack>
            <Button
              kind="secondary"
              label={t('club.night.queue')}
              style={styles.half}
              onPress={() => setSheet('queue')}
            />
            <Button kind="secondary" label={t('common.done')} style={styles.half} onPress={goBack} />
          </HStack>
        </>
      }
    >
      {rows.length > 0 && (
        <SquadTable
          rows={rows}
          protocol={protocol}
          view={view}
          onView={setView}
          spread={wide}
          onOpen={({ test }) => router.push(`/result/${test?.id}`)}
        />
      )}
      {sheet === 'export' && (
        <ExportSheet selection={{ rows, protocol, scope: t('club.night.title') }} onClose={close} />
      )}
      {sheet === 'queue' && (
        <QueueSheet
          rows={present}
          queue={queue}
          onCall={(id) => onQueue(callUp(queue, id))}
          onClose={close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
