import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWide } from '@/shared/hooks/useWide';
import { clockText } from '@/shared/presentation/clockText';
import { AppText } from '@/shared/ui/AppText';
import { Icon } from '@/shared/ui/Icon';
import { HStack } from '@/shared/ui/layout';
import { Tappable } from '@/shared/ui/Tappable';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import type { RoundReading } from '../../domain/roundClock';

/** The clock itself is Start and Stop, large enough for a glove. */
export function RoundButton({ reading, onPress }: { reading: RoundReading; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const wide = useWide();
  const { phase, rounds: n, lastRound, phaseMs, leftMs } = reading;
  const running = phase === 'work';
  const color = running ? 'onFill' : 'accent';
  const start = t('workout.rounds.start', { n: n + 1 });
  const [state, action] = {
    ready: [t('workout.rounds.ready'), start],
    work: [
      lastRound ? t('workout.rounds.roundOf', { n, last: lastRound }) : t('workout.rounds.round', { n }),
      t('workout.rounds.stop'),
    ],
    paused: [t('workout.rounds.paused'), t('workout.rounds.goOn', { n })],
    rest: [t('workout.rounds.rest'), start],
  }[phase];

  return (
    <Tappable
      aria-label={action}
      onPress={onPress}
      style={[
        styles.button,
        {
          backgroundColor: palette[running ? 'accentFill' : 'accentTint'],
          borderColor: palette[running ? 'accentFill' : 'accent'],
        },
      ]}
    >
      <AppText kind="eyebrow" color={color} style={styles.phase}>
        {state}
      </AppText>
      <AppText kind="display" color={running ? color : 'ink'} style={wide ? styles.wideClock : styles.clock}>
        {clockText(leftMs === null ? phaseMs / 1000 : Math.ceil(leftMs / 1000))}
      </AppText>
      <HStack>
        <Icon icon={running ? Pause : Play} color={color} size={28} />
        <AppText kind="figure" color={color} style={styles.action}>
          {action}
        </AppText>
      </HStack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 216,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  phase: { fontSize: 20, lineHeight: 26 },
  clock: { fontSize: 76, lineHeight: 88 },
  wideClock: { fontSize: 150, lineHeight: 170 },
  action: { flexShrink: 1 },
});
