import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AthleteSearch } from '@/features/club';
import { useWording } from '@/features/kick-test';
import type { KickTest } from '@/shared/domain/kickTest.types';
import { nameSearch } from '@/shared/domain/names';
import type { Athlete, Body } from '@/shared/domain/person.types';
import { joined } from '@/shared/presentation/joined';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { VStack } from '@/shared/ui/layout';
import { List } from '@/shared/ui/List';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';
import { showToast } from '@/shared/ui/toast';
import { space } from '@/theme/metrics';

import { useReceiveTest } from '../hooks/mutations';
import { testLine } from '../presentation/testLine';

interface Props {
  fileName: string;
  test: KickTest;
  athletes: Athlete[];
  onDone(): void;
}

/** The file names nobody, so those of its sex and birth year come first. */
export function WhichAthlete({ fileName, test, athletes, onDone }: Props): ReactElement {
  const words = useWording();
  const { t, format } = words;
  const { write, writing } = useReceiveTest();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Athlete | null>(null);
  const fits = ({ sex, birthYear }: Body) => sex === test.body.sex && birthYear === test.body.birthYear;
  const isSought = nameSearch(search);
  const found = athletes.filter(({ alias }) => isSought(alias));
  const bodyLine = ({ sex, birthYear, weightKg, heightCm }: Body) =>
    joined([t(`common.sex.${sex}`), birthYear, format.measure('weight', weightKg), format.stature(heightCm)]);

  async function add(athlete: Athlete): Promise<void> {
    if (!(await write({ test, athlete }))) return;
    showToast(t('club.receive.added', { alias: athlete.alias }));
    onDone();
  }

  return (
    <Screen
      back={onDone}
      width="form"
      scroll={false}
      title={t('club.receive.which')}
      subtitle={testLine(test, words)}
      footer={
        <>
          {chosen && !fits(chosen) && (
            <Notice tone="fair" message={t('club.receive.mismatch', { alias: chosen.alias })} />
          )}
          <Button
            label={t('club.receive.add')}
            busy={writing}
            disabled={!chosen}
            onPress={() => chosen && add(chosen)}
          />
        </>
      }
    >
      <List
        data={[...found.filter(fits), ...found.filter((athlete) => !fits(athlete))]}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <VStack gap="sm" style={styles.header}>
            <AppText kind="caption">{`${fileName}\n${bodyLine(test.body)}`}</AppText>
            <AthleteSearch value={search} onChange={setSearch} />
          </VStack>
        }
        ListFooterComponent={
          <Button
            kind="quiet"
            icon={Plus}
            label={t('club.new')}
            onPress={() => router.push({ pathname: '/athlete-form', params: { returns: '1' } })}
          />
        }
        renderItem={({ item }) => (
          <Row
            title={item.alias}
            detail={bodyLine(item)}
            selected={item.id === chosen?.id}
            onPress={() => setChosen(item)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.md } });
