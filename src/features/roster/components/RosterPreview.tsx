import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/i18n';
import type { ClubAthlete } from '@/shared/domain/person.types';
import { useToday } from '@/shared/hooks/useNow';
import { joined } from '@/shared/presentation/joined';
import { AppText } from '@/shared/ui/AppText';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { goBack } from '@/shared/ui/goBack';
import { VStack } from '@/shared/ui/layout';
import { List } from '@/shared/ui/List';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';
import { showToast } from '@/shared/ui/toast';
import { space } from '@/theme/metrics';

import { readEntries } from '../domain/entries';
import { planImport, type Arrival, type Identities } from '../domain/plan';
import type { Answers, Table } from '../domain/roster.types';
import { useSaveRoster } from '../hooks/mutations';
import { problemsByRow } from '../presentation/problemText';
import { ColumnChoices } from './ColumnChoices';
import { Questions, WhoIsThis } from './Questions';

const TONES = { new: 'good', updated: 'info', unchanged: undefined } as const;

function ArrivalRow({ arrival: { alias, body, results, status } }: { arrival: Arrival }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const detail = joined([
    t(`common.sex.${body.sex}`),
    body.birthYear,
    format.measure('weight', body.weightKg),
    format.stature(body.heightCm),
    body.legLengthCm && t('club.roster.leg', { length: format.measure('length', body.legLengthCm) }),
    ...results.map(({ day, counts }) => `${format.day(day, 'date')}: ${counts.join(' + ')}`),
  ]);
  return (
    <Row
      title={alias}
      detail={detail}
      trailing={<Badge label={t(`club.roster.status.${status}`)} tone={TONES[status]} />}
    />
  );
}

interface Props {
  tables: Table[];
  shown: number;
  onShow(index: number): void;
  club: ClubAthlete[];
  onBack(): void;
}

/** What the import would do. Nothing is stored before the last button. */
export function RosterPreview({ tables, shown, onShow, club, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { write, writing } = useSaveRoster();
  const [table, setTable] = useState(tables[shown]);
  const [answers, setAnswers] = useState<Answers>({});
  const [identities, setIdentities] = useState<Identities>({});

  const reading = readEntries(table, answers, today);
  const { arrivals, lookalikes, problems } = planImport(reading, club, identities);
  const faulty = problemsByRow(problems, t);
  const unanswered =
    reading.questions.some(({ topic, sure }) => !sure && !answers[topic]) ||
    (reading.undated && !answers.testDay) ||
    lookalikes.some(({ entry }) => !identities[entry.row]);

  async function save(): Promise<void> {
    if (!(await write(arrivals))) return;
    showToast(t('club.roster.done', { count: arrivals.length }));
    // A workbook may have a sheet for each class.
    if (tables.length === 1) goBack();
  }

  return (
    <Screen
      back={onBack}
      scroll={false}
      title={t('club.roster.check')}
      subtitle={joined([
        t('club.athletes', { count: arrivals.length }),
        faulty.length && t('club.roster.faulty', { count: faulty.length }),
      ])}
      footer={
        <>
          <Button
            label={t('club.roster.import', { count: arrivals.length })}
            busy={writing}
            disabled={unanswered || !arrivals.length}
            onPress={save}
          />
          {unanswered && (
            <AppText kind="caption" centered>
              {t('club.roster.answerFirst')}
            </AppText>
          )}
        </>
      }
    >
      <List
        data={[...lookalikes, ...faulty, ...arrivals]}
        ListHeaderComponent={
          <VStack style={styles.header}>
            {tables.length > 1 && (
              <Choices
                scroll
                label={t('club.roster.sheet')}
                options={tables.map(({ name }, value) => ({ value, label: name }))}
                value={shown}
                onChange={onShow}
              />
            )}
            <Questions reading={reading} answers={answers} today={today} onAnswer={setAnswers} />
            <ColumnChoices table={table} onChange={(columns) => setTable({ ...table, columns })} />
            <AppText kind="heading">{t('club.roster.rows')}</AppText>
          </VStack>
        }
        keyExtractor={(item) => ('entry' in item ? `who ${item.entry.row}` : `${'text' in item} ${item.row}`)}
        renderItem={({ item }) => {
          if ('text' in item) return <Notice tone="fair" title={item.title} message={item.text} />;
          if ('status' in item) return <ArrivalRow arrival={item} />;
          const { row } = item.entry;
          return (
            <WhoIsThis
              lookalike={item}
              value={identities[row] ?? null}
              onChange={(identity) => setIdentities({ ...identities, [row]: identity })}
            />
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.sm } });
