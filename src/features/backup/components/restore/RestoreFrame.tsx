import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Screen } from '@/shared/ui/Screen';

import type { RestoreState } from '../../hooks/useRestore';
import { FailureNotice } from '../FailureNotice';

interface Props {
  state: RestoreState;
  /** The main action, once a file has been read. */
  action?: ReactNode;
  children: ReactNode;
}

/** The screen around the choice and the review of a file. */
export function RestoreFrame({ state, action, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { reviewed, undone, progress, failure, choose } = state;
  const footer =
    progress !== null ? (
      <ProgressBar
        label={t(reviewed ? 'data.restore.working' : 'data.restore.checking')}
        fraction={progress}
      />
    ) : reviewed ? (
      <>
        {action}
        <Button kind="quiet" label={t('data.restore.chooseAnother')} onPress={choose} />
      </>
    ) : (
      <Button label={t('data.restore.choose')} onPress={choose} />
    );
  return (
    <Screen
      back
      width="form"
      title={t('data.restore.title')}
      subtitle={t('data.restore.subtitle')}
      footer={footer}
    >
      <FailureNotice title={t('data.restore.failed')} failure={failure} />
      {undone && <Notice tone="good" message={t('data.restore.undone')} />}
      {children}
    </Screen>
  );
}
