import { router } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Section } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';

import type { RestoreState } from '../../hooks/useRestore';
import type { Preview } from '../../services/restoreBackup';
import { FailureNotice } from '../FailureNotice';
import { LossNotice } from '../LossNotice';
import { RecordTally } from '../RecordTally';
import { NewBaselines } from './NewBaselines';

interface Props {
  state: RestoreState;
  preview: Preview;
  restored: NonNullable<RestoreState['restored']>;
}

/** What a restore did and left undone, with the way to take it back. */
export function Outcome({ state, preview, restored }: Props): ReactElement {
  const { t } = useTranslation();
  const { added, newerIn, replaced, profileTaken, newBaselines, request } = restored;
  const kept = newerIn.file + newerIn.device - replaced;
  const changed =
    profileTaken || replaced > 0 || newBaselines.length > 0 || Object.values(added).some(Boolean);
  const forClub = 'athlete' in request;
  const hasOwner = profileTaken || preview.deviceProfile !== null;
  const facts = [
    replaced > 0 && t('data.restore.replaced', { count: replaced }),
    kept > 0 && !forClub && t('data.restore.kept', { count: kept }),
    hasOwner && !forClub && t(profileTaken ? 'data.restore.profile.taken' : 'data.restore.profile.kept'),
  ].filter(Boolean);

  const footer = (
    <>
      {changed && (
        <Button
          kind="secondary"
          icon={Undo}
          label={t('data.restore.undo')}
          busy={state.progress !== null}
          onPress={state.undo}
        />
      )}
      {hasOwner && !forClub ? (
        <Button label={t('common.toToday')} onPress={() => router.dismissTo('/')} />
      ) : (
        <Button
          label={t('common.continue')}
          onPress={() => router.dismissTo(forClub ? '/club' : '/onboarding')}
        />
      )}
    </>
  );

  return (
    <Screen width="form" title={t(forClub ? 'data.restore.club.done' : 'data.restore.done')} footer={footer}>
      <FailureNotice title={t('data.restore.undoFailed')} failure={state.failure} />
      <Section title={t('data.restore.added')}>
        <RecordTally counts={added} none={t('data.restore.nothingComes')} />
        {facts.length > 0 && <AppText kind="subtitle">{facts.join('\n')}</AppText>}
      </Section>
      <NewBaselines tests={newBaselines} />
      {preview.cutOff && <Notice tone="fair" message={t('data.restore.cutOff')} />}
      <LossNotice title={t('data.restore.damaged')} losses={preview.losses} />
    </Screen>
  );
}
