import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/i18n';
import type { DayKey } from '@/shared/domain/day';
import { monthOf } from '@/shared/domain/month';
import { radius } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { MonthGrid } from './MonthGrid';
import { Tappable } from './Tappable';

interface Props {
  value: DayKey | null;
  min?: DayKey;
  max: DayKey;
  onChange(day: DayKey): void;
}

/** A calendar to choose one day from. It needs a screen's width, which a sheet does not have. */
export function DayPicker({ value, min, max, onChange }: Props): ReactElement {
  const format = useFormat();
  const palette = usePalette();
  const [month, setMonth] = useState(monthOf(value || (min ?? max)));

  const renderDay = (day: DayKey): ReactElement | false =>
    monthOf(day) === month && (
      <Tappable
        role="radio"
        aria-checked={day === value}
        aria-label={format.day(day, 'full')}
        disabled={day > max || day < (min ?? day)}
        onPress={() => onChange(day)}
        style={[styles.day, { backgroundColor: palette[day === value ? 'accentFill' : 'sunken'] }]}
      >
        <AppText kind="label" color={day === value ? 'onFill' : 'ink'}>
          {Number(day.slice(8))}
        </AppText>
      </Tappable>
    );

  return <MonthGrid month={month} min={min} max={max} onMonth={setMonth} renderDay={renderDay} />;
}

const styles = StyleSheet.create({
  day: { minWidth: 0, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
