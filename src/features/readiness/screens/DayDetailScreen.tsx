import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { shiftDay } from '@/shared/domain/day';
import { AppText } from '@/shared/ui/AppText';
import { Button, IconButton } from '@/shared/ui/Button';
import { Columns, HStack, Section } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';
import { Screen } from '@/shared/ui/Screen';

import { LoadChips } from '../components/LoadChips';
import { LoadSources } from '../components/LoadSources';
import { MorningCard } from '../components/MorningCard';
import { TrainingRows } from '../components/TrainingRows';
import { WarningBanner } from '../components/WarningBanner';
import { WithDay } from '../components/WithDay';
import type { Readiness, ReadinessDay } from '../domain/readiness.types';
import { useTraining } from '../hooks/useTraining';
import { warningText } from '../presentation/verdict';

export function DayDetailScreen(): ReactElement {
  return <WithDay>{(day, readiness) => <DayDetail day={day} readiness={readiness} />}</WithDay>;
}

function DayDetail({ day, readiness }: { day: ReadinessDay; readiness: Readiness }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const training = useTraining(day.day, day.day);
  const imports = readiness.imports.filter((workout) => workout.day === day.day);
  const step = (days: number): void => router.setParams({ day: shiftDay(day.day, days) });

  return (
    <Screen
      back
      eyebrow={format.day(day.day, 'month')}
      title={format.day(day.day)}
      action={
        <HStack gap="hair">
          <IconButton icon={ChevronLeft} label={t('readiness.day.previous')} onPress={() => step(-1)} />
          <IconButton
            icon={ChevronRight}
            label={t('readiness.day.next')}
            disabled={day.day >= readiness.today.day}
            onPress={() => step(1)}
          />
        </HStack>
      }
    >
      <WarningBanner message={warningText(day, t, format)} />
      <Columns
        first={<MorningCard day={day} />}
        second={
          <>
            <LoadChips days={readiness.days} day={day} />
            <Loaded query={training}>
              {(records) => (
                <>
                  <Section
                    title={t('readiness.day.training')}
                    action={
                      <AppText kind="label">
                        {t('readiness.day.total', { load: format.number(day.wholeLoad) })}
                      </AppText>
                    }
                  >
                    <TrainingRows
                      training={records}
                      imports={imports}
                      day={day.day}
                      empty={t('readiness.day.noTraining')}
                    />
                    <Button
                      kind="secondary"
                      icon={Plus}
                      label={t('readiness.day.add')}
                      onPress={() => router.push(`/log-past?day=${day.day}`)}
                    />
                  </Section>
                  <LoadSources training={records} imports={imports} />
                </>
              )}
            </Loaded>
          </>
        }
      />
    </Screen>
  );
}
