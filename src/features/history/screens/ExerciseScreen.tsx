import { useLocalSearchParams } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PremiumOffer, useHistoryStart } from '@/features/premium';
import { useFormat } from '@/i18n';
import type { LiftingSession } from '@/infrastructure/database';
import { beats, topSet } from '@/shared/domain/strength';
import { setText } from '@/shared/presentation/setText';
import { List } from '@/shared/ui/List';
import { LoadedRecord } from '@/shared/ui/Loaded';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';
import { space } from '@/theme/metrics';

import { useExercise } from '../hooks/queries';

function ExerciseHistory({ sessions }: { sessions: LiftingSession[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const freeFrom = useHistoryStart() ?? '';
  const best = topSet(sessions.flatMap(({ sets }) => sets));
  const { day } =
    sessions.findLast(({ sets }) =>
      sets.some((set) => !set.holdSec === !best.holdSec && !beats(best, set)),
    ) ?? sessions[0];
  const shown = sessions.filter((session) => session.day >= freeFrom);

  return (
    <Screen back scroll={false} width="form" eyebrow={t('history.exercise.eyebrow')} title={best.exercise}>
      <Row
        icon={Trophy}
        tone="good"
        title={t('history.exercise.best', { set: setText(best, t, format) })}
        detail={format.day(day, 'date')}
      />
      <List
        data={shown}
        keyExtractor={({ sessionId }) => sessionId}
        renderItem={({ item }) => (
          <Row
            title={format.day(item.day, 'full')}
            detail={item.sets.map((set) => setText(set, t, format)).join(' · ')}
          />
        )}
        ListFooterComponent={shown.length < sessions.length ? <PremiumOffer locked="history" /> : null}
        ListFooterComponentStyle={styles.offer}
      />
    </Screen>
  );
}

export function ExerciseScreen(): ReactElement {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  return (
    <LoadedRecord query={useExercise(name)}>
      {(sessions) => <ExerciseHistory sessions={sessions} />}
    </LoadedRecord>
  );
}

const styles = StyleSheet.create({ offer: { paddingTop: space.sm } });
