import { Redirect } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { buzz, useStayAwake } from '@/native/cues';
import { isPractised } from '@/shared/domain/practice';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { Button } from '@/shared/ui/Button';
import { HStack } from '@/shared/ui/layout';
import { Screen } from '@/shared/ui/Screen';

import { EffortSheet } from '../components/effort/EffortSheet';
import { LivePanel } from '../components/live/LivePanel';
import { NextPartSheet } from '../components/live/NextPartSheet';
import { Elapsed, Pulse } from '../components/live/vitals';
import { RestLeft } from '../components/strength/RestTimer';
import type { FinishedPart } from '../domain/recording';
import { reopenDraft, unsavedWorkout, type Unsaved } from '../services/liveWorkout';
import type { Training } from '../store/training.store';

function LiveSession({ training }: { training: Training }): ReactElement {
  const { t } = useTranslation();
  const guard = useLeaveGuard(true);
  useStayAwake();
  const { workout, earlier, finished } = useStore(training.store);
  const [hrSource] = useState(workout.sensors.hrSource);
  const [choosing, setChoosing] = useState(false);
  const { type } = workout;
  const clockLeads = isPractised(type);

  function finish(): void {
    buzz('done');
    training.finish();
  }

  return (
    <>
      <Screen
        key={workout.id}
        back={guard.ask}
        eyebrow={earlier.length ? t('workout.class.part', { n: earlier.length + 1 }) : undefined}
        title={t(`common.sessionType.${type}`)}
        action={!clockLeads && <Elapsed workout={workout} />}
        footer={
          <>
            {type === 'strength' && <RestLeft workout={workout} />}
            <HStack style={styles.actions}>
              <Button
                kind="secondary"
                label={t('workout.class.next')}
                onPress={() => setChoosing(true)}
                style={styles.half}
              />
              <Button
                kind={type === 'kyorugi' || type === 'strength' ? 'secondary' : 'primary'}
                icon={Flag}
                label={t('workout.finish')}
                onPress={finish}
                style={styles.half}
              />
            </HStack>
          </>
        }
      >
        {clockLeads && <Elapsed workout={workout} alone />}
        <Pulse explainAbsence={clockLeads} />
        <LivePanel workout={workout} />
      </Screen>
      {choosing && (
        <NextPartSheet hrSource={hrSource} onChoose={training.nextPart} onClose={() => setChoosing(false)} />
      )}
      <EffortSheet parts={finished} guard={guard} onResume={training.resume} />
    </>
  );
}

function ReopenedSession({ parts }: { parts: FinishedPart[] }): ReactElement {
  const { t } = useTranslation();
  const guard = useLeaveGuard(true);
  return (
    <Screen back={guard.ask} title={t('workout.effort.unsaved')}>
      <EffortSheet parts={parts} guard={guard} />
    </Screen>
  );
}

export function LiveSessionScreen(): ReactElement | null {
  // Held here, so that the screen stays drawn while it slides away after a save. Undefined until a draft is read.
  const [unsaved, setUnsaved] = useState<Unsaved | null | undefined>(() => unsavedWorkout() ?? undefined);
  useEffect(() => {
    if (unsaved === undefined) void reopenDraft().then(setUnsaved);
  }, [unsaved]);

  if (unsaved === undefined) return null;
  // A session that was not finished is never kept.
  if (!unsaved) return <Redirect href="/workout" />;
  return 'draft' in unsaved ? (
    <ReopenedSession parts={unsaved.draft} />
  ) : (
    <LiveSession training={unsaved.training} />
  );
}

const styles = StyleSheet.create({ actions: { alignItems: 'stretch' }, half: { flex: 1 } });
