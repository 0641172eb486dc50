import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AthleteSearch } from '@/features/club';
import { ProtocolChoice, type SquadRow } from '@/features/squad';
import { nameSearch } from '@/shared/domain/names';
import type { ProtocolId } from '@/shared/domain/protocol';
import { joined } from '@/shared/presentation/joined';
import { Button } from '@/shared/ui/Button';
import { VStack } from '@/shared/ui/layout';
import { List } from '@/shared/ui/List';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';
import { space } from '@/theme/metrics';

interface Props {
  rows: SquadRow[];
  protocol: ProtocolId;
  onProtocol(protocol: ProtocolId): void;
  present: string[];
  onPresent(ids: string[]): void;
  isDone(row: SquadRow): boolean;
  onNext(): void;
}

export function WhoIsHere({
  rows,
  protocol,
  onProtocol,
  present,
  onPresent,
  isDone,
  onNext,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isSought = nameSearch(search);
  const listed = rows.filter(({ athlete }) => isSought(athlete.alias));
  const listedIds = listed.map(({ athlete }) => athlete.id);
  const here = new Set(present);
  const allHere = listed.length > 0 && listedIds.every((id) => here.has(id));
  const tick = (ids: string[], on: boolean) =>
    onPresent(on ? [...new Set([...present, ...ids])] : present.filter((id) => !ids.includes(id)));

  return (
    <Screen
      back
      width="form"
      scroll={false}
      eyebrow={t('club.night.title')}
      title={t('club.night.who')}
      footer={
        <Button
          label={t('club.night.continue', { count: present.length })}
          disabled={!present.length}
          onPress={onNext}
        />
      }
    >
      <List
        data={listed}
        keyExtractor={({ athlete }) => athlete.id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <VStack gap="sm" style={styles.header}>
            <ProtocolChoice value={protocol} onChange={onProtocol} />
            <AthleteSearch value={search} onChange={setSearch} />
            <Row
              checkbox
              title={t('club.night.everyone')}
              selected={allHere}
              onPress={() => tick(listedIds, !allHere)}
            />
          </VStack>
        }
        renderItem={({ item: row, item: { athlete } }) => (
          <Row
            checkbox
            title={athlete.alias}
            detail={joined([athlete.birthYear, isDone(row) && t('kickTest.result.testedToday')])}
            selected={here.has(athlete.id)}
            onPress={() => tick([athlete.id], !here.has(athlete.id))}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.md } });
