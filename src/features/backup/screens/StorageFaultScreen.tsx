import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { storageHost } from '@/infrastructure/database/device/host';
import type { Loss } from '@/infrastructure/database/records/mend';
import type { StorageFault } from '@/infrastructure/database/storageFault';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { ConfirmSheet } from '@/shared/ui/Sheet';

import { LossNotice } from '../components/LossNotice';
import { useRebuild, useStartEmpty } from '../hooks/mutations';

/** Needs no router, since it shows when the app cannot start. */
export function StorageFaultScreen({ fault, reopen }: { fault: StorageFault; reopen(): void }): ReactElement {
  const { t } = useTranslation();
  const [losses, setLosses] = useState<Loss[] | null>(null);
  const [asking, setAsking] = useState(false);
  const rebuild = useRebuild(setLosses);
  const startEmpty = useStartEmpty();
  const { kind } = fault;

  if (losses) {
    return (
      <Screen
        width="form"
        title={t(losses.length ? 'data.fault.rescued.some' : 'data.fault.rescued.all')}
        subtitle={losses.length ? t('data.fault.rescued.next') : undefined}
        footer={<Button label={t('common.continue')} onPress={reopen} />}
      >
        <LossNotice title={t('data.fault.rescued.lost')} losses={losses} />
      </Screen>
    );
  }

  function retry(): void {
    storageHost.restart();
    reopen();
  }

  const footer = kind !== 'otherTab' && kind !== 'unsupported' && (
    <>
      {kind === 'damaged' && (
        <Button label={t('data.fault.rescue')} busy={rebuild.writing} onPress={() => rebuild.write()} />
      )}
      <Button
        kind={kind === 'damaged' ? 'secondary' : 'primary'}
        label={t('common.retry')}
        disabled={rebuild.writing}
        onPress={retry}
      />
      {kind !== 'unavailable' && (
        <Button
          kind="quiet"
          label={t('data.fault.startEmpty.start')}
          disabled={rebuild.writing}
          onPress={() => setAsking(true)}
        />
      )}
    </>
  );

  return (
    <Screen
      width="form"
      eyebrow={t('common.appName')}
      title={t(`data.fault.${kind}.title`)}
      subtitle={t(`data.fault.${kind}.message`, { lacking: fault.detail })}
      footer={footer}
    >
      {(kind === 'damaged' || kind === 'newer') && <Notice message={t('data.fault.kept')} />}
      {kind === 'unavailable' && <AppText kind="caption">{fault.message}</AppText>}
      <ConfirmSheet
        visible={asking}
        title={t('data.fault.startEmpty.title')}
        message={t('data.fault.startEmpty.message')}
        confirmLabel={t('data.fault.startEmpty.confirm')}
        busy={startEmpty.writing}
        onConfirm={async () => (await startEmpty.write()) && reopen()}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}
