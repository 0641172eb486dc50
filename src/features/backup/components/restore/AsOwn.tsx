import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { PREFERENCES, type MergeChoices } from '@/infrastructure/database/sql/merge';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { Section } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';

import type { RestoreState } from '../../hooks/useRestore';
import { labelText, profileText } from '../recordWords';
import type { Preview } from '../../services/restoreBackup';
import { RecordTally } from '../RecordTally';
import { NewBaselines } from './NewBaselines';
import { RestoreFrame } from './RestoreFrame';

/** What comes, what differs and what stays, with a choice wherever the file and the device disagree. */
export function AsOwn({
  state,
  preview,
  children,
}: {
  state: RestoreState;
  preview: Preview;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [prefer, setPrefer] = useState<MergeChoices['prefer']>('newer');
  const [takeProfile, setTakeProfile] = useState(false);
  const { added, same, newerIn, differences, newBaselines } = preview.outcome;
  const [inFile, onDevice] = [preview.profile, preview.deviceProfile].map(
    (profile) => profile && profileText(profile, t, format),
  );
  const differing = newerIn.file + newerIn.device;
  const named: string[] = differences.map((difference) =>
    t(`data.restore.newerIn.${difference.newer}`, { record: labelText(difference, t, format) }),
  );
  if (differing > named.length) named.push(t('data.restore.newerIn.all', newerIn));

  return (
    <RestoreFrame
      state={state}
      action={
        <Button label={t('data.restore.start')} onPress={() => state.restore({ prefer, takeProfile })} />
      }
    >
      {children}
      <Section title={t('data.restore.comes')}>
        <RecordTally counts={added} none={t('data.restore.nothingComes')} />
        {inFile && !onDevice && (
          <AppText kind="subtitle">{t('data.restore.profile.comes', { inFile })}</AppText>
        )}
      </Section>
      {!inFile && !onDevice && <Notice message={t('data.restore.profile.none')} />}
      <NewBaselines tests={newBaselines} />
      {differing > 0 && (
        <Section title={t('data.restore.differs', { count: differing })}>
          <AppText kind="subtitle">{named.join('\n')}</AppText>
          <Choices
            label={t('data.restore.differs', { count: differing })}
            options={PREFERENCES.map((value) => ({ value, label: t(`data.restore.prefer.${value}`) }))}
            value={prefer}
            onChange={(value) => setPrefer(value)}
          />
        </Section>
      )}
      {inFile && onDevice && inFile !== onDevice && (
        <Row
          checkbox
          title={t('data.restore.profile.take')}
          detail={t('data.restore.profile.both', { inFile, onDevice })}
          selected={takeProfile}
          onPress={() => setTakeProfile(!takeProfile)}
        />
      )}
      {onDevice && (
        <Section title={t('data.restore.stays')}>
          <AppText kind="subtitle">
            {[same > 0 && t('data.restore.same', { count: same }), t('data.restore.nothingRemoved')]
              .filter(Boolean)
              .join(' ')}
          </AppText>
        </Section>
      )}
    </RestoreFrame>
  );
}
