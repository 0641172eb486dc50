import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/shared/ui/EmptyState';

import { Outcome } from '../components/restore/Outcome';
import { RestoreFrame } from '../components/restore/RestoreFrame';
import { Review } from '../components/restore/Review';
import { useRestore } from '../hooks/useRestore';

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useRestore();
  const { reviewed, restored } = state;
  if (reviewed && restored) return <Outcome state={state} preview={reviewed.preview} restored={restored} />;
  if (reviewed) return <Review state={state} preview={reviewed.preview} fileName={reviewed.file.name} />;
  return (
    <RestoreFrame state={state}>
      <EmptyState
        icon={FileSearch}
        title={t('data.restore.find.title')}
        message={t('data.restore.find.message')}
      />
    </RestoreFrame>
  );
}
