import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

import type { Live } from '../../domain/recorder';
import type { Step } from '../../domain/timetable';
import { StageText } from './StageText';

/** From three metres the band's colour is read before its words. */
const STEP_COLORS: Record<Step['kind'], ColorName> = {
  countdown: 'onStage',
  set: 'stageGood',
  rest: 'stageWarn',
};
const LABEL_SIZE = 18;
const LABEL_ROOM = 30;
/** Widths in font sizes: a count of three digits alone, and beside a timer of two. */
const FIGURE_WIDTH = { stacked: 2.1, beside: 3.7 };

/** The largest digits that fit, and whether the two figures then stand side by side. */
function fit(width: number, height: number) {
  const stacked = Math.min(width / FIGURE_WIDTH.stacked, (height / 2 - LABEL_ROOM) / 1.04);
  const beside = Math.min(width / FIGURE_WIDTH.beside, (height - LABEL_ROOM) / 1.04);
  return { size: Math.floor(Math.max(stacked, beside, LABEL_SIZE)), beside: beside > stacked };
}

export function Scoreboard({
  live: { step, secondsLeft, kicks },
  sets,
  toBeat,
}: {
  live: Live;
  sets: number;
  /** For this set. 0 where there is nothing to beat yet. */
  toBeat: number;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [box, setBox] = useState({ width: 0, height: 0 });
  const { size, beside } = fit(box.width, box.height);
  const color = STEP_COLORS[step.kind];
  const secondsLabel = t('kickTest.live.seconds');
  const kicksLabel = t('kickTest.figure.kicks');
  return (
    <>
      <View aria-live="polite" style={[styles.band, { backgroundColor: palette[color] }]}>
        <StageText role="heading" size={32} color="stage">
          {t(`kickTest.live.${step.kind}`, { n: step.set + 1, sets })}
        </StageText>
        {step.kind === 'set' && toBeat > 0 && (
          <StageText size={28} color="stage">
            {t(`kickTest.live.${kicks > toBeat ? 'beaten' : 'toBeat'}`, { n: toBeat })}
          </StageText>
        )}
        {step.kind === 'rest' && step.set === sets - 1 && (
          <StageText size={LABEL_SIZE} color="stage">
            {t('kickTest.live.stayStill')}
          </StageText>
        )}
      </View>
      <View style={styles.room} onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
        <View style={[StyleSheet.absoluteFill, styles.figures, beside && styles.beside]}>
          <View
            accessible
            role="timer"
            aria-label={`${secondsLabel}: ${secondsLeft}`}
            style={beside && styles.timer}
          >
            <StageText size={size} color={color}>
              {secondsLeft}
            </StageText>
            <StageText size={LABEL_SIZE} color={color}>
              {secondsLabel}
            </StageText>
          </View>
          {step.kind !== 'countdown' && (
            <View
              accessible
              role="group"
              aria-label={`${kicksLabel}: ${kicks}`}
              style={beside && styles.count}
            >
              <StageText size={size}>{kicks}</StageText>
              <StageText size={LABEL_SIZE}>{kicksLabel}</StageText>
            </View>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  band: { padding: space.sm },
  room: { flex: 1 },
  figures: { alignItems: 'center', justifyContent: 'space-evenly' },
  beside: { flexDirection: 'row' },
  timer: { flex: 3 },
  count: { flex: 4 },
});
