import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAthletes } from '@/features/club';
import { PremiumGate } from '@/features/premium';
import { logError } from '@/infrastructure/errorLog';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { TextField } from '@/shared/ui/form/TextField';
import { LoadedRecord } from '@/shared/ui/Loaded';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';

import { RosterPreview } from '../components/RosterPreview';
import { RosterRefusal, type Sheet, type Table } from '../domain/roster.types';
import { sheetOfText } from '../domain/sheet';
import { tablesOf } from '../domain/table';
import { refusalText } from '../presentation/problemText';
import { pickRoster } from '../services/pickRoster';

function RosterImport(): ReactElement {
  const { t } = useTranslation();
  const club = useAthletes();
  const [pasted, setPasted] = useState('');
  const [tables, setTables] = useState<Table[]>([]);
  const [shown, setShown] = useState(0);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [reading, setReading] = useState(false);

  function refuse(error: unknown): Table[] {
    if (!(error instanceof RosterRefusal)) logError('roster.read', error);
    setRefusal(error instanceof RosterRefusal ? refusalText(error, t) : t('common.readFailed'));
    return [];
  }

  async function read(source: () => Promise<Sheet[]>): Promise<void> {
    setRefusal(null);
    setReading(true);
    setShown(0);
    setTables(
      await source()
        .then((sheets) => (sheets.length ? tablesOf(sheets) : []))
        .catch(refuse),
    );
    setReading(false);
  }

  if (tables.length)
    return (
      <LoadedRecord query={club}>
        {(athletes) => (
          <RosterPreview
            key={shown}
            tables={tables}
            shown={shown}
            onShow={setShown}
            club={athletes}
            onBack={() => setTables([])}
          />
        )}
      </LoadedRecord>
    );

  return (
    <Screen
      back
      width="form"
      eyebrow={t('common.tabs.club')}
      title={t('club.roster.title')}
      subtitle={t('club.roster.intro')}
      footer={
        <Button
          label={t('club.roster.preview')}
          disabled={!pasted.trim()}
          onPress={() => read(async () => [sheetOfText(pasted)])}
        />
      }
    >
      {refusal && <Notice tone="low" message={refusal} />}
      <Button
        kind="secondary"
        icon={FileUp}
        label={t('club.roster.choose')}
        busy={reading}
        onPress={() => read(pickRoster)}
      />
      <TextField
        label={t('club.roster.paste')}
        value={pasted}
        onChangeText={setPasted}
        multiline
        numberOfLines={6}
        autoCorrect={false}
        autoCapitalize="none"
      />
      <AppText kind="caption">{t('club.roster.oldResults')}</AppText>
    </Screen>
  );
}

export const RosterScreen = (): ReactElement => (
  <PremiumGate>
    <RosterImport />
  </PremiumGate>
);
