import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n';
import type { DayKey } from '@/shared/domain/day';
import { DrawingView, WithWidth } from '@/shared/ui/charts/DrawingView';
import { usePalette } from '@/theme/usePalette';

import { dayChart, dayIndexAt, type DayChartLayout } from '../../presentation/dayChart';
import type { DayPoint, Metric } from '../../presentation/statusSeries';
import { DayScrubber } from './DayScrubber';

interface Props {
  metric: Metric;
  points: readonly DayPoint[];
  limit?: number | null;
  label: string;
  valueText: string;
  index: number;
  onChoose(day: DayKey): void;
  onOpen(day: DayKey): void;
}

export function DayChart(props: Props): ReactElement {
  return <WithWidth>{(width) => <LaidOut {...props} width={width} />}</WithWidth>;
}

// Apart from the cursor, so that a scrub moves one line and draws nothing again.
function LaidOut({ metric, points, width, limit, ...cursor }: Props & { width: number }): ReactElement {
  const format = useFormat();
  return <Scrubbed {...cursor} points={points} layout={dayChart(metric, points, width, format, limit)} />;
}

function Scrubbed({
  layout: { drawing, plot },
  points,
  label,
  valueText,
  index,
  onChoose,
  onOpen,
}: Omit<Props, 'metric'> & { layout: DayChartLayout }): ReactElement {
  const palette = usePalette();
  return (
    <DayScrubber
      label={label}
      valueText={valueText}
      count={points.length}
      index={index}
      indexAt={(x) => dayIndexAt(x, plot, points.length)}
      onChoose={(at) => onChoose(points[at].day)}
      onOpen={(at) => onOpen(points[at].day)}
    >
      <DrawingView drawing={drawing} />
      <View
        style={[
          styles.cursor,
          {
            left: plot.x(index) - 0.5,
            top: plot.top,
            height: plot.bottom - plot.top,
            backgroundColor: palette.ink,
          },
        ]}
      />
    </DayScrubber>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', width: 1, opacity: 0.45, pointerEvents: 'none' },
});
