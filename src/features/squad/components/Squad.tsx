import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Upload from 'lucide-react-native/icons/upload';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AthleteSearch } from '@/features/club';
import { useWording } from '@/features/kick-test';
import type { ProtocolId } from '@/shared/domain/protocol';
import { useToday } from '@/shared/hooks/useNow';
import { useWide } from '@/shared/hooks/useWide';
import { joined } from '@/shared/presentation/joined';
import { Button, IconButton } from '@/shared/ui/Button';
import { Columns, HStack, VStack } from '@/shared/ui/layout';
import { Screen } from '@/shared/ui/Screen';
import { Sheet } from '@/shared/ui/Sheet';
import { size, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { arrange, FIRST_VIEW, type SquadRow } from '../domain/squad';
import { filterText } from '../presentation/columns';
import { AthleteFile } from './AthleteFile';
import { ExportSheet } from './ExportSheet';
import { ImportRows } from './ImportRows';
import { ProtocolChoice } from './ProtocolChoice';
import { SquadTable } from './SquadTable';
import { ViewSheet } from './ViewSheet';

const PANE_WIDTH = 360;
/** The table's own width, from which each figure gets a column. */
const SPREAD_FROM = 640;

interface Props {
  rows: SquadRow[];
  protocol: ProtocolId;
  onProtocol(protocol: ProtocolId): void;
}

/** The table of a club that has athletes. On a tablet, the chosen one's page stands beside it. */
export function Squad({ rows: everyone, protocol, onProtocol }: Props): ReactElement {
  const words = useWording();
  const { t } = words;
  const palette = usePalette();
  const wide = useWide();
  const { width } = useWindowDimensions();
  const [view, setView] = useState(FIRST_VIEW);
  const [chosenId, setChosenId] = useState<string>();
  const [sheet, setSheet] = useState<'view' | 'import' | 'export' | null>(null);
  const close = () => setSheet(null);

  const rows = arrange(everyone, view, useToday());
  const scope = filterText(view, words);
  const chosen = wide ? everyone.find(({ athlete }) => athlete.id === chosenId)?.athlete : undefined;
  const spread = width - (chosen ? PANE_WIDTH : 0) >= SPREAD_FROM;

  function open({ athlete: { id } }: SquadRow): void {
    if (wide) setChosenId((current) => (current === id ? undefined : id));
    else router.push({ pathname: '/athlete/[id]', params: { id, protocol } });
  }

  const transfers = (
    <HStack>
      <Button
        kind="secondary"
        icon={Download}
        label={t('club.import')}
        style={styles.fill}
        onPress={() => setSheet('import')}
      />
      <Button
        kind="secondary"
        icon={Upload}
        label={t('club.export.action')}
        style={styles.fill}
        onPress={() => setSheet('export')}
      />
    </HStack>
  );
  const protocols = <ProtocolChoice value={protocol} onChange={onProtocol} />;
  const header = (
    <VStack gap="sm">
      {spread ? (
        <Columns first={protocols} second={transfers} />
      ) : (
        <>
          {transfers}
          {protocols}
        </>
      )}
      <HStack style={styles.finder}>
        <View style={styles.fill}>
          <AthleteSearch value={view.search} onChange={(search) => setView({ ...view, search })} />
        </View>
        <View style={styles.filter}>
          <IconButton
            icon={SlidersHorizontal}
            color={scope ? 'accent' : 'ink'}
            label={t('club.squad.view')}
            onPress={() => setSheet('view')}
          />
        </View>
      </HStack>
    </VStack>
  );

  return (
    <View style={[styles.fill, styles.panes]}>
      <View style={styles.fill}>
        <Screen
          width="full"
          scroll={false}
          eyebrow={joined([t('club.athletes', { count: rows.length }), scope])}
          title={t('common.tabs.club')}
          action={
            <IconButton icon={UserPlus} label={t('club.add')} onPress={() => router.push('/athlete-form')} />
          }
          footer={
            <Button
              icon={ListChecks}
              label={t('club.night.title')}
              onPress={() => router.push({ pathname: '/testing-night', params: { protocol } })}
            />
          }
        >
          <SquadTable
            rows={rows}
            protocol={protocol}
            view={view}
            onView={setView}
            spread={spread}
            selectedId={chosen?.id}
            onOpen={open}
            header={header}
          />
          {sheet === 'view' && <ViewSheet protocol={protocol} view={view} onView={setView} onClose={close} />}
          {sheet === 'export' && <ExportSheet selection={{ rows, protocol, scope }} onClose={close} />}
          {sheet === 'import' && (
            <Sheet
              visible
              title={t('club.import')}
              onClose={close}
              footer={<Button kind="secondary" label={t('common.cancel')} onPress={close} />}
            >
              <ImportRows onLeave={close} />
            </Sheet>
          )}
        </Screen>
      </View>
      {chosen && (
        <View style={[styles.pane, { borderColor: palette.hairline }]}>
          <AthleteFile key={chosen.id} beside athlete={chosen} protocol={protocol} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flexDirection: 'row' },
  pane: { width: PANE_WIDTH, borderLeftWidth: 1 },
  finder: { alignItems: 'flex-end', marginTop: space.xs },
  filter: { height: size.button, justifyContent: 'center' },
});
