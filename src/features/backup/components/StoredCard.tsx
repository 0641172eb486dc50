import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { AppText } from '@/shared/ui/AppText';
import { Card } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';

import { useExposure, useUsage } from '../hooks/queries';
import { EvictionNotice } from './EvictionNotice';
import { RecordTally } from './RecordTally';

export function StoredCard(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const usage = useUsage();
  const evictable = useExposure().data?.persistent === false;
  return (
    <Card title={t('data.stored.title')}>
      <Loaded query={usage}>
        {({ counts, bytes }) => (
          <>
            <RecordTally counts={counts} none={t('data.stored.none')} />
            <AppText kind="subtitle">
              {t('data.stored.about', { size: format.number(bytes / 1e6, 1) })}
            </AppText>
          </>
        )}
      </Loaded>
      {evictable && <EvictionNotice />}
    </Card>
  );
}
