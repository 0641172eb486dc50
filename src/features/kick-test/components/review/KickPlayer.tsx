import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Body } from '@/shared/domain/person.types';
import { AppText } from '@/shared/ui/AppText';
import { IconButton } from '@/shared/ui/Button';
import { Chart } from '@/shared/ui/charts/DrawingView';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { REPLAY_SPAN, unpackReplay } from '../../domain/replay';
import type { Attempt } from '../../domain/review';
import { REPLAY_HEIGHT, replayDrawing } from '../../presentation/replayDrawing';

const SLOWED = 3;

/** Ms from the top of the kick. It plays through once, and then rests at the top. */
function usePlayhead(): { ms: number; again(): void } {
  const [ms, setMs] = useState(REPLAY_SPAN.from);
  const [plays, setPlays] = useState(0);
  useEffect(() => {
    const startedAt = performance.now();
    let frame = requestAnimationFrame(function step() {
      const at = REPLAY_SPAN.from + (performance.now() - startedAt) / SLOWED;
      setMs(at < REPLAY_SPAN.to ? at : 0);
      if (at < REPLAY_SPAN.to) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [plays]);
  return { ms, again: () => setPlays(plays + 1) };
}

export function KickPlayer({ kick, body }: { kick: Attempt; body: Body }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { ms, again } = usePlayhead();
  const figureAt = unpackReplay(kick.replay ?? '');
  const hipLabel = t('kickTest.review.hip');
  return (
    <View style={[styles.stage, { backgroundColor: palette.sunken }]}>
      {figureAt ? (
        <>
          <Chart
            label={t('kickTest.review.picture')}
            draw={(width) => replayDrawing({ figureAt, kick, body, hipLabel }, ms, width)}
          />
          <View style={styles.corner}>
            <IconButton icon={RotateCcw} label={t('kickTest.review.again')} onPress={again} />
          </View>
        </>
      ) : (
        <AppText kind="subtitle" centered style={styles.empty}>
          {t(`kickTest.review.${kick.camera ? 'noReplay' : 'unseen'}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { minHeight: REPLAY_HEIGHT, justifyContent: 'center', borderRadius: radius.card },
  corner: { position: 'absolute', top: 0, right: 0 },
  empty: { padding: space.md },
});
