import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useFormat } from '@/i18n';
import { buzz } from '@/native/cues';
import { LIMITS } from '@/shared/domain/limits';
import { KM } from '@/shared/domain/route';
import { totalOf, treadmillLegs } from '@/shared/domain/runLegs';
import { inUnit, limitIn } from '@/shared/domain/units';
import { AppText } from '@/shared/ui/AppText';
import { Choices } from '@/shared/ui/Choices';
import { Icon } from '@/shared/ui/Icon';
import { Card, HStack } from '@/shared/ui/layout';
import { Tappable } from '@/shared/ui/Tappable';
import { radius } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { useRunTime } from '../hooks/useRunTime';
import type { LiveRun } from '../services/liveRun';
import { NumberSheet } from '@/shared/ui/form/NumberSheet';
import { Readout } from '@/shared/ui/Readout';
import { RunFigures } from './RunFigures';

/** In the unit that the belt's own display uses. */
const CONTROLS = {
  metric: { step: 0.5, presets: [0, 5, 8, 10, 12, 14, 16] },
  imperial: { step: 0.2, presets: [0, 3, 5, 6, 7, 8, 10] },
};
const HOUR_SEC = 3600;

function BeltFigures({ run }: { run: LiveRun }): ReactElement {
  const entries = useStore(run.store, (state) => state.speedEntries);
  const moved = totalOf(treadmillLegs(entries, useRunTime(run)), 'moving');
  return (
    <RunFigures
      metres={moved.metres}
      movingSec={moved.seconds}
      average={moved}
      current={{ metres: (entries.at(-1)?.kmh ?? 0) * KM, seconds: HOUR_SEC }}
    />
  );
}

function StepButton(props: { icon: LucideIcon; label: string; onPress(): void }): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      repeats
      aria-label={props.label}
      onPress={props.onPress}
      style={[styles.step, { backgroundColor: palette.accentTint }]}
    >
      <Icon icon={props.icon} color="accent" size={32} />
    </Tappable>
  );
}

export function TreadmillPanel({ run }: { run: LiveRun }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = format.unit('speed');
  const { step, presets } = CONTROLS[format.units];
  const speed = inUnit(
    useStore(run.store, (state) => state.speedEntries.at(-1)?.kmh ?? 0),
    unit,
  );
  const [typing, setTyping] = useState(false);
  const label = t('run.treadmill.speed');

  function setSpeed(shown: number): void {
    buzz('tick');
    run.setSpeed(shown * unit.size);
  }

  return (
    <>
      <BeltFigures run={run} />
      <Card>
        <HStack style={styles.stepper}>
          <StepButton icon={Minus} label={t('run.treadmill.slower')} onPress={() => setSpeed(speed - step)} />
          <Readout style={styles.speed} label={`${label} (${unit.symbol})`} value={format.number(speed, 1)} />
          <StepButton icon={Plus} label={t('run.treadmill.faster')} onPress={() => setSpeed(speed + step)} />
        </HStack>
        <Choices<number | 'other'>
          label={label}
          options={[
            ...presets.map((value) => ({ value, label: format.number(value, 1) })),
            { value: 'other', label: t('run.treadmill.other') },
          ]}
          value={presets.includes(speed) ? speed : 'other'}
          onChange={(value) => (value === 'other' ? setTyping(true) : setSpeed(value))}
        />
      </Card>
      <AppText kind="caption">{t('run.treadmill.hint')}</AppText>
      {typing && (
        <NumberSheet
          title={t('run.treadmill.otherSpeed')}
          label={label}
          unit={unit.symbol}
          limit={limitIn(LIMITS.treadmillKmh, unit)}
          initial={speed}
          onSubmit={setSpeed}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'space-between' },
  speed: { alignItems: 'center' },
  step: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
