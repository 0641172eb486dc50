import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePremiumAction } from '@/features/premium';
import type { KickTest } from '@/shared/domain/kickTest.types';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { ConfirmSheet } from '@/shared/ui/Sheet';
import { showToast } from '@/shared/ui/toast';

import { useSaveTest } from '../../hooks/mutations';
import { keepDraft } from '../../services/draft';
import { ResultLayout } from './ResultLayout';

interface Props {
  measured: KickTest;
  alias?: string;
  /** It has come back from a draft. */
  reopened?: boolean;
}

/** A result before Save. A purchase opens over it, and a failed write leaves it as it is. */
export function UnsavedResult({ measured, alias, reopened }: Props): ReactElement {
  const { t } = useTranslation();
  const [test, setTest] = useState(measured);
  const { premium, run } = usePremiumAction();
  const { write, writing } = useSaveTest();
  const guard = useLeaveGuard(true);

  // Nothing of a free user's test is stored, not even as a draft.
  useEffect(() => void (premium && keepDraft(test)), [premium, test]);

  async function correct(corrected: KickTest) {
    setTest(corrected);
    return true;
  }

  function discard() {
    void keepDraft(null);
    guard.leave();
  }

  async function save() {
    if (!(await write(test))) return;
    void keepDraft(null);
    showToast(t('common.saved'));
    guard.leave(() => router.replace({ pathname: '/result/[id]', params: { id: test.id, fresh: '1' } }));
  }

  return (
    <ResultLayout
      test={test}
      alias={alias}
      onCorrected={correct}
      notice={
        (reopened || !premium) && <Notice message={t(`kickTest.result.${premium ? 'reopened' : 'free'}`)} />
      }
      footer={
        <Button
          icon={premium ? undefined : Lock}
          label={t('common.save')}
          busy={writing}
          onPress={() => run(save)}
        />
      }
    >
      <ConfirmSheet
        visible={guard.asking}
        title={t('kickTest.result.discard.title')}
        message={t('kickTest.result.discard.message')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('kickTest.result.discard.stay')}
        onConfirm={discard}
        onCancel={guard.stay}
      />
    </ResultLayout>
  );
}
