import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Play from 'lucide-react-native/icons/play';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupReminder } from '@/features/backup';
import {
  AdviceCard,
  CheckInRow,
  LoadChips,
  NextTest,
  TrainingRows,
  useTodayReadiness,
  useTraining,
  WarningBanner,
} from '@/features/readiness';
import { useFormat } from '@/i18n';
import { weekStart } from '@/shared/domain/day';
import { useToday } from '@/shared/hooks/useNow';
import { Button, IconButton } from '@/shared/ui/Button';
import { Columns, Section } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';
import { Screen } from '@/shared/ui/Screen';

import { WeekCard } from '../components/WeekCard';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const week = useTraining(weekStart(today), today);
  const query = useTodayReadiness();

  return (
    <Screen
      eyebrow={format.day(today, 'heading')}
      title={t('common.tabs.today')}
      action={
        <IconButton icon={Settings} label={t('common.settings')} onPress={() => router.push('/settings')} />
      }
      footer={
        <Button
          icon={Play}
          label={t('readiness.today.startWorkout')}
          onPress={() => router.push('/workout')}
        />
      }
    >
      <Loaded query={query}>
        {(readiness) => (
          <>
            <WarningBanner day={readiness.today} />
            <Columns
              first={
                <>
                  <AdviceCard readiness={readiness} />
                  <CheckInRow today={readiness.today} />
                </>
              }
              second={
                <>
                  <LoadChips days={readiness.days} day={readiness.today} />
                  <NextTest readiness={readiness} onPress={() => router.navigate('/test')} />
                  <Loaded query={week}>
                    {(training) => (
                      <>
                        <Section title={t('readiness.today.sessions')}>
                          <TrainingRows
                            training={training}
                            day={today}
                            empty={t('readiness.today.noSessions')}
                          />
                          <Button
                            kind="secondary"
                            icon={CalendarPlus}
                            label={t('readiness.today.logPast')}
                            onPress={() => router.push('/log-past')}
                          />
                        </Section>
                        <WeekCard readiness={readiness} sessions={training.sessions} />
                      </>
                    )}
                  </Loaded>
                  <BackupReminder />
                </>
              }
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
