import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackupReminder } from '@/features/backup';
import { UnreadKinds } from '@/features/health';
import {
  countdownText,
  LoadChips,
  NextTest,
  TrainingRows,
  useNextCompetition,
  useTodayReadiness,
  useTraining,
} from '@/features/readiness';
import { useFormat } from '@/i18n';
import { weekStart } from '@/shared/domain/day';
import { useToday } from '@/shared/hooks/useNow';
import { useWide } from '@/shared/hooks/useWide';
import { AppText } from '@/shared/ui/AppText';
import { Button, IconButton } from '@/shared/ui/Button';
import { Columns, HStack, VStack } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';
import { space } from '@/theme/metrics';

import { VerdictCard } from '../components/VerdictCard';
import { WeekCard } from '../components/WeekCard';

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const week = useTraining(weekStart(today), today);
  const query = useTodayReadiness();
  const wide = useWide();
  const next = useNextCompetition();

  return (
    <Screen
      eyebrow={format.day(today, 'heading')}
      title={t('common.tabs.today')}
      subtitle={next && `${next.name} · ${countdownText(next.day, today, t)}`}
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
          <Columns
            first={
              <>
                <VerdictCard readiness={readiness} />
                <UnreadKinds />
                {wide && <LoadChips days={readiness.days} day={readiness.today} />}
              </>
            }
            second={
              <>
                <Loaded query={week}>
                  {(training) => (
                    <View>
                      <WeekCard readiness={readiness} sessions={training.sessions} />
                      <HStack wrap style={styles.heading}>
                        <AppText kind="label" role="heading" aria-level={2} style={styles.grow}>
                          {t('readiness.today.sessions')}
                        </AppText>
                        <Button
                          kind="quiet"
                          icon={Plus}
                          label={t('readiness.today.logPast')}
                          onPress={() => router.push('/log-past')}
                          style={styles.logPast}
                        />
                      </HStack>
                      <VStack gap="sm">
                        <TrainingRows
                          training={training}
                          imports={readiness.imports}
                          day={today}
                          empty={t('readiness.today.noSessions')}
                        />
                      </VStack>
                    </View>
                  )}
                </Loaded>
                {!wide && <LoadChips days={readiness.days} day={readiness.today} />}
                <VStack gap="sm">
                  <NextTest readiness={readiness} onPress={() => router.navigate('/test')} />
                  <Row
                    icon={Trophy}
                    tone="info"
                    title={t('readiness.status.views.weeks')}
                    detail={
                      next ? t('readiness.weeks.open', { name: next.name }) : t('readiness.weeks.invite')
                    }
                    onPress={() => router.navigate('/status?view=weeks')}
                  />
                </VStack>
                <BackupReminder />
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.xs, rowGap: 0 },
  grow: { flexGrow: 1, paddingVertical: space.sm },
  logPast: { maxWidth: '100%', paddingHorizontal: 0, paddingVertical: 0, gap: space.xs },
});
