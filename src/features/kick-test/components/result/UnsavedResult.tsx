import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePremiumAction } from '@/features/premium';
import type { KickTest } from '@/shared/domain/kickTest.types';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { ConfirmSheet } from '@/shared/ui/Sheet';
import { showToast } from '@/shared/ui/toast';

import { useSaveTest } from '../../hooks/mutations';
import { CountSheet } from './CountSheet';
import { ResultLayout } from './ResultLayout';

/** The result lives only here until Save succeeds. A purchase opens over it, and a failed write leaves it as it is. */
export function UnsavedResult({ measured, alias }: { measured: KickTest; alias?: string }): ReactElement {
  const { t } = useTranslation();
  const [test, setTest] = useState(measured);
  const [correcting, setCorrecting] = useState(false);
  const { premium, run } = usePremiumAction();
  const { write, writing } = useSaveTest();
  const guard = useLeaveGuard(true);

  async function save() {
    if (!(await write(test))) return;
    showToast(t('common.saved'));
    guard.leave(() => router.replace({ pathname: '/result/[id]', params: { id: test.id, fresh: '1' } }));
  }

  return (
    <ResultLayout
      test={test}
      alias={alias}
      notice={!premium && <Notice message={t('kickTest.result.free')} />}
      setsAction={
        <Button
          kind="secondary"
          icon={Pencil}
          label={t('kickTest.result.correct')}
          onPress={() => setCorrecting(true)}
        />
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
      {correcting && <CountSheet test={test} onCorrected={setTest} onClose={() => setCorrecting(false)} />}
      <ConfirmSheet
        visible={guard.asking}
        title={t('kickTest.result.discard.title')}
        message={t('kickTest.result.discard.message')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('kickTest.result.discard.stay')}
        onConfirm={guard.leave}
        onCancel={guard.stay}
      />
    </ResultLayout>
  );
}
