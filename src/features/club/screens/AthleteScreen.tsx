import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import type { Athlete } from '@/shared/domain/person.types';
import { Button, IconButton } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Section } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';
import { DeleteButton } from '@/shared/ui/RecordActions';
import { Screen } from '@/shared/ui/Screen';
import { TestRow } from '@/shared/ui/TestRow';

import { WithAthlete } from '../components/WithAthlete';
import { useRemoveAthlete } from '../hooks/mutations';
import { useAthleteTests } from '../hooks/queries';

function AthleteFile({ athlete }: { athlete: Athlete }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, alias } = athlete;
  const file = useAthleteTests(id);
  const remove = useRemoveAthlete(id);
  const body = [
    t(`common.sex.${athlete.sex}`),
    athlete.birthYear,
    format.measure('weight', athlete.weightKg),
    format.stature(athlete.heightCm),
  ];

  return (
    <Screen
      back
      eyebrow={t('common.tabs.club')}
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
          icon={Zap}
          label={t('club.startTest')}
          onPress={() => router.push({ pathname: '/test-run', params: { athleteId: id } })}
        />
      }
    >
      <Loaded query={file}>
        {({ tests, baselines }) =>
          tests.length ? (
            <Section title={t('club.tests')}>
              {tests.map((test) => (
                <TestRow key={test.id} test={test} isBaseline={baselines.includes(test.id)} />
              ))}
            </Section>
          ) : (
            <EmptyState icon={Zap} title={t('club.untested')} message={t('club.firstTest')} />
          )
        }
      </Loaded>
      <DeleteButton
        deleteText={{
          label: t('club.delete.label'),
          title: t('club.delete.title', { alias }),
          message: t('club.delete.message'),
        }}
        remove={remove}
      />
    </Screen>
  );
}

export function AthleteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithAthlete id={id}>{(athlete) => <AthleteFile athlete={athlete} />}</WithAthlete>;
}
