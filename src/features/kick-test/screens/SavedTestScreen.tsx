import { router, useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WithAthlete } from '@/features/club';
import { HistoryGate } from '@/features/premium';
import { Button } from '@/shared/ui/Button';
import { LoadedRecord } from '@/shared/ui/Loaded';
import { RecordActions } from '@/shared/ui/RecordActions';
import { showToast } from '@/shared/ui/toast';

import { MoveTest } from '../components/result/MoveTest';
import { NextAthlete } from '../components/result/NextAthlete';
import { ResultLayout } from '../components/result/ResultLayout';
import { canBeBaseline } from '../domain/comparison';
import { useChooseBaseline, useRemoveTest, useSaveTest, useTestNotes } from '../hooks/mutations';
import { useSavedTest, useTestFiles } from '../hooks/queries';

export function SavedTestScreen(): ReactElement {
  const { id, fresh } = useLocalSearchParams<{ id: string; fresh?: string }>();
  const stored = useSavedTest(id);
  return (
    <LoadedRecord query={stored}>
      {(test) =>
        test.athleteId === null ? (
          <HistoryGate day={test.day}>
            <SavedResult test={test} />
          </HistoryGate>
        ) : (
          <WithAthlete id={test.athleteId}>
            {(athlete) => (
              <SavedResult
                test={test}
                alias={athlete.alias}
                footer={fresh && test.source === 'camera' ? <NextAthlete after={test} /> : null}
              />
            )}
          </WithAthlete>
        )
      }
    </LoadedRecord>
  );
}

function SavedResult({
  test,
  alias,
  footer,
}: Pick<ComponentProps<typeof ResultLayout>, 'test' | 'alias' | 'footer'>): ReactElement {
  const { t } = useTranslation();
  const { write, writing } = useChooseBaseline(test.id);
  const saveNotes = useTestNotes(test.id);
  const remove = useRemoveTest(test.id);
  const save = useSaveTest();
  const file = useTestFiles(test.athleteId).data?.[test.protocol.id];
  const eligible = file !== undefined && canBeBaseline(test) && file.baseline?.id !== test.id;

  async function chooseAsBaseline() {
    if (await write()) showToast(t('kickTest.result.baselineChosen'));
  }

  return (
    <ResultLayout test={test} alias={alias} footer={footer} onCorrected={save.write}>
      {eligible && (
        <Button
          kind="secondary"
          icon={Flag}
          label={t('kickTest.result.useAsBaseline')}
          busy={writing}
          onPress={chooseAsBaseline}
        />
      )}
      <Button
        kind="secondary"
        icon={Share2}
        label={t('club.share.action')}
        onPress={() => router.push(`/share-test/${test.id}`)}
      />
      <MoveTest test={test} />
      <RecordActions
        notes={test.notes}
        saveNotes={saveNotes}
        deleteText={{
          label: t('kickTest.result.delete.label'),
          title: t('kickTest.result.delete.title'),
          message: t(`kickTest.result.delete.${test.athleteId === null ? 'owner' : 'athlete'}`),
        }}
        remove={remove}
      />
    </ResultLayout>
  );
}
