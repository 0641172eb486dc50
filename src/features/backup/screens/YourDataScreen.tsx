import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/shared/ui/layout';
import { Screen } from '@/shared/ui/Screen';

import { BackupCard } from '../components/BackupCard';
import { CsvSection } from '../components/CsvSection';
import { DeleteAll } from '../components/DeleteAll';
import { StoredCard } from '../components/StoredCard';

export function YourDataScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen back eyebrow={t('common.settings')} title={t('data.title')} subtitle={t('data.subtitle')}>
      <Columns
        first={
          <>
            <BackupCard />
            <CsvSection />
          </>
        }
        second={
          <>
            <StoredCard />
            <DeleteAll />
          </>
        }
      />
    </Screen>
  );
}
