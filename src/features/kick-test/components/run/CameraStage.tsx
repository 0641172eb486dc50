import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { CameraFacing, CameraPhase } from '@/engine';
import { useHeartRateHold } from '@/features/heart-rate';
import { definePreference, usePreference } from '@/infrastructure/preferences';
import { useStayAwake } from '@/native/cues';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { ConfirmSheet } from '@/shared/ui/Sheet';
import { usePalette } from '@/theme/usePalette';

import { seriesOf } from '../../domain/progress';
import { useTestFiles } from '../../hooks/queries';
import { useRetryOnReturn } from '../../hooks/useRetryOnReturn';
import type { TestRunner } from '../../services/testRunner';
import type { RunState } from '../../store/testRun.store';
import { PoseCamera } from '../camera/PoseCamera';
import type { TestOrder } from '../WithTestSubject';
import { CameraOverlay } from './CameraOverlay';
import { Checklist } from './Checklist';
import { StagePanel } from './StagePanel';

// Alone, the athlete needs to see the screen. A coach stands behind it.
const OWN_FACING = definePreference<CameraFacing>('ownTestCamera', 'front');
const CLUB_FACING = definePreference<CameraFacing>('clubTestCamera', 'back');

const PICTURE_SHARE = {
  checklist: { ofWidth: '50%', ofHeight: '33%' },
  placing: { ofWidth: '45%', ofHeight: '50%' },
  protocol: { ofWidth: '38%', ofHeight: '37%' },
} as const;

interface Props extends Omit<TestOrder, 'protocol'> {
  runner: TestRunner;
  /** Heads the checklist. With a queue, an aborted test goes back to the checklist instead of leaving. */
  queue?: ReactNode;
}

const phaseOf = ({ live }: RunState): CameraPhase =>
  !live ? 'framing' : live.step.kind === 'set' ? 'set' : 'rest';

/** From the checklist to the end of the last rest. The camera keeps its place in the tree, and with it the athlete. */
export function CameraStage({ runner, athleteId, alias, subjectAt, queue }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const stage = useStore(runner.store, (state) => state.stage.name);
  const phase = useStore(runner.store, phaseOf);
  const facingChoice = alias === undefined ? OWN_FACING : CLUB_FACING;
  const facing = usePreference(facingChoice);
  const [warmedUp, setWarmedUp] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const guard = useLeaveGuard(stage === 'protocol');
  const file = useTestFiles(athleteId).data?.[runner.protocol.id];
  const best = file && seriesOf('totalKicks', file).best?.test;
  useRetryOnReturn(runner, () => setAttempt(attempt + 1));
  useStayAwake();
  useHeartRateHold();

  function backToQueue() {
    guard.stay();
    runner.standBy();
  }

  const landscape = width > height;
  const share = PICTURE_SHARE[stage === 'checklist' || stage === 'placing' ? stage : 'protocol'];
  return (
    <View style={[styles.fill, landscape && styles.row, { backgroundColor: palette.stage }]}>
      <StatusBar style="light" hidden={landscape} />
      <View style={landscape ? { width: share.ofWidth } : { height: share.ofHeight }}>
        <PoseCamera
          key={attempt}
          facing={facing}
          phase={phase}
          onPose={runner.onPose}
          onStatus={runner.onStatus}
          label={t('kickTest.camera.picture')}
          style={StyleSheet.absoluteFill}
        />
        <CameraOverlay runner={runner} alias={alias} facing={facing} onFacing={facingChoice.set} />
      </View>
      <View style={styles.fill}>
        {stage === 'checklist' ? (
          <Checklist
            runner={runner}
            alias={alias}
            queue={queue}
            warmedUp={warmedUp}
            onWarmedUp={setWarmedUp}
            onRetry={() => setAttempt(attempt + 1)}
            onStart={subjectAt && (() => runner.arm(subjectAt(Date.now())))}
          />
        ) : (
          <StagePanel runner={runner} best={best} onAbort={guard.ask} />
        )}
      </View>
      <ConfirmSheet
        visible={guard.asking}
        title={t('kickTest.abort.title')}
        message={t('kickTest.abort.message')}
        confirmLabel={t('kickTest.abort.action')}
        cancelLabel={t('kickTest.abort.stay')}
        onConfirm={queue ? backToQueue : guard.leave}
        onCancel={guard.stay}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
});
