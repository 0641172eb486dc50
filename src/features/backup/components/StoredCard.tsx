import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { AppText } from '@/shared/ui/AppText';
import { Card } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';
import { Notice } from '@/shared/ui/Notice';

import { useUsage } from '../hooks/queries';
import { RecordTally } from './RecordTally';

export function StoredCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const usage = useUsage();
  return (
    <Card title={t('data.stored.title')}>
      <Loaded query={usage}>
        {({ counts, bytes, persistent }) => (
          <>
            <RecordTally counts={counts} />
            <AppText kind="subtitle">
              {t('data.stored.about', { size: format.number(bytes / 1e6, 1) })}
            </AppText>
            {!persistent && <Notice message={t('data.stored.evictable')} />}
          </>
        )}
      </Loaded>
    </Card>
  );
}
