import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwnerPhysiology } from '@/features/readiness';
import { useStayAwake } from '@/native/cues';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { VStack } from '@/shared/ui/layout';
import { Notice } from '@/shared/ui/Notice';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Screen } from '@/shared/ui/Screen';

import { FoundList } from '../components/FoundList';
import { UnratedList } from '../components/UnratedList';
import { isWanted } from '../domain/found';
import { useImport, type Import } from '../hooks/useImport';

function Outcome({ outcome }: { outcome: NonNullable<Import['outcome']> }): ReactElement {
  const { t } = useTranslation();
  if (typeof outcome === 'string')
    return <Notice tone={outcome === 'stopped' ? 'info' : 'low'} message={t(`watchFiles.${outcome}`)} />;
  const lines = [
    outcome.sessions || !outcome.pulses ? t('watchFiles.added', { count: outcome.sessions }) : '',
    outcome.pulses ? t('watchFiles.pulsesAdded', { count: outcome.pulses }) : '',
  ];
  return <Notice tone="good" message={lines.join(' ').trim()} />;
}

function Working({ work, onStop }: { work: NonNullable<Import['work']>; onStop(): void }): ReactElement {
  const { t } = useTranslation();
  // A locked phone would stop the work.
  useStayAwake();
  return (
    <VStack>
      <ProgressBar label={t(`watchFiles.${work.step}`)} fraction={work.done} />
      <Button kind="secondary" label={t('watchFiles.stop')} onPress={onStop} />
    </VStack>
  );
}

export function WatchFilesScreen(): ReactElement {
  const { t } = useTranslation();
  const physiology = useOwnerPhysiology();
  const { work, scan, outcome, pick, answer, store, stop } = useImport();
  const count = scan?.found.filter(isWanted).length ?? 0;
  const unanswered = scan?.found.filter(({ isUnanswered }) => isUnanswered).length ?? 0;
  const notice = outcome && <Outcome outcome={outcome} />;

  const footer = (
    <>
      {unanswered > 0 && (
        <AppText kind="caption" centered>
          {t('watchFiles.unanswered', { count: unanswered })}
        </AppText>
      )}
      <Button
        kind={count ? 'quiet' : unanswered ? 'secondary' : 'primary'}
        icon={FolderOpen}
        label={t(scan ? 'watchFiles.chooseOthers' : 'watchFiles.choose')}
        onPress={pick}
      />
      {count > 0 && (
        <Button
          label={t('watchFiles.import', { count })}
          busy={!physiology}
          onPress={() => physiology && store(physiology)}
        />
      )}
    </>
  );

  return (
    <Screen back scroll={false} width="form" title={t('watchFiles.title')} footer={work ? undefined : footer}>
      {work && <Working work={work} onStop={stop} />}
      {!work && scan && notice}
      {!work && scan && <FoundList scan={scan} onAnswer={answer} />}
      {!work && !scan && (
        <UnratedList
          intro={
            <>
              {notice}
              <AppText>{t('watchFiles.intro')}</AppText>
              <AppText kind="subtitle">{t('watchFiles.overlap')}</AppText>
            </>
          }
        />
      )}
    </Screen>
  );
}
