import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import type { SessionSummary } from '@/shared/domain/session.types';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { VStack } from '@/shared/ui/layout';
import { List } from '@/shared/ui/List';
import { Row } from '@/shared/ui/Row';
import { SESSION_ICONS } from '@/shared/ui/sessionIcons';
import { Sheet } from '@/shared/ui/Sheet';
import { space } from '@/theme/metrics';

import { useRate } from '../hooks/mutations';
import { useUnrated } from '../hooks/queries';
import { EffortChoices } from './EffortChoices';

/** The sessions that wait for an effort, under `intro`. One tap on a level rates one. */
export function UnratedList({ intro }: { intro: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: unrated = [] } = useUnrated();
  const { write } = useRate();
  const [asked, setAsked] = useState<SessionSummary | null>(null);
  const close = (): void => setAsked(null);
  const describe = (session: SessionSummary): string =>
    [format.day(session.day, 'date'), format.time(session), format.duration(session.activeSec)].join(' · ');

  const header = (
    <VStack>
      {intro}
      {unrated.length > 0 && (
        <VStack gap="xs">
          <AppText kind="eyebrow" role="heading" aria-level={2}>
            {t('watchFiles.unrated.title')}
          </AppText>
          <AppText kind="subtitle">{t('watchFiles.unrated.message')}</AppText>
        </VStack>
      )}
    </VStack>
  );
  return (
    <>
      <List
        data={unrated}
        keyExtractor={({ id }) => id}
        ListHeaderComponentStyle={{ paddingBottom: space.sm }}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <Row
            icon={SESSION_ICONS[item.type]}
            title={t(`common.sessionType.${item.type}`)}
            detail={describe(item)}
            onPress={() => setAsked(item)}
          />
        )}
      />
      {asked && (
        <Sheet
          visible
          title={t(`common.sessionType.${asked.type}`)}
          message={describe(asked)}
          onClose={close}
          footer={<Button kind="secondary" label={t('common.cancel')} onPress={close} />}
        >
          <EffortChoices
            value={null}
            onChange={async (rpe) => (await write({ id: asked.id, rpe })) && close()}
          />
        </Sheet>
      )}
    </>
  );
}
