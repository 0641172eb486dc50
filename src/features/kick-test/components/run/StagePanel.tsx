import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import { useWide } from '@/shared/hooks/useWide';
import { AppText } from '@/shared/ui/AppText';
import { HStack } from '@/shared/ui/layout';
import { Tappable } from '@/shared/ui/Tappable';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import type { TestRunner } from '../../services/testRunner';
import { Scoreboard } from './Scoreboard';
import { StagePulse } from './StagePulse';
import { StageText } from './StageText';

interface Props {
  runner: TestRunner;
  /** The subject's best test of this protocol. */
  best?: KickTestSummary;
  onAbort(): void;
}

/** What the athlete reads from their place: first where to stand, then the timer and the count. */
export function StagePanel({ runner, best, onAbort }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const wide = useWide();
  const live = useStore(runner.store, (state) => state.live);
  const guidance = useStore(runner.store, (state) => state.guidance);
  return (
    <SafeAreaProvider>
      <SafeAreaView role="main" style={styles.fill}>
        {live ? (
          <Scoreboard
            live={live}
            sets={runner.protocol.sets}
            toBeat={best?.sets[live.step.set]?.kicks ?? live.bestBefore}
          />
        ) : (
          <View aria-live="polite" style={styles.guidance}>
            <StageText size={wide ? 48 : 42} color={guidance === 'holdStill' ? 'stageGood' : 'stageWarn'}>
              {t(`measuring.guidance.${guidance}`)}
            </StageText>
          </View>
        )}
        <HStack style={styles.bar}>
          <View style={styles.fill}>
            <StagePulse />
          </View>
          <Tappable
            onPress={live ? onAbort : runner.disarm}
            style={[styles.stop, { borderColor: palette.onStage }]}
          >
            <AppText kind="label" color="onStage" maxFontSizeMultiplier={1.3}>
              {t(live ? 'kickTest.abort.action' : 'common.cancel')}
            </AppText>
          </Tappable>
        </HStack>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  guidance: { flex: 1, justifyContent: 'center', padding: space.md },
  bar: { paddingHorizontal: space.md, paddingVertical: space.sm },
  stop: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
