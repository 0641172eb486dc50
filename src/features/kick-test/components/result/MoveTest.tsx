import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAthletes } from '@/features/club';
import { usePremium } from '@/features/premium';
import type { KickTest } from '@/shared/domain/kickTest.types';
import { Button } from '@/shared/ui/Button';
import { VStack } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';
import { Sheet } from '@/shared/ui/Sheet';
import { showToast } from '@/shared/ui/toast';

import { athleteSubject } from '../../domain/buildKickTest';
import { withSubject } from '../../domain/review';
import { useSaveTest } from '../../hooks/mutations';
import { useOwnerSubject } from '../WithTestSubject';

/** For a test that was saved under the wrong name. */
export function MoveTest({ test }: { test: KickTest }): ReactElement | null {
  const { t } = useTranslation();
  const premium = usePremium();
  const [open, setOpen] = useState(false);
  const athletes = useAthletes().data ?? [];
  if (!premium || athletes.length === 0) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon={ArrowRightLeft}
        label={t('kickTest.move.title')}
        onPress={() => setOpen(true)}
      />
      {open && <MoveSheet test={test} onClose={() => setOpen(false)} />}
    </>
  );
}

function MoveSheet({ test, onClose }: { test: KickTest; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const owner = useOwnerSubject();
  const athletes = useAthletes().data ?? [];
  const { write, writing } = useSaveTest();
  const [chosenId, setChosenId] = useState(test.athleteId);
  const others = [
    ...(owner ? [{ name: t('kickTest.move.owner'), subject: owner }] : []),
    ...athletes.map((athlete) => ({ name: athlete.alias, subject: athleteSubject(athlete, test.startedAt) })),
  ].filter(({ subject }) => subject.athleteId !== test.athleteId);
  const chosen = others.find(({ subject }) => subject.athleteId === chosenId);

  async function move() {
    if (!chosen || !(await write(withSubject(test, chosen.subject)))) return;
    onClose();
    showToast(t('kickTest.move.moved'));
  }

  return (
    <Sheet
      visible
      title={t('kickTest.move.title')}
      message={t('kickTest.move.message')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('kickTest.move.action')} disabled={!chosen} busy={writing} onPress={move} />
          <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <VStack gap="sm" role="radiogroup" aria-label={t('kickTest.move.title')}>
        {others.map(({ name, subject: { athleteId } }) => (
          <Row
            key={athleteId ?? ''}
            title={name}
            selected={athleteId === chosenId}
            onPress={() => setChosenId(athleteId)}
          />
        ))}
      </VStack>
    </Sheet>
  );
}
