import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { dayOf } from '@/shared/domain/day';
import { AppText } from '@/shared/ui/AppText';
import { Choices } from '@/shared/ui/Choices';
import { Field } from '@/shared/ui/form/TextField';
import { VStack } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';

import { whoseBackup } from '../../domain/whose';
import type { RestoreState } from '../../hooks/useRestore';
import { profileText } from '../recordWords';
import type { Preview } from '../../services/restoreBackup';
import { LossNotice } from '../LossNotice';
import { AsAthlete } from './AsAthlete';
import { AsOwn } from './AsOwn';

const OWNERS = ['mine', 'other'] as const;

/** What a file is, whose it is, and what restoring it would do. */
export function Review({
  state,
  preview,
  fileName,
}: {
  state: RestoreState;
  preview: Preview;
  fileName: string;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { profile, span } = preview;
  const guess = whoseBackup(profile, preview.deviceProfile);
  const [owner, setOwner] = useState(guess.owner);

  const about = (
    <>
      <VStack gap="hair">
        <AppText kind="heading">
          {t('data.restore.madeOn', { day: format.day(dayOf(preview.createdAt), 'full') })}
        </AppText>
        {span && (
          <AppText kind="subtitle">
            {t('data.restore.span', { from: format.day(span[0], 'date'), to: format.day(span[1], 'date') })}
          </AppText>
        )}
        <AppText kind="caption">{fileName}</AppText>
      </VStack>
      {preview.cutOff && <Notice tone="fair" message={t('data.restore.cutOff')} />}
      <LossNotice title={t('data.restore.damaged')} losses={preview.losses} />
      {guess.probably && profile && (
        <Field
          label={t('data.restore.whose.question')}
          hint={t(`data.restore.whose.seems.${guess.owner}`, { profile: profileText(profile, t, format) })}
        >
          <Choices
            label={t('data.restore.whose.question')}
            options={OWNERS.map((value) => ({ value, label: t(`data.restore.whose.${value}`) }))}
            value={owner}
            onChange={(value) => setOwner(value)}
          />
        </Field>
      )}
    </>
  );

  return owner === 'other' && profile ? (
    <AsAthlete state={state} person={profile} tests={preview.ownTests}>
      {about}
    </AsAthlete>
  ) : (
    <AsOwn state={state} preview={preview}>
      {about}
    </AsOwn>
  );
}
