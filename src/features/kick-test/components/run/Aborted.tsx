import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Protocol } from '@/shared/domain/protocol';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';

import type { AbortReason } from '../../store/testRun.store';

interface Props {
  protocol: Protocol;
  reason: AbortReason;
  alias?: string;
  onAgain(): void;
}

export function Aborted({ protocol, reason, alias, onAgain }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      back
      width="form"
      eyebrow={alias ?? t(`protocol.${protocol.id}`)}
      title={t('kickTest.abort.aborted')}
      subtitle={t('kickTest.abort.next')}
      footer={<Button label={t('kickTest.abort.again')} onPress={onAgain} />}
    >
      <Notice tone="fair" message={t(`kickTest.abort.${reason}`)} />
    </Screen>
  );
}
