import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deviceDatabase } from '@/infrastructure/database/device/deviceDatabase';
import { storageHost } from '@/infrastructure/database/device/host';
import type { StorageFault } from '@/infrastructure/database/storageFault';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { ConfirmSheet } from '@/shared/ui/Sheet';

import { RestoreFlow } from '../components/RestoreFlow';
import { useStartEmpty } from '../hooks/mutations';

export function StorageFaultScreen({ fault, reopen }: { fault: StorageFault; reopen(): void }): ReactElement {
  const { t } = useTranslation();
  const { write, writing } = useStartEmpty();
  const [choice, setChoice] = useState<'restore' | 'startEmpty' | null>(null);
  const { kind } = fault;
  const replaceable = kind === 'damaged' || kind === 'newer';

  if (choice === 'restore') {
    return <RestoreFlow makeRoom={deviceDatabase.setAside} onBack={() => setChoice(null)} onDone={reopen} />;
  }

  function retry() {
    storageHost.restart();
    reopen();
  }

  async function startEmpty() {
    if (await write()) reopen();
  }

  const retryButton = (
    <Button kind={replaceable ? 'secondary' : 'primary'} label={t('common.retry')} onPress={retry} />
  );
  const footer = replaceable ? (
    <>
      <Button label={t('data.restore.title')} onPress={() => setChoice('restore')} />
      {retryButton}
      <Button kind="quiet" label={t('data.fault.startEmpty.start')} onPress={() => setChoice('startEmpty')} />
    </>
  ) : (
    kind === 'unavailable' && retryButton
  );

  return (
    <Screen
      width="form"
      eyebrow={t('common.appName')}
      title={t(`data.fault.${kind}.title`)}
      subtitle={t(`data.fault.${kind}.message`)}
      footer={footer}
    >
      {replaceable && <Notice message={t('data.fault.kept')} />}
      {kind === 'unavailable' && <AppText kind="caption">{fault.message}</AppText>}
      <ConfirmSheet
        visible={choice === 'startEmpty'}
        title={t('data.fault.startEmpty.title')}
        message={t('data.fault.startEmpty.message')}
        confirmLabel={t('data.fault.startEmpty.confirm')}
        busy={writing}
        onConfirm={startEmpty}
        onCancel={() => setChoice(null)}
      />
    </Screen>
  );
}
