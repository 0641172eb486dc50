import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { OtherTests, TestProgress, useWording } from '@/features/kick-test';
import { usePdfExport } from '@/features/pdf';
import type { Athlete } from '@/shared/domain/person.types';
import { MAIN_PROTOCOL, type ProtocolId } from '@/shared/domain/protocol';
import { Button, IconButton } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Section } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';
import { Screen } from '@/shared/ui/Screen';
import { TestRow } from '@/shared/ui/TestRow';

import { useAthleteTests } from '../hooks/queries';
import { progressSheets } from '../services/squadFiles';

interface Props {
  athlete: Athlete;
  /** The one that the table shows. The progress sheet is of it, if the athlete has such a test. */
  protocol?: ProtocolId;
  /** Beside the table, it has no way back and leaves the main action to the table. */
  beside?: boolean;
}

export function AthleteFile({ athlete, protocol = MAIN_PROTOCOL.id, beside }: Props): ReactElement {
  const words = useWording();
  const { t, format } = words;
  const { id, alias } = athlete;
  const file = useAthleteTests(id);
  const { exportPdf, busy } = usePdfExport();
  const body = [
    t(`common.sex.${athlete.sex}`),
    athlete.birthYear,
    format.measure('weight', athlete.weightKg),
    format.stature(athlete.heightCm),
  ];
  const taken = file.data?.tests.map((test) => test.protocol.id) ?? [];
  const sheetOf = taken.includes(protocol) ? protocol : taken[0];

  return (
    <Screen
      back={!beside}
      eyebrow={beside ? undefined : t('common.tabs.club')}
      title={alias}
      subtitle={body.join(' · ')}
      action={
        <IconButton
          icon={Pencil}
          label={t('club.edit')}
          onPress={() => router.push({ pathname: '/athlete-form', params: { id } })}
        />
      }
      footer={
        <Button
          kind={beside ? 'secondary' : 'primary'}
          icon={Zap}
          label={t('club.startTest')}
          onPress={() => router.push({ pathname: '/test-run', params: { athleteId: id, protocol } })}
        />
      }
    >
      <Loaded query={file}>
        {({ tests, baselines }) =>
          tests.length ? (
            <>
              <Button
                kind="secondary"
                icon={FileText}
                label={t('club.sheet.title')}
                busy={busy}
                onPress={() => exportPdf(() => progressSheets([athlete], sheetOf, words))}
              />
              <TestProgress athlete={athlete} />
              <Section title={t('club.tests')}>
                {tests.map((test) => (
                  <TestRow key={test.id} test={test} isBaseline={baselines.includes(test.id)} />
                ))}
              </Section>
            </>
          ) : (
            <EmptyState icon={Zap} title={t('club.untested')} message={t('club.firstTest')} />
          )
        }
      </Loaded>
      <OtherTests athleteId={id} />
    </Screen>
  );
}
