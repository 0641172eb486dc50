import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Card } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';

import { useRestore } from '../hooks/useRestore';
import { BackupPreview } from './BackupPreview';
import { FailureNotice } from './FailureNotice';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { RecordTally } from './RecordTally';

interface Props {
  onBack(): void;
  onDone(): void;
  makeRoom?(): Promise<void>;
}

/** Needs no router, so it also serves when the database is too damaged for the app to start. */
export function RestoreFlow({ onBack, onDone, makeRoom }: Props): ReactElement {
  const { t } = useTranslation();
  const { step, progress, failure, choose, restore } = useRestore(makeRoom);

  if (step.name === 'done') {
    const anyNew = Object.values(step.added).some(Boolean);
    return (
      <Screen
        width="form"
        title={t('data.restore.done')}
        footer={<Button label={t('common.toToday')} onPress={onDone} />}
      >
        <Notice
          tone="good"
          icon={CircleCheck}
          message={t(anyNew ? 'data.restore.allHere' : 'data.restore.nothingNew')}
        />
        {anyNew && (
          <Card title={t('data.restore.added')}>
            <RecordTally counts={step.added} />
          </Card>
        )}
      </Screen>
    );
  }

  const reviewing = step.name === 'review';
  const footer =
    progress !== null ? (
      <ProgressBar
        label={t(reviewing ? 'data.restore.working' : 'data.restore.checking')}
        fraction={progress}
      />
    ) : reviewing ? (
      <>
        <Button label={t('data.restore.start')} onPress={() => restore(step.backup)} />
        <Button kind="quiet" label={t('data.restore.chooseAnother')} onPress={choose} />
      </>
    ) : (
      <Button label={t('data.restore.choose')} onPress={choose} />
    );

  return (
    <Screen
      width="form"
      back={onBack}
      title={t('data.restore.title')}
      subtitle={t('data.restore.subtitle')}
      footer={footer}
    >
      <FailureNotice title={t('data.restore.failed')} failure={failure} />
      {reviewing ? (
        <BackupPreview fileName={step.fileName} backup={step.backup} />
      ) : (
        <EmptyState
          icon={FileSearch}
          title={t('data.restore.find.title')}
          message={t('data.restore.find.message')}
        />
      )}
    </Screen>
  );
}
