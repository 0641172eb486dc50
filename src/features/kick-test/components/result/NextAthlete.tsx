import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAthletes } from '@/features/club';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import { useToday } from '@/shared/hooks/useNow';
import { Button } from '@/shared/ui/Button';
import { VStack } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';
import { Sheet } from '@/shared/ui/Sheet';

/** From one athlete's result straight into another's checklist, with those still to be tested today first. */
export function NextAthlete({ after }: { after: KickTestSummary }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  const athletes = useAthletes().data ?? [];
  const others = athletes
    .filter(({ id }) => id !== after.athleteId)
    .sort((a, b) => Number(a.lastTestDay === today) - Number(b.lastTestDay === today));
  if (others.length === 0) return null;

  const close = () => setChoosing(false);
  // Back from the next test must show that athlete's page, not the last one's.
  function start(athleteId: string) {
    close();
    router.dismissTo('/club');
    router.push(`/athlete/${athleteId}`);
    router.push({ pathname: '/test-run', params: { athleteId, protocol: after.protocol.id } });
  }

  return (
    <>
      <Button label={t('kickTest.result.nextAthlete')} onPress={() => setChoosing(true)} />
      <Sheet
        visible={choosing}
        title={t('kickTest.result.nextAthlete')}
        onClose={close}
        footer={<Button kind="secondary" label={t('common.cancel')} onPress={close} />}
      >
        <VStack gap="sm">
          {others.map(({ id, alias, lastTestDay }) => (
            <Row
              key={id}
              title={alias}
              detail={lastTestDay === today ? t('kickTest.result.testedToday') : undefined}
              onPress={() => start(id)}
            />
          ))}
        </VStack>
      </Sheet>
    </>
  );
}
